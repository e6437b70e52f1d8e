import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { createConnectionError } from '../src/db/client.js';

export const developmentDatabaseUrl =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/twinporch';

const getDatabaseName = (databaseUrl: string): string =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
const quoteDatabaseName = (databaseUrl: string): string => pg.escapeIdentifier(getDatabaseName(databaseUrl));

function getSiblingUrl(databaseName: string): string {
  const url = new URL(developmentDatabaseUrl);
  url.pathname = databaseName;
  return url.toString();
}

async function runAdminQuery(text: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: getSiblingUrl('postgres') });
  await client
    .connect()
    .catch((error) => Promise.reject(createConnectionError(developmentDatabaseUrl, error)));
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [
    getDatabaseName(databaseUrl),
  ]);
  if (!rowCount) await runAdminQuery(`create database ${quoteDatabaseName(databaseUrl)}`);
}

/** Returns the address of a new database, empty or cloned from `templateUrl`. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = getSiblingUrl(`twinporch_test_${randomUUID().slice(0, 8)}`);
  const templateClause = templateUrl ? `template ${quoteDatabaseName(templateUrl)}` : '';
  await runAdminQuery(`create database ${quoteDatabaseName(databaseUrl)} ${templateClause}`);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(`drop database ${quoteDatabaseName(databaseUrl)} with (force)`);
}
