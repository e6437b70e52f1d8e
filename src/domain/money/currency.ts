// ISO 4217, which differs from Intl's display digits for currencies such as HUF and IQD.
const codesByExponent = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};

const MAX_MAJOR_AMOUNT = 1_000_000;

// Constructing an Intl.NumberFormat is far slower than using one.
const numberFormats = new Map<string, Intl.NumberFormat>();

/** The number of decimals: 2 for GBP, 0 for JPY, 3 for KWD. */
export function getCurrencyExponent(currency: string): number {
  return Number(Object.entries(codesByExponent).find(([, codes]) => codes.includes(currency))?.[0] ?? 2);
}

export function getMaxAmountMinor(currency: string): number {
  return MAX_MAJOR_AMOUNT * 10 ** getCurrencyExponent(currency);
}

/** "£1,234.56". The division is for display only, and is rounded back to the same digits. */
export function formatMoney(amountMinor: number, currency: string, languageTag: string): string {
  const exponent = getCurrencyExponent(currency);
  const key = `${languageTag}:${currency}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: exponent,
      maximumFractionDigits: exponent,
    });
  numberFormats.set(key, numberFormat);
  return numberFormat.format(amountMinor / 10 ** exponent);
}

/** "1234.56": the amount as a parent would type it. */
export function formatAmountInput(amountMinor: number, currency: string, decimalSeparator: string): string {
  const exponent = getCurrencyExponent(currency);
  const digits = String(amountMinor).padStart(exponent + 1, '0');
  return exponent === 0 ? digits : digits.slice(0, -exponent) + decimalSeparator + digits.slice(-exponent);
}
