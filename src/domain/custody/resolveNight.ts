import {
  addDays,
  getLaterDate,
  getMonth,
  getYear,
  isInRange,
  type CalendarDate,
  type DateRange,
} from '../calendarDate';
import { sortBy } from '../collections';
import { memoizeByReference } from '../memoize';
import { getPatternOwner } from './getPatternOwner';
import { getHolidayOccurrence } from './holidayDates';
import type { HolidayRule, Night, Override, Pattern, Schedule } from './types';

/** Accepted records, the latest decision first. */
function listAccepted<TRecord extends Pattern | Override | HolidayRule>(records: TRecord[]): TRecord[] {
  const acceptedRecords = records.filter((record) => record.status === 'accepted');
  // Holidays accepted together share a decidedAt. The shorter one wins, so a birthday shows within a school break.
  const getTieBreak = (record: TRecord): string =>
    `${'nightCount' in record ? 999 - record.nightCount : ''}${record.id}`;
  return sortBy(acceptedRecords, (record) => `${record.decidedAt}${getTieBreak(record)}`, 'desc');
}

const getAcceptedPatterns = memoizeByReference(listAccepted<Pattern>);
const getAcceptedHolidayRules = memoizeByReference(listAccepted<HolidayRule>);

/** The first night that `rule` no longer decides, if its end has been agreed. */
export function findHolidayRuleEnd(holidayRules: HolidayRule[], rule: HolidayRule): CalendarDate | undefined {
  const ends = getAcceptedHolidayRules(holidayRules).filter((other) => other.endsRuleId === rule.id);
  return ends.map((end) => end.effectiveFrom as CalendarDate).sort()[0];
}

/** The dates on which an override or one year's holiday is in effect. */
interface Exception extends DateRange {
  night: Night;
}

/** Keyed by `getMonthNumber`. Each month's exceptions are in order of precedence. */
type ExceptionIndex = Map<number, Exception[]>;

const getMonthNumber = (date: CalendarDate): number => 12 * getYear(date) + getMonth(date) - 1;

function indexByMonth(exceptions: Exception[]): ExceptionIndex {
  const index: ExceptionIndex = new Map();
  for (const exception of exceptions) {
    const lastMonth = getMonthNumber(exception.to);
    for (let month = getMonthNumber(exception.from); month <= lastMonth; month++)
      index.set(month, [...(index.get(month) ?? []), exception]);
  }
  return index;
}

const indexOverrides = memoizeByReference((overrides: Override[]) =>
  indexByMonth(
    listAccepted(overrides).map((record) => ({
      from: record.from,
      to: record.to,
      night: { kind: 'overrides', record, parentId: record.parentId, range: record },
    })),
  ),
);

/** A holiday can reach into `year` from the year before or after. */
function indexHolidays(holidayRules: HolidayRule[], year: number): ExceptionIndex {
  const rules = getAcceptedHolidayRules(holidayRules).filter((rule) => !rule.endsRuleId);
  return indexByMonth(
    rules.flatMap((record) => {
      const endDate = findHolidayRuleEnd(holidayRules, record);
      return [year - 1, year, year + 1].map((anchorYear) => {
        const range = getHolidayOccurrence(record, anchorYear);
        return {
          from: getLaterDate(range.from, record.effectiveFrom as CalendarDate),
          to: endDate && endDate <= range.to ? addDays(endDate, -1) : range.to,
          night: { kind: 'holidayRules', record, parentId: range.parentId, range },
        };
      });
    }),
  );
}

const getHolidayIndexesByYear = memoizeByReference<HolidayRule[], Map<number, ExceptionIndex>>(
  () => new Map(),
);
const getExceptionsByMonth = memoizeByReference<Schedule, ExceptionIndex>(() => new Map());

/** The indexes belong to the record arrays, so a schedule shares them with its previews. */
function listExceptions(
  { previewedOverrides, overrides, holidayRules }: Schedule,
  month: number,
): Exception[] {
  const year = Math.floor(month / 12);
  const holidayIndexes = getHolidayIndexesByYear(holidayRules);
  if (!holidayIndexes.has(year)) holidayIndexes.set(year, indexHolidays(holidayRules, year));
  return [
    previewedOverrides && indexOverrides(previewedOverrides),
    indexOverrides(overrides),
    holidayIndexes.get(year),
  ].flatMap((index) => index?.get(month) ?? []);
}

function findException(schedule: Schedule, childId: string, date: CalendarDate): Night | undefined {
  const exceptionsByMonth = getExceptionsByMonth(schedule);
  const month = getMonthNumber(date);
  if (!exceptionsByMonth.has(month)) exceptionsByMonth.set(month, listExceptions(schedule, month));
  return exceptionsByMonth
    .get(month)
    ?.find((exception) => isInRange(date, exception) && exception.night.record.childIds.includes(childId))
    ?.night;
}

/** The pattern in effect for the child on `date`, whether or not an exception covers that night. */
export function findPattern(
  { patterns }: Schedule,
  childId: string,
  date: CalendarDate,
): Pattern | undefined {
  return getAcceptedPatterns(patterns).find((pattern) => {
    if (date < pattern.startDate || !pattern.childIds.includes(childId)) return false;
    return date >= (pattern.effectiveFrom as CalendarDate) || pattern.firstPatternChildIds.includes(childId);
  });
}

/** Precedence: override, then holiday rule, then pattern. Within a kind, the latest decision wins. */
export function resolveNight(schedule: Schedule, childId: string, date: CalendarDate): Night | null {
  const exception = findException(schedule, childId, date);
  if (exception) return exception;
  const record = findPattern(schedule, childId, date);
  return record ? { kind: 'patterns', record, parentId: getPatternOwner(record, date) } : null;
}
