import { useCallback, useState, type ReactElement } from 'react';
import { EmptyState, ErrorState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { PillGroup } from '../../../components/Pills';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SkeletonRows } from '../../../components/Skeleton';
import {
  addMonths,
  getMonthRange,
  getMonthStart,
  getYear,
  getYearRange,
  type DateRange,
} from '../../../domain/calendarDate';
import { useFamilyScope } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { useRequest } from '../../../hooks/useRequest';
import type { ScreenProps } from '../../../navigation/types';
import { useParentNavigation } from '../../../navigation/useParentNavigation';
import { SpendingChart } from './SpendingChart';

const periodOptions = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

/** The server adds up the period, because the cache holds only recent settled expenses. */
function PeriodSpending({ from, to, periodText }: DateRange & { periodText: string }): ReactElement {
  const navigation = useParentNavigation();
  const { api } = useFamilyScope();
  const { data, errorText, reload } = useRequest(
    useCallback(() => api.call('getSpending', { query: { from, to } }), [api, from, to]),
  );
  if (errorText) return <ErrorState text={errorText} onRetry={reload} />;
  if (!data) return <SkeletonRows />;
  if (data.totals.length > 0) return <SpendingChart totals={data.totals} />;
  return (
    <EmptyState
      icon="pie-chart-outline"
      text={`No agreed expenses in ${periodText}`}
      action={{ title: 'Add an expense', onPress: () => navigation.navigate('ExpenseEditor') }}
    />
  );
}

export function SpendingScreen({ navigation }: ScreenProps<'Spending'>): ReactElement {
  const formatter = useFormatter();
  const [period, setPeriod] = useState<'month' | 'year'>('month');
  const [month, setMonth] = useState(getMonthStart(formatter.today));
  const isMonth = period === 'month';
  const range = isMonth ? getMonthRange(month) : getYearRange(getYear(month));
  const periodText = isMonth ? formatter.formatDate(month, 'monthYear') : String(getYear(month));
  const stepPeriod = (direction: number): void => setMonth(addMonths(month, direction * (isMonth ? 1 : 12)));

  return (
    <Screen
      isHeaderScrolling
      header={
        <ScreenHeader
          title="Spending"
          subtitle={periodText}
          onBack={navigation.goBack}
          actions={
            <>
              <IconButton icon="chevron-back" label={`Previous ${period}`} onPress={() => stepPeriod(-1)} />
              <IconButton icon="chevron-forward" label={`Next ${period}`} onPress={() => stepPeriod(1)} />
            </>
          }
        >
          <PillGroup label="Period" options={periodOptions} value={period} onChange={setPeriod} isOnHeader />
        </ScreenHeader>
      }
    >
      <PeriodSpending {...range} periodText={periodText} />
    </Screen>
  );
}
