import {
  getYear,
  getYearRange,
  getLaterDate,
  listDates,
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
const getAcceptedOverrides = memoizeByReference(listAccepted<Override>);
const getAcceptedHolidayRules = memoizeByReference(listAccepted<HolidayRule>);

/** The first night that `rule` no longer decides, if its end has been agreed. */
export function findHolidayRuleEnd({ holidayRules }: Schedule, rule: HolidayRule): CalendarDate | undefined {
  const ends = getAcceptedHolidayRules(holidayRules).filter((other) => other.endsRuleId === rule.id);
  return ends.map((end) => end.effectiveFrom as CalendarDate).sort()[0];
}

/** The nights of one year that an override or a holiday decides, by date, in order of precedence. */
function listExceptions(schedule: Schedule, year: number): Map<CalendarDate, Night[]> {
  const yearRange = getYearRange(year);
  const nightsByDate = new Map<CalendarDate, Night[]>();

  function addNights(
    night: Night & { range: DateRange },
    effectiveFrom = night.range.from,
    endDate?: CalendarDate,
  ): void {
    if (night.range.to < yearRange.from || night.range.from > yearRange.to) return;
    for (const date of listDates({
      from: getLaterDate(night.range.from, effectiveFrom),
      to: night.range.to,
    })) {
      if (!endDate || date < endDate) nightsByDate.set(date, [...(nightsByDate.get(date) ?? []), night]);
    }
  }

  for (const record of getAcceptedOverrides(schedule.overrides)) {
    addNights({ kind: 'overrides', record, parentId: record.parentId, range: record });
  }
  for (const record of getAcceptedHolidayRules(schedule.holidayRules).filter((rule) => !rule.endsRuleId)) {
    for (const anchorYear of [year - 1, year, year + 1]) {
      const range = getHolidayOccurrence(record, anchorYear);
      addNights(
        { kind: 'holidayRules', record, parentId: range.parentId, range },
        record.effectiveFrom as CalendarDate,
        findHolidayRuleEnd(schedule, record),
      );
    }
  }
  return nightsByDate;
}

const getExceptionCache = memoizeByReference<Schedule, Map<number, Map<CalendarDate, Night[]>>>(
  () => new Map(),
);

function findException(schedule: Schedule, childId: string, date: CalendarDate): Night | undefined {
  const exceptionsByYear = getExceptionCache(schedule);
  const year = getYear(date);
  if (!exceptionsByYear.has(year)) exceptionsByYear.set(year, listExceptions(schedule, year));
  return exceptionsByYear
    .get(year)
    ?.get(date)
    ?.find((night) => night.record.childIds.includes(childId));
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
