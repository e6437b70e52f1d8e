import type { Schemas } from '../api/types';
import { getChangedFields } from '../domain/collections';
import type { EventDetails } from '../domain/events/eventDraft';
import { shiftOccurrence } from '../domain/events/eventSeries';
import type { EventTimes, FamilyEvent } from '../domain/events/eventTimes';
import type { SyncEngine } from '../sync/SyncEngine';
import type { FamilyScope } from './FamilySession';
import { selectZone } from './selectors';

const getTypedText = ({ title, location }: Partial<EventDetails>): string =>
  [title, location].filter(Boolean).join(', ');

export function createEvent(
  { engine, services, identity }: FamilyScope,
  details: EventDetails,
  repeatTimes: EventTimes[],
): Promise<void> {
  const id = services.createId();
  const parentId = identity.parentId as string;
  const repeats = repeatTimes.map(({ start, end }) => ({ id: services.createId(), start, end }));
  const first = {
    ...details,
    id,
    seriesId: repeats.length > 0 ? id : null,
    createdBy: parentId,
    updatedBy: parentId,
  };
  return engine.enqueue({
    operationId: 'createEvent',
    body: { ...details, id, repeats },
    effects: [first, ...repeats].map((occurrence) => ({
      action: 'create',
      type: 'events',
      id: occurrence.id,
      record: { ...first, ...occurrence },
    })),
    description: `Adding “${details.title}”`,
    typedText: getTypedText(details),
  });
}

/** `event` is the version that the editor opened with. Only what differs from it is sent. */
export async function updateEvent(
  { engine, identity }: FamilyScope,
  event: FamilyEvent,
  { start, end, allDay, ...details }: EventDetails,
  following: FamilyEvent[],
): Promise<void> {
  const zone = selectZone(engine.store.getState());
  // The three time fields travel together: one parent's start with the other's end could be invalid.
  const times = { start, end, allDay };
  const hasMoved = Object.keys(getChangedFields(event, times)).length > 0;
  const fields = { ...getChangedFields(event, details), ...(hasMoved && times) };
  if (Object.keys(fields).length === 0) return;

  const getTimes = (occurrence: FamilyEvent): Partial<EventTimes> =>
    hasMoved ? shiftOccurrence(occurrence, event, times, zone) : {};
  const shownFields = { ...fields, updatedBy: identity.parentId as string };
  await engine.enqueue({
    operationId: 'updateEvent',
    params: { id: event.id },
    body: {
      ...fields,
      seenUpdatedAt: event.updatedAt,
      following: following.map((occurrence) => ({
        id: occurrence.id,
        seenUpdatedAt: occurrence.updatedAt,
        ...getTimes(occurrence),
      })),
    },
    effects: [event, ...following].map((occurrence) => ({
      action: 'update',
      type: 'events',
      id: occurrence.id,
      fields: { ...shownFields, ...(occurrence !== event && getTimes(occurrence)) },
    })),
    description: `Your change to “${event.title}”`,
    typedText: getTypedText(fields),
  });
}

export function deleteEvent(engine: SyncEngine, event: FamilyEvent, following: FamilyEvent[]): Promise<void> {
  return engine.enqueue({
    operationId: 'deleteEvent',
    params: { id: event.id },
    body: { followingIds: following.map(({ id }) => id) },
    effects: [event, ...following].map(({ id }) => ({ action: 'delete', type: 'events', id })),
    description: `Deleting “${event.title}”`,
  });
}

export function dismissEventConflict(engine: SyncEngine, { id }: Schemas['EventConflict']): Promise<void> {
  return engine.enqueue({
    operationId: 'dismissEventConflict',
    params: { id },
    effects: [{ action: 'delete', type: 'eventConflicts', id }],
    description: 'Dismissing a notice',
  });
}
