import { createResponseError, createUnreachableError, type ApiError } from '../api/ApiError';
import { REQUEST_TIMEOUT_MS, type ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import { Backoff } from './scheduling';

// The server sends a heartbeat every 25 s.
const SILENCE_TIMEOUT_MS = 60_000;

type WriteResponse = Schemas['WriteResponse'];
type Frame = { type: 'ack'; id: string; status: number; body: unknown } | { type: string; revision: number };

interface Dependencies {
  api: ApiClient;
  apiUrl: string;
  createSocket(url: string): WebSocket;
  /** Called when the socket opens or drops, since events may have been missed. */
  onConnectionChange(): void;
  onRevision(revision: number): void;
}

/** One WebSocket, kept open between `connect` and `disconnect`. */
export class SocketClient {
  private socket: WebSocket | null = null;
  /** Identifies the current connection attempt, and is null while disconnected. */
  private attempt: object | null = null;
  private silenceTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly backoff = new Backoff(() => void this.open());
  private readonly pendingCommands = new Map<string, (outcome: WriteResponse | ApiError) => void>();

  constructor(private readonly dependencies: Dependencies) {}

  get isOpen(): boolean {
    return this.socket !== null && this.socket.readyState === this.socket.OPEN;
  }

  connect(): void {
    if (this.socket) return;
    this.backoff.reset();
    void this.open();
  }

  disconnect(): void {
    this.attempt = null;
    this.backoff.reset();
    this.releaseSocket();
  }

  /** Resolves with the acknowledgement, or rejects with an `ApiError`. `id` is the idempotency key. */
  sendCommand(type: string, body: unknown, id: string): Promise<WriteResponse> {
    return new Promise((resolve, reject) => {
      if (!this.isOpen) return reject(createUnreachableError(`${type}: the socket is not open`));
      const timer = setTimeout(() => this.handleDrop(), REQUEST_TIMEOUT_MS);
      this.pendingCommands.set(id, (outcome) => {
        clearTimeout(timer);
        this.pendingCommands.delete(id);
        if (outcome instanceof Error) reject(outcome);
        else resolve(outcome);
      });
      this.socket?.send(JSON.stringify({ type, id, body }));
    });
  }

  private async open(): Promise<void> {
    const { api, apiUrl, createSocket, onConnectionChange } = this.dependencies;
    const attempt = (this.attempt = {});
    const ticket = await api.call('createSocketTicket').catch(() => null);
    if (this.attempt !== attempt) return;
    if (!ticket) return this.backoff.schedule();

    this.socket = createSocket(`${apiUrl.replace(/^http/, 'ws')}/ws?token=${ticket.token}`);
    this.restartSilenceTimer(REQUEST_TIMEOUT_MS);
    this.socket.onopen = () => {
      this.backoff.reset();
      this.restartSilenceTimer(SILENCE_TIMEOUT_MS);
      onConnectionChange();
    };
    this.socket.onmessage = ({ data }) => this.handleFrame(JSON.parse(data));
    this.socket.onclose = () => this.handleDrop();
  }

  private handleFrame(frame: Frame): void {
    this.restartSilenceTimer(SILENCE_TIMEOUT_MS);
    if ('revision' in frame) return this.dependencies.onRevision(frame.revision);
    this.pendingCommands.get(frame.id)?.(
      frame.status === 200 ? (frame.body as WriteResponse) : createResponseError(frame.status, frame.body),
    );
  }

  private handleDrop(): void {
    this.releaseSocket();
    this.backoff.schedule();
    this.dependencies.onConnectionChange();
  }

  private restartSilenceTimer(timeoutMs: number): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(() => this.handleDrop(), timeoutMs);
  }

  private releaseSocket(): void {
    clearTimeout(this.silenceTimer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
    }
    this.socket = null;
    for (const settle of [...this.pendingCommands.values()])
      settle(createUnreachableError('The socket closed before the acknowledgement'));
  }
}
