import type { Schemas } from '../api/types';
import { addDays, type CalendarDate } from './calendarDate';
import { sortBy } from './collections';
import { toInstant, toWallTime, type Zone } from './familyTime';

export type Reminder = Schemas['Reminder'];
export type ReminderGroups = Record<'overdue' | 'today' | 'later' | 'done', Reminder[]>;

const sortByDueTime = (reminders: Reminder[]): Reminder[] => sortBy(reminders, ({ dueAt, id }) => dueAt + id);

// Converting to family time is slow, so reminders are compared with the instant at which a day starts.
const getDayStart = (date: CalendarDate, zone: Zone): string => toInstant({ date, time: '00:00' }, zone);

/** Open reminders are soonest first, and finished ones latest first. */
export function groupReminders(reminders: Reminder[], nowInstant: string, zone: Zone): ReminderGroups {
  const tomorrowStart = getDayStart(addDays(toWallTime(nowInstant, zone).date, 1), zone);
  const groups: ReminderGroups = { overdue: [], today: [], later: [], done: [] };
  for (const reminder of sortByDueTime(reminders)) {
    if (reminder.done) groups.done.unshift(reminder);
    else if (reminder.dueAt < nowInstant) groups.overdue.push(reminder);
    else groups[reminder.dueAt < tomorrowStart ? 'today' : 'later'].push(reminder);
  }
  return groups;
}

export function listRemindersOn(reminders: Reminder[], date: CalendarDate, zone: Zone): Reminder[] {
  const [start, end] = [getDayStart(date, zone), getDayStart(addDays(date, 1), zone)];
  return sortByDueTime(reminders.filter(({ dueAt }) => start <= dueAt && dueAt < end));
}

/** The open reminders that are due by the end of `date`, and those of `keptIds` even when they are done. */
export function listRemindersDueBy(
  reminders: Reminder[],
  date: CalendarDate,
  zone: Zone,
  keptIds: string[],
): Reminder[] {
  const end = getDayStart(addDays(date, 1), zone);
  return sortByDueTime(
    reminders.filter(({ id, done, dueAt }) => dueAt < end && (!done || keptIds.includes(id))),
  );
}
