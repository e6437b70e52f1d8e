import { expect, it } from 'vitest';
import { createFamily } from '../dev/factories.js';
import { findSession } from '../src/features/accounts/sessions.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();

it('gives each of several simultaneous tokens its own session', async () => {
  const { alex, sam } = await createFamily(server.url);
  const tokens = [sam.api.token, 'unknown', alex.api.token, sam.api.token];
  const sessions = await Promise.all(tokens.map((token) => findSession(server.context.db, token)));
  expect(sessions.map((session) => session?.reader.id)).toEqual([sam.id, undefined, alex.id, sam.id]);
});
