import type { CalendarDate } from '../calendarDate';
import { groupBy } from '../collections';
import { getOwnerAt } from '../custody/custodyStatus';
import type { Schedule } from '../custody/types';
import type { WallTime, Zone } from '../familyTime';
import type { Formatter } from '../formatter';
import type { ParentView, People } from '../people';
import { capitalize } from '../text';
import {
  getEventRange,
  isEventForChild,
  toEventWallTimes,
  type EventTimes,
  type FamilyEvent,
} from './eventTimes';

export const reminderOffsetOptions = [
  { value: 15, label: '15 min' },
  { value: 60, label: '1 h' },
  { value: 1440, label: '1 day' },
];

/** "10:30 am – 11:15 am", "All day", or both dates for an event of several days. */
export function formatEventTime(event: EventTimes, formatter: Formatter): string {
  const { start, end } = toEventWallTimes(event, formatter.zone);
  const range = getEventRange(event, formatter.zone);
  const isOneDay = range.from === range.to;
  if (event.allDay) return isOneDay ? 'All day' : `All day, ${formatter.formatDateRange(range)}`;
  const formatBoundary = (wallTime: WallTime): string =>
    `${isOneDay ? '' : `${formatter.formatDate(wallTime.date, 'dayMonth')}, `}${formatter.formatFamilyTime(wallTime)}`;
  return end ? `${formatBoundary(start)} – ${formatBoundary(end)}` : formatBoundary(start);
}

/** `formatEventTime`, after the day if that does not already name it: "Monday, 3:45 pm". */
export function formatEventDateTime(event: EventTimes, formatter: Formatter): string {
  const { from, to } = getEventRange(event, formatter.zone);
  if (from !== to) return formatEventTime(event, formatter);
  return `${formatter.formatRelativeDate(from)}, ${event.allDay ? 'all day' : formatEventTime(event, formatter)}`;
}

export interface EventCustody {
  parents: ParentView[];
  /** "With Sam", "Mia with you, Leo with Sam", or empty without a schedule. */
  text: string;
}

/** Who has the event's children at its start, or at noon on `date` for an all-day event or a later day. */
export function getEventCustody(
  event: FamilyEvent,
  schedule: Schedule,
  people: People,
  zone: Zone,
  date?: CalendarDate,
): EventCustody {
  const { start } = toEventWallTimes(event, zone);
  const shownDate = date ?? start.date;
  const moment = event.allDay || shownDate !== start.date ? { date: shownDate, time: '12:00' } : start;
  const childIds = people.childIds.filter((childId) => isEventForChild(event, childId));
  const groups = groupBy(childIds, (childId) => getOwnerAt(schedule, childId, moment));
  const homes = [...groups].flatMap(([parentId, ids]) =>
    parentId ? [{ parent: people.getParent(parentId), ids }] : [],
  );
  const parts = homes.map(
    ({ parent, ids }) =>
      `${groups.size > 1 ? `${people.formatChildNames(ids)} ` : ''}with ${parent.objectLabel}`,
  );
  return { parents: homes.map(({ parent }) => parent), text: capitalize(parts.join(', ')) };
}
