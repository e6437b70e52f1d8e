import { and, asc, inArray, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { isReadableBy } from '../../sync/recordType.js';
import { activity } from '../../sync/tables.js';
import type { ExportScope } from './exportScope.js';

// Each query yields to the event loop, so other requests wait for one batch at most.
const BATCH_SIZE = 250;

export type Step = typeof activity.$inferSelect;

export type ReadableTable = PgTable & Record<'id' | 'familyId' | 'audience', PgColumn>;

/** The reader's rows that match `condition`, ordered by `sortField` and then by id. */
export async function* readBatches<TTable extends ReadableTable>(
  { db, reader }: Pick<ExportScope, 'db' | 'reader'>,
  { table }: { table: TTable },
  sortField: keyof TTable['$inferSelect'] & string,
  condition?: SQL,
): AsyncGenerator<TTable['$inferSelect'][]> {
  const sortColumn = table[sortField as keyof ReadableTable] as PgColumn;
  let isAfterLastRow: SQL | undefined;
  for (;;) {
    const rows = (await db
      .select()
      .from(table as PgTable)
      .where(and(isReadableBy(table, reader), condition, isAfterLastRow))
      .orderBy(asc(sortColumn), asc(table.id))
      .limit(BATCH_SIZE)) as TTable['$inferSelect'][];
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    yield rows;
    isAfterLastRow = sql`(${sortColumn}, ${table.id}) > (${lastRow[sortField]}, ${lastRow.id})`;
  }
}

/** The reader's activity for each of `rows`, earliest first, keyed by record id. */
export async function readSteps(
  { db, reader }: ExportScope,
  recordType: string,
  rows: { id: string }[],
): Promise<Map<string, Step[]>> {
  const stepsById = new Map(rows.map(({ id }) => [id, [] as Step[]]));
  const steps = await db
    .select()
    .from(activity)
    .where(
      and(
        isReadableBy(activity, reader),
        eq(activity.recordType, recordType),
        inArray(activity.recordId, [...stepsById.keys()]),
      ),
    )
    .orderBy(asc(activity.id));
  for (const step of steps) stepsById.get(step.recordId)?.push(step);
  return stepsById;
}
