import { getCurrencyExponent } from '../expenses/money.js';

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
const instantFormats = new Map<string, Intl.DateTimeFormat>();

/** "9 January 2027" */
export const formatDate = (date: string): string => dateFormat.format(new Date(date));

export const formatDateRange = ({ from, to }: { from: string; to: string }): string =>
  from === to ? formatDate(from) : `${formatDate(from)} to ${formatDate(to)}`;

/** "9 Jan 2027, 09:00:00 GMT". The zone's abbreviation tells the two hours of a clock change apart. */
export function formatInstant(instant: string, timeZone: string): string {
  const format =
    instantFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'long', timeZone });
  instantFormats.set(timeZone, format);
  return format.format(new Date(instant));
}

/** "12.50" in GBP, "1250" in JPY, "1.250" in KWD. `amountMinor` is never negative. */
export function formatDecimal(amountMinor: number, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  const digits = String(amountMinor).padStart(exponent + 1, '0');
  return exponent === 0 ? digits : `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
}

export const formatMoney = (amountMinor: number, currency: string): string =>
  `${currency} ${formatDecimal(amountMinor, currency)}`;

export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
