import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createConnectionError(databaseUrl: string, cause: unknown): Error {
  const { host, pathname } = new URL(databaseUrl);
  const { message, code } = cause as NodeJS.ErrnoException;
  return new Error(
    `Cannot connect to PostgreSQL at ${host}${pathname} (${message || code}). Start it, or set DATABASE_URL.`,
  );
}

export async function connectDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<{ pool: pg.Pool; db: Database }> {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 16, connectionTimeoutMillis: 5000 });
  // Without both listeners, a dropped connection is an uncaught exception.
  const logError = (error: Error): void => logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  try {
    await pool.query('select 1');
  } catch (error) {
    throw createConnectionError(databaseUrl, error);
  }
  return { pool, db: drizzle(pool, { casing: 'snake_case' }) };
}

/** Returns the row of a statement that always yields exactly one. */
export function getOnlyRow<TRow>(rows: TRow[]): TRow {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, received 0');
  return row;
}
