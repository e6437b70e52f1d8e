import type { Page } from '@playwright/test';
import type { Phone } from './Phone';

export async function openRecordExport(phone: Phone) {
  await phone.press('Settings');
  await phone.press(/^Export records/);
}

/** Presses a button that shares a file, and returns the file's path. */
export async function shareFile(phone: Phone, buttonName: string | RegExp) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.press(buttonName)]);
  return download.path();
}

/** Presses a button that prints, and returns a tab that holds the printed document. */
export async function openPrintTab(phone: Phone, buttonName: string): Promise<Page> {
  // The print dialog takes seconds to open, and Chromium makes no PDF of a tab that shows it.
  await phone.page.context().addInitScript('window.print = () => undefined');
  const [tab] = await Promise.all([phone.page.waitForEvent('popup'), phone.press(buttonName)]);
  await tab.waitForLoadState();
  return tab;
}

export async function verifyFile(page: Page, serverUrl: string, buffer: Buffer) {
  await page.goto(`${serverUrl}/verify`);
  await page
    .getByLabel('The original file')
    .setInputFiles({ name: 'record.html', mimeType: 'text/html', buffer });
  await page.getByRole('button', { name: 'Check this file' }).click();
}
