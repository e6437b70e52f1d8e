import type { Child } from '../../api/types';
import { getMonthGridRange, getMonthRange, isInRange, listDates, type CalendarDate } from '../calendarDate';
import { getCustodyOwner } from '../custody/getCustodyOwner';
import { groupEventsByDate, isEventForChild } from '../events/eventTimes';
import type { Formatter } from '../formatter';
import type { ParentView } from '../people';
import type { CalendarSource } from './calendarEntries';

export interface FridgeDay {
  date: CalendarDate;
  /** Whose house the child sleeps at. */
  parent: ParentView | undefined;
  eventTitles: string[];
}

export interface FridgeMonth {
  child: Child;
  title: string;
  weekdayNames: string[];
  /** Whole weeks. A day of another month is null. */
  days: (FridgeDay | null)[];
  /** The parents who have a night, in an order that is the same on both parents' phones. */
  homes: ParentView[];
}

export function getFridgeMonth(
  { schedule, events, people, zone }: CalendarSource,
  child: Child,
  dateInMonth: CalendarDate,
  formatter: Formatter,
): FridgeMonth {
  const range = getMonthRange(dateInMonth);
  const eventsByDate = groupEventsByDate(
    events.filter((event) => isEventForChild(event, child.id)),
    range,
    zone,
  );
  const days = listDates(getMonthGridRange(dateInMonth, formatter.locale.firstWeekday)).map((date) => {
    if (!isInRange(date, range)) return null;
    const parentId = getCustodyOwner(schedule, child.id, date);
    const eventTitles = (eventsByDate.get(date) ?? []).map(({ title }) => title);
    return { date, parent: parentId ? people.getParent(parentId) : undefined, eventTitles };
  });
  const parentIds = new Set(days.flatMap((day) => day?.parent?.id ?? []));
  return {
    child,
    title: formatter.formatDate(dateInMonth, 'monthYear'),
    weekdayNames: formatter.listWeekdays().map((weekday) => formatter.formatWeekday(weekday, 'weekdayShort')),
    days,
    homes: [...parentIds].sort().map((id) => people.getParent(id)),
  };
}
