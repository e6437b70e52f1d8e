import type { RequestBody } from '../../api/types';
import type { PackingEntry, PackingItem, PackingList } from '../../domain/child/packingLists';
import type { SyncEngine } from '../../sync/SyncEngine';
import type { FamilyScope } from '../FamilySession';

export function addPackingItems(
  { engine, services }: FamilyScope,
  { childId, date: transitionDate, toParentId, entries }: PackingList,
  drafts: Pick<PackingItem, 'text' | 'mustComeBack'>[],
): Promise<void> {
  const items = drafts.map(({ text, mustComeBack }) => ({ id: services.createId(), text, mustComeBack }));
  const firstPosition = Math.max(-1, ...entries.map(({ item }) => item.position)) + 1;
  const listFields = { childId, transitionDate, toParentId, packed: false, packedForReturn: false };
  return engine.enqueue({
    operationId: 'addPackingItems',
    params: { childId, transitionDate },
    body: { toParentId, items },
    effects: items.map((item, index) => ({
      action: 'create',
      type: 'packingItems',
      id: item.id,
      record: { ...item, ...listFields, position: firstPosition + index },
    })),
    description: 'Adding to a packing list',
    typedText: items.map(({ text }) => text).join(', '),
  });
}

export function updatePackingItem(
  engine: SyncEngine,
  { id, text }: PackingItem,
  body: RequestBody<'updatePackingItem'>,
): Promise<void> {
  return engine.enqueue({
    operationId: 'updatePackingItem',
    params: { id },
    body,
    effects: [{ action: 'update', type: 'packingItems', id, fields: body }],
    description: `Your change to “${text}”`,
    typedText: body.text,
  });
}

export function deletePackingItem(engine: SyncEngine, { id, text }: PackingItem): Promise<void> {
  return engine.enqueue({
    operationId: 'deletePackingItem',
    params: { id },
    effects: [{ action: 'delete', type: 'packingItems', id }],
    description: `Removing “${text}”`,
  });
}

export function setItemPacked(
  engine: SyncEngine,
  { item: { id, text }, isReturn }: PackingEntry,
  packed: boolean,
): Promise<void> {
  const fields = isReturn ? { packedForReturn: packed } : { packed };
  return engine.enqueue({
    operationId: 'setItemPacked',
    params: { id },
    body: { packed, isReturn },
    effects: [{ action: 'update', type: 'packingItems', id, fields }],
    description: `The tick for “${text}”`,
  });
}
