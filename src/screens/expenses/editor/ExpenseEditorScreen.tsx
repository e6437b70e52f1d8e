import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { FormSheet } from '../../../components/form/FormSheet';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Notice } from '../../../components/Notice';
import { usePeople } from '../../../hooks/useFamily';
import type { ScreenProps } from '../../../navigation/types';
import { ExpenseFields } from './ExpenseFields';
import { ReceiptField } from './ReceiptField';
import { SplitFields } from './SplitFields';
import { useExpenseForm } from './useExpenseForm';

export function ExpenseEditorScreen({ route }: ScreenProps<'ExpenseEditor'>): ReactElement {
  const { form, revisedExpense, debtorId, submit } = useExpenseForm(route.params);
  const debtor = usePeople().getParent(debtorId);
  const disputeNote = revisedExpense?.disputeNote;

  return (
    <FormSheet
      title={revisedExpense ? 'Revise expense' : 'Add expense'}
      subtitle="A cost that you paid."
      control={form.control}
    >
      <Notice
        tone="warning"
        text={disputeNote ? `${debtor.displayName} wrote: “${disputeNote}”` : undefined}
      />
      <ExpenseFields form={form} />
      <SplitFields control={form.control} debtorId={debtorId} />
      <Controller
        control={form.control}
        name="receipt"
        render={({ field }) => <ReceiptField value={field.value} onChange={field.onChange} />}
      />
      <AppText variant="detail" color="textSecondary" isCentered>
        {debtor.status === 'active'
          ? `It counts towards the balance once ${debtor.displayName} accepts.`
          : 'It stays pending until your co-parent is here to accept it.'}
      </AppText>
      <SubmitButton
        control={form.control}
        title={revisedExpense ? 'Send revision' : 'Save expense'}
        onPress={submit}
      />
    </FormSheet>
  );
}
