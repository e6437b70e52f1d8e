import { setTimeout as sleep } from 'node:timers/promises';
import { Logger as WorkerLogger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { Logger } from 'pino';
import type { AppContext } from '../context.js';
import { toLoggableError } from '../db/safeError.js';
import type { Job } from './job.js';

const RESTART_DELAY_MS = 1000;

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message));
}

function startRunner(context: AppContext, jobs: Job[]): Promise<Runner> {
  return run({
    pgPool: context.pool,
    concurrency: 3,
    pollInterval: 1000,
    noHandleSignals: true,
    // Only with batching does the runner wait for a job's result to be stored, and catch a failure to store it.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createWorkerLogger(context.logger),
    taskList: Object.fromEntries(
      jobs.map((job) => [
        job.name,
        (payload) =>
          job.run(context, payload as never).catch((error) => Promise.reject(toLoggableError(error))),
      ]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, cron }) => (cron ? [{ task: name, match: cron }] : [])),
    ),
  });
}

/** A runner shuts itself down when the database is unreachable at the wrong moment, so it is restarted until `stop`. */
export async function startWorker(context: AppContext, jobs: Job[]): Promise<{ stop(): Promise<void> }> {
  const logError = (error: Error): null => {
    context.logger.error({ reason: error.message }, 'job runner stopped');
    return null;
  };
  let runner: Runner | null = await startRunner(context, jobs);
  let resolveStop = (): void => undefined;
  const stopRequest = new Promise<'stop'>((resolve) => (resolveStop = () => resolve('stop')));

  async function superviseRunner(): Promise<void> {
    while ((await Promise.race([stopRequest, runner?.promise.catch(logError)])) !== 'stop') {
      await sleep(RESTART_DELAY_MS);
      runner = await startRunner(context, jobs).catch(logError);
    }
    await runner?.stop();
  }

  const supervision = superviseRunner();
  return {
    stop() {
      resolveStop();
      return supervision;
    },
  };
}
