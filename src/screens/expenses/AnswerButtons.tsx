import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import type { Expense } from '../../domain/expenses/types';
import { useAction } from '../../hooks/useAction';
import { useFamilyScope, useIsWaiting } from '../../hooks/useFamily';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { acceptExpense } from '../../store/expenseMutations';

/** Dispute and Accept, for the parent who did not pay. They are hidden while an answer is queued. */
export function AnswerButtons({ expense }: { expense: Expense }): ReactElement | null {
  const navigation = useParentNavigation();
  const { engine } = useFamilyScope();
  const accept = useAction(() => acceptExpense(engine, expense));
  if (useIsWaiting(expense.id)) return null;
  return (
    <>
      <Notice text={accept.errorText} />
      <Row isWrapping>
        {expense.status === 'pending' && (
          <Button
            title="Dispute"
            label={`Dispute ${expense.description}`}
            variant="secondary"
            isCompact
            isFlexible
            onPress={() => navigation.navigate('DisputeExpense', { expenseId: expense.id })}
          />
        )}
        <Button
          title="Accept"
          label={`Accept ${expense.description}`}
          isCompact
          isFlexible
          isBusy={accept.isBusy}
          onPress={accept.run}
        />
      </Row>
    </>
  );
}
