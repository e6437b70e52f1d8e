import { groupBy, sortBy } from '../collections';
import { memoizeByReference } from '../memoize';
import type { Expense } from './types';

/** What one parent owes another in one currency. */
export interface Balance {
  key: string;
  creditorId: string;
  debtorId: string;
  currency: string;
  /** Never negative, and 0 when the expenses cancel out. */
  amountMinor: number;
  /** Latest first. */
  expenses: Expense[];
}

/** An expense's share with the sign that it has in a balance owed to `creditorId`. */
export function getSignedShare({ payerId, owedMinor }: Expense, creditorId: string): number {
  // Negating a share of 0 would give -0, which is formatted with a minus sign.
  return payerId === creditorId ? owedMinor : 0 - owedMinor;
}

export function sortExpenses(expenses: Expense[]): Expense[] {
  return sortBy(expenses, ({ date, createdAt, id }) => date + createdAt + id, 'desc');
}

/** One balance per currency and pair of parents, from accepted expenses only. Currencies are never converted. */
export const listBalances = memoizeByReference((expenses: Expense[]): Balance[] => {
  const groups = groupBy(
    expenses.filter(({ status }) => status === 'accepted'),
    ({ currency, payerId, debtorId }) => [currency, ...[payerId, debtorId].sort()].join(':'),
  );
  return sortBy([...groups], ([key]) => key).map(([key, group]) => {
    const [{ payerId, debtorId, currency }] = group;
    const netMinor = group.reduce((total, expense) => total + getSignedShare(expense, payerId), 0);
    const direction =
      netMinor >= 0 ? { creditorId: payerId, debtorId } : { creditorId: debtorId, debtorId: payerId };
    return { key, ...direction, currency, amountMinor: Math.abs(netMinor), expenses: sortExpenses(group) };
  });
});
