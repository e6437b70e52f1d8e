import { and, eq, inArray } from 'drizzle-orm';
import type { z } from 'zod';
import { createFieldError } from '../../http/errors.js';
import type { FamilyWrite } from '../../sync/familyWrite.js';
import {
  assertNotStale,
  deleteRecords,
  editRecord,
  findRecords,
  getRecord,
  insertRecords,
} from '../../sync/records.js';
import type { MemberWrite } from '../../sync/writeRoute.js';
import { assertChildIds } from '../children/service.js';
import { reportReplacedEdit } from './conflicts.js';
import { eventConflictType, eventType } from './recordTypes.js';
import { scheduleEventReminders } from './reminderJob.js';
import type { createEventSchema, EventDetails, updateEventSchema } from './schemas.js';
import { eventConflicts, events, type EventRow } from './tables.js';

function assertTimes({ start, end, allDay }: Pick<EventDetails, 'start' | 'end' | 'allDay'>): void {
  if (end && end < start)
    throw createFieldError('end', 'end_before_start', `must not be before start ${start}`);
  for (const [field, value] of Object.entries({ start, end })) {
    if (allDay && value && !value.endsWith('T00:00:00.000Z'))
      throw createFieldError(field, 'invalid_value', 'must be midnight UTC when allDay is true');
  }
}

/** Ids that have been deleted, or belong to another series, are left out. */
async function findInSeries(write: MemberWrite, { seriesId }: EventRow, ids: string[]): Promise<EventRow[]> {
  if (!seriesId || ids.length === 0) return [];
  return findRecords(write, eventType, and(eq(events.seriesId, seriesId), inArray(events.id, ids)));
}

export async function deleteEvents(write: FamilyWrite, ids: string[], action?: string): Promise<void> {
  await deleteRecords(write, eventType, inArray(events.id, ids), action);
  await deleteRecords(write, eventConflictType, inArray(eventConflicts.eventId, ids));
}

export async function createEvent(
  write: MemberWrite,
  { repeats, ...first }: z.output<typeof createEventSchema>,
): Promise<void> {
  await assertChildIds(write, 'childIds', first.childIds);
  const serverFields = {
    seriesId: repeats.length > 0 ? first.id : null,
    createdBy: write.reader.id,
    updatedBy: write.reader.id,
  };
  const occurrences = [first, ...repeats].map((occurrence) => ({ ...first, ...occurrence, ...serverFields }));
  occurrences.forEach(assertTimes);
  for (const event of await insertRecords(write, eventType, occurrences))
    await scheduleEventReminders(write, event);
}

async function editOccurrence(
  write: MemberWrite,
  event: EventRow,
  fields: Partial<EventDetails>,
): Promise<void> {
  assertTimes({ ...event, ...fields });
  await scheduleEventReminders(
    write,
    await editRecord(write, eventType, event, { ...fields, updatedBy: write.reader.id }),
  );
}

export async function updateEvent(
  write: MemberWrite,
  id: string,
  { following, seenUpdatedAt, start, end, ...details }: z.output<typeof updateEventSchema>,
): Promise<void> {
  const event = await getRecord(write, eventType, id);
  const addedChildIds = details.childIds?.filter((childId) => !event.childIds.includes(childId));
  await assertChildIds(write, 'childIds', addedChildIds ?? []);

  const ownEdit = { id, seenUpdatedAt, ...(start && { start }), ...(end !== undefined && { end }) };
  const edits = [ownEdit, ...following.filter((edit) => edit.id !== id)];
  const occurrences = [
    event,
    ...(await findInSeries(
      write,
      event,
      following.map((edit) => edit.id),
    )),
  ];
  // At most one conflict is reported for the whole series.
  let hasReportedConflict = false;
  for (const { id, seenUpdatedAt, ...times } of edits) {
    const occurrence = occurrences.find((candidate) => candidate.id === id);
    if (!occurrence) continue;
    const fields = { ...details, ...times };
    await editOccurrence(write, occurrence, fields);
    if (seenUpdatedAt)
      hasReportedConflict ||= await reportReplacedEdit(write, occurrence, fields, seenUpdatedAt);
  }
}

export async function deleteEvent(write: MemberWrite, id: string, followingIds: string[]): Promise<void> {
  const event = await getRecord(write, eventType, id);
  const occurrences = [event, ...(await findInSeries(write, event, followingIds))];
  for (const occurrence of occurrences) assertNotStale(write, eventType, occurrence);
  await deleteEvents(
    write,
    occurrences.map((occurrence) => occurrence.id),
  );
}
