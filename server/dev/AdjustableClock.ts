import type { Pool } from 'pg';
import type { Clock } from '../src/context.js';

/** A running clock that tests can move. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  /** Queued jobs run on the database's clock, so they move by the same amount. */
  async advance(pool: Pool, durationMs: number): Promise<void> {
    this.offsetMs += durationMs;
    await pool.query(
      `select graphile_worker.reschedule_jobs(array[id], run_at => run_at - make_interval(secs => $1)) from graphile_worker.jobs`,
      [durationMs / 1000],
    );
    await pool.query(`select pg_notify('jobs:insert', '{"count":10}')`);
  }
}
