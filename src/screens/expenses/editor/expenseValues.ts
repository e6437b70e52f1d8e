import type { CalendarDate } from '../../../domain/calendarDate';
import { parsePercentage } from '../../../domain/expenses/shares';
import type { Expense, ExpenseTerms } from '../../../domain/expenses/types';
import { formatAmountInput } from '../../../domain/money/currency';
import { parseAmount, type AmountLocale } from '../../../domain/money/parseAmount';

export interface ExpenseValues extends Pick<
  ExpenseTerms,
  'description' | 'currency' | 'category' | 'childId' | 'date'
> {
  amountText: string;
  splitText: string;
  /** `uri` is set for a receipt picked in this form, which is not queued for upload yet. */
  receipt: { id: string; uri?: string } | null;
}

export function createEmptyValues(currency: string, date: CalendarDate): ExpenseValues {
  return {
    description: '',
    amountText: '',
    currency,
    category: 'other',
    childId: null,
    date,
    splitText: '50',
    receipt: null,
  };
}

export function toValues(expense: Expense, locale: AmountLocale): ExpenseValues {
  const { description, amountMinor, currency, category, childId, date, splitPayerPct, receiptPhotoId } =
    expense;
  return {
    description,
    currency,
    category,
    childId,
    date,
    amountText: formatAmountInput(amountMinor, currency, locale.decimalSeparator),
    splitText: String(splitPayerPct),
    receipt: receiptPhotoId ? { id: receiptPhotoId } : null,
  };
}

/** Returns undefined while the amount or the split is invalid. */
export function toTerms(
  { amountText, splitText, receipt, description, ...fields }: ExpenseValues,
  locale: AmountLocale,
): ExpenseTerms | undefined {
  const amount = parseAmount(amountText, fields.currency, locale);
  const splitPayerPct = parsePercentage(splitText);
  if ('fault' in amount || splitPayerPct === undefined) return undefined;
  return {
    ...fields,
    ...amount,
    splitPayerPct,
    description: description.trim(),
    receiptPhotoId: receipt?.id ?? null,
  };
}
