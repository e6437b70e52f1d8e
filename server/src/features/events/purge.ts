import { arrayContains, eq, inArray, or, sql } from 'drizzle-orm';
import type { FamilyWrite } from '../../sync/familyWrite.js';
import { deleteRecords, findFamilyRecords, updateRecord } from '../../sync/records.js';
import { activity } from '../../sync/tables.js';
import { deleteActivity } from '../activity/deleteActivity.js';
import { eventConflictType, eventType } from './recordTypes.js';
import { deleteEvents } from './service.js';
import { eventConflicts, events } from './tables.js';

const isEventActivity = eq(activity.recordType, eventType.name);

/** An event of this child alone is deleted, because an empty `childIds` would give it to the whole family. */
export async function purgeChildEvents(write: FamilyWrite, childId: string): Promise<void> {
  const ownEventIds: string[] = [];
  for (const event of await findFamilyRecords(write, eventType, arrayContains(events.childIds, [childId]))) {
    const childIds = event.childIds.filter((id) => id !== childId);
    if (childIds.length === 0) ownEventIds.push(event.id);
    else await updateRecord(write, eventType, event, { childIds }, 'purged');
  }
  await deleteEvents(write, ownEventIds, 'purged');
  const namesOnlyChild = sql`coalesce(${activity.current}, ${activity.previous}) -> 'childIds' = ${JSON.stringify([childId])}::jsonb`;
  await deleteActivity(write, isEventActivity, or(inArray(activity.recordId, ownEventIds), namesOnlyChild));
}

/** The events stay with the family. The parent's own edit history and conflict notices are deleted. */
export async function purgeParentEvents(write: FamilyWrite, parentId: string): Promise<void> {
  await deleteRecords(write, eventConflictType, eq(eventConflicts.parentId, parentId));
  await deleteActivity(write, isEventActivity, eq(activity.actorId, parentId));
}
