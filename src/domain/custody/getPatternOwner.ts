import { addDays, countDays, getDayOfMonth, getWeekday, type CalendarDate } from '../calendarDate';
import type { Pattern } from './types';

export const FRIDAY = 5;

export type PatternDefinition = Pick<Pattern, 'startDate' | 'sequence' | 'monthlyWeekends'>;

/** A weekend takes its number from its Friday, even when its Saturday is in the next month. */
function isMonthlyWeekendNight(
  { ordinals, nightCount }: NonNullable<Pattern['monthlyWeekends']>,
  date: CalendarDate,
): boolean {
  const daysSinceFriday = (getWeekday(date) - FRIDAY + 7) % 7;
  if (daysSinceFriday >= nightCount) return false;
  const dayOfMonth = getDayOfMonth(date);
  const fridayOfMonth =
    dayOfMonth > daysSinceFriday
      ? dayOfMonth - daysSinceFriday
      : getDayOfMonth(addDays(date, -daysSinceFriday));
  return ordinals.includes(Math.ceil(fridayOfMonth / 7));
}

/** `date` must not be before the pattern's `startDate`. */
export function getPatternOwner(
  { startDate, sequence, monthlyWeekends }: PatternDefinition,
  date: CalendarDate,
): string {
  if (monthlyWeekends && isMonthlyWeekendNight(monthlyWeekends, date)) return monthlyWeekends.parentId;
  return sequence[countDays(startDate, date) % sequence.length] as string;
}
