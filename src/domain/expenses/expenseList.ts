import { getMonthStart, type CalendarDate } from '../calendarDate';
import { groupBy } from '../collections';
import { sortExpenses } from './balances';
import type { Expense, ExpenseStatus } from './types';

export type ExpenseFilter = 'open' | Exclude<ExpenseStatus, 'accepted'>;

/** A heading without a month is that of the expenses awaiting the reader's answer. */
export type ExpenseListRow = { key: string } & ({ month: CalendarDate | null } | { expense: Expense });

export const isUndecided = ({ status }: Expense): boolean => status === 'pending' || status === 'disputed';
export const isOpen = (expense: Expense): boolean => isUndecided(expense) || expense.status === 'accepted';

export function needsAnswerFrom({ status, debtorId }: Expense, parentId: string): boolean {
  return status === 'pending' && debtorId === parentId;
}

/** First what `parentId` has to answer, then the rest by month, latest first. */
export function listExpenseRows(
  expenses: Expense[],
  filter: ExpenseFilter,
  parentId: string,
): ExpenseListRow[] {
  const matches = sortExpenses(
    expenses.filter((expense) => (filter === 'open' ? isOpen(expense) : expense.status === filter)),
  );
  const sections = groupBy(
    [
      ...matches.filter((expense) => needsAnswerFrom(expense, parentId)),
      ...matches.filter((expense) => !needsAnswerFrom(expense, parentId)),
    ],
    (expense) => (needsAnswerFrom(expense, parentId) ? null : getMonthStart(expense.date)),
  );
  return [...sections].flatMap(([month, sectionExpenses]) => [
    { key: month ?? 'unanswered', month },
    ...sectionExpenses.map((expense) => ({ key: expense.id, expense })),
  ]);
}
