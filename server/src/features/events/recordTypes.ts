import { subDays } from 'date-fns';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { ALL_CHILDREN, ALL_PARENTS } from '../../sync/audience.js';
import { defineRecordType, recordFields } from '../../sync/recordType.js';
import { eventConflicts, events } from './tables.js';

const SNAPSHOT_DAY_COUNT = 62;

export function isEndingFrom(instant: string): SQL {
  return sql`coalesce(${events.end}, ${events.start}) >= ${instant}`;
}

export const eventType = defineRecordType({
  name: 'events',
  table: events,
  schema: z
    .object({
      ...recordFields,
      title: z.string(),
      start: z.string().describe('With allDay, midnight UTC of the first date.'),
      end: z.string().nullable().describe('With allDay, midnight UTC of the last date.'),
      allDay: z.boolean(),
      location: z.string(),
      childIds: z.array(z.string()).describe('Empty for the whole family.'),
      reminderOffsets: z.array(z.int()),
      seriesId: z.string().nullable(),
      createdBy: z.string(),
      updatedBy: z.string(),
    })
    .meta({ id: 'Event' }),
  getAudience: ({ childIds }) => [ALL_PARENTS, ...(childIds.length > 0 ? childIds : [ALL_CHILDREN])],
  getSnapshotFilter: (now) => isEndingFrom(subDays(now, SNAPSHOT_DAY_COUNT).toISOString()),
  getSocketEvent: () => 'event.changed',
  isActivity: (action) => action !== 'purged',
});

export const eventConflictType = defineRecordType({
  name: 'eventConflicts',
  table: eventConflicts,
  schema: z
    .object({
      ...recordFields,
      eventId: z.string(),
      lostText: z.string().describe('The title and location before they were replaced.'),
    })
    .meta({ id: 'EventConflict' }),
  getAudience: ({ parentId }) => [parentId],
});
