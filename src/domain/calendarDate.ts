import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

/** YYYY-MM-DD. It has no time zone, and compares correctly as a string. */
export type CalendarDate = string;

/** Both ends are included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

const NOON = 12;
const EPOCH = new Date(1970, 0, 1, NOON);
const EPOCH_WEEKDAY = 4;
const dayNumbersByMonth = new Map<string, number>();

export const getYear = (date: CalendarDate): number => Number(date.slice(0, 4));
/** 1 to 12. */
export const getMonth = (date: CalendarDate): number => Number(date.slice(5, 7));
export const getDayOfMonth = (date: CalendarDate): number => Number(date.slice(8, 10));

export function createDate(year: number, month: number, day: number): CalendarDate {
  return `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

// No time zone changes its clock at noon, so the device's zone never shifts the date.
const toLocalNoon = (date: CalendarDate): Date =>
  new Date(getYear(date), getMonth(date) - 1, getDayOfMonth(date), NOON);
const fromLocalDate = (date: Date): CalendarDate =>
  createDate(date.getFullYear(), date.getMonth() + 1, date.getDate());

export const getMonthStart = (date: CalendarDate): CalendarDate => `${date.slice(0, 7)}-01`;

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return createDate(getYear(date), getMonth(date), getDaysInMonth(toLocalNoon(date)));
}

/** Calendar days since 1970-01-01. Each month is computed once, because reports ask for thousands of dates. */
function getDayNumber(date: CalendarDate): number {
  const month = date.slice(0, 7);
  let monthDayNumber = dayNumbersByMonth.get(month);
  if (monthDayNumber === undefined) {
    monthDayNumber = differenceInCalendarDays(toLocalNoon(getMonthStart(date)), EPOCH);
    dayNumbersByMonth.set(month, monthDayNumber);
  }
  return monthDayNumber + getDayOfMonth(date) - 1;
}

export const countDays = (from: CalendarDate, to: CalendarDate): number =>
  getDayNumber(to) - getDayNumber(from);

/** 0 is Sunday. */
export const getWeekday = (date: CalendarDate): number =>
  (((getDayNumber(date) + EPOCH_WEEKDAY) % 7) + 7) % 7;

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  // Most steps stay among the 28 days that every month has, and need no Date.
  const day = getDayOfMonth(date) + dayCount;
  if (day >= 1 && day <= 28) return createDate(getYear(date), getMonth(date), day);
  return fromLocalDate(addDaysToDate(toLocalNoon(date), dayCount));
}

/** A day that the resulting month lacks becomes its last day. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return fromLocalDate(addMonthsToDate(toLocalNoon(date), monthCount));
}

export function getWeekStart(date: CalendarDate, firstWeekday: number): CalendarDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

/** The first `weekday` on or after `date`. */
export function getNextWeekday(date: CalendarDate, weekday: number): CalendarDate {
  return addDays(date, (weekday - getWeekday(date) + 7) % 7);
}

export const getMonthRange = (date: CalendarDate): DateRange => ({
  from: getMonthStart(date),
  to: getMonthEnd(date),
});
export const getYearRange = (year: number): DateRange => ({
  from: createDate(year, 1, 1),
  to: createDate(year, 12, 31),
});
export const createRange = (from: CalendarDate, dayCount: number): DateRange => ({
  from,
  to: addDays(from, dayCount - 1),
});
export const isInRange = (date: CalendarDate, { from, to }: DateRange): boolean => from <= date && date <= to;
export const getLaterDate = (first: CalendarDate, second: CalendarDate): CalendarDate =>
  first > second ? first : second;

export function listDates({ from, to }: DateRange): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (let start = from; start <= to; start = addMonths(getMonthStart(start), 1)) {
    const monthEnd = getMonthEnd(start);
    const [year, month, lastDay] = [
      getYear(start),
      getMonth(start),
      getDayOfMonth(monthEnd < to ? monthEnd : to),
    ];
    for (let day = getDayOfMonth(start); day <= lastDay; day++) dates.push(createDate(year, month, day));
  }
  return dates;
}

/** The whole weeks that contain the month of `date`. */
export function getMonthGridRange(date: CalendarDate, firstWeekday: number): DateRange {
  return {
    from: getWeekStart(getMonthStart(date), firstWeekday),
    to: addDays(getWeekStart(getMonthEnd(date), firstWeekday), 6),
  };
}
