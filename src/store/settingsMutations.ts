import type { Family, Parent, RequestBody } from '../api/types';
import type { SyncEngine } from '../sync/SyncEngine';

export function updateParent(
  engine: SyncEngine,
  { id }: Parent,
  body: RequestBody<'updateParent'>,
): Promise<void> {
  return engine.enqueue({
    operationId: 'updateParent',
    params: { id },
    body,
    effects: [{ action: 'update', type: 'parents', id, fields: body }],
    description: 'Your change to your settings',
    typedText: [body.displayName, body.nameForChildren].filter(Boolean).join(', '),
  });
}

export function updateFamily(
  engine: SyncEngine,
  { id }: Family,
  body: RequestBody<'updateFamily'>,
): Promise<void> {
  return engine.enqueue({
    operationId: 'updateFamily',
    params: { id },
    body,
    effects: [{ action: 'update', type: 'families', id, fields: body }],
    description: 'Your change to the family’s details',
    typedText: body.name,
  });
}

/** The time zone moves every handover, so it shows only once the server has confirmed it. */
export function changeTimezone(
  engine: SyncEngine,
  { id }: Family,
  command: 'propose' | 'accept' | 'decline',
  timezone: string,
): Promise<void> {
  return engine.enqueue({
    operationId: `${command}Timezone`,
    body: { timezone },
    effects: [{ action: 'update', type: 'families', id }],
    description: command === 'propose' ? 'Your time zone change' : 'Your answer about the time zone',
  });
}
