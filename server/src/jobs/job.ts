import { sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';

/** A durable task. It is retried with backoff when `run` throws, so `run` must tolerate repeats. */
export interface Job<TPayload = never> {
  name: string;
  /** A cron expression in UTC, for a job that runs on a schedule. */
  cron?: string;
  run(context: AppContext, payload: TPayload): Promise<void>;
}

interface JobOptions {
  runAt?: Date;
  /** A later job with the same key replaces this one. */
  jobKey?: string;
}

/** Given a write, the job is committed or rolled back with it. */
export async function enqueueJob<TPayload>(
  { db, clock }: Pick<AppContext, 'db' | 'clock'>,
  job: Job<TPayload>,
  payload: TPayload,
  { runAt, jobKey }: JobOptions = {},
): Promise<void> {
  // The queue runs on the database's clock, so runAt is passed as a delay from the injected clock.
  const delaySeconds = runAt ? (runAt.getTime() - clock.now().getTime()) / 1000 : 0;
  await db.execute(sql`
    select graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delaySeconds}), job_key => ${jobKey ?? null})`);
}
