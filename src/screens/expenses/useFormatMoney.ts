import { formatMoney } from '../../domain/money/currency';
import { useFormatter } from '../../hooks/useFamilyTime';

export type FormatMoney = (amountMinor: number, currency: string) => string;

/** Formats amounts in the device's locale. */
export function useFormatMoney(): FormatMoney {
  const { languageTag } = useFormatter().locale;
  return (amountMinor, currency) => formatMoney(amountMinor, currency, languageTag);
}
