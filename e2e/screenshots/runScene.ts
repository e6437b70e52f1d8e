import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { createAccount, createFamily, createSoleParent, type TestFamily } from '../../server/dev/factories';
import { launchPhone } from '../support/fixtures';
import { openPrintTab } from '../support/recordSteps';
import type { TestServer } from '../support/TestServer';
import type { Scene } from './scene';

interface SceneEnvironment {
  browser: Browser;
  server: TestServer;
  demoFamily: TestFamily;
  contextOptions?: BrowserContextOptions;
  pdfDirectory?: string;
  /** Called once, before the scene starts. */
  preparePage?(page: Page): Promise<void>;
  /** Called wherever the scene captures a screen. */
  onCapture(page: Page, name: string): Promise<void>;
}

/** Runs `scene` on a new phone, and rejects on an uncaught error in the app. */
export async function runScene(
  scene: Scene,
  { browser, server, demoFamily, contextOptions, pdfDirectory, preparePage, onCapture }: SceneEnvironment,
) {
  const family = scene.user === 'newFamily' ? await createFamily(server.url) : demoFamily;
  const accountFactories = {
    alex: () => family.alex,
    sam: () => family.sam,
    newFamily: () => family.alex,
    nobody: () => undefined,
    newAccount: () => createAccount(server.url),
    empty: () => createSoleParent(server.url),
  };
  const account = await accountFactories[scene.user ?? 'alex']();
  const phone = await launchPhone(browser, server, account, contextOptions);
  const { page } = phone;
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  page.setDefaultTimeout(15_000);

  async function capture(name: string) {
    await page.waitForFunction(() => [...document.images].every((image) => image.complete));
    await onCapture(page, `${scene.name}-${name}`);
  }

  async function capturePdf(buttonName: string) {
    if (!pdfDirectory) return;
    const tab = await openPrintTab(phone, buttonName);
    await tab.pdf({ format: 'A4', path: `${pdfDirectory}/${scene.name}.pdf` });
  }

  try {
    await preparePage?.(page);
    await phone.getByRole('button').first().waitFor();
    await scene.run({ server, phone, family, capture, capturePdf });
  } finally {
    await page.context().close();
  }
  if (pageErrors.length > 0) throw pageErrors[0];
}
