import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { createTextSchema, dateSchema, idParamsSchema, idSchema } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { defineReadRoutes } from '../../sync/readRoutes.js';
import { deleteRecords, getRecord } from '../../sync/records.js';
import { defineWriteRoute } from '../../sync/writeRoute.js';
import { childType } from '../children/recordType.js';
import type { Feature } from '../feature.js';
import { packingItemType } from './recordType.js';
import { addItems, deleteItem, findListItems, MAX_ITEM_COUNT, setItemPacked, updateItem } from './service.js';
import { packingItems } from './tables.js';

const listParamsSchema = z.object({ childId: idSchema, transitionDate: dateSchema });
const itemSchema = z.object({ text: createTextSchema(1, 60), mustComeBack: z.boolean() });
const newItemSchema = itemSchema.extend({ id: idSchema, mustComeBack: z.boolean().default(false) });

export const packingFeature: Feature = {
  recordTypes: [packingItemType],
  routes: [
    ...defineReadRoutes(packingItemType, {
      path: '/packing-items',
      singularName: 'PackingItem',
      access: 'parent',
      sortField: 'transitionDate',
    }),
    defineRoute({
      operationId: 'getPackingList',
      summary: "Get the items stored for a child's transition date",
      method: 'get',
      path: '/packing-lists/:childId/:transitionDate',
      access: 'parent',
      params: listParamsSchema,
      response: z.object({
        childId: z.string(),
        transitionDate: z.string(),
        items: z.array(packingItemType.schema),
      }),
      async handle({ context: { db }, session: { reader }, params }) {
        await getRecord({ db, reader }, childType, params.childId);
        return { ...params, items: await findListItems({ db, reader }, params) };
      },
    }),
    defineWriteRoute({
      operationId: 'addPackingItems',
      summary: "Add items to the list of a child's transition",
      method: 'post',
      path: '/packing-lists/:childId/:transitionDate/items',
      access: 'parent',
      params: listParamsSchema,
      body: z.object({ toParentId: idSchema, items: z.array(newItemSchema).min(1).max(MAX_ITEM_COUNT) }),
      apply: (write, { params, body }) => addItems(write, params, body),
    }),
    defineWriteRoute({
      operationId: 'updatePackingItem',
      summary: 'Change a packing item',
      method: 'patch',
      path: '/packing-items/:id',
      access: 'parent',
      params: idParamsSchema,
      body: itemSchema.partial(),
      apply: (write, { params, body }) => updateItem(write, params.id, body),
    }),
    defineWriteRoute({
      operationId: 'deletePackingItem',
      summary: 'Delete a packing item',
      method: 'delete',
      path: '/packing-items/:id',
      access: 'parent',
      params: idParamsSchema,
      apply: (write, { params }) => deleteItem(write, params.id),
    }),
    defineWriteRoute({
      operationId: 'setItemPacked',
      summary: 'Tick or untick a packing item, on its own list or on the return list',
      method: 'put',
      path: '/packing-items/:id/packed',
      access: 'member',
      params: idParamsSchema,
      body: z.object({ packed: z.boolean(), isReturn: z.boolean().default(false) }),
      apply: (write, { params, body }) => setItemPacked(write, params.id, body),
    }),
  ],
  async purgeChild(write, childId) {
    await deleteRecords(write, packingItemType, eq(packingItems.childId, childId));
  },
};
