import type { Phone } from './Phone';

export async function fillExpense(phone: Phone, description: string, amountText: string) {
  await phone.openTab('Expenses');
  await phone.press('Add expense');
  await phone.fill('Amount', amountText);
  await phone.fill('Description', description);
}

/** The balance that reads `text`, such as "Sam owes Alex £40.00". */
export const getBalance = (phone: Phone, text: string) => phone.getByRole('group', text);
