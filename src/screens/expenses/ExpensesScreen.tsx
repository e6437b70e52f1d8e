import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { OlderRecordsFooter } from '../../components/OlderRecordsFooter';
import { OVERSCROLL_HEIGHT, ScreenFrame, useContentStyle } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { getYear, type CalendarDate } from '../../domain/calendarDate';
import { listExpenseRows, type ExpenseFilter } from '../../domain/expenses/expenseList';
import { useFamilyScope, usePeople, useRecords } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useOlderRecords } from '../../hooks/useOlderRecords';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { createThemedStyles, spacing } from '../../theme';
import { ExpenseCard } from './ExpenseCard';
import { ExpensesHeader } from './ExpensesHeader';
import { SettlementsLink } from './settlements/SettlementsLink';
import { SettleSheet } from './settlements/SettleSheet';

const PAGE_SIZE = 200;

function MonthHeading({ month }: { month: CalendarDate | null }): ReactElement {
  const formatter = useFormatter();
  if (month === null) return <SectionHeader title="Needs your answer" />;
  return (
    <SectionHeader
      title={formatter.formatDate(month, getYear(month) === getYear(formatter.today) ? 'month' : 'monthYear')}
    />
  );
}

function NoExpensesState({ filter }: { filter: ExpenseFilter }): ReactElement {
  const navigation = useParentNavigation();
  const hasExpenses = useRecords('expenses').length > 0;
  const hasSettlements = useRecords('settlements').length > 0;
  const isFirstUse = filter === 'open' && !hasExpenses && !hasSettlements;
  return (
    <EmptyState
      icon="wallet-outline"
      text={isFirstUse ? 'No expenses yet — add the first one' : `No ${filter} expenses`}
      action={{ title: 'Add an expense', onPress: () => navigation.navigate('ExpenseEditor') }}
    />
  );
}

export function ExpensesScreen(): ReactElement {
  const styles = useStyles();
  const { api } = useFamilyScope();
  const myId = usePeople().me.id;
  const expenses = useRecords('expenses');
  const [filter, setFilter] = useState<ExpenseFilter>('open');
  const [isSettling, setIsSettling] = useState(false);
  const rows = useMemo(() => listExpenseRows(expenses, filter, myId), [expenses, filter, myId]);
  // The cache holds every open expense, so only these two lists have older pages.
  const pagedStatus = filter === 'settled' || filter === 'withdrawn' ? filter : undefined;
  const older = useOlderRecords('expenses', pagedStatus ?? null, (cursor) =>
    api.call('listExpenses', { query: { status: pagedStatus, cursor, limit: PAGE_SIZE } }),
  );

  return (
    <ScreenFrame>
      <FlatList
        testID="expenses"
        data={rows}
        renderItem={({ item }) =>
          'month' in item ? <MonthHeading month={item.month} /> : <ExpenseCard expense={item.expense} />
        }
        initialNumToRender={10}
        windowSize={5}
        onEndReached={() => older.status === 'idle' && older.loadMore()}
        contentContainerStyle={useContentStyle()}
        ListHeaderComponent={
          <Column gap="lg">
            <View style={styles.header}>
              <ExpensesHeader
                filter={filter}
                onFilterChange={setFilter}
                onSettle={() => setIsSettling(true)}
              />
            </View>
            {filter === 'settled' && <SettlementsLink />}
          </Column>
        }
        ListEmptyComponent={
          older.status === 'loading' ? <SkeletonRows /> : <NoExpensesState filter={filter} />
        }
        ListFooterComponent={
          filter === 'open' ? <SettlementsLink /> : <OlderRecordsFooter older={older} noun="expenses" />
        }
      />
      <SettleSheet isVisible={isSettling} onClose={() => setIsSettling(false)} />
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The tall header scrolls with the list. It extends over the list's gutters, and over what iOS shows on a pull down.
  header: {
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.lg - OVERSCROLL_HEIGHT,
    paddingTop: OVERSCROLL_HEIGHT,
    backgroundColor: colors.header[0],
  },
}));
