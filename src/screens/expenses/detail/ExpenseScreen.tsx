import { useCallback, type ReactElement } from 'react';
import { getErrorCode } from '../../../api/ApiError';
import { EmptyState, ErrorState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SkeletonRows } from '../../../components/Skeleton';
import { useFamilyScope, useRecord } from '../../../hooks/useFamily';
import { useRequest } from '../../../hooks/useRequest';
import type { ScreenProps } from '../../../navigation/types';
import { ExpenseDetails } from './ExpenseDetails';
import { ExpenseHero } from './ExpenseHero';

/** Fetches an expense that is older than the cache's window. Once it is in the store, this unmounts. */
function UncachedExpense({ id, onBack }: { id: string; onBack(): void }): ReactElement {
  const { api, engine } = useFamilyScope();
  const load = useCallback(
    () =>
      engine.loadHistory('expenses', async () => {
        try {
          return { records: [await api.call('getExpense', { params: { id } })] };
        } catch (error) {
          if (getErrorCode(error) === 'not_found') return { records: [] };
          throw error;
        }
      }),
    [api, engine, id],
  );
  const { data, errorText, reload } = useRequest(load);
  if (errorText) return <ErrorState text={errorText} onRetry={reload} />;
  if (!data) return <SkeletonRows />;
  return (
    <EmptyState
      icon="wallet-outline"
      text="This expense isn’t available."
      action={{ title: 'Go back', onPress: onBack }}
    />
  );
}

export function ExpenseScreen({ navigation, route }: ScreenProps<'Expense'>): ReactElement {
  const { expenseId } = route.params;
  const expense = useRecord('expenses', expenseId);
  return (
    <Screen
      isHeaderScrolling
      header={
        <ScreenHeader title="Expense" onBack={navigation.goBack}>
          {expense && <ExpenseHero expense={expense} />}
        </ScreenHeader>
      }
    >
      {expense ? (
        <ExpenseDetails expense={expense} />
      ) : (
        <UncachedExpense id={expenseId} onBack={navigation.goBack} />
      )}
    </Screen>
  );
}
