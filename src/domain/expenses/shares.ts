/** The two shares always add up to `amountMinor`; half a minor unit goes to `owedMinor`. The server stores the same. */
export function getShares(
  amountMinor: number,
  splitPayerPct: number,
): { payerMinor: number; owedMinor: number } {
  const owedMinor = Math.floor((amountMinor * (100 - splitPayerPct) + 50) / 100);
  return { payerMinor: amountMinor - owedMinor, owedMinor };
}

/** A whole percentage from 0 to 100, or undefined. */
export function parsePercentage(text: string): number | undefined {
  const percentage = Number(/^\s*(\d{1,3})\s*%?\s*$/.exec(text)?.[1]);
  return percentage <= 100 ? percentage : undefined;
}
