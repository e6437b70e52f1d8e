import { countCharacters } from './text';
import { getErrorText } from './wording/errorText';

/** An entry of the generated `fieldLimits`. */
export interface TextLimits {
  minLength?: number;
  maxLength?: number;
}

/** Each validator returns the error to show, or undefined. */
export function validateLength(
  text: string,
  { minLength = 0, maxLength = Infinity }: TextLimits,
): string | undefined {
  const length = countCharacters(text);
  if (length === 0 && minLength > 0) return getErrorText('required');
  if (length < minLength) return `Use at least ${minLength} characters.`;
  if (length > maxLength) return `Use ${maxLength} characters or fewer. This has ${length}.`;
  return undefined;
}

export function validateText(text: string, limits: TextLimits): string | undefined {
  return text.includes('\0') ? getErrorText('invalid_characters') : validateLength(text.trim(), limits);
}

export function validateEmail(text: string): string | undefined {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text.trim()) ? undefined : getErrorText('invalid_email');
}

export function validatePin(text: string): string | undefined {
  return /^\d{4}$/.test(text) ? undefined : 'Use 4 digits.';
}

export function validateBirthYear(
  text: string,
  earliestYear: number,
  currentYear: number,
): string | undefined {
  if (!/^\d{4}$/.test(text.trim())) return `Enter the year with 4 digits, like ${currentYear - 8}.`;
  if (Number(text) > currentYear) return getErrorText('birth_year_in_future');
  return Number(text) < earliestYear ? `Enter ${earliestYear} or later.` : undefined;
}
