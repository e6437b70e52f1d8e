import pg from 'pg';
import { beforeAll, expect, it, vi } from 'vitest';
import { buildEvent } from '../dev/eventFactories.js';
import { createFamily, type TestFamily } from '../dev/factories.js';
import { findSession } from '../src/features/accounts/sessions.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();
const event = buildEvent();
let family: TestFamily;

beforeAll(async () => {
  family = await createFamily(server.url);
  // The confirmation mails are jobs, whose queries must not be counted.
  await vi.waitUntil(() => server.mails.length === 2, { timeout: 10_000 });
});

async function countQueries(sendRequest: () => Promise<unknown>) {
  const query = vi.spyOn(pg.Client.prototype, 'query');
  await sendRequest();
  const texts = query.mock.calls.map(([statement]) => statement.text ?? statement);
  query.mockRestore();
  return texts.filter((text) => !text.includes('graphile_worker')).length;
}

it('answers a sync with no changes in 1 query', async () => {
  const { revision } = await family.alex.api.call('GET', '/sync');
  expect(await countQueries(() => family.alex.api.call('GET', `/sync?since=${revision}`))).toBe(1);
});

it('answers a sync with one changed type in 7 queries', async () => {
  const { revision } = await family.alex.api.call('GET', '/sync');
  for (let count = 0; count < 3; count++) await family.sam.api.create('/events', event);
  expect(await countQueries(() => family.alex.api.call('GET', `/sync?since=${revision}`))).toBe(7);
});

it('creates an event in 8 queries', async () => {
  expect(await countQueries(() => family.alex.api.create('/events', event))).toBe(8);
});

it('lists records in 2 queries', async () => {
  expect(await countQueries(() => family.alex.api.call('GET', '/events'))).toBe(2);
});

it('finds the sessions of simultaneous calls in 1 query', async () => {
  const tokens = [family.alex.api.token, family.sam.api.token];
  const findSessions = () => Promise.all(tokens.map((token) => findSession(server.context.db, token)));
  expect(await countQueries(findSessions)).toBe(1);
});
