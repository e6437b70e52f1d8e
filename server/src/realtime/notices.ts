import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { AppContext } from '../context.js';
import { batchQueries } from '../db/batchQueries.js';
import { toLoggableError } from '../db/safeError.js';
import { prepareOnce } from '../db/transaction.js';
import type { Audience } from '../sync/audience.js';

const CHANNEL = 'family_notices';
const RECONNECT_DELAY_MS = 1000;

interface SocketEvent {
  type: string;
  audience: Audience;
}

/** What server processes tell each other. A lost notice is made up for by the next heartbeat. */
export type Notice =
  | { kind: 'changed'; familyId: string; revision: number; events: SocketEvent[] }
  | { kind: 'access_changed'; familyId: string }
  | { kind: 'connected'; familyId: string; sessionId: string; connectionId: string };

/** One event per type keeps the payload under NOTIFY's limit of 8,000 bytes. */
function mergeEvents(events: SocketEvent[]): SocketEvent[] {
  const audiencesByType = new Map<string, Audience>();
  for (const { type, audience } of events) {
    audiencesByType.set(type, [...new Set([...(audiencesByType.get(type) ?? []), ...audience])]);
  }
  return [...audiencesByType].map(([type, audience]) => ({ type, audience }));
}

const getNotifyStatement = prepareOnce((db) =>
  db
    .select({ result: sql`pg_notify(${CHANNEL}, payload)` })
    .from(sql`unnest(${sql.placeholder('payloads')}::text[]) as payload`)
    .prepare('publish_notices'),
);

const sendPayload = batchQueries((db, payloads: readonly string[]) =>
  getNotifyStatement(db).execute({ payloads }),
);

/** Call it after commit: NOTIFY inside a transaction serializes all commits. A failure must not fail the committed write. */
export async function publishNotice({ db, logger }: AppContext, notice: Notice): Promise<void> {
  const payload = notice.kind === 'changed' ? { ...notice, events: mergeEvents(notice.events) } : notice;
  await sendPayload(db, JSON.stringify(payload)).catch((error: Error) =>
    logger.warn({ reason: toLoggableError(error).message }, 'notice not published'),
  );
}

interface NoticeHandlers {
  onNotice(notice: Notice): void;
  onReconnect(): void;
}

/** Listens on a dedicated connection, and returns the function that stops listening. */
export async function subscribeToNotices(
  { config, logger }: AppContext,
  handlers: NoticeHandlers,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function logError(error: Error): void {
    logger.warn({ reason: error.message }, 'notice connection lost');
  }

  async function connect(): Promise<void> {
    client = new pg.Client({ connectionString: config.DATABASE_URL, keepAlive: true });
    client.on('notification', ({ payload }) => handlers.onNotice(JSON.parse(payload as string)));
    client.on('error', logError);
    client.once('end', () => {
      if (!isStopped)
        reconnectTimer = setTimeout(() => connect().then(handlers.onReconnect, logError), RECONNECT_DELAY_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
