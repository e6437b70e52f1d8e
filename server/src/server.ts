import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.js';
import type { Config } from './config.js';
import type { AppContext } from './context.js';
import { migrateDatabase } from './db/migrate.js';
import { jobs, routes } from './features/index.js';
import { startWorker } from './jobs/worker.js';
import { startSocketServer } from './realtime/socketServer.js';

const SHUTDOWN_GRACE_MS = 10_000;

export interface RunningServer {
  port: number;
  /** Lets running requests and jobs finish, then closes every connection. */
  stop(): Promise<void>;
}

function createHttpServer({ TLS_CERT_FILE, TLS_KEY_FILE }: Config, app: http.RequestListener): http.Server {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return http.createServer(app);
  return https.createServer({ cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) }, app);
}

async function closeHttpServer(httpServer: http.Server): Promise<void> {
  // close() ends only the connections that are idle at that moment.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
  const graceTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(graceTimer);
}

/** Migrates the database, then starts HTTP, WebSocket and the job worker. */
export async function startServer(
  context: AppContext,
  app: http.RequestListener = createApp(context),
): Promise<RunningServer> {
  const httpServer = createHttpServer(context.config, app);
  await migrateDatabase(context);
  const sockets = await startSocketServer(context, httpServer, routes);
  const worker = await startWorker(context, jobs);
  await once(httpServer.listen(context.config.PORT, context.config.HOST), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await Promise.all([closeHttpServer(httpServer), sockets.stop(), worker.stop()]);
      await context.pool.end();
    },
  };
}
