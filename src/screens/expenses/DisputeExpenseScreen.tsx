import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { Card } from '../../components/Card';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { validateText } from '../../domain/validation';
import { useFamilyScope } from '../../hooks/useFamily';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/types';
import { disputeExpense } from '../../store/expenseMutations';
import { ExpenseSummary } from './ExpenseSummary';
import { useOpeningExpense } from './useOpeningExpense';

function validateNote(text: string): string | undefined {
  return text.trim() === '' ? 'Note required' : validateText(text, fieldLimits.disputeExpense.note);
}

export function DisputeExpenseScreen({ route }: ScreenProps<'DisputeExpense'>): ReactElement {
  const { engine } = useFamilyScope();
  const expense = useOpeningExpense(route.params.expenseId);
  const form = useForm({ defaultValues: { note: '' } });
  const submit = useSubmit(form, async ({ note }) => expense && disputeExpense(engine, expense, note.trim()));

  return (
    <FormSheet
      title="Dispute expense"
      subtitle="It stays out of the balance until you accept it."
      control={form.control}
      isFinished={!expense}
    >
      {expense && (
        <Card>
          <ExpenseSummary expense={expense} />
        </Card>
      )}
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        hint="Say what would need to change. The note is kept in the expense’s history."
        validate={validateNote}
        multiline
        autoFocus
      />
      <SubmitButton control={form.control} title="Send dispute" onPress={submit} />
    </FormSheet>
  );
}
