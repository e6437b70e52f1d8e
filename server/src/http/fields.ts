import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

const hasSupportedYear = (value: string): boolean => value >= '1970' && value < '2200';
const YEAR_MESSAGE = 'year must be from 1970 to 2199';

export const dateSchema = z.iso.date({ abort: true }).refine(hasSupportedYear, YEAR_MESSAGE);

/** Normalized to UTC with milliseconds, so instants compare correctly as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasSupportedYear, { message: YEAR_MESSAGE, abort: true })
  .overwrite((value) => (Number.isNaN(Date.parse(value)) ? value : new Date(value).toISOString()));

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm');

/** 0 is Sunday. */
export const weekdaySchema = z.int().min(0).max(6);

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

export const timezoneSchema = z.string().max(64).refine(isTimeZone, 'must be an IANA time zone name');

const currencyCodes = new Set(Intl.supportedValuesOf('currency'));
export const currencySchema = z
  .string()
  .refine((code) => currencyCodes.has(code), 'must be an ISO 4217 code');

/** Adds length limits in Unicode code points, the unit of JSON Schema and of the app's forms. */
export function limitLength(schema: z.ZodString, minLength: number, maxLength: number): z.ZodString {
  return schema
    .refine((value) => value.isWellFormed() && !value.includes('\0'), {
      message: 'must not contain NUL or lone surrogates',
      params: { code: 'invalid_characters' },
    })
    .refine((value) => [...value].length >= minLength, {
      message: `must have at least ${minLength} characters`,
      params: { code: minLength === 1 ? 'required' : 'too_short' },
    })
    .refine((value) => [...value].length <= maxLength, {
      message: `must have at most ${maxLength} characters`,
      params: { code: 'too_long' },
    })
    .meta({ minLength, maxLength });
}

/** Trimmed text typed by a user. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return limitLength(z.string().trim(), minLength, maxLength);
}
