import type { RetentionRules } from './types';

const RETENTION_MS = 92 * 24 * 60 * 60 * 1000;

export const expenseRetention: RetentionRules = {
  // Every unsettled expense stays, whatever its age, because the balance is their sum.
  expenses: (expenses, nowMs) =>
    expenses.filter(
      ({ status, date }) =>
        (status !== 'settled' && status !== 'withdrawn') || Date.parse(date) >= nowMs - RETENTION_MS,
    ),
};
