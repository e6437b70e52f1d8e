import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Row } from '../../../components/Layout';
import type { Expense } from '../../../domain/expenses/types';
import { useFamilyScope } from '../../../hooks/useFamily';
import { useParentNavigation } from '../../../navigation/useParentNavigation';
import { withdrawExpense } from '../../../store/expenseMutations';

/** Withdraw and Revise, for the payer of an expense that is not agreed yet. */
export function PayerButtons({ expense }: { expense: Expense }): ReactElement {
  const navigation = useParentNavigation();
  const { engine } = useFamilyScope();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Row isWrapping>
      <Button
        title="Withdraw"
        variant="secondary"
        isCompact
        isFlexible
        onPress={() => setIsConfirming(true)}
      />
      <Button
        title="Revise"
        isCompact
        isFlexible
        onPress={() => navigation.navigate('ExpenseEditor', { mode: 'revise', expenseId: expense.id })}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Withdraw this expense?"
        message="It can no longer be accepted and won’t count towards the balance. Both of you keep it under Withdrawn."
        confirmTitle="Withdraw expense"
        onConfirm={() => withdrawExpense(engine, expense)}
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  );
}
