import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database.js';
import { startDevServer, type DevServer } from '../../dev/startDevServer.js';
import { addCalendarDays, getFamilyDate } from '../../src/time/familyTime.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Runs a server on its own database for the tests of one file. The returned object is filled before the first test. */
export function setUpServer(environment = {}) {
  const server = {} as DevServer;
  beforeAll(async () => {
    const DATABASE_URL = await createTemporaryDatabase(inject('templateUrl'));
    const FILE_DIRECTORY = await mkdtemp(path.join(tmpdir(), 'twinporch-'));
    Object.assign(
      server,
      await startDevServer({ environment: { DATABASE_URL, FILE_DIRECTORY, ...environment } }),
    );
  });
  afterAll(async () => {
    await server.stop();
    await dropDatabase(server.context.config.DATABASE_URL);
    await rm(server.context.config.FILE_DIRECTORY, { recursive: true });
  });
  return server;
}

/** The date `dayCount` days from the server's today, in the test families' time zone. */
export function getDateFromToday(server: DevServer, dayCount = 0) {
  return addCalendarDays(getFamilyDate(server.context.clock.now(), 'Europe/London'), dayCount);
}
