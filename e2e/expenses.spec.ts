import { cloneRecord } from '../server/dev/cloneRecord';
import { addAcceptedExpense, addExpense } from '../server/dev/expenseFactories';
import { createImage } from '../server/dev/photoFactories';
import { fillExpense, getBalance } from './support/expenseSteps';
import { expect, test } from './support/fixtures';
import { getImageWidth, pickFiles } from './support/photoSteps';

test('asks again when an expense is accepted while Settle all is open', async ({
  family: { alex, sam },
  openPhone,
}) => {
  await addAcceptedExpense(alex, sam);
  const phone = await openPhone(alex);
  await phone.openTab('Expenses');
  await phone.press('Settle all');

  await addAcceptedExpense(alex, sam, { description: 'Shoes', amountMinor: 2000 });
  await phone.press('Mark as settled');
  await expect(phone.getText('The balance has just changed. Check it, then confirm again.')).toBeVisible();
  await expect(phone.getByRole('group', 'Sam owes Alex, £50.00')).toBeVisible();
  expect((await alex.api.call('GET', '/settlements')).records).toEqual([]);

  await phone.press('Mark as settled');
  await expect(getBalance(phone, 'Nothing owed £0.00')).toBeVisible();
});

test('explains that an acceptance made offline met a revised expense', async ({
  family: { alex, sam },
  openPhone,
}) => {
  const id = await addExpense(alex);
  const phone = await openPhone(sam);
  await phone.openTab('Expenses');
  await phone.setServerDown(true);
  await phone.press('Accept School trip');

  await alex.api.call('PATCH', `/expenses/${id}`, { amountMinor: 90_000 });
  await phone.setServerDown(false);
  await expect(phone.getText(/The expense was revised in the meantime/)).toBeVisible();
  await expect(phone.getText('Alex paid · your share £450.00')).toBeVisible();
});

test('delivers an expense and its receipt that were added offline before a restart', async ({
  family,
  openPhone,
}) => {
  const alexPhone = await openPhone(family.alex);
  await fillExpense(alexPhone, 'Shoes', '45');
  await alexPhone.setServerDown(true);
  await pickFiles(alexPhone, { 'receipt.jpg': await createImage() });
  await expect(alexPhone.getText('Receipt attached')).toBeVisible();
  await alexPhone.press('Save expense');
  await expect(alexPhone.getText('Waiting to sync')).toBeVisible();
  await alexPhone.restart();
  await alexPhone.setServerDown(false);

  const samPhone = await openPhone(family.sam);
  await samPhone.openTab('Expenses');
  await samPhone.press(/^Shoes, £45.00/);
  await expect.poll(() => getImageWidth(samPhone.getButton(/^Receipt/))).toBe(64);
});

test('keeps the confirmation of Settle all on screen below a long list', async ({
  server,
  family,
  openPhone,
}) => {
  const id = await addAcceptedExpense(family.alex, family.sam);
  await cloneRecord(server.databaseUrl, { table: 'expenses', id }, 200, {});
  const phone = await openPhone(family.alex);
  await phone.openTab('Expenses');
  await phone.press('Settle all');
  await expect.poll(() => phone.getByRole('group', 'School trip, £40.00').count()).toBeGreaterThan(20);
  await expect(phone.getButton('Mark as settled')).toBeInViewport();
});

test('restores the balance when the creditor marks a payment as not received', async ({
  family: { alex, sam },
  openPhone,
}) => {
  await sam.api.call('POST', '/settlements', { expenseIds: [await addAcceptedExpense(alex, sam)] });
  const phone = await openPhone(alex);
  await phone.openTab('Expenses');
  await phone.press(/^Settlement history/);
  await phone.press('Not received');
  await phone.press('Mark as not received');
  await phone.press('Back');
  await expect(getBalance(phone, 'Sam owes Alex £40.00')).toBeVisible();
});

test('opens Expenses from the balance on Home', async ({ family: { alex, sam }, openPhone }) => {
  await addAcceptedExpense(alex, sam);
  const phone = await openPhone(sam);
  await phone.press('£40.00, You owe Alex');
  await expect(getBalance(phone, 'Sam owes Alex £40.00')).toBeVisible();
});

test('virtualizes 5,000 expenses and shows their balance after an offline restart', async ({
  server,
  family,
  openPhone,
}) => {
  const id = await addAcceptedExpense(family.alex, family.sam, { amountMinor: 2 });
  await cloneRecord(server.databaseUrl, { table: 'expenses', id }, 4999, {
    description: "'Cost ' || n",
    date: 'original.date - n',
    amount_minor: '2 * (n + 1)',
    owed_minor: 'n + 1',
  });
  // The shares are 1 to 5,000 pence.
  const balanceText = 'Sam owes Alex £125,025.00';
  const phone = await openPhone(family.alex);
  await phone.openTab('Expenses');
  await expect(getBalance(phone, balanceText)).toBeVisible();

  await phone.setServerDown(true);
  await phone.restart();
  await phone.openTab('Expenses');
  await expect(getBalance(phone, balanceText)).toBeVisible();

  await expect(async () => {
    await phone.page.getByTestId('expenses').evaluate((list) => (list.scrollTop += 1000));
    await expect(phone.getButton(/^Cost 100,/)).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [50] });
  expect(await phone.getButton(/^Cost \d+,/).count()).toBeLessThan(100);
});
