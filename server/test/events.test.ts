import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createFamily } from '../dev/factories.js';
import { eventsFeature } from '../src/features/events/index.js';
import { eventType } from '../src/features/events/recordTypes.js';
import { runFamilyWrite } from '../src/sync/familyWrite.js';
import { findRecords } from '../src/sync/records.js';
import { getInstantAfter, listPushes, runJobsAfter } from './support/jobs.js';
import { DAY_MS, getDateFromToday, HOUR_MS, MINUTE_MS, setUpServer } from './support/testServer.js';
import { toLondonInstant } from '../dev/seed/toLondonInstant.js';

const server = setUpServer();
const getInstant = (durationMs) => getInstantAfter(server, durationMs);
const buildEvent = (fields = {}) => ({
  id: randomUUID(),
  title: 'Dentist',
  start: getInstant(3 * HOUR_MS),
  end: null,
  allDay: false,
  location: '',
  childIds: [],
  reminderOffsets: [],
  ...fields,
});
const listTitles = async (parent) =>
  (await parent.api.call('GET', '/events')).records.map(({ title }) => title).reverse();
const listConflicts = async (parent) => (await parent.api.call('GET', '/sync')).records.eventConflicts ?? [];

async function createSeries(parent) {
  const repeats = [7, 14].map((dayCount) => ({
    id: randomUUID(),
    start: getInstant(dayCount * DAY_MS),
    end: null,
  }));
  return [await parent.api.create('/events', buildEvent({ repeats })), ...repeats.map(({ id }) => id)];
}

describe('POST /events', () => {
  it.each([
    [{ title: ' ' }, 'title', 'required'],
    [{ title: '🦊'.repeat(81) }, 'title', 'too_long'],
    [{ start: '2030-01-02T10:00:00Z', end: '2030-01-02T09:00:00Z' }, 'end', 'end_before_start'],
    [{ start: '2030-01-02T10:00:00Z', allDay: true }, 'start', 'invalid_value'],
    [{ childIds: [randomUUID()] }, 'childIds', 'unknown_child'],
  ])('rejects %j', async (fields, field, code) => {
    const { alex } = await createFamily(server.url);
    expect(await alex.api.request('POST', '/events', buildEvent(fields))).toMatchObject({
      status: 422,
      body: { field, code },
    });
  });

  it('accepts a title of 80 emoji', async () => {
    const { alex } = await createFamily(server.url);
    expect((await alex.api.request('POST', '/events', buildEvent({ title: '🦊'.repeat(80) }))).status).toBe(
      200,
    );
  });

  it("shows a child the family's events and their own, not a sibling's", async () => {
    const { id: familyId, alex, miaId, leoId } = await createFamily(server.url);
    for (const [title, childIds] of Object.entries({ Family: [], Mia: [miaId], Leo: [leoId] }))
      await alex.api.create('/events', buildEvent({ title, childIds }));
    const rows = await findRecords(
      { db: server.context.db, reader: { role: 'child', id: miaId, familyId } },
      eventType,
    );
    expect(rows.map(({ title }) => title).sort()).toEqual(['Family', 'Mia']);
  });

  async function createParentWithOldEvent() {
    const { alex } = await createFamily(server.url);
    await alex.api.create(
      '/events',
      buildEvent({ start: getInstant(-100 * DAY_MS), end: getInstant(-90 * DAY_MS) }),
    );
    return alex;
  }

  it('leaves an old event out of the snapshot', async () => {
    const { api } = await createParentWithOldEvent();
    expect((await api.call('GET', '/sync')).records.events).toBeUndefined();
  });

  it('serves an old event from the list', async () => {
    const { api } = await createParentWithOldEvent();
    expect((await api.call('GET', `/events?endsFrom=${getInstant(-95 * DAY_MS)}`)).records).toHaveLength(1);
  });
});

describe('a series', () => {
  it('changes this and following', async () => {
    const { alex, sam } = await createFamily(server.url);
    const [, secondId, thirdId] = await createSeries(alex);
    await sam.api.call('PATCH', `/events/${secondId}`, { title: 'Braces', following: [{ id: thirdId }] });
    expect(await listTitles(alex)).toEqual(['Dentist', 'Braces', 'Braces']);
  });

  it('tells a parent whose unseen edit of a following event was replaced', async () => {
    const { alex, sam } = await createFamily(server.url);
    const [firstId, secondId] = await createSeries(alex);
    const seenUpdatedAt = (await sam.api.call('GET', `/events/${secondId}`)).updatedAt;
    await alex.api.call('PATCH', `/events/${secondId}`, { title: 'By Alex' });
    await sam.api.call('PATCH', `/events/${firstId}`, {
      title: 'By Sam',
      seenUpdatedAt,
      following: [{ id: secondId, seenUpdatedAt }],
    });
    expect(await listConflicts(alex)).toMatchObject([{ eventId: secondId }]);
  });

  it('deletes this and following', async () => {
    const { alex, sam } = await createFamily(server.url);
    const [, secondId, thirdId] = await createSeries(alex);
    await sam.api.call('DELETE', `/events/${secondId}`, { followingIds: [thirdId] });
    expect(await listTitles(alex)).toEqual(['Dentist']);
  });

  it('ignores a following id from outside the series', async () => {
    const { alex } = await createFamily(server.url);
    const [firstId] = await createSeries(alex);
    const otherId = await alex.api.create('/events', buildEvent());
    await alex.api.call('DELETE', `/events/${firstId}`, { followingIds: [otherId] });
    expect((await alex.api.request('GET', `/events/${otherId}`)).status).toBe(200);
  });
});

describe('concurrent edits', () => {
  async function prepareEdits(samFields = { title: 'By Sam' }) {
    const { alex, sam } = await createFamily(server.url);
    const id = await alex.api.create('/events', buildEvent());
    const seenUpdatedAt = (await alex.api.call('GET', `/events/${id}`)).updatedAt;
    await server.advanceClock(10 * MINUTE_MS);
    const send = (parent, fields, ageMinutes) =>
      parent.api.request('PATCH', `/events/${id}`, {
        ...fields,
        seenUpdatedAt,
        updatedAt: getInstant(-ageMinutes * MINUTE_MS),
      });
    return {
      alex,
      sam,
      id,
      sendOlder: () => send(alex, { title: 'By Alex' }, 5),
      sendNewer: () => send(sam, samFields, 2),
    };
  }

  it('refuses the older edit when it arrives second', async () => {
    const { sendOlder, sendNewer } = await prepareEdits();
    await sendNewer();
    expect((await sendOlder()).body).toMatchObject({ code: 'stale_write', current: { title: 'By Sam' } });
  });

  it('tells only the author of the older edit when it arrives first', async () => {
    const { alex, sam, id, sendOlder, sendNewer } = await prepareEdits();
    await sendOlder();
    await sendNewer();
    expect(await listConflicts(alex)).toMatchObject([{ eventId: id, lostText: 'By Alex' }]);
    expect(await listConflicts(sam)).toEqual([]);
  });

  it('merges edits of different fields without a conflict', async () => {
    const { alex, sam, id, sendOlder, sendNewer } = await prepareEdits({ location: 'Clinic' });
    await sendOlder();
    await sendNewer();
    expect(await alex.api.call('GET', `/events/${id}`)).toMatchObject({
      title: 'By Alex',
      location: 'Clinic',
      updatedBy: sam.id,
    });
    expect(await listConflicts(alex)).toEqual([]);
  });
});

describe('event reminders', () => {
  async function createRemindingEvent() {
    const family = await createFamily(server.url);
    return {
      ...family,
      eventId: await family.alex.api.create('/events', buildEvent({ reminderOffsets: [60] })),
    };
  }

  it('sends nothing earlier than the offset', async () => {
    const { sam } = await createRemindingEvent();
    await runJobsAfter(server, 119 * MINUTE_MS);
    expect(listPushes(server, sam.id)).toEqual([]);
  });

  it('notifies each parent once, also with edits before and after', async () => {
    const { alex, sam, eventId } = await createRemindingEvent();
    await sam.api.call('PATCH', `/events/${eventId}`, { title: 'Braces' });
    await runJobsAfter(server, 2 * HOUR_MS);
    await sam.api.call('PATCH', `/events/${eventId}`, { location: 'Clinic' });
    await runJobsAfter(server, 2 * HOUR_MS);
    for (const { id } of [alex, sam])
      expect(listPushes(server, id)).toEqual([{ title: 'Braces', body: 'Starts in 1 hour' }]);
  });

  it('follows a change of time', async () => {
    const { sam, eventId } = await createRemindingEvent();
    await sam.api.call('PATCH', `/events/${eventId}`, { start: getInstant(5 * HOUR_MS) });
    await runJobsAfter(server, 3 * HOUR_MS);
    expect(listPushes(server, sam.id)).toHaveLength(0);
    await runJobsAfter(server, HOUR_MS);
    expect(listPushes(server, sam.id)).toHaveLength(1);
  });

  it('sends nothing for a deleted event', async () => {
    const { sam, eventId } = await createRemindingEvent();
    await sam.api.call('DELETE', `/events/${eventId}`);
    await runJobsAfter(server, 3 * HOUR_MS);
    expect(listPushes(server, sam.id)).toEqual([]);
  });

  it('counts back from 09:00 family time for an all-day event', async () => {
    const { alex } = await createFamily(server.url);
    const date = getDateFromToday(server, 180);
    await alex.api.create(
      '/events',
      buildEvent({ allDay: true, start: `${date}T00:00:00Z`, reminderOffsets: [15] }),
    );
    await runJobsAfter(
      server,
      Date.parse(toLondonInstant(date, '08:44')) - server.context.clock.now().getTime(),
    );
    expect(listPushes(server, alex.id)).toEqual([]);
    await runJobsAfter(server, MINUTE_MS);
    expect(listPushes(server, alex.id)).toEqual([{ title: 'Dentist', body: 'Today' }]);
  });
});

describe('purging a child', () => {
  async function purgeMiaFromEvents() {
    const { id: familyId, alex, miaId, leoId } = await createFamily(server.url);
    const ownId = await alex.api.create('/events', buildEvent({ childIds: [miaId] }));
    await alex.api.create('/events', buildEvent({ childIds: [miaId, leoId] }));
    await runFamilyWrite(server.context, { familyId, actorId: null }, (write) =>
      eventsFeature.purgeChild(write, miaId),
    );
    return { alex, leoId, ownId };
  }

  it('keeps only the events that the child shared with a sibling', async () => {
    const { alex, leoId } = await purgeMiaFromEvents();
    expect((await alex.api.call('GET', '/events')).records).toMatchObject([{ childIds: [leoId] }]);
  });

  it("deletes the history of the child's own events", async () => {
    const { alex, ownId } = await purgeMiaFromEvents();
    expect((await alex.api.call('GET', `/activity?recordId=${ownId}`)).records).toEqual([]);
  });
});
