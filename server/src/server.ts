import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.js';
import type { AppContext } from './context.js';
import { migrateDatabase } from './db/migrate.js';
import { jobs, routes } from './features/index.js';
import { startWorker } from './jobs/worker.js';
import { startSocketServer } from './realtime/socketServer.js';

export interface RunningServer {
  port: number;
  stop(): Promise<void>;
}

/** Migrates the database, then starts HTTP, WebSocket and the job worker. */
export async function startServer(
  context: AppContext,
  app: RequestListener = createApp(context),
): Promise<RunningServer> {
  await migrateDatabase(context);
  const httpServer = createServer(app);
  const sockets = await startSocketServer(context, httpServer, routes);
  const worker = await startWorker(context, jobs);
  await once(httpServer.listen(context.config.PORT, context.config.HOST), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await Promise.all([once(httpServer.close(), 'close'), sockets.stop(), worker.stop()]);
      await context.pool.end();
    },
  };
}
