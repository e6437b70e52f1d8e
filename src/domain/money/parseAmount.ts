import type { DeviceLocale } from '../formatter';
import { formatAmountInput, formatMoney, getCurrencyExponent, getMaxAmountMinor } from './currency';

export type AmountFault =
  | 'empty'
  | 'not_a_number'
  | 'other_currency'
  | 'ambiguous'
  | 'too_many_decimals'
  | 'not_positive'
  | 'too_large';

export type AmountLocale = Pick<DeviceLocale, 'languageTag' | 'decimalSeparator'>;
export type ParsedAmount = { amountMinor: number } | { fault: AmountFault };

/** What precedes the number, the number, and what follows it. */
const PARTS_PATTERN = /^([^\d.,]*)([.,]?\d(?:[\d.,' ]*\d)?[.,]?)(\D*)$/;
/** Groups of three, or India's groups of two, with one kind of separator. */
const GROUPED_PATTERN = /^[1-9](?:\d{0,2}([.,' ])\d{3}(?:\1\d{3})*|\d?(?:,\d\d)+,\d{3})$/;
/** "1,234" and "1.234" are a thousand to some readers and a fraction to others. */
const TWO_WAY_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const CURRENCY_MARK_PATTERN = /^([A-Z]{3}|[A-Z]{0,2}[$£€¥₹₩₪₫₺₽₴₦])$/;

/** Maps full-width and Arabic digits, special spaces and their separators to ASCII. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replaceAll('٫', '.')
    .replace(/[’٬]/g, "'")
    .trim();
}

/** Accepts the currency's code, and its symbol in the device's language or in English. */
function isMarkOf(mark: string, currency: string, { languageTag }: AmountLocale): boolean {
  const symbols = [languageTag, 'en'].map((tag) =>
    normalizeText(formatMoney(0, currency, tag))
      .replace(/0([.,]0+)?/, '')
      .trim()
      .toUpperCase(),
  );
  return (
    mark === currency || symbols.some((symbol) => symbol === mark || symbol.replace(/^[A-Z]+/, '') === mark)
  );
}

/** The index of the decimal separator: -1 when there is none, and undefined when the locale cannot tell. */
function findDecimalIndex(number: string, exponent: number, locale: AmountLocale): number | undefined {
  const index = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  const separator = number.charAt(index);
  if (index < 0 || number.indexOf(separator) < index) return -1;
  if (!TWO_WAY_PATTERN.test(number) || separator === normalizeText(locale.decimalSeparator)) return index;
  const isGroupSeparator = (10_000_000).toLocaleString(locale.languageTag).includes(separator);
  return isGroupSeparator && exponent < 3 ? -1 : undefined;
}

/** Reads an amount as a person types it. Digits are joined as text, so no fraction ever passes through a float. */
export function parseAmount(input: string, currency: string, locale: AmountLocale): ParsedAmount {
  const text = normalizeText(input);
  if (text === '') return { fault: 'empty' };
  const [, prefix = '', number, suffix = ''] = PARTS_PATTERN.exec(text) ?? [];
  if (number === undefined) return { fault: 'not_a_number' };
  if (/[-−–(]/.test(prefix)) return { fault: 'not_positive' };

  const marks = [prefix, suffix].map((mark) => mark.trim().toUpperCase());
  const strayMark = marks.find((mark) => mark !== '' && !isMarkOf(mark, currency, locale));
  if (strayMark) return { fault: CURRENCY_MARK_PATTERN.test(strayMark) ? 'other_currency' : 'not_a_number' };

  const exponent = getCurrencyExponent(currency);
  const decimalIndex = findDecimalIndex(number, exponent, locale);
  if (decimalIndex === undefined) return { fault: 'ambiguous' };
  const whole = decimalIndex < 0 ? number : number.slice(0, decimalIndex);
  const fraction = decimalIndex < 0 ? '' : number.slice(decimalIndex + 1);
  const isWholeValid = /^\d*$/.test(whole) || GROUPED_PATTERN.test(whole);
  if (!isWholeValid || /\D/.test(fraction)) return { fault: 'not_a_number' };
  if (fraction.length > exponent) return { fault: 'too_many_decimals' };

  const amountMinor = Number(whole.replace(/\D/g, '') + fraction.padEnd(exponent, '0'));
  if (amountMinor === 0) return { fault: 'not_positive' };
  return amountMinor > getMaxAmountMinor(currency) ? { fault: 'too_large' } : { amountMinor };
}

export function describeAmountFault(fault: AmountFault, currency: string, locale: AmountLocale): string {
  const exponent = getCurrencyExponent(currency);
  const example = formatAmountInput(12.5 * 10 ** (exponent || 2), currency, locale.decimalSeparator);
  const texts: Record<AmountFault, string> = {
    empty: 'Enter the amount.',
    not_a_number: `That isn’t an amount. Type it like ${example}.`,
    other_currency: `That looks like another currency, and this expense is in ${currency}. Change the currency, or remove the sign.`,
    ambiguous: `That could mean thousands or decimals. Leave out the thousands separator, like ${example}.`,
    too_many_decimals:
      exponent === 0
        ? `${currency} has no decimals. Enter a whole amount.`
        : `Too many decimals: ${currency} has ${exponent}. Type it like ${example}.`,
    not_positive: 'The amount must be more than zero.',
    too_large: `The amount can’t be more than ${formatMoney(getMaxAmountMinor(currency), currency, locale.languageTag)}.`,
  };
  return texts[fault];
}
