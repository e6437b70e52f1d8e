import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { PillGroup, type Option } from '../../components/Pills';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ExpenseFilter } from '../../domain/expenses/expenseList';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { ShareExpensesButton } from '../records/export/ShareExpensesButton';
import { BalanceCard } from './BalanceCard';

const filterOptions: Option<ExpenseFilter>[] = [
  { value: 'open', label: 'Open' },
  { value: 'pending', label: 'Pending' },
  { value: 'disputed', label: 'Disputed' },
  { value: 'settled', label: 'Settled' },
  { value: 'withdrawn', label: 'Withdrawn' },
];

interface ExpensesHeaderProps {
  filter: ExpenseFilter;
  onFilterChange(filter: ExpenseFilter): void;
  onSettle(): void;
}

export function ExpensesHeader({ filter, onFilterChange, onSettle }: ExpensesHeaderProps): ReactElement {
  const navigation = useParentNavigation();
  return (
    <ScreenHeader
      title="Expenses"
      actions={
        <>
          <IconButton
            icon="pie-chart-outline"
            label="Spending"
            onPress={() => navigation.navigate('Spending')}
          />
          <ShareExpensesButton />
          <IconButton icon="add" label="Add expense" onPress={() => navigation.navigate('ExpenseEditor')} />
        </>
      }
    >
      <BalanceCard onSettle={onSettle} />
      <PillGroup label="Status" options={filterOptions} value={filter} onChange={onFilterChange} isOnHeader />
    </ScreenHeader>
  );
}
