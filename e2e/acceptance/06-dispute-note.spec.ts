import { addExpense } from '../../server/dev/expenseFactories';
import { expect, test } from '../support/fixtures';

test('blocks a dispute until it has a note', async ({ family, openPhone }) => {
  const id = await addExpense(family.alex);
  const getExpense = () => family.alex.api.call('GET', `/expenses/${id}`);
  const phone = await openPhone(family.sam);
  await phone.openTab('Expenses');

  await phone.press('Dispute School trip');
  await phone.press('Send dispute');
  await expect(phone.getText('Note required')).toBeVisible();
  expect((await getExpense()).status).toBe('pending');

  await phone.fill('Note', 'The school pays for this one');
  await phone.press('Send dispute');
  await expect
    .poll(getExpense)
    .toMatchObject({ status: 'disputed', disputeNote: 'The school pays for this one' });
});
