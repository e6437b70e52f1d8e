import { readFile } from 'node:fs/promises';
import { addAcceptedExpense, addExpense } from '../server/dev/expenseFactories';
import { agreePattern } from '../server/dev/factories';
import { getBalance } from './support/expenseSteps';
import { expect, test } from './support/fixtures';
import { openPrintTab, openRecordExport, shareFile, verifyFile } from './support/recordSteps';

test('shares an original that passes verification without JavaScript, until a character changes', async ({
  browser,
  server,
  family,
  openPhone,
}) => {
  await family.sam.api.create('/messages', { body: 'Zażółć مرحبا 你好 👨‍👩‍👧\r\n<script>at 6' });
  const phone = await openPhone(family.alex);
  await openRecordExport(phone);
  await phone.press('Create record');
  const file = await readFile(await shareFile(phone, 'Share the original'));

  const page = await browser.newPage({ javaScriptEnabled: false });
  await verifyFile(page, server.url, file);
  await expect(page.getByRole('heading')).toHaveText(/is unaltered/);
  await verifyFile(page, server.url, Buffer.from(file.toString().replace('at 6', 'at 7')));
  await expect(page.getByRole('heading')).toHaveText(/does not match/);
  await page.close();
});

test("shares a CSV whose rows and total equal the app's balance", async ({
  family: { alex, sam },
  openPhone,
}) => {
  await addAcceptedExpense(alex, sam);
  await addAcceptedExpense(sam, alex, { amountMinor: 1001 });
  await addExpense(sam);
  const phone = await openPhone(alex);
  await phone.openTab('Expenses');
  await expect(getBalance(phone, 'Sam owes Alex £34.99')).toBeVisible();

  await phone.press('Share expenses');
  const csv = await readFile(await shareFile(phone, /^Expenses as a spreadsheet/), 'utf8');
  const [columns, ...lines] = csv
    .trimEnd()
    .split('\r\n')
    .map((line) => line.split(','));
  const rows = lines.map((cells) =>
    Object.fromEntries(columns.map((column, index) => [column, cells[index]])),
  );
  const netAmount = rows.reduce(
    (sum, row) => sum + Number(row['Still owed']) * (row['Paid by'] === 'Alex' ? 1 : -1),
    0,
  );
  expect(netAmount.toFixed(2)).toBe('34.99');
  expect(rows.at(-1)).toMatchObject({ Description: 'Balance: Sam owes Alex', Balance: '34.99' });
});

test("lists the other parent's change in the open activity", async ({ family: { alex, sam }, openPhone }) => {
  const phone = await openPhone(alex);
  await phone.press('Settings');
  await phone.press(/^Activity/);
  await expect(phone.getText('You added Mia’s profile')).toBeVisible();
  await addExpense(sam);
  await expect(phone.getText('Sam added the expense “School trip”')).toBeVisible();
});

test('prints a crowded six-week month on one page', async ({ family, openPhone }) => {
  await agreePattern(family, '2027-01-04');
  for (let index = 0; index < 6; index++)
    await family.alex.api.create('/events', {
      title: 'W'.repeat(80),
      start: '2027-05-31T10:00:00Z',
      end: null,
      allDay: false,
      location: '',
      childIds: [],
      reminderOffsets: [],
    });
  const phone = await openPhone(family.alex);
  await phone.openTab('Calendar');
  await phone.press(/^Fridge calendar/);
  for (let index = 0; index < 4; index++) await phone.press('Next month');

  const tab = await openPrintTab(phone, 'Print');
  await expect(tab.getByRole('heading')).toHaveText('May 2027');
  for (const format of ['A4', 'Letter'])
    expect((await tab.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});
