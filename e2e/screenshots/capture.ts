// Captures screens into screenshots/<variant>/. Usage: capture.ts [scene name pattern] [comma-separated variants]
import { chromium, type Browser, type Page } from '@playwright/test';
import type { TestFamily } from '../../server/dev/factories';
import { START_TIME } from '../support/fixtures';
import { launchOptions } from '../support/launchOptions';
import { TestServer } from '../support/TestServer';
import { lengthenNames } from './lengthenNames';
import { runScene } from './runScene';
import type { Scene } from './scene';
import { scenes } from './scenes';
import { exposeFontScale } from './setFontScale';
import { applyVariant, variants } from './variants';

const CONCURRENT_SCENE_COUNT = 4;
const SETTLE_MS = 200;

/** Runs each scene once, and captures each of its screens in all of `variantNames`. */
async function captureScenes(
  environment: { browser: Browser; server: TestServer; demoFamily: TestFamily },
  selectedScenes: Scene[],
  variantNames: string[],
) {
  async function onCapture(page: Page, name: string) {
    await page.waitForTimeout(SETTLE_MS);
    for (const variantName of variantNames) {
      await applyVariant(page, variants[variantName]);
      await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
    }
    await applyVariant(page, variants.light);
  }

  const contextOptions = { deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 2) };
  const queue = [...selectedScenes];
  async function drainQueue() {
    for (let scene = queue.shift(); scene; scene = queue.shift()) {
      await runScene(scene, {
        ...environment,
        contextOptions,
        pdfDirectory: 'screenshots',
        preparePage: exposeFontScale,
        onCapture,
      }).catch((error) => {
        console.error(`${scene.name} (${variantNames}): ${error.message}`);
        process.exitCode = 1;
      });
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_SCENE_COUNT }, drainQueue));
}

async function captureAll(scenePattern = '', variantList = Object.keys(variants).join()) {
  const selectedScenes = scenes.filter(({ name }) => new RegExp(scenePattern).test(name));
  const variantNames = variantList.split(',');
  const [server, browser] = await Promise.all([TestServer.start(), chromium.launch(launchOptions)]);
  try {
    await server.setClock(START_TIME);
    for (const hasLongNames of [false, true]) {
      const names = variantNames.filter((name) => variants[name].hasLongNames === hasLongNames);
      if (names.length === 0) continue;
      const demoFamily = await server.seedDemoFamily();
      if (hasLongNames) await lengthenNames(demoFamily);
      const familyScenes = selectedScenes.filter(({ user }) => !hasLongNames || !user || user === 'sam');
      await captureScenes({ browser, server, demoFamily }, familyScenes, names);
    }
  } finally {
    await Promise.all([browser.close(), server.stop()]);
  }
}

void captureAll(...process.argv.slice(2));
