import type { ReactElement } from 'react';
import { EmptyState, ErrorState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SkeletonRows } from '../../../components/Skeleton';
import { useRecordOrFetch } from '../../../hooks/useRecordOrFetch';
import type { ScreenProps } from '../../../navigation/types';
import { ExpenseDetails } from './ExpenseDetails';
import { ExpenseHero } from './ExpenseHero';

export function ExpenseScreen({ navigation, route }: ScreenProps<'Expense'>): ReactElement {
  const {
    record: expense,
    isMissing,
    errorText,
    reload,
  } = useRecordOrFetch('expenses', route.params.expenseId);

  function renderContent(): ReactElement {
    if (expense) return <ExpenseDetails expense={expense} />;
    if (errorText) return <ErrorState text={errorText} onRetry={reload} />;
    if (!isMissing) return <SkeletonRows />;
    return (
      <EmptyState
        icon="wallet-outline"
        text="This expense isn’t available."
        action={{ title: 'Go back', onPress: navigation.goBack }}
      />
    );
  }

  return (
    <Screen
      isHeaderScrolling
      header={
        <ScreenHeader title="Expense" onBack={navigation.goBack}>
          {expense && <ExpenseHero expense={expense} />}
        </ScreenHeader>
      }
    >
      {renderContent()}
    </Screen>
  );
}
