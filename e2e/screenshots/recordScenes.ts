import { readFile } from 'node:fs/promises';
import { openRecordExport, shareFile, verifyFile } from '../support/recordSteps';
import type { Scene } from './scene';

export const recordScenes: Scene[] = [
  {
    name: 'records-activity',
    async run({ phone, capture }) {
      await phone.press('Settings');
      await phone.press(/^Activity/);
      await capture('all');
      await phone.choose('Schedule');
      await capture('schedule');
      await phone.setServerDown(true);
      await phone.choose('Events');
      await capture('offline');
    },
  },
  {
    name: 'records-export',
    async run({ server, phone, capture, capturePdf }) {
      await openRecordExport(phone);
      await capture('form');
      const request = new Promise<() => Promise<void>>((resolve) =>
        phone.page.route('**/exports', (route) => resolve(() => route.continue()), { times: 1 }),
      );
      await phone.press('Create record');
      await capture('progress');
      await (
        await request
      )();
      const file = await readFile(await shareFile(phone, 'Share the original'));
      await capture('ready');
      await capturePdf('Share a PDF copy');
      await phone.press('Create another record');
      await phone.setServerDown(true);
      await phone.press('Create record');
      await capture('offline');
      await phone.setServerDown(false);
      await phone.openTab('Expenses');
      await phone.press('Share expenses');
      await capture('csv');
      await phone.page.goto(`${server.url}/verify`);
      await capture('verify');
      await verifyFile(phone.page, server.url, file);
      await capture('verified');
      await verifyFile(phone.page, server.url, file.subarray(1));
      await capture('altered');
    },
  },
  {
    name: 'records-calendars',
    async run({ phone, capture, capturePdf }) {
      await phone.openTab('Calendar');
      await phone.press(/^Fridge calendar/);
      await capture('fridge');
      await capturePdf('Print');
      await phone.press('Back');
      await phone.press(/^Phone calendar/);
      await phone.page.evaluate(() => localStorage.setItem('calendar.permission', 'denied'));
      await phone.getByRole('switch', 'Show in my calendar').click();
      await capture('denied');
      await phone.page.evaluate(() => localStorage.removeItem('calendar.permission'));
      await phone.getByRole('switch', 'Show in my calendar').click();
      await capture('on');
    },
  },
  {
    name: 'records-empty',
    user: 'empty',
    async run({ phone, capture }) {
      await phone.press('Settings');
      await phone.press(/^Activity/);
      await capture('activity');
      await phone.press('Back');
      await phone.press(/^Phone calendar/);
      await capture('calendar');
    },
  },
];
