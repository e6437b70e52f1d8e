import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { TestFamily } from '../server/dev/factories';
import { runScene } from './screenshots/runScene';
import { scenes } from './screenshots/scenes';
import { waitForPaint } from './screenshots/variants';
import { expect, START_TIME, test as base } from './support/fixtures';
import { listControlFaults } from './support/listControlFaults';

const test = base.extend<object, { demoFamily: TestFamily }>({
  demoFamily: [
    async ({ workerServer }, use) => {
      await workerServer.setClock(START_TIME);
      await use(await workerServer.seedDemoFamily());
    },
    { scope: 'worker' },
  ],
});

async function listSeriousFindings(page: Page, colorScheme: 'light' | 'dark', ruleIds?: string[]) {
  await page.emulateMedia({ colorScheme });
  await waitForPaint(page);
  const { isAxeLoaded, hasDialog } = await page.evaluate(() => ({
    isAxeLoaded: 'axe' in window,
    hasDialog: document.querySelector('[role="dialog"]') !== null,
  }));
  // Loading axe takes longer than running it. Legacy mode, which suits a page without frames, opens no second page.
  const axe = new AxeBuilder({ page, axeSource: isAxeLoaded ? 'undefined' : undefined })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });
  // As on a phone, nothing behind the top sheet can be reached.
  if (hasDialog) axe.include('[role="dialog"]');
  const { violations } = await (ruleIds ? axe.withRules(ruleIds) : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id} (${colorScheme}): ${html} ${failureSummary}`),
    );
}

for (const scene of scenes) {
  test(`has no accessibility fault in the ${scene.name} scene`, async ({ browser, server, demoFamily }) => {
    const faults: string[] = [];
    async function onCapture(page: Page, name: string) {
      const screenFaults = [
        // Only the colours differ between the themes.
        ...(await listSeriousFindings(page, 'dark', ['color-contrast'])),
        ...(await listSeriousFindings(page, 'light')),
        ...(await listControlFaults(page)),
      ];
      faults.push(...screenFaults.map((fault) => `${name}: ${fault}`));
    }

    await runScene(scene, { browser, server, demoFamily, onCapture });

    expect(faults).toEqual([]);
  });
}
