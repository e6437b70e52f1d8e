import type { Schemas } from '../../api/types';

export type Expense = Schemas['Expense'];
export type ExpenseCategory = Schemas['ExpenseCategory'];
export type ExpenseStatus = Schemas['ExpenseStatus'];
export type Settlement = Schemas['Settlement'];
export type SpendingTotal = Schemas['SpendingTotal'];

/** The fields that the payer enters. */
export type ExpenseTerms = Pick<
  Expense,
  | 'description'
  | 'amountMinor'
  | 'currency'
  | 'category'
  | 'childId'
  | 'date'
  | 'splitPayerPct'
  | 'receiptPhotoId'
>;
