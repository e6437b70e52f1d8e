import {
  addDays,
  createDate,
  createRange,
  getDayOfMonth,
  getMonthEnd,
  getNextWeekday,
  type CalendarDate,
  type DateRange,
} from '../calendarDate';
import type { HolidayAnchor, HolidayRule } from './types';

export const LAST_OCCURRENCE = -1;
/** A year in which every fixed-date anchor exists. */
export const LEAP_YEAR = 2024;

/** Western Easter Sunday, by Gauss's algorithm in Lichtenberg's form. */
function getEasterSunday(year: number): CalendarDate {
  const century = Math.floor(year / 100);
  const solarCorrection = Math.floor((3 * century + 3) / 4);
  const moonShift = 15 + solarCorrection - Math.floor((8 * century + 13) / 25);
  const metonicYear = year % 19;
  const moonSeed = (19 * metonicYear + moonShift) % 30;
  const daysToFullMoon = moonSeed - Math.floor((moonSeed + Math.floor(metonicYear / 11)) / 29);
  return getNextWeekday(addDays(createDate(year, 3, 21), daysToFullMoon + 1), 0);
}

/** An anchor on 29 February falls on 28 February in other years. */
export function getAnchorDate(anchor: HolidayAnchor, year: number): CalendarDate {
  if (anchor.type === 'easter') return getEasterSunday(year);

  const monthStart = createDate(year, anchor.month, 1);
  const monthEnd = getMonthEnd(monthStart);
  if (anchor.type === 'fixed_date')
    return createDate(year, anchor.month, Math.min(anchor.day, getDayOfMonth(monthEnd)));
  if (anchor.occurrence === LAST_OCCURRENCE) return getNextWeekday(addDays(monthEnd, -6), anchor.weekday);
  return addDays(getNextWeekday(monthStart, anchor.weekday), 7 * (anchor.occurrence - 1));
}

export type HolidayDefinition = Pick<
  HolidayRule,
  'anchor' | 'offsetDays' | 'nightCount' | 'evenYearParentId' | 'oddYearParentId'
>;

/** The anchor's year decides the parent, also for nights that fall in the year before or after. */
export function getHolidayOccurrence(
  rule: HolidayDefinition,
  year: number,
): DateRange & { parentId: string } {
  const firstNight = addDays(getAnchorDate(rule.anchor, year), rule.offsetDays);
  return {
    ...createRange(firstNight, rule.nightCount),
    parentId: year % 2 === 0 ? rule.evenYearParentId : rule.oddYearParentId,
  };
}
