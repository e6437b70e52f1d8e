import { drizzle } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';
import type { Database } from './client.js';

const databasesByClient = new WeakMap<PoolClient, Database>();

/** Unlike `db.transaction`, it passes the same `Database` object for the same connection, so `prepareOnce` pays off. */
export async function runTransaction<TResult>(
  pool: Pool,
  run: (db: Database) => Promise<TResult>,
): Promise<TResult> {
  const client = await pool.connect();
  const db = databasesByClient.get(client) ?? drizzle(client, { casing: 'snake_case' });
  databasesByClient.set(client, db);
  try {
    await client.query('begin');
    const result = await run(db);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // A connection that cannot roll back is released with its error, which destroys it.
    await client.query('rollback').then(() => client.release(), client.release);
    throw error;
  }
}

/** Builds a statement once for each `Database`. Building its SQL costs more than running it. */
export function prepareOnce<TStatement>(prepare: (db: Database) => TStatement): (db: Database) => TStatement {
  const statements = new WeakMap<Database, TStatement>();
  return (db) => {
    if (!statements.has(db)) statements.set(db, prepare(db));
    return statements.get(db) as TStatement;
  };
}
