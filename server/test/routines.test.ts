import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addRoutine, pairChildDevice, tickRoutineStep } from '../dev/childFactories.js';
import { createFamily } from '../dev/factories.js';
import { getDateFromToday, MINUTE_MS, setUpServer } from './support/testServer.js';

const server = setUpServer();

async function createRoutine() {
  const family = await createFamily(server.url);
  const routine = await addRoutine(family.alex, family.miaId);
  const setFirstStep = (fields) =>
    family.alex.api.request('PUT', `/routine-cards/${routine.id}/steps/${routine.steps[0].id}/done`, {
      id: randomUUID(),
      date: getDateFromToday(server),
      ...fields,
    });
  const getRecords = async () => (await family.sam.api.call('GET', '/sync')).records;
  return { ...family, routine, setFirstStep, getRecords, today: getDateFromToday(server) };
}

describe('POST /routine-cards', () => {
  const step = { id: randomUUID(), text: 'Get dressed' };
  it.each([
    ['days', []],
    ['days', [1, 1]],
    ['days', [7]],
    ['steps', []],
    ['steps', [step, step]],
    ['timeOfDay', 'night'],
    ['title', ''],
  ])('rejects %s %j', async (field, value) => {
    const { alex, miaId } = await createFamily(server.url);
    await expect(addRoutine(alex, miaId, undefined, { [field]: value })).rejects.toThrow(
      new RegExp(`422.*${field}`),
    );
  });

  it('rejects a 21st card for one child', async () => {
    const { alex, miaId } = await createFamily(server.url);
    await Promise.all(Array.from({ length: 20 }, () => addRoutine(alex, miaId)));
    await expect(addRoutine(alex, miaId)).rejects.toThrow('routine_limit_reached');
  });
});

describe('PUT /routine-cards/:cardId/steps/:stepId/done', () => {
  it('keeps a tick on its step when the steps are reordered', async () => {
    const { alex, miaId, routine, today, getRecords } = await createRoutine();
    await tickRoutineStep(await pairChildDevice(alex, miaId), routine, 0, today);
    await alex.api.call('PATCH', `/routine-cards/${routine.id}`, { steps: [...routine.steps].reverse() });
    const { routineCards, routineCompletions } = await getRecords();
    expect(routineCards[0].steps[2]).toEqual({ id: routineCompletions[0].stepId, text: 'Get dressed' });
  });

  it("stores two devices' ticks of one step as one completion", async () => {
    const { setFirstStep, getRecords } = await createRoutine();
    await Promise.all([setFirstStep({ done: true }), setFirstStep({ done: true })]);
    expect((await getRecords()).routineCompletions).toMatchObject([{ done: true }]);
  });

  it('rejects a tick made before a later untick', async () => {
    const { setFirstStep } = await createRoutine();
    const updatedAt = new Date(server.context.clock.now().getTime() - MINUTE_MS).toISOString();
    await setFirstStep({ done: false });
    expect((await setFirstStep({ done: true, updatedAt })).body.code).toBe('stale_write');
  });

  it('rejects a future date', async () => {
    const { setFirstStep } = await createRoutine();
    expect((await setFirstStep({ done: true, date: getDateFromToday(server, 1) })).body.code).toBe(
      'date_in_future',
    );
  });

  it('answers 404 for a removed step', async () => {
    const { alex, routine, setFirstStep } = await createRoutine();
    await alex.api.call('PATCH', `/routine-cards/${routine.id}`, { steps: routine.steps.slice(1) });
    expect((await setFirstStep({ done: true })).status).toBe(404);
  });

  it("answers 404 to a sibling's device", async () => {
    const { alex, leoId, routine, today } = await createRoutine();
    await expect(tickRoutineStep(await pairChildDevice(alex, leoId), routine, 0, today)).rejects.toThrow(
      '404',
    );
  });
});

it('deletes the completions with their card', async () => {
  const { alex, routine, setFirstStep } = await createRoutine();
  await setFirstStep({ done: true });
  await alex.api.call('DELETE', `/routine-cards/${routine.id}`);
  expect((await alex.api.call('GET', '/routine-completions')).records).toEqual([]);
});

it('leaves old completions out of the snapshot', async () => {
  const { setFirstStep, getRecords } = await createRoutine();
  await setFirstStep({ done: true, date: getDateFromToday(server, -4) });
  expect((await getRecords()).routineCompletions).toBeUndefined();
});
