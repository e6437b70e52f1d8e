import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createFamily, createSoleParent } from '../dev/factories.js';
import { insertMessageHistory } from '../dev/insertMessageHistory.js';
import { messagesFeature } from '../src/features/messages/index.js';
import { getSearchCondition } from '../src/features/messages/search.js';
import { messages } from '../src/features/messages/tables.js';
import { runFamilyWrite } from '../src/sync/familyWrite.js';
import { getInstantAfter, listPushes, runJobsAfter } from './support/jobs.js';
import { replaceCoParent } from './support/replaceCoParent.js';
import { MINUTE_MS, setUpServer } from './support/testServer.js';
import { openSocket } from './support/testSocket.js';

const server = setUpServer();
const listMessages = async (parent, query = '') =>
  (await parent.api.call('GET', `/messages${query}`)).records;

async function createThread() {
  const family = await createFamily(server.url);
  return { ...family, messageId: await family.alex.api.create('/messages', { body: 'See you at 6' }) };
}

describe('sending', () => {
  it('acknowledges message.send', async () => {
    const socket = await openSocket((await createFamily(server.url)).alex.api);
    expect((await socket.sendCommand('message.send', { id: randomUUID(), body: 'Hello' })).status).toBe(200);
  });

  it('tells the recipient of message.send', async () => {
    const { alex, sam } = await createFamily(server.url);
    const [alexSocket, samSocket] = [await openSocket(alex.api), await openSocket(sam.api)];
    await alexSocket.sendCommand('message.send', { id: randomUUID(), body: 'Hello' });
    await expect.poll(() => samSocket.frames.map(({ type }) => type)).toContain('message.new');
  });

  it('stores and notifies once when a send is retried by socket and by REST', async () => {
    const { alex, sam } = await createFamily(server.url);
    const { sendCommand } = await openSocket(alex.api);
    const message = { id: randomUUID(), body: 'Hello' };
    await sendCommand('message.send', message, message.id);
    await sendCommand('message.send', message, message.id);
    await alex.api.call('POST', '/messages', message);
    await runJobsAfter(server);
    expect(await listMessages(sam)).toHaveLength(1);
    expect(listPushes(server, sam.id)).toEqual([
      { title: 'New message', body: 'Open Twinporch to read it.' },
    ]);
  });

  it.each([
    [2000, undefined],
    [2001, 'too_long'],
    [0, 'required'],
  ])('answers %i emoji with the error code %s', async (count, code) => {
    const { alex } = await createFamily(server.url);
    expect(
      (await alex.api.request('POST', '/messages', { id: randomUUID(), body: '🦊'.repeat(count) })).body.code,
    ).toBe(code);
  });

  it('refuses a message before the co-parent has joined', async () => {
    const alex = await createSoleParent(server.url);
    expect((await alex.api.request('POST', '/messages', { id: randomUUID(), body: 'Hello' })).body.code).toBe(
      'no_recipient',
    );
  });

  it("keeps a card's title after its event is deleted", async () => {
    const { alex, sam } = await createFamily(server.url);
    const refId = await alex.api.create('/events', {
      title: 'Dentist',
      start: '2030-01-01T10:00:00Z',
      end: null,
      allDay: false,
      location: '',
      childIds: [],
      reminderOffsets: [],
    });
    await alex.api.create('/messages', { body: 'Can you go?', attachment: { type: 'event', refId } });
    await alex.api.call('DELETE', `/events/${refId}`);
    expect(await listMessages(sam)).toMatchObject([{ attachment: { title: 'Dentist' } }]);
  });

  it.each(['event', 'expense'])('refuses a card for an unknown %s', async (type) => {
    const { alex } = await createFamily(server.url);
    expect(
      (
        await alex.api.request('POST', '/messages', {
          id: randomUUID(),
          body: 'Look',
          attachment: { type, refId: randomUUID() },
        })
      ).body.code,
    ).toBe('attachment_not_found');
  });

  it('has no route that deletes a message', async () => {
    const { alex, messageId } = await createThread();
    expect((await alex.api.request('DELETE', `/messages/${messageId}`)).status).toBe(404);
  });
});

describe('editing', () => {
  it('keeps the earlier version of an edit at 2 minutes', async () => {
    const { alex, sam, messageId } = await createThread();
    await server.advanceClock(2 * MINUTE_MS);
    await alex.api.call('PATCH', `/messages/${messageId}`, { body: 'See you at 7' });
    expect((await sam.api.call('GET', `/activity?recordId=${messageId}`)).records).toMatchObject([
      { previous: { body: 'See you at 6' }, current: { body: 'See you at 7', editedAt: expect.any(String) } },
    ]);
  });

  it('rejects an edit 6 minutes after sentAt, whatever its updatedAt', async () => {
    const { alex, messageId } = await createThread();
    const updatedAt = getInstantAfter(server, MINUTE_MS);
    await server.advanceClock(6 * MINUTE_MS);
    expect(
      (await alex.api.request('PATCH', `/messages/${messageId}`, { body: 'Later', updatedAt })).body.code,
    ).toBe('edit_window_closed');
  });

  it('makes a message that was read unread again', async () => {
    const { alex, sam, messageId } = await createThread();
    await sam.api.call('POST', '/messages/read', { lastMessageId: messageId });
    await alex.api.call('PATCH', `/messages/${messageId}`, { body: 'See you at 5' });
    expect(await listMessages(sam)).toMatchObject([{ readBy: [] }]);
  });

  it('notifies a recipient who read the earlier version', async () => {
    const { alex, sam, messageId } = await createThread();
    await sam.api.call('POST', '/messages/read', { lastMessageId: messageId });
    await alex.api.call('PATCH', `/messages/${messageId}`, { body: 'See you at 5' });
    await runJobsAfter(server);
    expect(listPushes(server, sam.id)).toContainEqual({
      title: 'A message was edited',
      body: 'Open Twinporch to read it.',
    });
  });

  it('rejects an edit by the recipient', async () => {
    const { sam, messageId } = await createThread();
    expect((await sam.api.request('PATCH', `/messages/${messageId}`, { body: 'Changed' })).status).toBe(403);
  });
});

describe('message.read', () => {
  it('marks messages up to the given one', async () => {
    const { alex, sam, messageId } = await createThread();
    await alex.api.create('/messages', { body: 'One more' });
    await (await openSocket(sam.api)).sendCommand('message.read', { lastMessageId: messageId });
    expect((await listMessages(alex)).map(({ readBy }) => readBy)).toEqual([[], [sam.id]]);
  });

  it('leaves the messages to an earlier co-parent unread', async () => {
    const family = await createThread();
    const newcomer = await replaceCoParent(server, family);
    const lastMessageId = await family.alex.api.create('/messages', { body: 'Welcome' });
    await newcomer.api.call('POST', '/messages/read', { lastMessageId });
    expect((await listMessages(family.alex)).map(({ readBy }) => readBy)).toEqual([[newcomer.id], []]);
  });

  it('does not reveal when a message was read', async () => {
    const { alex, sam, messageId } = await createThread();
    const [before] = await listMessages(alex);
    await server.advanceClock(MINUTE_MS);
    await sam.api.call('POST', '/messages/read', { lastMessageId: messageId });
    expect(await listMessages(alex)).toEqual([{ ...before, readBy: [sam.id] }]);
  });
});

describe('search', () => {
  it.each([
    ['RECORD', 1],
    ['share recorder', 1],
    ['recorder violin', 0],
    ["Mia's", 1],
    ['50%', 1],
    ['s%e', 0],
    ['sh_re', 0],
  ])('for %j finds %i messages', async (search, messageCount) => {
    const { alex } = await createThread();
    await alex.api.create('/messages', { body: 'Mia’s recorder, a 50% share' });
    expect(await listMessages(alex, `?${new URLSearchParams({ search })}`)).toHaveLength(messageCount);
  });

  it('finds a rare word in a long thread through the index', async () => {
    await insertMessageHistory(server.context.config.DATABASE_URL, await createFamily(server.url), 5000);
    const { db, pool } = server.context;
    await pool.query('vacuum messages');
    const { rows } = await db.execute(
      sql`explain select from ${messages} where ${getSearchCondition('recorder')}`,
    );
    expect(JSON.stringify(rows)).toContain('messages_search_index');
  });
});

describe('history', () => {
  it('puts only the latest 100 of 50,000 messages in the snapshot', { timeout: 60_000 }, async () => {
    const family = await createFamily(server.url);
    await insertMessageHistory(server.context.config.DATABASE_URL, family, 50_000);
    const bodies = (await family.alex.api.call('GET', '/sync')).records.messages.map(({ body }) => body);
    expect(bodies.sort()).toEqual(Array.from({ length: 100 }, (_, index) => `Message ${49_901 + index}`));
  });

  it("purges a parent's messages with their versions", async () => {
    const { id: familyId, alex, sam, messageId } = await createThread();
    await alex.api.call('PATCH', `/messages/${messageId}`, { body: 'See you at 7' });
    await sam.api.create('/messages', { body: 'Fine' });
    await runFamilyWrite(server.context, { familyId, actorId: null }, (write) =>
      messagesFeature.purgeParent(write, alex.id),
    );
    expect(await listMessages(sam)).toMatchObject([{ body: 'Fine' }]);
    expect((await sam.api.call('GET', '/activity?recordTypes=messages')).records).toEqual([]);
  });
});
