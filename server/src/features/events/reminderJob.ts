import { TZDate } from '@date-fns/tz';
import { subMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { FamilyWrite } from '../../sync/familyWrite.js';
import { families } from '../families/tables.js';
import { defineTimedNotificationJob, scheduleNotification } from '../notifications/timedNotification.js';
import { events, type EventRow } from './tables.js';

const ALL_DAY_REMINDER_HOUR = 9;
const bodiesByOffset: Record<number, string> = {
  15: 'Starts in 15 minutes',
  60: 'Starts in 1 hour',
  1440: 'Tomorrow',
};

/** An all-day event's reminders count back from 09:00 family time. */
function getReminderTime({ start, allDay }: EventRow, offset: number, timezone: string): string {
  const date = new Date(start);
  const anchor = allDay
    ? new TZDate(
        date.getUTCFullYear(),
        date.getUTCMonth(),
        date.getUTCDate(),
        ALL_DAY_REMINDER_HOUR,
        timezone,
      )
    : date;
  return subMinutes(anchor.getTime(), offset).toISOString();
}

export const eventReminderJob = defineTimedNotificationJob(
  'send_event_reminder',
  async (db, eventId, dueAt) => {
    const [row] = await db
      .select({ event: events, timezone: families.timezone })
      .from(events)
      .innerJoin(families, eq(families.id, events.familyId))
      .where(eq(events.id, eventId));
    const offset = row?.event.reminderOffsets.find(
      (offset) => getReminderTime(row.event, offset, row.timezone) === dueAt,
    );
    if (!row || offset === undefined) return undefined;
    const { event } = row;
    const body = event.allDay && offset < 1440 ? 'Today' : (bodiesByOffset[offset] as string);
    return { record: event, notification: { topic: 'events', title: event.title, body } };
  },
);

export async function scheduleEventReminders(write: FamilyWrite, event: EventRow): Promise<void> {
  for (const offset of event.reminderOffsets)
    await scheduleNotification(
      write,
      eventReminderJob,
      event.id,
      getReminderTime(event, offset, write.family.timezone),
    );
}
