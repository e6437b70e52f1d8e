import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createFamily } from '../dev/factories.js';
import { startDevServer } from '../dev/startDevServer.js';
import { childType } from '../src/features/children/recordType.js';
import { children } from '../src/features/children/tables.js';
import { overrideType } from '../src/features/custody/recordTypes.js';
import { runFamilyWrite } from '../src/sync/familyWrite.js';
import { deleteRecords, insertRecords } from '../src/sync/records.js';
import { getDateFromToday, MINUTE_MS, setUpServer } from './support/testServer.js';
import { openSocket } from './support/testSocket.js';

const server = setUpServer();
const pull = (parent, cursor?) =>
  parent.api.call('GET', cursor ? `/sync?since=${cursor.revision}&epoch=${cursor.syncEpoch}` : '/sync');
const renameChild = (parent, childId, name, fields = {}, headers = {}) =>
  parent.api.request('PATCH', `/children/${childId}`, { name, ...fields }, headers);
const getInstant = (offsetMs) => new Date(server.context.clock.now().getTime() + offsetMs).toISOString();
const buildOverride = ({ miaId, sam }) => ({
  childIds: [miaId],
  from: getDateFromToday(server, 3),
  to: getDateFromToday(server, 4),
  parentId: sam.id,
});

describe('GET /sync', () => {
  it('returns only the records changed after the cursor', async () => {
    const { alex, sam, miaId } = await createFamily(server.url);
    const cursor = await pull(sam);
    await renameChild(alex, miaId, 'Amelia');
    expect((await pull(sam, cursor)).records).toEqual({
      children: [expect.objectContaining({ name: 'Amelia' })],
    });
  });

  it('returns a tombstone for a deleted record', async () => {
    const { id, sam, miaId } = await createFamily(server.url);
    const cursor = await pull(sam);
    await runFamilyWrite(server.context, { familyId: id, actorId: null }, (write) =>
      deleteRecords(write, childType, eq(children.id, miaId)),
    );
    expect((await pull(sam, cursor)).tombstones).toEqual([{ type: 'children', id: miaId }]);
  });

  it.each([
    ['another epoch', { syncEpoch: randomUUID() }],
    ['a revision that the server has not reached', { revision: 1_000_000 }],
  ])('returns a snapshot for a cursor with %s', async (_name, fields) => {
    const { sam } = await createFamily(server.url);
    expect((await pull(sam, { ...(await pull(sam)), ...fields })).isSnapshot).toBe(true);
  });

  it('pages a long backlog without splitting a write', async () => {
    const family = await createFamily(server.url);
    const cursor = await pull(family.sam);
    const fields = {
      ...buildOverride(family),
      groupId: randomUUID(),
      name: '',
      note: '',
      handoverLocation: '',
      status: 'proposed',
      proposedBy: family.sam.id,
    };
    for (let writeIndex = 0; writeIndex < 3; writeIndex++) {
      const rows = Array.from({ length: 300 }, () => ({ ...fields, id: randomUUID() }));
      await runFamilyWrite(server.context, { familyId: family.id, actorId: null }, (write) =>
        insertRecords(write, overrideType, rows),
      );
    }
    const firstPage = await pull(family.sam, cursor);
    const secondPage = await pull(family.sam, firstPage);
    expect(
      [firstPage, secondPage].map(({ records, hasMore }) => [records.overrides.length, hasMore]),
    ).toEqual([
      [600, true],
      [300, false],
    ]);
  });

  it('does not skip a write that commits slowly', async () => {
    const { id, alex, sam, miaId, leoId } = await createFamily(server.url);
    let cursor = await pull(sam);
    let laterWrite;
    await runFamilyWrite(server.context, { familyId: id, actorId: null }, async (write) => {
      await deleteRecords(write, childType, eq(children.id, miaId));
      laterWrite = renameChild(alex, leoId, 'Leon');
      cursor = await pull(sam, cursor);
    });
    await laterWrite;
    expect(await pull(sam, cursor)).toMatchObject({
      tombstones: [{ id: miaId }],
      records: { children: [{ name: 'Leon' }] },
    });
  });

  it("hides a parent's time zone and notification settings from the other", async () => {
    const { alex, sam } = await createFamily(server.url);
    const alexAsSeenBySam = (await pull(sam)).records.parents.find(({ id }) => id === alex.id);
    expect(
      ['timezone', 'pushEnabled', 'mutedTopics', 'accountId'].filter((field) => field in alexAsSeenBySam),
    ).toEqual([]);
  });

  it("gives 404 for another family's record", async () => {
    const [{ miaId }, { alex: stranger }] = [await createFamily(server.url), await createFamily(server.url)];
    expect((await stranger.api.request('GET', `/children/${miaId}`)).status).toBe(404);
  });

  it('continues a list from its cursor', async () => {
    const { alex, miaId, leoId } = await createFamily(server.url);
    const firstPage = await alex.api.call('GET', '/children?limit=1');
    const secondPage = await alex.api.call('GET', `/children?limit=1&cursor=${firstPage.nextCursor}`);
    expect([firstPage.records[0].id, secondPage.records[0].id, secondPage.nextCursor]).toEqual([
      leoId,
      miaId,
      null,
    ]);
  });
});

describe('writes', () => {
  it('applies simultaneous requests with one idempotency key once', async () => {
    const family = await createFamily(server.url);
    const headers = { 'Idempotency-Key': randomUUID() };
    const body = { ...buildOverride(family), id: randomUUID() };
    const [first, second] = await Promise.all(
      [1, 2].map(() => family.sam.api.request('POST', '/overrides', body, headers)),
    );
    expect(second).toEqual({ ...first, status: 200 });
  });

  it('refuses an older edit with the current record', async () => {
    const { alex, sam, miaId } = await createFamily(server.url);
    await renameChild(alex, miaId, 'Amelia');
    const response = await renameChild(sam, miaId, 'Millie', { updatedAt: getInstant(-MINUTE_MS) });
    expect(response).toMatchObject({
      status: 409,
      body: { code: 'stale_write', current: { name: 'Amelia' } },
    });
  });

  it('clamps a future updatedAt, so that it blocks no later edit', async () => {
    const { alex, sam, miaId } = await createFamily(server.url);
    await renameChild(alex, miaId, 'Amelia', { updatedAt: '2150-01-01T00:00:00Z' });
    expect((await renameChild(sam, miaId, 'Millie')).status).toBe(200);
  });
});

describe('/ws', () => {
  const getUpgradeError = async (token) =>
    (await once(new WebSocket(`${server.url.replace('http', 'ws')}/ws?token=${token}`), 'error'))[0].message;

  it('delivers an event written through another server instance', async () => {
    const family = await createFamily(server.url);
    const { DATABASE_URL, FILE_DIRECTORY } = server.context.config;
    const otherServer = await startDevServer({ environment: { DATABASE_URL, FILE_DIRECTORY } });
    onTestFinished(() => otherServer.stop());
    const { frames } = await openSocket(family.alex.api, otherServer.url);
    await family.sam.api.create('/overrides', buildOverride(family));
    await expect
      .poll(() => frames)
      .toContainEqual({ type: 'override.changed', revision: (await pull(family.sam)).revision });
  });

  it('rejects a used ticket', async () => {
    const { token } = await openSocket((await createFamily(server.url)).alex.api);
    expect(await getUpgradeError(token)).toContain('401');
  });

  it('rejects a ticket after 30 seconds', async () => {
    const { token } = await (await createFamily(server.url)).alex.api.call('POST', '/socket-tickets');
    await server.advanceClock(30_000);
    expect(await getUpgradeError(token)).toContain('401');
  });

  it('rejects a session token', async () => {
    expect(await getUpgradeError((await createFamily(server.url)).alex.api.token)).toContain('401');
  });

  it("closes a device's earlier socket", async () => {
    const { alex } = await createFamily(server.url);
    const { socket } = await openSocket(alex.api);
    await openSocket(alex.api);
    await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
  });

  it('closes the socket at sign-out', async () => {
    const { alex } = await createFamily(server.url);
    const { socket } = await openSocket(alex.api);
    await alex.api.call('POST', '/auth/logout');
    await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
  });

  it('sends the revision after the notice connection was lost', async () => {
    const { alex } = await createFamily(server.url);
    const { frames } = await openSocket(alex.api);
    await server.context.pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen family_notices'`,
    );
    await expect
      .poll(() => frames)
      .toContainEqual({ type: 'heartbeat', revision: (await pull(alex)).revision });
  });
});
