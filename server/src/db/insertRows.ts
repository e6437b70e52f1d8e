import { getTableName, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './client.js';
import { prepareOnce } from './transaction.js';

type Values = Record<string, unknown>;
type Table = PgTable & { id: PgColumn };

function buildInsert(db: Database, table: Table, valuesList: Values[]) {
  return db.insert(table).values(valuesList).onConflictDoNothing({ target: table.id }).returning();
}

const getStatementsByShape = prepareOnce(
  () => new Map<string, { execute(values: Values): Promise<Values[]> }>(),
);

/** Prepares one statement for each table and set of given fields. Null stays a literal, because column encoders reject it. */
function insertRow(db: Database, table: Table, values: Values): Promise<Values[]> {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined);
  const shape = [
    getTableName(table),
    ...entries.map(([name, value]) => (value === null ? `${name}=null` : name)),
  ].join();
  const statements = getStatementsByShape(db);
  let statement = statements.get(shape);
  if (!statement) {
    const placeholders = entries.map(([name, value]) => [
      name,
      value === null ? null : sql.placeholder(name),
    ]);
    statement = buildInsert(db, table, [Object.fromEntries(placeholders)]).prepare(
      `insert_row_${statements.size}`,
    );
    statements.set(shape, statement);
  }
  return statement.execute(values);
}

/** Returns the inserted rows, which leave out those whose id exists. `db` must come from `runTransaction`. */
export function insertRows(db: Database, table: Table, valuesList: Values[]): Promise<Values[]> {
  const [values, ...otherValues] = valuesList;
  return values && otherValues.length === 0
    ? insertRow(db, table, values)
    : buildInsert(db, table, valuesList);
}
