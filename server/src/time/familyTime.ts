import { TZDate } from '@date-fns/tz';
import { addDays, format, parseISO, subDays } from 'date-fns';

const DATE_FORMAT = 'yyyy-MM-dd';
const NIGHT_END_HOUR = 5;

export function getFamilyDate(instant: Date | string, timezone: string): string {
  return format(new TZDate(new Date(instant), timezone), DATE_FORMAT);
}

/** The date of "tonight": before 05:00 that is the night in progress. */
export function getNightDate(instant: Date | string, timezone: string): string {
  const familyTime = new TZDate(new Date(instant), timezone);
  return format(familyTime.getHours() < NIGHT_END_HOUR ? subDays(familyTime, 1) : familyTime, DATE_FORMAT);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), DATE_FORMAT);
}
