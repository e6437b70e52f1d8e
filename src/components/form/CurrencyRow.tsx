import { useState, type ReactElement } from 'react';
import currencyNames from '../../assets/currencyNames.json';
import { ChoiceRow } from './ChoiceRow';

const namesByCode: Record<string, string> = currencyNames;
const COMMON_CODES = ['GBP', 'EUR', 'USD'];

interface CurrencyRowProps {
  label?: string;
  /** An ISO 4217 code. */
  value: string;
  onChange(currency: string): void;
  errorText?: string;
}

export function CurrencyRow({ label = 'Currency', ...props }: CurrencyRowProps): ReactElement {
  const [initialCode] = useState(props.value);
  const codes = new Set([initialCode, ...COMMON_CODES, ...Object.keys(namesByCode)]);
  const choices = [...codes].map((code) => ({ value: code, label: code, detail: namesByCode[code] }));
  return <ChoiceRow icon="cash-outline" label={label} choices={choices} {...props} />;
}
