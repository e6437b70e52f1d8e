import { and, asc, eq, gt, lte, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import type { Database } from '../db/client.js';
import { families } from '../features/families/tables.js';
import { createAccessRevokedError, type FamilyState, type MemberSession } from '../http/access.js';
import type { Reader } from './audience.js';
import { findRecords } from './records.js';
import { isReadableBy, serializeRecord, type RecordType } from './recordType.js';
import { changes } from './tables.js';

const PAGE_CHANGE_COUNT = 500;

export interface Page {
  revision: number;
  syncEpoch: string;
  isSnapshot: boolean;
  hasMore: boolean;
  records: Record<string, Record<string, unknown>[]>;
  tombstones: { type: string; id: string }[];
}

interface PullScope {
  db: Database;
  reader: Reader;
  family: FamilyState;
  recordTypes: RecordType[];
}

function createEmptyPage({ revision, syncEpoch }: FamilyState): Page {
  return { revision, syncEpoch, isSnapshot: false, hasMore: false, records: {}, tombstones: [] };
}

async function readSnapshot(scope: PullScope, now: Date): Promise<Page> {
  const page = { ...createEmptyPage(scope.family), isSnapshot: true };
  for (const type of scope.recordTypes) {
    const rows = await findRecords(scope, type, type.getSnapshotFilter?.(now, scope.reader));
    if (rows.length > 0)
      page.records[type.name] = rows.map((row) => serializeRecord(type, row, scope.reader));
  }
  return page;
}

async function readChanges(scope: PullScope, since: number): Promise<Page> {
  const { db, reader, family } = scope;
  const isUnseen = and(isReadableBy(changes, reader), gt(changes.revision, since));

  // A page ends on a revision boundary, so it never holds part of a write.
  const [boundary] = await db
    .select({ revision: changes.revision })
    .from(changes)
    .where(isUnseen)
    .orderBy(asc(changes.revision))
    .offset(PAGE_CHANGE_COUNT - 1)
    .limit(1);
  const revision = boundary?.revision ?? family.revision;
  const changedRecords = await db
    .selectDistinct({ type: changes.recordType, id: changes.recordId })
    .from(changes)
    .where(and(isUnseen, lte(changes.revision, revision)));

  const page = { ...createEmptyPage(family), revision, hasMore: revision < family.revision };
  for (const type of scope.recordTypes) {
    const ids = changedRecords.filter((record) => record.type === type.name).map((record) => record.id);
    if (ids.length === 0) continue;
    const rows = await findRecords(scope, type, sql`${type.table.id} = any(${sql.param(ids)})`);
    const readableIds = new Set(rows.map((row) => row.id));
    if (rows.length > 0) page.records[type.name] = rows.map((row) => serializeRecord(type, row, reader));
    for (const id of ids) if (!readableIds.has(id)) page.tombstones.push({ type: type.name, id });
  }
  return page;
}

/** Returns the changes after the cursor, or a snapshot when the cursor is absent or not from this database state. */
export async function pullPage(
  context: AppContext,
  { reader, family: authenticatedFamily }: MemberSession,
  recordTypes: RecordType[],
  { since, epoch }: { since?: number; epoch?: string },
): Promise<Page> {
  const isSameEpoch = ({ syncEpoch }: FamilyState): boolean => epoch === undefined || epoch === syncEpoch;
  if (since === authenticatedFamily.revision && isSameEpoch(authenticatedFamily))
    return createEmptyPage(authenticatedFamily);

  return context.db.transaction(
    async (db) => {
      const [family] = await db.select().from(families).where(eq(families.id, reader.familyId));
      if (!family) throw createAccessRevokedError();
      const scope = { db, reader, family, recordTypes };
      const isValidCursor = since !== undefined && since <= family.revision && isSameEpoch(family);
      return isValidCursor ? readChanges(scope, since) : readSnapshot(scope, context.clock.now());
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
