import { groupBy, sortBy } from '../collections';
import type { SpendingTotal } from './types';

export interface SpendingSlice<TKey> {
  key: TKey;
  amountMinor: number;
  /** Of the whole, 0 to 1. */
  fraction: number;
}

export function sumSpending(totals: SpendingTotal[]): number {
  return totals.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

/** Largest first. `totals` must share one currency. */
export function listSpendingSlices<TKey>(
  totals: SpendingTotal[],
  getKey: (total: SpendingTotal) => TKey,
): SpendingSlice<TKey>[] {
  const wholeMinor = sumSpending(totals);
  const slices = [...groupBy(totals, getKey)].map(([key, group]) => {
    const amountMinor = sumSpending(group);
    return { key, amountMinor, fraction: amountMinor / wholeMinor };
  });
  return sortBy(slices, ({ amountMinor }) => amountMinor, 'desc');
}
