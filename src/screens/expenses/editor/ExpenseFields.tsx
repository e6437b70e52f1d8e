import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { fieldLimits } from '../../../api/generated/fieldLimits';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { ChoiceRow } from '../../../components/form/ChoiceRow';
import { CurrencyRow } from '../../../components/form/CurrencyRow';
import { DateRow } from '../../../components/form/DateRow';
import { FormTextField } from '../../../components/form/FormTextField';
import { Column } from '../../../components/Layout';
import { PillGroup } from '../../../components/Pills';
import { getChildLabel } from '../../../domain/expenses/expenseText';
import { formatAmountInput } from '../../../domain/money/currency';
import { describeAmountFault, parseAmount } from '../../../domain/money/parseAmount';
import { capitalize } from '../../../domain/text';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { categories } from '../categories';
import type { ExpenseValues } from './expenseValues';

const categoryOptions = categories.map((value) => ({ value, label: capitalize(value) }));

export function ExpenseFields({ form }: { form: UseFormReturn<ExpenseValues> }): ReactElement {
  const { control } = form;
  const people = usePeople();
  const { locale } = useFormatter();
  const category = useController({ control, name: 'category' }).field;
  const child = useController({ control, name: 'childId' }).field;
  const date = useController({ control, name: 'date' }).field;
  // A change of currency can make the amount valid or invalid.
  const currency = useController({ control, name: 'currency', rules: { deps: 'amountText' } }).field;
  const childChoices = [...new Set([null, ...people.childIds, child.value])].map((value) => ({
    value,
    label: getChildLabel(value, people),
  }));

  function validateAmount(text: string): string | undefined {
    const code = form.getValues('currency');
    const amount = parseAmount(text, code, locale);
    return 'fault' in amount ? describeAmountFault(amount.fault, code, locale) : undefined;
  }

  return (
    <>
      <FormTextField
        control={control}
        name="amountText"
        label="Amount"
        icon="wallet-outline"
        placeholder={`${formatAmountInput(0, currency.value, locale.decimalSeparator)} ${currency.value}`}
        inputMode="decimal"
        autoFocus={form.formState.defaultValues?.amountText === ''}
        validate={validateAmount}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        icon="create-outline"
        placeholder="e.g. School shoes"
        limits={fieldLimits.createExpense.description}
        returnKeyType="done"
      />
      <Column gap="none">
        <AppText aria-hidden variant="label">
          Category
        </AppText>
        <PillGroup
          label="Category"
          options={categoryOptions}
          value={category.value}
          onChange={category.onChange}
        />
      </Column>
      <RowGroup>
        <ChoiceRow
          icon="people-outline"
          label="Child"
          choices={childChoices}
          value={child.value}
          onChange={child.onChange}
        />
        <DateRow label="Date" value={date.value} onChange={date.onChange} />
        <CurrencyRow value={currency.value} onChange={currency.onChange} />
      </RowGroup>
    </>
  );
}
