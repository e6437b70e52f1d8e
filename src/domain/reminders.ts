import type { Schemas } from '../api/types';
import type { CalendarDate } from './calendarDate';
import { sortBy } from './collections';
import { toWallTime, type Zone } from './familyTime';

export type Reminder = Schemas['Reminder'];
export type ReminderGroups = Record<'overdue' | 'today' | 'later' | 'done', Reminder[]>;

const sortByDueTime = (reminders: Reminder[]): Reminder[] => sortBy(reminders, ({ dueAt, id }) => dueAt + id);

/** Open reminders are soonest first, and finished ones latest first. */
export function groupReminders(reminders: Reminder[], nowInstant: string, zone: Zone): ReminderGroups {
  const today = toWallTime(nowInstant, zone).date;
  const groups: ReminderGroups = { overdue: [], today: [], later: [], done: [] };
  for (const reminder of sortByDueTime(reminders)) {
    if (reminder.done) groups.done.unshift(reminder);
    else if (reminder.dueAt < nowInstant) groups.overdue.push(reminder);
    else groups[toWallTime(reminder.dueAt, zone).date === today ? 'today' : 'later'].push(reminder);
  }
  return groups;
}

export function listRemindersOn(reminders: Reminder[], date: CalendarDate, zone: Zone): Reminder[] {
  return sortByDueTime(reminders.filter(({ dueAt }) => toWallTime(dueAt, zone).date === date));
}
