import { useState } from 'react';
import type { Expense } from '../../domain/expenses/types';
import { useRecord } from '../../hooks/useFamily';

/** The expense as it was when the form opened, which is the version that the parent answers or edits. */
export function useOpeningExpense(expenseId: string | undefined): Expense | undefined {
  const [expense] = useState(useRecord('expenses', expenseId));
  return expense;
}
