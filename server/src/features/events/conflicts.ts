import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { and, eq, ne, sql } from 'drizzle-orm';
import { deleteRecords, insertRecord } from '../../sync/records.js';
import { isReadableBy } from '../../sync/recordType.js';
import { activity } from '../../sync/tables.js';
import type { MemberWrite } from '../../sync/writeRoute.js';
import { notifyOtherParent } from '../notifications/notifyParent.js';
import { eventConflictType, eventType } from './recordTypes.js';
import type { EventDetails } from './schemas.js';
import { eventConflicts, type EventRow } from './tables.js';

/**
 * When the older of two concurrent edits arrives second, its author gets 409. When it arrives first, it is
 * saved and then replaced, so its author is told through a conflict record. `event` is the row before `fields`.
 * Returns whether an edit was replaced.
 */
export async function reportReplacedEdit(
  write: MemberWrite,
  event: EventRow,
  fields: Partial<EventDetails>,
  seenUpdatedAt: string,
): Promise<boolean> {
  if (event.updatedAt <= seenUpdatedAt) return false;
  const unseenEdits = await write.db
    .select()
    .from(activity)
    .where(
      and(
        eq(activity.recordId, event.id),
        eq(activity.recordType, eventType.name),
        ne(activity.actorId, write.reader.id),
        sql`${activity.current} ->> 'updatedAt' > ${seenUpdatedAt} collate "C"`,
      ),
    );
  const replacedKeys = (Object.keys(fields) as (keyof EventDetails)[]).filter(
    (key) => !isDeepStrictEqual(fields[key], event[key]),
  );
  const lostEdit = unseenEdits.find(({ previous, current }) =>
    replacedKeys.some(
      (key) =>
        isDeepStrictEqual(current?.[key], event[key]) && !isDeepStrictEqual(previous?.[key], event[key]),
    ),
  );
  if (!lostEdit?.actorId) return false;

  await insertRecord(write, eventConflictType, {
    id: randomUUID(),
    eventId: event.id,
    parentId: lostEdit.actorId,
    lostText: [event.title, event.location].filter(Boolean).join(', '),
  });
  await notifyOtherParent(write, {
    topic: 'events',
    title: 'An event changed after your edit',
    body: 'Open Twinporch to see which version was kept.',
  });
  return true;
}

export async function dismissConflict(write: MemberWrite, id: string): Promise<void> {
  await deleteRecords(
    write,
    eventConflictType,
    and(eq(eventConflicts.id, id), isReadableBy(eventConflicts, write.reader)),
  );
}
