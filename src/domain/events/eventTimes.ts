import type { Schemas } from '../../api/types';
import { addDays, getLaterDate, listDates, type CalendarDate, type DateRange } from '../calendarDate';
import { sortBy } from '../collections';
import { toInstant, toWallTime, type WallTime, type Zone } from '../familyTime';

export type FamilyEvent = Schemas['Event'];
export type EventTimes = Pick<FamilyEvent, 'start' | 'end' | 'allDay'>;

export interface EventWallTimes {
  start: WallTime;
  end: WallTime | null;
  allDay: boolean;
}

const MIDNIGHT = '00:00';
export const ALL_DAY_ANCHOR_TIME = '09:00';

/** An all-day event stores its dates as midnight UTC, so no time zone moves them. */
export function toEventWallTimes({ start, end, allDay }: EventTimes, zone: Zone): EventWallTimes {
  const convert = (instant: string): WallTime =>
    allDay ? { date: instant.slice(0, 10), time: MIDNIGHT } : toWallTime(instant, zone);
  return { start: convert(start), end: end ? convert(end) : null, allDay };
}

export function toEventTimes({ start, end, allDay }: EventWallTimes, zone: Zone): EventTimes {
  const convert = (wallTime: WallTime): string =>
    allDay ? `${wallTime.date}T00:00:00.000Z` : toInstant(wallTime, zone);
  const startInstant = convert(start);
  const endInstant = end && convert(end);
  // A start in the hour that a clock change skips moves forward, and can pass the end.
  return {
    start: startInstant,
    end: endInstant && endInstant < startInstant ? startInstant : endInstant,
    allDay,
  };
}

/** The family dates that the event covers. An end at midnight belongs to the day before. */
export function getEventRange(event: EventTimes, zone: Zone): DateRange {
  const { start, end } = toEventWallTimes(event, zone);
  if (!end || !event.end || event.end === event.start) return { from: start.date, to: start.date };
  return { from: start.date, to: event.allDay ? end.date : toWallTime(Date.parse(event.end) - 1, zone).date };
}

/** The moment that reminders count back from: the start, or 09:00 on the first day of an all-day event. */
export function getEventAnchor(event: EventTimes, zone: Zone): WallTime {
  const { start } = toEventWallTimes(event, zone);
  return event.allDay ? { date: start.date, time: ALL_DAY_ANCHOR_TIME } : start;
}

/** An event with no children is for the whole family. */
export function isEventForChild({ childIds }: FamilyEvent, childId: string): boolean {
  return childIds.length === 0 || childIds.includes(childId);
}

/** Each date of `range` that has events, with all-day events first and the rest by start. */
export function groupEventsByDate(
  events: FamilyEvent[],
  range: DateRange,
  zone: Zone,
): Map<CalendarDate, FamilyEvent[]> {
  // Converting to family time is slow, and no zone is more than a day from UTC.
  const [earliestDate, latestDate] = [addDays(range.from, -1), addDays(range.to, 1)];
  const nearbyEvents = events.filter(
    ({ start, end }) => start.slice(0, 10) <= latestDate && (end ?? start) >= earliestDate,
  );

  const eventsByDate = new Map<CalendarDate, FamilyEvent[]>();
  for (const event of sortBy(nearbyEvents, ({ allDay, start, id }) => `${Number(!allDay)}${start}${id}`)) {
    const { from, to } = getEventRange(event, zone);
    for (const date of listDates({ from: getLaterDate(from, range.from), to: to < range.to ? to : range.to }))
      eventsByDate.set(date, [...(eventsByDate.get(date) ?? []), event]);
  }
  return eventsByDate;
}
