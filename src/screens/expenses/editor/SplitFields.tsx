import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { FormTextField } from '../../../components/form/FormTextField';
import { getShares, parsePercentage } from '../../../domain/expenses/shares';
import { parseAmount } from '../../../domain/money/parseAmount';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { SharesCard } from '../SharesCard';
import type { ExpenseValues } from './expenseValues';

function validateSplit(text: string): string | undefined {
  return parsePercentage(text) === undefined ? 'Enter a whole number from 0 to 100.' : undefined;
}

/** The payer's percentage, with a live preview of both shares. */
export function SplitFields({
  control,
  debtorId,
}: {
  control: Control<ExpenseValues>;
  debtorId: string;
}): ReactElement {
  const { me } = usePeople();
  const { locale } = useFormatter();
  const [amountText, currency, splitText] = useWatch({
    control,
    name: ['amountText', 'currency', 'splitText'],
  });
  const amount = parseAmount(amountText, currency, locale);
  const amountMinor = 'fault' in amount ? 0 : amount.amountMinor;
  const splitPayerPct = parsePercentage(splitText);
  return (
    <>
      <FormTextField
        control={control}
        name="splitText"
        label="Your share (%)"
        icon="pie-chart-outline"
        inputMode="numeric"
        selectTextOnFocus
        validate={validateSplit}
      />
      {splitPayerPct !== undefined && (
        <SharesCard
          payerId={me.id}
          debtorId={debtorId}
          currency={currency}
          amountMinor={amountMinor}
          splitPayerPct={splitPayerPct}
          owedMinor={getShares(amountMinor, splitPayerPct).owedMinor}
        />
      )}
    </>
  );
}
