import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { pairChildDevice } from '../dev/childFactories.js';
import { addChild, createFamily, createSoleParent } from '../dev/factories.js';
import { getDateFromToday, setUpServer } from './support/testServer.js';

const server = setUpServer();

function postMood(api, childId, fields = {}) {
  return api.request('POST', '/moods', {
    id: randomUUID(),
    childId,
    date: getDateFromToday(server),
    mood: 4,
    ...fields,
  });
}

const setClock = (instant) => server.advanceClock(Date.parse(instant) - server.context.clock.now().getTime());

describe('POST /moods', () => {
  it('stores one entry when two devices submit at once', async () => {
    const { alex, sam, miaId } = await createFamily(server.url);
    const mia = await pairChildDevice(alex, miaId);
    const responses = await Promise.all([postMood(mia, miaId), postMood(alex.api, miaId, { mood: 2 })]);
    expect(responses.map(({ body }) => body.code).sort()).toEqual(['already_checked_in', undefined]);
    expect((await sam.api.call('GET', '/moods')).records).toHaveLength(1);
  });

  it("keeps an offline entry's date", async () => {
    const { alex, miaId } = await createFamily(server.url);
    const date = getDateFromToday(server, -3);
    await postMood(alex.api, miaId, { date });
    expect((await alex.api.call('GET', '/moods')).records).toMatchObject([{ date }]);
  });

  it("opens a date at midnight in the family's time zone", async () => {
    const alex = await createSoleParent(server.url, undefined, { timezone: 'Pacific/Auckland' });
    const childId = await addChild(alex);
    await setClock('2031-01-09T10:59:00Z');
    expect((await postMood(alex.api, childId, { date: '2031-01-10' })).body.code).toBe('date_in_future');
    await setClock('2031-01-09T11:00:00Z');
    expect((await postMood(alex.api, childId, { date: '2031-01-10' })).status).toBe(200);
  });

  it.each([
    ['mood', 0],
    ['mood', 6],
    ['mood', 2.5],
    ['note', 'x'.repeat(141)],
    ['date', '2027-02-30'],
  ])('rejects %s %j', async (field, value) => {
    const { alex, miaId } = await createFamily(server.url);
    expect(await postMood(alex.api, miaId, { [field]: value })).toMatchObject({
      status: 422,
      body: { field },
    });
  });

  it("rejects a sibling's mood from a child's device", async () => {
    const { alex, miaId, leoId } = await createFamily(server.url);
    expect((await postMood(await pairChildDevice(alex, miaId), leoId)).body.code).toBe('unknown_child');
  });

  it('records no activity', async () => {
    const { alex, miaId } = await createFamily(server.url);
    await postMood(alex.api, miaId);
    expect((await alex.api.call('GET', '/activity?recordTypes=moods')).records).toEqual([]);
  });
});

it('puts the last 30 days in the snapshot, and nothing much older', async () => {
  const { alex, miaId } = await createFamily(server.url);
  for (const dayCount of [-29, -34])
    await postMood(alex.api, miaId, { date: getDateFromToday(server, dayCount) });
  expect((await alex.api.call('GET', '/sync')).records.moods).toMatchObject([
    { date: getDateFromToday(server, -29) },
  ]);
});
