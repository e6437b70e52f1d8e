import { addDays, type DateRange } from '../calendarDate';
import type { Schedule } from '../custody/types';
import { getEventRange, groupEventsByDate, type FamilyEvent } from '../events/eventTimes';
import { toInstant, type Zone } from '../familyTime';
import type { People } from '../people';
import { listCustodyBlocks } from './custodyBlocks';

/** An entry for a calendar outside the app. */
export interface CalendarEntry {
  id: string;
  kind: 'custody' | 'event';
  title: string;
  location: string;
  isAllDay: boolean;
  /** An ISO 8601 instant, or a date with `isAllDay`. */
  start: string;
  /** Exclusive: with `isAllDay`, the day after the last one. */
  end: string;
}

export interface CalendarSource {
  schedule: Schedule;
  events: FamilyEvent[];
  people: People;
  zone: Zone;
}

function toEventEntry(event: FamilyEvent, { people, zone }: CalendarSource): CalendarEntry {
  const { from, to } = getEventRange(event, zone);
  const childNames = people.formatChildNames(event.childIds);
  return {
    id: event.id,
    kind: 'event',
    title: childNames ? `${event.title} (${childNames})` : event.title,
    location: event.location,
    isAllDay: event.allDay,
    ...(event.allDay
      ? { start: from, end: addDays(to, 1) }
      : { start: event.start, end: event.end ?? event.start }),
  };
}

/** The agreed custody blocks and the events of `range`. Proposals and their notes never leave the app. */
export function listCalendarEntries(source: CalendarSource, range: DateRange): CalendarEntry[] {
  const { schedule, events, people, zone } = source;
  const custodyEntries = listCustodyBlocks(schedule, people.childIds, range).map(
    ({ parentId, childIds, start, end, location }): CalendarEntry => ({
      id: `${start.date}-${childIds[0]}`,
      kind: 'custody',
      title: `${people.formatChildNames(childIds)} with ${people.getParent(parentId).displayName}`,
      location,
      isAllDay: false,
      start: toInstant(start, zone),
      end: toInstant(end, zone),
    }),
  );
  const eventsInRange = new Set([...groupEventsByDate(events, range, zone).values()].flat());
  return [...custodyEntries, ...[...eventsInRange].map((event) => toEventEntry(event, source))];
}
