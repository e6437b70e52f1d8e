import type { TestParent } from './factories.js';

/** £80.00 at an even split, unless `fields` says otherwise. */
export function buildExpense(fields: object = {}): object {
  return {
    description: 'School trip',
    amountMinor: 8000,
    currency: 'GBP',
    category: 'school',
    date: '2027-01-08',
    ...fields,
  };
}

export function addExpense(payer: TestParent, fields: object = {}): Promise<string> {
  return payer.api.create('/expenses', buildExpense(fields));
}

export async function addAcceptedExpense(
  payer: TestParent,
  debtor: TestParent,
  fields: object = {},
): Promise<string> {
  const id = await addExpense(payer, fields);
  await debtor.api.call('POST', `/expenses/${id}/accept`, { version: 1 });
  return id;
}
