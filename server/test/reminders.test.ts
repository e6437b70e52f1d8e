import { describe, expect, it } from 'vitest';
import { createFamily } from '../dev/factories.js';
import { remindersFeature } from '../src/features/reminders/index.js';
import { runFamilyWrite } from '../src/sync/familyWrite.js';
import { getInstantAfter, listPushes, runJobsAfter } from './support/jobs.js';
import { HOUR_MS, setUpServer } from './support/testServer.js';
import { openSocket } from './support/testSocket.js';

const server = setUpServer();
const addReminder = (parent, shared) =>
  parent.api.create('/reminders', {
    text: 'Call the school',
    dueAt: getInstantAfter(server, HOUR_MS),
    shared,
  });

describe('a personal reminder', () => {
  it("is absent from the other parent's REST and sync responses", async () => {
    const { alex, sam } = await createFamily(server.url);
    const { revision } = await sam.api.call('GET', '/sync');
    const id = await addReminder(alex, false);
    await alex.api.call('PATCH', `/reminders/${id}`, { done: true });
    for (const path of ['/reminders', '/activity', '/sync', `/sync?since=${revision}`])
      expect(JSON.stringify(await sam.api.call('GET', path))).not.toContain(id);
  });

  it.each(['GET', 'PATCH', 'DELETE'])('gives the other parent 404 on %s', async (method) => {
    const { alex, sam } = await createFamily(server.url);
    expect(
      (
        await sam.api.request(
          method,
          `/reminders/${await addReminder(alex, false)}`,
          method === 'GET' ? undefined : {},
        )
      ).status,
    ).toBe(404);
  });

  it("sends no frame to the other parent's socket", async () => {
    const { alex, sam } = await createFamily(server.url);
    const { frames } = await openSocket(sam.api);
    await addReminder(alex, false);
    await alex.api.create('/messages', { body: 'A later write' });
    await expect
      .poll(() => frames.map(({ type }) => type).filter((type) => type !== 'heartbeat'))
      .toEqual(['message.new']);
  });

  it('notifies its owner only, without its text', async () => {
    const { alex, sam } = await createFamily(server.url);
    await addReminder(alex, false);
    await runJobsAfter(server, HOUR_MS);
    expect([listPushes(server, alex.id), listPushes(server, sam.id)]).toEqual([
      [{ title: 'Reminder', body: 'Open Twinporch to see it.' }],
      [],
    ]);
  });

  it('is purged with its owner, unlike a shared one', async () => {
    const { id: familyId, alex } = await createFamily(server.url);
    await addReminder(alex, false);
    const sharedId = await addReminder(alex, true);
    await runFamilyWrite(server.context, { familyId, actorId: null }, (write) =>
      remindersFeature.purgeParent(write, alex.id),
    );
    expect((await alex.api.call('GET', '/reminders')).records).toMatchObject([{ id: sharedId }]);
  });
});

describe('a shared reminder', () => {
  it('reaches the other parent as a tombstone once it is made personal', async () => {
    const { alex, sam } = await createFamily(server.url);
    const id = await addReminder(alex, true);
    const { revision } = await sam.api.call('GET', '/sync');
    await alex.api.call('PATCH', `/reminders/${id}`, { shared: false, text: 'Private now' });
    const { records, tombstones } = await sam.api.call('GET', `/sync?since=${revision}`);
    expect({ records, tombstones }).toEqual({ records: {}, tombstones: [{ type: 'reminders', id }] });
  });

  it('can be made personal only by its owner', async () => {
    const { alex, sam } = await createFamily(server.url);
    expect(
      (await sam.api.request('PATCH', `/reminders/${await addReminder(alex, true)}`, { shared: false })).body
        .code,
    ).toBe('not_owner');
  });

  it('notifies both parents', async () => {
    const { alex, sam } = await createFamily(server.url);
    await addReminder(alex, true);
    await runJobsAfter(server, HOUR_MS);
    for (const { id } of [alex, sam]) expect(listPushes(server, id)).toHaveLength(1);
  });

  it('notifies nobody once it is done', async () => {
    const { alex, sam } = await createFamily(server.url);
    await sam.api.call('PATCH', `/reminders/${await addReminder(alex, true)}`, { done: true });
    await runJobsAfter(server, HOUR_MS);
    expect(listPushes(server, alex.id)).toEqual([]);
  });
});
