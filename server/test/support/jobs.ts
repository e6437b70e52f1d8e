import { vi } from 'vitest';
import type { DevServer } from '../../dev/startDevServer.js';

/** Moves the clock, then waits until no due job is left, so a test can also assert that nothing was sent. */
export async function runJobsAfter(server: DevServer, durationMs = 0) {
  await server.advanceClock(durationMs);
  await vi.waitUntil(
    async () =>
      (await server.context.pool.query('select 1 from graphile_worker.jobs where run_at <= now()'))
        .rowCount === 0,
    { timeout: 15_000, interval: 20 },
  );
}

export function listPushes(server: DevServer, parentId: string) {
  return server.pushSender.sends
    .filter((send) => send.parentId === parentId)
    .map(({ title, body }) => ({ title, body }));
}

export function getInstantAfter(server: DevServer, durationMs: number) {
  return new Date(server.context.clock.now().getTime() + durationMs).toISOString();
}
