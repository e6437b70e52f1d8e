import { randomUUID } from 'node:crypto';
import { ApiClient } from './apiClient.js';
import type { TestParent } from './factories.js';

/** Pairs a device for the child and returns its session. */
export async function pairChildDevice(
  parent: TestParent,
  childId: string,
  deviceName = 'Tablet',
): Promise<ApiClient> {
  const { url } = parent.api;
  const { code } = await parent.api.call('POST', '/pairing-codes', { childId });
  const { token } = await new ApiClient(url).call('POST', '/auth/pair', { code, deviceName });
  return new ApiClient(url, token);
}

/** Adds items to the list of a transition to `toParentId`, and returns their ids. */
export async function addPackingItems(
  parent: TestParent,
  { childId, date, toParentId = parent.coParentId }: { childId: string; date: string; toParentId?: string },
  entries: (string | { text: string; mustComeBack: boolean })[],
): Promise<string[]> {
  const items = entries.map((entry) => ({
    id: randomUUID(),
    ...(typeof entry === 'string' ? { text: entry } : entry),
  }));
  await parent.api.call('POST', `/packing-lists/${childId}/${date}/items`, { toParentId, items });
  return items.map(({ id }) => id);
}

export interface TestRoutine {
  id: string;
  steps: { id: string; text: string }[];
}

/** A morning routine on every day, unless `fields` says otherwise. */
export async function addRoutine(
  parent: TestParent,
  childId: string,
  stepTexts = ['Get dressed', 'Eat breakfast', 'Brush teeth'],
  fields: object = {},
): Promise<TestRoutine> {
  const steps = stepTexts.map((text) => ({ id: randomUUID(), text }));
  const card = { title: 'Good morning', emoji: '🌞', timeOfDay: 'morning', days: [0, 1, 2, 3, 4, 5, 6] };
  return { id: await parent.api.create('/routine-cards', { ...card, childId, steps, ...fields }), steps };
}

export async function tickRoutineStep(
  api: ApiClient,
  routine: TestRoutine,
  stepIndex: number,
  date: string,
): Promise<void> {
  const path = `/routine-cards/${routine.id}/steps/${routine.steps[stepIndex]?.id}/done`;
  await api.call('PUT', path, { id: randomUUID(), date, done: true });
}
