import { isOpen } from '../../domain/expenses/expenseList';
import { getWindowStart } from './getWindowStart';
import type { RetentionRules } from './types';

const WINDOW_DAY_COUNT = 92;

export const expenseRetention: RetentionRules = {
  // Every open expense stays, whatever its age, because the balance is their sum.
  expenses: (expenses, nowMs) => {
    const windowStartMs = Date.parse(getWindowStart(nowMs, WINDOW_DAY_COUNT));
    return expenses.filter((expense) => isOpen(expense) || Date.parse(expense.date) >= windowStartMs);
  },
};
