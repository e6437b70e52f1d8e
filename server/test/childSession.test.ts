import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { pairChildDevice } from '../dev/childFactories.js';
import { agreePattern, createFamily } from '../dev/factories.js';
import { getDateFromToday, setUpServer } from './support/testServer.js';
import { openSocket } from './support/testSocket.js';

const server = setUpServer();

const CHILD_OPERATION_IDS = [
  'getIdentity',
  'signOut',
  'pullChanges',
  'createSocketTicket',
  'listEvents',
  'getEvent',
  'listPhotos',
  'downloadPhoto',
  'setItemPacked',
  'setStepDone',
  'createMood',
];
const SECRET = 'Not for children';

const { paths } = JSON.parse(readFileSync(new URL('../openapi.json', import.meta.url), 'utf8'));
// An operation with no security requirement ignores the session altogether.
const refusedOperations = Object.entries(paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ ...operation, method, path })),
  )
  .filter(({ security, operationId }) => security.length > 0 && !CHILD_OPERATION_IDS.includes(operationId));

async function createPairedFamily() {
  const family = await createFamily(server.url);
  return { ...family, mia: await pairChildDevice(family.alex, family.miaId) };
}

async function uploadReceipt(parent) {
  const id = randomUUID();
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  const form = new FormData();
  for (const [name, value] of Object.entries({ id, kind: 'receipt', caption: SECRET })) form.set(name, value);
  form.set('file', new Blob([image], { type: 'image/jpeg' }), 'receipt.jpg');
  await parent.api.call('POST', '/photos', form);
  return id;
}

/** One of everything that Mia must not receive. Returns the ids. */
async function addPrivateRecords({ alex, miaId, leoId }) {
  const date = getDateFromToday(server);
  const nextWeek = getDateFromToday(server, 7);
  const receiptPhotoId = await uploadReceipt(alex);
  const expense = {
    description: SECRET,
    amountMinor: 100,
    currency: 'GBP',
    category: 'other',
    childId: miaId,
    date,
  };
  const override = { childIds: [miaId], from: nextWeek, to: nextWeek, parentId: alex.id, note: SECRET };
  return [
    receiptPhotoId,
    await alex.api.create('/expenses', { ...expense, receiptPhotoId }),
    await alex.api.create('/messages', { body: SECRET }),
    await alex.api.create('/reminders', { text: SECRET, dueAt: `${nextWeek}T09:00:00Z`, shared: true }),
    await alex.api.create('/overrides', override),
    await alex.api.create('/moods', { childId: leoId, date, mood: 1, note: SECRET }),
  ];
}

describe('a route that is not on the allowed list', () => {
  let mia;
  beforeAll(async () => {
    ({ mia } = await createPairedFamily());
  });

  it.each(refusedOperations)('refuses $operationId', async ({ method, path }) => {
    const body = method === 'get' ? undefined : {};
    const response = await mia.request(method.toUpperCase(), path.replace(/\{\w+\}/g, randomUUID()), body);
    expect(response).toMatchObject({ status: 403, body: { code: 'parent_required' } });
  });

  it('refuses message.send over the socket', async () => {
    const { sendCommand } = await openSocket(mia);
    expect((await sendCommand('message.send', { id: randomUUID(), body: 'Hello' })).status).toBe(403);
  });
});

describe("a child's traffic", () => {
  it("holds no message, expense, receipt, reminder, proposal or sibling's mood in a snapshot, a pull or a list", async () => {
    const family = await createPairedFamily();
    const { revision } = await family.mia.call('GET', '/sync');
    const privateIds = await addPrivateRecords(family);
    const patternId = await agreePattern(family, getDateFromToday(server), undefined, { note: SECRET });

    const paths = ['/sync', `/sync?since=${revision}`, '/photos?kind=receipt'];
    const traffic = JSON.stringify(await Promise.all(paths.map((path) => family.mia.call('GET', path))));
    expect(traffic).toContain(patternId);
    for (const privateText of [...privateIds, SECRET, 'pinHash', 'Leo'])
      expect(traffic).not.toContain(privateText);
  });

  it('holds no socket event for them', async () => {
    const family = await createPairedFamily();
    const { frames } = await openSocket(family.mia);
    await addPrivateRecords(family);
    const ownMood = { id: randomUUID(), childId: family.miaId, date: getDateFromToday(server), mood: 5 };
    const { revision } = await family.alex.api.call('POST', '/moods', ownMood);

    const listEvents = () => frames.filter(({ type }) => type !== 'heartbeat');
    await vi.waitUntil(() => listEvents().some((frame) => frame.revision === revision), 10_000);
    expect(listEvents()).toEqual([{ type: 'sync.changed', revision }]);
  });

  it('holds no receipt image', async () => {
    const { alex, mia } = await createPairedFamily();
    expect((await mia.request('GET', `/photos/${await uploadReceipt(alex)}`)).status).toBe(404);
  });
});
