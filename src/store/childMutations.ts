import type { Child, RequestBody } from '../api/types';
import type { SyncEngine } from '../sync/SyncEngine';

export function createChild(engine: SyncEngine, body: RequestBody<'createChild'>): Promise<void> {
  return engine.enqueue({
    operationId: 'createChild',
    body,
    effects: [{ action: 'create', type: 'children', id: body.id, record: { ...body, archivedAt: null } }],
    description: `Adding ${body.name}`,
  });
}

export function updateChild(
  engine: SyncEngine,
  { id, name }: Child,
  body: RequestBody<'updateChild'>,
): Promise<void> {
  return engine.enqueue({
    operationId: 'updateChild',
    params: { id },
    body,
    effects: [{ action: 'update', type: 'children', id, fields: body }],
    description: `Your change to ${name}’s profile`,
    typedText: [body.name, body.birthYear].filter(Boolean).join(', '),
  });
}

export function archiveChild(engine: SyncEngine, { id, name }: Child): Promise<void> {
  return engine.enqueue({
    operationId: 'archiveChild',
    params: { id },
    effects: [
      {
        action: 'update',
        type: 'children',
        id,
        fields: { archivedAt: new Date(engine.getNow()).toISOString() },
      },
    ],
    description: `Deleting ${name}`,
  });
}

export function restoreChild(engine: SyncEngine, { id, name }: Child): Promise<void> {
  return engine.enqueue({
    operationId: 'restoreChild',
    params: { id },
    effects: [{ action: 'update', type: 'children', id, fields: { archivedAt: null } }],
    description: `Restoring ${name}`,
  });
}
