import type { WebSocket } from 'ws';
import type { AppContext } from '../context.js';
import { findSessionsByIds } from '../features/accounts/sessions.js';
import { isInAudience, type Reader } from '../sync/audience.js';
import type { Notice } from './notices.js';

const CLOSE_ACCESS_ENDED = 4403;
const CLOSE_REPLACED = 4409;

export interface Connection {
  id: string;
  socket: WebSocket;
  sessionId: string;
  reader: Reader;
  isAwaitingPong: boolean;
}

export function sendFrame(socket: WebSocket, frame: object): void {
  socket.send(JSON.stringify(frame));
}

/** This process's open sockets, by family. */
export class ConnectionRegistry {
  private readonly connectionsByFamily = new Map<string, Set<Connection>>();

  constructor(private readonly context: AppContext) {}

  add(connection: Connection): void {
    const { familyId } = connection.reader;
    const familyConnections = this.connectionsByFamily.get(familyId) ?? new Set();
    this.connectionsByFamily.set(familyId, familyConnections.add(connection));
    connection.socket.on('pong', () => (connection.isAwaitingPong = false));
    connection.socket.once('close', () => {
      familyConnections.delete(connection);
      if (familyConnections.size === 0) this.connectionsByFamily.delete(familyId);
    });
  }

  handleNotice(notice: Notice): void {
    const connections = [...(this.connectionsByFamily.get(notice.familyId) ?? [])];
    if (notice.kind === 'access_changed') return void this.sendHeartbeats(connections);

    for (const { id, socket, sessionId, reader } of connections) {
      if (notice.kind === 'connected') {
        if (sessionId === notice.sessionId && id !== notice.connectionId) socket.close(CLOSE_REPLACED);
        continue;
      }
      for (const { type, audience } of notice.events) {
        if (isInAudience(reader, audience)) sendFrame(socket, { type, revision: notice.revision });
      }
    }
  }

  /** Ends sockets that did not answer the previous ping, and sends a heartbeat to the rest. */
  checkAll(): void {
    const connections = [...this.connectionsByFamily.values()].flatMap((familyConnections) => [
      ...familyConnections,
    ]);
    for (const connection of connections) {
      if (connection.isAwaitingPong) connection.socket.terminate();
      else connection.socket.ping();
      connection.isAwaitingPong = true;
    }
    void this.sendHeartbeats(connections);
  }

  /** Sends the current revision to each connection whose session still has access, and closes the others. */
  private async sendHeartbeats(connections: Connection[]): Promise<void> {
    if (connections.length === 0) return;
    try {
      const sessions = await findSessionsByIds(
        this.context.db,
        connections.map(({ sessionId }) => sessionId),
      );
      const sessionsById = new Map(sessions.map((session) => [session.id, session]));
      for (const { socket, sessionId, reader } of connections) {
        const session = sessionsById.get(sessionId);
        if (session?.reader?.id === reader.id)
          sendFrame(socket, { type: 'heartbeat', revision: session.family?.revision });
        else socket.close(CLOSE_ACCESS_ENDED);
      }
    } catch {
      this.context.logger.warn('heartbeat skipped: session query failed');
    }
  }
}
