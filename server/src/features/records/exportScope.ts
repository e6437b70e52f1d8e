import { asc, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { getOnlyRow, type Database } from '../../db/client.js';
import type { Reader } from '../../sync/audience.js';
import { findRecords } from '../../sync/records.js';
import { childType } from '../children/recordType.js';
import { families, type FamilyRow } from '../families/tables.js';
import { parents } from '../parents/tables.js';

/** What an export reads from: `db` is one snapshot of the database. */
export interface ExportScope {
  db: Database;
  reader: Reader;
  family: FamilyRow;
  /** A parent's or a child's current name. A null id is the server itself. */
  getName(id: string | null): string;
}

/** Parents choose their own names, so equal ones are numbered to keep each author identifiable. */
async function listParentNames(db: Database, familyId: string): Promise<[string, string][]> {
  const rows = await db
    .select()
    .from(parents)
    .where(eq(parents.familyId, familyId))
    .orderBy(asc(parents.joinedAt), asc(parents.id));
  const hasDuplicates = new Set(rows.map(({ displayName }) => displayName.toLowerCase())).size < rows.length;
  return rows.map(({ id, displayName }, index) => [
    id,
    hasDuplicates ? `${displayName} (parent ${index + 1})` : displayName,
  ]);
}

/** Runs `read` in a read-only snapshot, so counts and contents agree while the family keeps writing. */
export function readSnapshot<TResult>(
  context: AppContext,
  reader: Reader,
  read: (scope: ExportScope) => Promise<TResult>,
): Promise<TResult> {
  return context.db.transaction(
    async (db) => {
      const family = getOnlyRow(await db.select().from(families).where(eq(families.id, reader.familyId)));
      const names = new Map(await listParentNames(db, family.id));
      for (const { id, name } of await findRecords({ db, reader }, childType)) names.set(id, name);
      const getName = (id: string | null): string =>
        id === null ? 'Twinporch' : (names.get(id) ?? 'Deleted profile');
      return read({ db, reader, family, getName });
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
