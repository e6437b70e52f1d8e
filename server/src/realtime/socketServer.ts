import { randomUUID } from 'node:crypto';
import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { TLSSocket } from 'node:tls';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { WebSocketServer, type WebSocket } from 'ws';
import { isTlsRequired } from '../config.js';
import type { AppContext } from '../context.js';
import type { Route } from '../http/route.js';
import type { Reader } from '../sync/audience.js';
import { handleCommandFrame } from './commands.js';
import { ConnectionRegistry } from './connections.js';
import { publishNotice, subscribeToNotices } from './notices.js';
import { redeemSocketTicket } from './tickets.js';

const HEARTBEAT_INTERVAL_MS = 25_000;
const MAX_FRAME_BYTES = 32 * 1024;
const FRAMES_PER_MINUTE = 600;
const CLOSE_POLICY_VIOLATION = 1008;

// Not a closure, which would keep each upgrade request in memory for as long as its socket.
function destroyStream(this: Duplex): void {
  this.destroy();
}

export async function startSocketServer(
  context: AppContext,
  httpServer: Server,
  routes: Route[],
): Promise<{ stop(): Promise<void> }> {
  const socketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  const frameLimiter = new RateLimiterMemory({ points: FRAMES_PER_MINUTE, duration: 60 });
  const registry = new ConnectionRegistry(context);
  const unsubscribe = await subscribeToNotices(context, {
    onNotice: (notice) => registry.handleNotice(notice),
    onReconnect: () => registry.checkAll(),
  });
  const heartbeatTimer = setInterval(() => registry.checkAll(), HEARTBEAT_INTERVAL_MS);

  function acceptSocket(socket: WebSocket, sessionId: string, reader: Reader): void {
    const connection = { id: randomUUID(), socket, sessionId, reader, isAwaitingPong: false };
    registry.add(connection);
    // Chaining keeps one socket's commands in order.
    let lastCommand = Promise.resolve();
    socket.on('message', (data) => {
      frameLimiter.consume(sessionId).then(
        () =>
          (lastCommand = lastCommand.then(() =>
            handleCommandFrame(context, routes, connection, data.toString()),
          )),
        () => socket.close(CLOSE_POLICY_VIOLATION),
      );
    });
    socket.on('error', (error) => context.logger.debug({ reason: error.message }, 'socket closed'));
    void publishNotice(context, {
      kind: 'connected',
      familyId: reader.familyId,
      sessionId,
      connectionId: connection.id,
    });
  }

  async function handleUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    const isProxied =
      context.config.TRUST_PROXY !== undefined && request.headers['x-forwarded-proto'] === 'https';
    const isEncrypted = stream instanceof TLSSocket || isProxied;
    const url = new URL(request.url ?? '', context.config.PUBLIC_URL);
    const session =
      url.pathname === '/ws' && (isEncrypted || !isTlsRequired(context.config))
        ? await redeemSocketTicket(context, url.searchParams.get('token') ?? '')
        : undefined;
    const reader = session?.reader;
    if (reader)
      socketServer.handleUpgrade(request, stream, head, (socket) => acceptSocket(socket, session.id, reader));
    else stream.end('HTTP/1.1 401 Unauthorized\r\nConnection: close\r\n\r\n');
  }

  httpServer.on('upgrade', (request, stream, head) => {
    stream.on('error', destroyStream);
    handleUpgrade(request, stream, head).catch(() => stream.destroy());
  });

  return {
    async stop() {
      clearInterval(heartbeatTimer);
      socketServer.close();
      for (const socket of socketServer.clients) socket.terminate();
      await unsubscribe();
    },
  };
}
