import type { ReactElement } from 'react';
import { Tile } from '../../components/Tile';
import type { Balance } from '../../domain/expenses/balances';
import { needsAnswerFrom } from '../../domain/expenses/expenseList';
import { useFamily, usePeople, useRecords, useSyncState } from '../../hooks/useFamily';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { selectBalances } from '../../store/expenseSelectors';
import { useFormatMoney } from './useFormatMoney';

export function BalanceTile(): ReactElement {
  const navigation = useParentNavigation();
  const people = usePeople();
  const formatMoney = useFormatMoney();
  const { currency } = useFamily();
  const balances = useSyncState(selectBalances).filter(({ amountMinor }) => amountMinor > 0);
  const unansweredCount = useRecords('expenses').filter((expense) =>
    needsAnswerFrom(expense, people.me.id),
  ).length;
  const balance = balances.find((candidate) => candidate.currency === currency) ?? balances[0];

  function describeDirection({ creditorId, debtorId }: Balance): string {
    const debtor = people.getParent(debtorId);
    return `${debtor.label} ${debtor.isMe ? 'owe' : 'owes'} ${people.getParent(creditorId).objectLabel}`;
  }

  const details = [
    balance ? describeDirection(balance) : 'Nothing owed',
    balances.length > 1 && `${balances.length - 1} more`,
    unansweredCount > 0 && `${unansweredCount} to answer`,
  ];
  return (
    <Tile
      icon="wallet"
      tone="success"
      title={formatMoney(balance?.amountMinor ?? 0, balance?.currency ?? currency)}
      detail={details.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('ExpensesTab', { screen: 'Expenses', pop: true })}
    />
  );
}
