import { subDays } from 'date-fns';
import { eq, gte, or } from 'drizzle-orm';
import { z } from 'zod';
import { ALL_PARENTS } from '../../sync/audience.js';
import { defineRecordType, recordFields } from '../../sync/recordType.js';
import { reminders } from './tables.js';

const SNAPSHOT_DAY_COUNT = 62;

export const reminderType = defineRecordType({
  name: 'reminders',
  table: reminders,
  schema: z
    .object({
      ...recordFields,
      ownerId: z.string(),
      shared: z.boolean(),
      text: z.string(),
      dueAt: z.string(),
      done: z.boolean(),
    })
    .meta({ id: 'Reminder' }),
  getAudience: ({ shared, ownerId }) => [shared ? ALL_PARENTS : ownerId],
  getSnapshotFilter: (now) =>
    or(eq(reminders.done, false), gte(reminders.dueAt, subDays(now, SNAPSHOT_DAY_COUNT).toISOString())),
  getSocketEvent: () => 'reminder.changed',
});
