import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { ApiError } from '../../http/errors.js';
import type { Reader } from '../../sync/audience.js';
import {
  deleteRecords,
  editRecord,
  findRecords,
  getRecord,
  insertRecords,
  updateRecord,
} from '../../sync/records.js';
import type { MemberWrite } from '../../sync/writeRoute.js';
import { assertChildIds } from '../children/service.js';
import { assertParentIds } from '../parents/service.js';
import { packingItemType } from './recordType.js';
import { packingItems, type PackingItemRow } from './tables.js';

export const MAX_ITEM_COUNT = 50;

type ListKey = Pick<PackingItemRow, 'childId' | 'transitionDate'>;
type ItemFields = Pick<PackingItemRow, 'text' | 'mustComeBack'>;

export async function findListItems(
  scope: { db: Database; reader: Reader },
  { childId, transitionDate }: ListKey,
): Promise<PackingItemRow[]> {
  const isInList = and(eq(packingItems.childId, childId), eq(packingItems.transitionDate, transitionDate));
  const items = await findRecords(scope, packingItemType, isInList);
  return items.sort((first, second) => first.position - second.position);
}

export async function addItems(
  write: MemberWrite,
  listKey: ListKey,
  { toParentId, items }: { toParentId: string; items: (ItemFields & { id: string })[] },
): Promise<void> {
  await assertChildIds(write, 'childId', [listKey.childId]);
  assertParentIds(write, 'toParentId', [toParentId]);
  const existingItems = await findListItems(write, listKey);
  if (existingItems.length + items.length > MAX_ITEM_COUNT)
    throw new ApiError(409, 'packing_list_full', `items would take the list past ${MAX_ITEM_COUNT}`);

  const firstPosition = (existingItems.at(-1)?.position ?? -1) + 1;
  await insertRecords(
    write,
    packingItemType,
    items.map((item, index) => ({ ...item, ...listKey, toParentId, position: firstPosition + index })),
  );
}

export async function updateItem(write: MemberWrite, id: string, fields: Partial<ItemFields>): Promise<void> {
  await editRecord(write, packingItemType, await getRecord(write, packingItemType, id), fields);
}

export async function deleteItem(write: MemberWrite, id: string): Promise<void> {
  await deleteRecords(write, packingItemType, eq(packingItems.id, id));
}

/** A tick competes only with other ticks, so a parent's later rewording does not discard a child's offline tick. */
export async function setItemPacked(
  write: MemberWrite,
  id: string,
  { packed, isReturn }: { packed: boolean; isReturn: boolean },
): Promise<void> {
  const item = await getRecord(write, packingItemType, id);
  const field = isReturn ? 'packedForReturn' : 'packed';
  if (item.tickedAt && write.editedAt < item.tickedAt) {
    if (item[field] === packed) return;
    throw new ApiError(
      409,
      'stale_write',
      `updatedAt ${write.editedAt} is before the tick at ${item.tickedAt}`,
      {
        current: packingItemType.schema.parse(item),
      },
    );
  }
  await updateRecord(write, packingItemType, item, { [field]: packed, tickedAt: write.editedAt });
}
