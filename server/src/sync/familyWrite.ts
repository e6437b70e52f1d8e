import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import type { Database } from '../db/client.js';
import { prepareOnce, runTransaction } from '../db/transaction.js';
import { families, type FamilyRow } from '../features/families/tables.js';
import { parents, type ParentRow } from '../features/parents/tables.js';
import { createAccessRevokedError } from '../http/access.js';
import { publishNotice } from '../realtime/notices.js';
import { saveChanges, type Change } from './saveChanges.js';

/** The context inside one family's write transaction: `db` is that transaction. */
export interface FamilyWrite extends AppContext {
  /** Read, like `parents`, after the family row was locked. */
  family: FamilyRow;
  parents: ParentRow[];
  actorId: string | null;
  now: string;
  /** When the user made the edit, clamped to `now`. It becomes `updatedAt`. */
  editedAt: string;
  changes: Change[];
}

interface WriteOptions {
  familyId: string;
  /** The parent or child who writes; null for the server itself. */
  actorId: string | null;
  editedAt?: string;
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

const getParentsStatement = prepareOnce((db) =>
  db
    .select()
    .from(parents)
    .where(eq(parents.familyId, sql.placeholder('familyId')))
    .prepare('list_parents'),
);

async function beginWrite(context: AppContext, db: Database, options: WriteOptions): Promise<FamilyWrite> {
  const { familyId } = options;
  const [family] = await getLockStatement(db).execute({ familyId });
  if (!family) throw createAccessRevokedError();

  const now = context.clock.now().toISOString();
  return {
    ...context,
    db,
    family,
    parents: await getParentsStatement(db).execute({ familyId }),
    actorId: options.actorId,
    now,
    editedAt: options.editedAt && options.editedAt < now ? options.editedAt : now,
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
