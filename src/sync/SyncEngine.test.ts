import { randomUUID } from 'node:crypto';
import { buildRecord, NOW } from '../../test/factories';
import { MemoryStorage } from '../../test/MemoryStorage';
import { buildSyncPage, stubServer } from '../../test/stubServer';
import { createApiClient } from '../api/client';
import { createChild, updateChild } from '../store/childMutations';
import { ScopedStorage } from './scopedStorage';
import { SyncEngine } from './SyncEngine';

const ava = { id: 'ava', name: 'Ava', birthYear: 2021, avatar: '🐼', pinHash: 'hash' };
const mia = { id: 'mia', name: 'Mia' };
const pullChanges = ({ query }) => ({
  data: buildSyncPage(query.since ? { isSnapshot: false, records: {} } : {}),
});
const refuse = (status, code) => () => ({ status, data: { code, message: code } });
const acknowledge = (revision) => () => ({ data: { revision, serverTime: NOW } });

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

async function startEngine(responders = {}, { memory = new MemoryStorage(), clockErrorMs = 0 } = {}) {
  const allResponders = { 'GET /sync': pullChanges, ...responders };
  const requests = stubServer(allResponders);
  const engine = new SyncEngine({
    familyId: 'family',
    api: createApiClient({ baseUrl: '' }),
    storage: new ScopedStorage(memory, ''),
    createId: randomUUID,
    getDeviceTime: () => Date.now() + clockErrorMs,
  });
  await engine.load();
  await engine.synchronize();
  return { engine, memory, requests, responders: allResponders, getState: engine.store.getState };
}

describe('the queue', () => {
  it('shows a queued edit over the confirmed record', async () => {
    const { engine, getState } = await startEngine();
    await updateChild(engine, mia, { name: 'Amelia' });
    expect([getState().records.children.mia.name, getState().confirmed.children.mia.name]).toEqual([
      'Amelia',
      'Mia',
    ]);
  });

  it('does not show an edit that could not be persisted', async () => {
    const { engine, memory, getState } = await startEngine();
    jest.spyOn(memory, 'multiSet').mockRejectedValue(new Error('disk full'));
    await createChild(engine, ava).catch(() => undefined);
    expect(getState().records.children.ava).toBeUndefined();
  });

  it('sends the same idempotency key after a restart', async () => {
    const first = await startEngine();
    await createChild(first.engine, ava);
    await first.engine.synchronize();
    const second = await startEngine({}, { memory: first.memory });
    const [firstKey, secondKey] = [first, second].map(
      ({ requests }) => requests.find(({ route }) => route === 'POST /children').headers['Idempotency-Key'],
    );
    expect(secondKey).toBe(firstKey);
  });

  it.each([
    ['401', refuse(401, 'unauthenticated')],
    ['408', refuse(408, 'timeout')],
    ['429', refuse(429, 'rate_limited')],
    ['500', refuse(500, 'internal_error')],
    ["a proxy's 404 page", () => ({ status: 404, data: '<html>' })],
    ["a captive portal's 200 page", () => ({ data: '<html>' })],
  ])('keeps an edit that is answered with %s', async (_name, responder) => {
    const { engine, getState } = await startEngine({ 'POST /children': responder });
    await createChild(engine, ava);
    await engine.synchronize();
    expect(getState().queue).toEqual([expect.not.objectContaining({ revision: expect.anything() })]);
  });

  it('keeps an acknowledged edit until the cursor reaches its revision', async () => {
    const { engine, getState } = await startEngine({ 'POST /children': acknowledge(2) });
    await createChild(engine, ava);
    await engine.synchronize();
    expect(getState().records.children.ava).toBeDefined();
  });

  it('refuses the dependants of a refused edit, and no others', async () => {
    const { engine, responders, getState } = await startEngine();
    await createChild(engine, ava);
    await updateChild(engine, ava, { name: 'Eva' });
    await updateChild(engine, mia, { name: 'Amelia' });
    responders['POST /children'] = refuse(409, 'child_limit_reached');
    await engine.synchronize();
    expect(getState().refusals.map(({ refusalCode }) => refusalCode)).toEqual([
      'child_limit_reached',
      'dependency_refused',
    ]);
  });

  it('keeps a refusal and its typed text across a restart', async () => {
    const first = await startEngine({ 'PATCH /children/mia': refuse(409, 'stale_write') });
    await updateChild(first.engine, mia, { name: 'Amelia' });
    await first.engine.synchronize();
    const second = await startEngine({}, { memory: first.memory });
    expect(second.getState().refusals).toMatchObject([{ refusalCode: 'stale_write', typedText: 'Amelia' }]);
  });

  it('opens a queue stored in format version 1', async () => {
    const memory = new MemoryStorage();
    const mutation = {
      id: 'key',
      sequenceNumber: 0,
      updatedAt: NOW,
      operationId: 'updateChild',
      params: { id: 'mia' },
      body: { name: 'Amelia' },
      description: 'Edit',
      effects: [{ action: 'update', type: 'children', id: 'mia', fields: { name: 'Amelia' } }],
    };
    memory.entries.set('queue:0000000000', JSON.stringify({ formatVersion: 1, mutation }));
    expect((await startEngine({}, { memory })).getState().records.children.mia.name).toBe('Amelia');
  });
});

describe('edit timestamps', () => {
  it.each([-86_400_000, 86_400_000])(
    'follow the server when the device clock is off by %d ms',
    async (clockErrorMs) => {
      const { engine, getState } = await startEngine({}, { clockErrorMs });
      jest.setSystemTime(Date.parse(NOW) + 5000);
      await createChild(engine, ava);
      expect(getState().queue[0].updatedAt).toBe('2027-01-09T09:00:05.000Z');
    },
  );

  it('increase when the device clock is set back', async () => {
    const { engine, getState } = await startEngine();
    await createChild(engine, ava);
    jest.setSystemTime(Date.parse(NOW) - 60_000);
    await updateChild(engine, ava, { name: 'Eva' });
    const [first, second] = getState().queue;
    expect(second.updatedAt > first.updatedAt).toBe(true);
  });
});

describe('the cache', () => {
  const offline = { 'GET /sync': undefined };

  it('opens without the server', async () => {
    const { memory } = await startEngine();
    expect((await startEngine(offline, { memory })).getState().records.children.mia.name).toBe('Mia');
  });

  it('loads as empty in an unknown format', async () => {
    const { memory } = await startEngine();
    memory.entries.set('cache:header', JSON.stringify({ formatVersion: 999, cursor: { revision: 1 } }));
    expect((await startEngine(offline, { memory })).getState().cursor).toBeNull();
  });

  it('drops a record for its tombstone', async () => {
    const { engine, memory, responders } = await startEngine();
    responders['GET /sync'] = () => ({
      data: buildSyncPage({
        revision: 2,
        isSnapshot: false,
        records: {},
        tombstones: [{ type: 'children', id: 'mia' }],
      }),
    });
    await engine.pull();
    expect(Object.keys((await startEngine(offline, { memory })).getState().records.children)).toEqual([
      'leo',
    ]);
  });

  it('writes only the changed key and the cursor', async () => {
    const { engine, memory, responders } = await startEngine();
    const multiSet = jest.spyOn(memory, 'multiSet');
    responders['GET /sync'] = () => ({
      data: buildSyncPage({ revision: 2, isSnapshot: false, records: { children: [buildRecord(ava)] } }),
    });
    await engine.pull();
    expect(multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key))).toEqual([
      'cache:children:a',
      'cache:header',
    ]);
  });
});
