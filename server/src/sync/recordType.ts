import { and, arrayOverlaps, eq, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { getAudienceKeys, type Audience, type Reader } from './audience.js';

export interface BaseRow {
  id: string;
  familyId: string;
  audience: Audience;
  createdAt: string;
  updatedAt: string;
}

export type RecordTable = PgTable & Record<keyof BaseRow, PgColumn>;
export type Row<TTable extends RecordTable> = TTable['$inferSelect'] & BaseRow;

/** The response fields of every record. */
export const recordFields = {
  id: z.string(),
  familyId: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
};

export interface RecordType<TTable extends RecordTable = RecordTable> {
  /** The key in sync responses, in plural: `holidayRules`. */
  name: string;
  table: TTable;
  /** Every field that any reader receives. Name it with `.meta({ id })`. */
  schema: z.ZodObject;
  /** Narrows `schema` for readers who may not see all of it. */
  getReaderSchema?(row: Row<TTable>, reader: Reader): z.ZodObject;
  /** Evaluated on every write. Without it, the audience is the two parents at the time of creation, for good. */
  getAudience?(row: Row<TTable>): Audience;
  /** Which rows a snapshot holds. Without it, all of them. */
  getSnapshotFilter?(now: Date, reader: Reader): SQL | undefined;
  /** The socket event for a change with this `action`. Without it, `sync.changed`. */
  getSocketEvent?(action: string): string;
  /** Whether a change with this `action` is kept in the activity table. Without it, none is. */
  isActivity?(action: string): boolean;
}

export function defineRecordType<TTable extends RecordTable>(
  recordType: RecordType<TTable>,
): RecordType<TTable> {
  return recordType;
}

/** The condition that every query on behalf of a reader must include. */
export function isReadableBy(table: { familyId: PgColumn; audience: PgColumn }, reader: Reader): SQL {
  return and(
    eq(table.familyId, reader.familyId),
    arrayOverlaps(table.audience, getAudienceKeys(reader)),
  ) as SQL;
}

export function serializeRecord<TTable extends RecordTable>(
  type: RecordType<TTable>,
  row: Row<TTable>,
  reader: Reader,
): Record<string, unknown> {
  return (type.getReaderSchema?.(row, reader) ?? type.schema).parse(row);
}
