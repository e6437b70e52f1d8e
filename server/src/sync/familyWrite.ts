import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import type { Database } from '../db/client.js';
import { prepareOnce, runTransaction } from '../db/transaction.js';
import { families, type FamilyRow } from '../features/families/tables.js';
import { parents, type ParentRow } from '../features/parents/tables.js';
import { createAccessRevokedError } from '../http/access.js';
import { publishNotice } from '../realtime/notices.js';
import { saveChanges, type Change } from './saveChanges.js';

export interface WriteResponse {
  revision: number;
  serverTime: string;
}

/** The context inside one family's write transaction: `db` is that transaction. */
export interface FamilyWrite extends AppContext {
  /** Read, like `parents`, after the family row was locked. */
  family: FamilyRow;
  parents: ParentRow[];
  actorId: string | null;
  now: string;
  /** When the user made the edit, clamped to `now`. It becomes `updatedAt`. */
  editedAt: string;
  /** Whether an earlier write had the same idempotency key. `response` is then that write's. */
  isRepeated: boolean;
  response: WriteResponse;
  changes: Change[];
}

interface WriteOptions {
  familyId: string;
  /** The parent or child who writes; null for the server itself. */
  actorId: string | null;
  editedAt?: string;
  idempotencyKey?: string;
}

/** Incrementing the revision locks the family row, so a family's writes commit in revision order. */
const getLockStatement = prepareOnce((db) =>
  db
    .update(families)
    .set({ revision: sql`${families.revision} + 1` })
    .where(eq(families.id, sql.placeholder('familyId')))
    .returning()
    .prepare('lock_family'),
);

/** Also stores the idempotency key, which saves a round trip. `storedResponse` is null unless the key was stored before. */
const getParentsStatement = prepareOnce((db) => {
  const familyId = sql.placeholder('familyId');
  const actorId = sql.placeholder('actorId');
  const key = sql.placeholder('idempotencyKey');
  const insertedKey = db.$with('inserted_key', {}).as(sql`
    insert into idempotency_keys (family_id, actor_id, key, response, created_at)
    select ${familyId}, ${actorId}, ${key}, ${sql.placeholder('response')}, ${sql.placeholder('now')}
    where ${key}::uuid is not null
    on conflict do nothing`);
  // The statement's snapshot does not include its own insert.
  const storedResponse = sql<WriteResponse | null>`(
    select response from idempotency_keys where (family_id, actor_id, key) = (${familyId}, ${actorId}, ${key}))`;
  return db
    .with(insertedKey)
    .select({ parent: parents, storedResponse })
    .from(parents)
    .where(eq(parents.familyId, familyId))
    .prepare('list_parents');
});

async function beginWrite(context: AppContext, db: Database, options: WriteOptions): Promise<FamilyWrite> {
  const { familyId, actorId, editedAt, idempotencyKey = null } = options;
  const [family] = await getLockStatement(db).execute({ familyId });
  if (!family) throw createAccessRevokedError();

  const now = context.clock.now().toISOString();
  const response = { revision: family.revision, serverTime: now };
  const rows = await getParentsStatement(db).execute({ familyId, actorId, idempotencyKey, response, now });
  const storedResponse = rows[0]?.storedResponse ?? null;
  return {
    ...context,
    db,
    family,
    parents: rows.map(({ parent }) => parent),
    actorId,
    now,
    editedAt: editedAt && editedAt < now ? editedAt : now,
    isRepeated: storedResponse !== null,
    response: storedResponse ?? response,
    changes: [],
  };
}

/** Every change to a synced record runs through here: one transaction, then one notice to the sockets. */
export async function runFamilyWrite<TResult>(
  context: AppContext,
  options: WriteOptions,
  apply: (write: FamilyWrite) => Promise<TResult>,
): Promise<TResult> {
  const { write, result } = await runTransaction(context.pool, async (transaction) => {
    const write = await beginWrite(context, transaction, options);
    const result = await apply(write);
    await saveChanges(write);
    return { write, result };
  });

  const events = write.changes.map(({ type, action, audience }) => ({
    type: type.getSocketEvent?.(action) ?? 'sync.changed',
    audience,
  }));
  if (events.length > 0) {
    await publishNotice(context, {
      kind: 'changed',
      familyId: options.familyId,
      revision: write.family.revision,
      events,
    });
  }
  return result;
}
