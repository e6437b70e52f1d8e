const MAX_MAJOR_AMOUNT = 1_000_000;

// ISO 4217, which differs from Intl's display digits for currencies such as HUF and IQD.
const codesByExponent = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};

export function getCurrencyExponent(currency: string): number {
  return Number(Object.entries(codesByExponent).find(([, codes]) => codes.includes(currency))?.[0] ?? 2);
}

export function getMaxAmountMinor(currency: string): number {
  return MAX_MAJOR_AMOUNT * 10 ** getCurrencyExponent(currency);
}

/** The non-payer's share, rounded half up. The payer bears the rest, so the shares add up to `amountMinor`. */
export function getOwedMinor(amountMinor: number, splitPayerPct: number): number {
  return Math.floor((amountMinor * (100 - splitPayerPct) + 50) / 100);
}
