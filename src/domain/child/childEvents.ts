import { createRange, type CalendarDate } from '../calendarDate';
import { groupEventsByDate, isEventForChild, toEventWallTimes, type FamilyEvent } from '../events/eventTimes';
import type { Formatter } from '../formatter';
import { getTimeOfDay } from './routines';

const UPCOMING_DAY_COUNT = 14;
const MAX_UPCOMING_COUNT = 3;

export interface ChildEvent {
  event: FamilyEvent;
  /** "This morning, 10:30 am", "Monday" */
  whenText: string;
  isToday: boolean;
}

function describeWhen(event: FamilyEvent, date: CalendarDate, formatter: Formatter): string {
  const { start } = toEventWallTimes(event, formatter.zone);
  const dayText = formatter.formatRelativeDate(date);
  if (event.allDay || start.date !== date) return dayText;
  return `${date === formatter.today ? `This ${getTimeOfDay(start.time)}` : dayText}, ${formatter.formatTime(start.time)}`;
}

/** All of the child's events today, then the next few. An event of several days is listed once. */
export function listChildEvents(events: FamilyEvent[], childId: string, formatter: Formatter): ChildEvent[] {
  const eventsByDate = groupEventsByDate(
    events.filter((event) => isEventForChild(event, childId)),
    createRange(formatter.today, UPCOMING_DAY_COUNT),
    formatter.zone,
  );
  const entries = [...eventsByDate.keys()]
    .sort()
    .flatMap((date) => (eventsByDate.get(date) ?? []).map((event) => ({ event, date })))
    .filter(({ event }, index, all) => all.findIndex((other) => other.event === event) === index);
  const todayCount = eventsByDate.get(formatter.today)?.length ?? 0;
  return entries.slice(0, todayCount + MAX_UPCOMING_COUNT).map(({ event, date }) => ({
    event,
    whenText: describeWhen(event, date, formatter),
    isToday: date === formatter.today,
  }));
}
