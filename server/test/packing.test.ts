import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addPackingItems, pairChildDevice } from '../dev/childFactories.js';
import { createFamily } from '../dev/factories.js';
import { getDateFromToday, MINUTE_MS, setUpServer } from './support/testServer.js';

const server = setUpServer();

async function createList(texts = ['Bunny']) {
  const family = await createFamily(server.url);
  const list = { childId: family.miaId, date: getDateFromToday(server, 2) };
  const path = `/packing-lists/${list.childId}/${list.date}`;
  const [itemId] = await addPackingItems(family.alex, list, texts);
  const getItems = async () => (await family.sam.api.call('GET', path)).items;
  return { ...family, list, path, itemId, getItems, tickPath: `/packing-items/${itemId}/packed` };
}

/** Returns the present, and then moves the clock on, as when a device edits offline and reconnects later. */
async function getOfflineEditTime() {
  await server.advanceClock(MINUTE_MS);
  const editTime = server.context.clock.now().toISOString();
  await server.advanceClock(MINUTE_MS);
  return editTime;
}

describe('POST /packing-lists/:childId/:transitionDate/items', () => {
  it("puts both parents' items on one list, in order", async () => {
    const { sam, list, getItems } = await createList(['Bunny', 'Coat']);
    await addPackingItems(sam, { ...list, toParentId: sam.id }, ['Recorder']);
    expect((await getItems()).map(({ text }) => text)).toEqual(['Bunny', 'Coat', 'Recorder']);
  });

  it.each([
    [' ', 'required'],
    ['x'.repeat(61), 'too_long'],
  ])('rejects the text %j with %s', async (text, code) => {
    const { alex, sam, path } = await createList();
    const body = { toParentId: sam.id, items: [{ id: randomUUID(), text }] };
    expect(await alex.api.request('POST', `${path}/items`, body)).toMatchObject({
      status: 422,
      body: { code },
    });
  });

  it('rejects a 51st item', async () => {
    const { alex, list } = await createList(Array.from({ length: 50 }, (_, index) => `Item ${index}`));
    await expect(addPackingItems(alex, list, ['Coat'])).rejects.toThrow('packing_list_full');
  });

  it("rejects another family's child", async () => {
    const { list } = await createList();
    const stranger = (await createFamily(server.url)).alex;
    await expect(addPackingItems(stranger, list, ['Coat'])).rejects.toThrow('unknown_child');
  });
});

describe('PUT /packing-items/:id/packed', () => {
  it("keeps a child's offline tick and a parent's newer item", async () => {
    const { alex, miaId, list, tickPath, getItems } = await createList();
    const mia = await pairChildDevice(alex, miaId);
    const updatedAt = await getOfflineEditTime();
    await addPackingItems(alex, list, ['Coat']);
    await mia.call('PUT', tickPath, { packed: true, updatedAt });
    expect(await getItems()).toMatchObject([
      { text: 'Bunny', packed: true },
      { text: 'Coat', packed: false },
    ]);
  });

  it("keeps an offline tick and a parent's later rewording of the same item", async () => {
    const { alex, sam, itemId, tickPath, getItems } = await createList();
    const updatedAt = await getOfflineEditTime();
    await alex.api.call('PATCH', `/packing-items/${itemId}`, { text: 'Blue bunny' });
    await sam.api.call('PUT', tickPath, { packed: true, updatedAt });
    expect(await getItems()).toMatchObject([{ text: 'Blue bunny', packed: true }]);
  });

  it('rejects a tick made before a later untick', async () => {
    const { alex, tickPath } = await createList();
    const updatedAt = await getOfflineEditTime();
    await alex.api.call('PUT', tickPath, { packed: false });
    expect((await alex.api.request('PUT', tickPath, { packed: true, updatedAt })).body.code).toBe(
      'stale_write',
    );
  });

  it('ticks the return list apart from the outward list', async () => {
    const { alex, tickPath, getItems } = await createList();
    await alex.api.call('PUT', tickPath, { packed: true, isReturn: true });
    expect(await getItems()).toMatchObject([{ packed: false, packedForReturn: true }]);
  });

  it("answers 404 to a sibling's device", async () => {
    const { alex, leoId, tickPath } = await createList();
    const leo = await pairChildDevice(alex, leoId);
    expect((await leo.request('PUT', tickPath, { packed: true })).status).toBe(404);
  });
});

it('sends a deleted item to the child as a tombstone', async () => {
  const { alex, miaId, itemId } = await createList();
  const mia = await pairChildDevice(alex, miaId);
  const { revision } = await mia.call('GET', '/sync');
  await alex.api.call('DELETE', `/packing-items/${itemId}`);
  expect((await mia.call('GET', `/sync?since=${revision}`)).tombstones).toEqual([
    { type: 'packingItems', id: itemId },
  ]);
});

it('leaves lists older than 100 days out of the snapshot', async () => {
  const { alex, list } = await createList(['Recent']);
  await addPackingItems(alex, { ...list, date: getDateFromToday(server, -102) }, ['Old']);
  expect((await alex.api.call('GET', '/sync')).records.packingItems).toMatchObject([{ text: 'Recent' }]);
});
