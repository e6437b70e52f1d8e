import { addDays, addMonths, countDays, type CalendarDate } from '../calendarDate';
import { sortBy } from '../collections';
import type { Zone } from '../familyTime';
import {
  toEventTimes,
  toEventWallTimes,
  type EventTimes,
  type EventWallTimes,
  type FamilyEvent,
} from './eventTimes';

export const MAX_SERIES_MONTH_COUNT = 24;

/** Each counts from the first date, so a series on the 31st returns to the 31st after a short month. */
const repeatRules = {
  weekly: (date: CalendarDate, index: number) => addDays(date, 7 * index),
  fortnightly: (date: CalendarDate, index: number) => addDays(date, 14 * index),
  monthly: addMonths,
};

export type Frequency = keyof typeof repeatRules;

/** The same wall-clock times and number of days, starting on `date`. */
function moveToDate({ start, end, allDay }: EventWallTimes, date: CalendarDate): EventWallTimes {
  return {
    allDay,
    start: { ...start, date },
    end: end && { ...end, date: addDays(date, countDays(start.date, end.date)) },
  };
}

/** The occurrences after `first` that start on or before `until`. */
export function listRepeats(
  first: EventWallTimes,
  frequency: Frequency,
  until: CalendarDate,
  zone: Zone,
): EventTimes[] {
  const repeats: EventTimes[] = [];
  for (let index = 1; ; index++) {
    const date = repeatRules[frequency](first.start.date, index);
    if (date > until) return repeats;
    repeats.push(toEventTimes(moveToDate(first, date), zone));
  }
}

export function listFollowing(events: FamilyEvent[], event: FamilyEvent, zone: Zone): FamilyEvent[] {
  if (!event.seriesId) return [];
  const getDate = (candidate: FamilyEvent): CalendarDate => toEventWallTimes(candidate, zone).start.date;
  const following = events.filter(
    (other) => other.seriesId === event.seriesId && other.id !== event.id && getDate(other) >= getDate(event),
  );
  return sortBy(following, ({ start }) => start);
}

/** The times of `occurrence` once an earlier event of its series has changed from `before` to `after`. */
export function shiftOccurrence(
  occurrence: EventTimes,
  before: EventTimes,
  after: EventTimes,
  zone: Zone,
): EventTimes {
  const afterWallTimes = toEventWallTimes(after, zone);
  const dayShift = countDays(toEventWallTimes(before, zone).start.date, afterWallTimes.start.date);
  return toEventTimes(
    moveToDate(afterWallTimes, addDays(toEventWallTimes(occurrence, zone).start.date, dayShift)),
    zone,
  );
}
