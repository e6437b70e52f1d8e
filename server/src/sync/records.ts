import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { getOnlyRow, type Database } from '../db/client.js';
import { insertRows } from '../db/insertRows.js';
import { ApiError } from '../http/errors.js';
import type { Reader } from './audience.js';
import type { FamilyWrite } from './familyWrite.js';
import {
  isReadableBy,
  serializeRecord,
  type BaseRow,
  type RecordTable,
  type RecordType,
  type Row,
} from './recordType.js';

type Fields<TTable extends RecordTable> = Omit<TTable['$inferInsert'], keyof BaseRow>;

interface ReadScope {
  db: Database;
  reader: Reader;
}

function trackChange(
  write: FamilyWrite,
  type: RecordType,
  action: string,
  previous: BaseRow | null,
  current: BaseRow | null,
): void {
  const audience = [...new Set([...(previous?.audience ?? []), ...(current?.audience ?? [])])];
  write.changes.push({
    type,
    action,
    previous,
    current,
    audience,
    recordId: ((current ?? previous) as BaseRow).id,
  });
}

export async function findRecords<TTable extends RecordTable>(
  { db, reader }: ReadScope,
  { table }: RecordType<TTable>,
  condition?: SQL,
): Promise<Row<TTable>[]> {
  const rows = await db
    .select()
    .from(table as PgTable)
    .where(and(isReadableBy(table, reader), condition));
  return rows as Row<TTable>[];
}

/** Regardless of audience, for what the server does by itself. */
export async function findFamilyRecords<TTable extends RecordTable>(
  { db, family }: FamilyWrite,
  { table }: RecordType<TTable>,
  condition?: SQL,
): Promise<Row<TTable>[]> {
  const rows = await db
    .select()
    .from(table as PgTable)
    .where(and(eq(table.familyId, family.id), condition));
  return rows as Row<TTable>[];
}

/** A record outside the reader's audience gives the same 404 as one that does not exist. */
export async function getRecord<TTable extends RecordTable>(
  scope: ReadScope,
  type: RecordType<TTable>,
  id: string,
): Promise<Row<TTable>> {
  const [row] = await findRecords(scope, type, eq(type.table.id, id));
  if (!row) throw new ApiError(404, 'not_found', `id ${id} matches no record in ${type.name}`);
  return row;
}

export async function insertRecords<TTable extends RecordTable>(
  write: FamilyWrite,
  type: RecordType<TTable>,
  fieldsList: (Fields<TTable> & { id: string })[],
): Promise<Row<TTable>[]> {
  const values = fieldsList.map((fields) => {
    const row = { ...fields, familyId: write.family.id, createdAt: write.now, updatedAt: write.editedAt };
    return { ...row, audience: type.getAudience?.(row as Row<TTable>) ?? write.family.parentIds };
  });
  const rows = (await insertRows(write.db, type.table, values)) as Row<TTable>[];
  if (rows.length < values.length) {
    throw new ApiError(409, 'duplicate_id', `id already exists in ${type.name}`, { field: 'id' });
  }
  for (const row of rows) trackChange(write, type, 'created', null, row);
  return rows;
}

export async function insertRecord<TTable extends RecordTable>(
  write: FamilyWrite,
  type: RecordType<TTable>,
  fields: Fields<TTable> & { id: string },
): Promise<Row<TTable>> {
  return getOnlyRow(await insertRecords(write, type, [fields]));
}

/** Applies `fields` unconditionally, as a command does. For a user's edit, call `editRecord`. */
export async function updateRecord<TTable extends RecordTable>(
  write: FamilyWrite,
  type: RecordType<TTable>,
  row: Row<TTable>,
  fields: Partial<Fields<TTable>>,
  action = 'updated',
): Promise<Row<TTable>> {
  const rows = await write.db
    .update(type.table as PgTable)
    .set({
      ...fields,
      audience: type.getAudience?.({ ...row, ...fields }) ?? row.audience,
      updatedAt: write.editedAt > row.updatedAt ? write.editedAt : row.updatedAt,
    })
    .where(eq(type.table.id, row.id))
    .returning();
  const updatedRow = getOnlyRow(rows) as Row<TTable>;
  trackChange(write, type, action, row, updatedRow);
  return updatedRow;
}

/** Like `updateRecord` for all of the family's rows that match `condition`, in two queries. `fields` must not affect the audience. */
export async function updateRecords<TTable extends RecordTable>(
  write: FamilyWrite,
  type: RecordType<TTable>,
  condition: SQL | undefined,
  fields: Partial<Fields<TTable>>,
  action: string,
): Promise<void> {
  const { table } = type;
  const previousRowsById = new Map(
    (await findFamilyRecords(write, type, condition)).map((row) => [row.id, row]),
  );
  const rows = (await write.db
    .update(table as PgTable)
    .set({ ...fields, updatedAt: sql`greatest(${table.updatedAt}, ${write.editedAt})` })
    .where(and(eq(table.familyId, write.family.id), condition))
    .returning()) as Row<TTable>[];
  for (const row of rows) trackChange(write, type, action, previousRowsById.get(row.id) ?? null, row);
}

/** Last write wins: refuses an edit made before the record's last change. */
export function assertNotStale<TTable extends RecordTable>(
  write: FamilyWrite & ReadScope,
  type: RecordType<TTable>,
  row: Row<TTable>,
): void {
  if (write.editedAt >= row.updatedAt) return;
  throw new ApiError(
    409,
    'stale_write',
    `updatedAt ${write.editedAt} is before the record's ${row.updatedAt}`,
    {
      current: serializeRecord(type, row, write.reader),
    },
  );
}

export function editRecord<TTable extends RecordTable>(
  write: FamilyWrite & ReadScope,
  type: RecordType<TTable>,
  row: Row<TTable>,
  fields: Partial<Fields<TTable>>,
): Promise<Row<TTable>> {
  assertNotStale(write, type, row);
  return updateRecord(write, type, row, fields);
}

/** Deletes the family's rows that match `condition`. Their readers receive tombstones. */
export async function deleteRecords<TTable extends RecordTable>(
  write: FamilyWrite,
  type: RecordType<TTable>,
  condition: SQL | undefined,
  action = 'deleted',
): Promise<Row<TTable>[]> {
  const rows = (await write.db
    .delete(type.table as PgTable)
    .where(and(eq(type.table.familyId, write.family.id), condition))
    .returning()) as Row<TTable>[];
  for (const row of rows) trackChange(write, type, action, row, null);
  return rows;
}
