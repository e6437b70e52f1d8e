import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../http/errors.js';
import type { FamilyWrite } from '../../sync/familyWrite.js';
import { assertNotStale, deleteRecords, editRecord, getRecord, insertRecord } from '../../sync/records.js';
import type { MemberWrite } from '../../sync/writeRoute.js';
import { defineTimedNotificationJob, scheduleNotification } from '../notifications/timedNotification.js';
import { reminderType } from './recordType.js';
import { reminders, type ReminderRow } from './tables.js';

export const reminderJob = defineTimedNotificationJob('send_reminder', async (db, id, dueAt) => {
  const [record] = await db.select().from(reminders).where(eq(reminders.id, id));
  if (!record || record.done || record.dueAt !== dueAt) return undefined;
  // The server cannot tell whether a phone is in child mode, so the text stays out of the push.
  return {
    record,
    notification: { topic: 'reminders', title: 'Reminder', body: 'Open Twinporch to see it.' },
  };
});

export async function createReminder(
  write: MemberWrite,
  fields: Pick<ReminderRow, 'id' | 'text' | 'dueAt' | 'shared'>,
): Promise<void> {
  await insertRecord(write, reminderType, { ...fields, ownerId: write.reader.id, done: false });
  await scheduleNotification(write, reminderJob, fields.id, fields.dueAt);
}

export async function updateReminder(
  write: MemberWrite,
  id: string,
  fields: Partial<Pick<ReminderRow, 'text' | 'dueAt' | 'shared' | 'done'>>,
): Promise<void> {
  const reminder = await getRecord(write, reminderType, id);
  if (fields.shared === false && reminder.ownerId !== write.reader.id)
    throw new ApiError(403, 'not_owner', 'shared can be changed only by the owner', { field: 'shared' });
  const { dueAt } = await editRecord(write, reminderType, reminder, fields);
  await scheduleNotification(write, reminderJob, id, dueAt);
}

export async function deleteReminder(write: MemberWrite, id: string): Promise<void> {
  assertNotStale(write, reminderType, await getRecord(write, reminderType, id));
  await deleteRecords(write, reminderType, eq(reminders.id, id));
}

export async function purgePersonalReminders(write: FamilyWrite, parentId: string): Promise<void> {
  await deleteRecords(write, reminderType, and(eq(reminders.ownerId, parentId), eq(reminders.shared, false)));
}
