import type { RequestBody } from '../api/types';
import type { Reminder } from '../domain/reminders';
import type { SyncEngine } from '../sync/SyncEngine';

export function createReminder(
  engine: SyncEngine,
  ownerId: string,
  body: RequestBody<'createReminder'>,
): Promise<void> {
  return engine.enqueue({
    operationId: 'createReminder',
    body,
    effects: [
      { action: 'create', type: 'reminders', id: body.id, record: { ...body, ownerId, done: false } },
    ],
    description: 'Your reminder',
    typedText: body.text,
  });
}

export async function updateReminder(
  engine: SyncEngine,
  { id, text }: Reminder,
  body: RequestBody<'updateReminder'>,
): Promise<void> {
  if (Object.keys(body).length === 0) return;
  await engine.enqueue({
    operationId: 'updateReminder',
    params: { id },
    body,
    effects: [{ action: 'update', type: 'reminders', id, fields: body }],
    description: 'Your change to a reminder',
    typedText: body.text ?? text,
  });
}

export function deleteReminder(engine: SyncEngine, { id, text }: Reminder): Promise<void> {
  return engine.enqueue({
    operationId: 'deleteReminder',
    params: { id },
    effects: [{ action: 'delete', type: 'reminders', id }],
    description: 'Deleting a reminder',
    typedText: text,
  });
}
