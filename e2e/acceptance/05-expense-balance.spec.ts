import { fillExpense, getBalance } from '../support/expenseSteps';
import { expect, test } from '../support/fixtures';

test('shows that Sam owes Alex half of an accepted 80.00, and 0 after Settle all', async ({
  family,
  openPhone,
}) => {
  const phones = [await openPhone(family.alex), await openPhone(family.sam)];
  const [alexPhone, samPhone] = phones;

  await fillExpense(alexPhone, 'School trip', '80.00');
  await alexPhone.press('Save expense');
  await samPhone.openTab('Expenses');
  await expect(samPhone.getText('Alex paid · your share £40.00')).toBeVisible();
  await expect(getBalance(samPhone, 'Nothing owed £0.00')).toBeVisible();

  await samPhone.press('Accept School trip');
  for (const phone of phones) await expect(getBalance(phone, 'Sam owes Alex £40.00')).toBeVisible();

  await samPhone.press('Settle all');
  await samPhone.press('Mark as settled');
  for (const phone of phones) await expect(getBalance(phone, 'Nothing owed £0.00')).toBeVisible();
});
