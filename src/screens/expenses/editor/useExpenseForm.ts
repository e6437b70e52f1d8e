import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { describeTerms } from '../../../domain/expenses/expenseText';
import type { Expense, ExpenseTerms } from '../../../domain/expenses/types';
import { useFamily, useFamilySession, usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { useSubmit } from '../../../hooks/useSubmit';
import { createExpense, reviseExpense } from '../../../store/expenseMutations';
import type { ExpenseParams } from '../routes';
import { useOpeningExpense } from '../useOpeningExpense';
import { createEmptyValues, toTerms, toValues, type ExpenseValues } from './expenseValues';

interface ExpenseForm {
  form: UseFormReturn<ExpenseValues>;
  /** Undefined for a new expense. */
  revisedExpense: Expense | undefined;
  debtorId: string;
  submit(): Promise<void>;
}

export function useExpenseForm(params: ExpenseParams['ExpenseEditor']): ExpenseForm {
  const { scope, modules } = useFamilySession();
  const people = usePeople();
  const formatter = useFormatter();
  const { currency } = useFamily();
  const [id] = useState(scope.services.createId);
  const source = useOpeningExpense(params?.expenseId);
  const revisedExpense = params?.mode === 'revise' ? source : undefined;
  const debtorId = revisedExpense?.debtorId ?? people.coParent.id;

  function getDefaultValues(): ExpenseValues {
    if (!source) return createEmptyValues(currency, formatter.today);
    const values = toValues(source, formatter.locale);
    if (revisedExpense) return values;
    const childId = people.childIds.find((activeId) => activeId === source.childId) ?? null;
    return { ...values, childId, date: formatter.today, receipt: null };
  }

  const form = useForm({ defaultValues: getDefaultValues() });
  const submit = useSubmit(form, async (values) => {
    const terms = toTerms(values, formatter.locale) as ExpenseTerms;
    const typedText = Object.values(describeTerms(terms, people, formatter)).join(' · ');
    // The receipt is persisted first, so no queued expense ever names a receipt that is lost.
    const { receipt } = values;
    if (receipt?.uri)
      await modules.photoUploads.add(receipt.uri, { id: receipt.id, kind: 'receipt', caption: '' });
    if (revisedExpense) await reviseExpense(scope.engine, revisedExpense, terms, typedText);
    else await createExpense(scope.engine, { id, payerId: people.me.id, debtorId }, terms, typedText);
  });

  return { form, revisedExpense, debtorId, submit };
}
