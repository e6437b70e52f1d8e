// Captures screens into screenshots/<variant>/. Usage: capture.ts [scene name pattern] [comma-separated variants]
import { chromium } from '@playwright/test';
import { chromiumPath } from '../../playwright.config';
import { createAccount, createSoleParent } from '../../server/dev/factories';
import { seedDemoFamily } from '../../server/dev/seed/seedDemoFamily';
import { launchPhone, START_TIME } from '../support/fixtures';
import { TestServer } from '../support/TestServer';
import { scenes } from './scenes';

const variants = {
  light: {},
  dark: { colorScheme: 'dark' },
  narrow: { viewport: { width: 320, height: 640 } },
};

async function captureScene(browser, server, family, scene, variantName) {
  const accountFactories = {
    alex: () => family.alex,
    sam: () => family.sam,
    nobody: () => undefined,
    newAccount: () => createAccount(server.url),
    empty: () => createSoleParent(server.url),
  };
  const phone = await launchPhone(browser, server, await accountFactories[scene.user ?? 'alex'](), {
    deviceScaleFactor: 2,
    ...variants[variantName],
  });
  phone.page.setDefaultTimeout(10_000);
  phone.page.on('pageerror', (error) => console.error(`${scene.name}: ${error.stack}`));
  await phone.getByRole('heading').first().waitFor();

  async function capture(name: string) {
    await phone.page.waitForTimeout(300);
    await phone.page.screenshot({ path: `screenshots/${variantName}/${scene.name}-${name}.png` });
  }

  try {
    await scene.run({ server, phone, family, capture });
  } catch (error) {
    await capture('failure');
    console.error(`${scene.name} (${variantName}): ${error.message}`);
    process.exitCode = 1;
  }
  await phone.page.context().close();
}

async function captureAll(scenePattern = '', variantNames = Object.keys(variants).join()) {
  const [server, browser] = await Promise.all([
    TestServer.start(),
    chromium.launch({ executablePath: chromiumPath }),
  ]);
  try {
    await server.setClock(START_TIME);
    const family = await seedDemoFamily(server.url, await server.getNow());
    for (const variantName of variantNames.split(',')) {
      for (const scene of scenes.filter(({ name }) => new RegExp(scenePattern).test(name)))
        await captureScene(browser, server, family, scene, variantName);
    }
  } finally {
    await Promise.all([browser.close(), server.stop()]);
  }
}

void captureAll(...process.argv.slice(2));
