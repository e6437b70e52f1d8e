import type { AreaRoutes } from '../../navigation/types';
import { ExpenseScreen } from './detail/ExpenseScreen';
import { DisputeExpenseScreen } from './DisputeExpenseScreen';
import { ExpenseEditorScreen } from './editor/ExpenseEditorScreen';
import { SettlementsScreen } from './settlements/SettlementsScreen';
import { SpendingScreen } from './spending/SpendingScreen';

export type ExpenseParams = {
  Expense: { expenseId: string };
  Settlements: undefined;
  Spending: undefined;
  /** `repeat` starts a new expense from the terms of an earlier one. */
  ExpenseEditor: { mode: 'revise' | 'repeat'; expenseId: string } | undefined;
  DisputeExpense: { expenseId: string };
};

export const expenseRoutes: AreaRoutes = {
  details: { Expense: ExpenseScreen, Settlements: SettlementsScreen, Spending: SpendingScreen },
  sheets: { ExpenseEditor: ExpenseEditorScreen, DisputeExpense: DisputeExpenseScreen },
};
