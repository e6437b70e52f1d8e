import { Logger as WorkerLogger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { Logger } from 'pino';
import type { AppContext } from '../context.js';
import type { Job } from './job.js';

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message));
}

export function startWorker(context: AppContext, jobs: Job[]): Promise<Runner> {
  return run({
    pgPool: context.pool,
    concurrency: 3,
    pollInterval: 1000,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload) => job.run(context, payload as never)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, cron }) => (cron ? [{ task: name, match: cron }] : [])),
    ),
  });
}
