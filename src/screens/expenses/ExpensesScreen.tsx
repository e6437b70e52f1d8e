import type { ReactElement } from 'react';

export function ExpensesScreen(): ReactElement | null {
  return null;
}
