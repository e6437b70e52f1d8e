import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/database.js';
import { connectDatabase } from '../src/db/client.js';
import { migrateDatabase } from '../src/db/migrate.js';

const logger = pino({ level: 'silent' });

/** Returns a pool on a new database that has only the first migration. */
async function createInitialDatabase() {
  const migrationsFolder = await mkdtemp(path.join(tmpdir(), 'twinporch-'));
  const databaseUrl = await createTemporaryDatabase();
  const { pool } = await connectDatabase(databaseUrl, logger);
  onTestFinished(async () => {
    await pool.end();
    await Promise.all([dropDatabase(databaseUrl), rm(migrationsFolder, { recursive: true })]);
  });

  await cp('migrations', migrationsFolder, { recursive: true });
  const journalPath = path.join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
  await migrate(drizzle(pool), { migrationsFolder });
  return pool;
}

/** Plain SQL, because the code's tables describe the latest schema. */
async function createInitialThread() {
  const pool = await createInitialDatabase();
  const [familyId, parentIds] = [randomUUID(), [randomUUID(), randomUUID()]];
  await pool.query(
    `insert into families (id, audience, name, currency, timezone, parent_ids, created_at, updated_at)
     values ($1, '{parents,children}', 'Oak Family', 'GBP', 'Europe/London', $2, now(), now())`,
    [familyId, parentIds],
  );
  await pool.query(
    `insert into messages (id, family_id, thread_id, audience, author_id, read_by, body, sent_at, created_at, updated_at)
     select gen_random_uuid(), $1, $1, $2, $3, '{}', body, now(), now(), now() from unnest($4::text[]) body`,
    [familyId, parentIds, parentIds[0], ['Please pack the recorder', 'Zażółć 你好 🦊', '🦊'.repeat(2000)]],
  );
  return pool;
}

it('keeps the rows of a database at the first migration', async () => {
  const pool = await createInitialThread();
  const readRows = async () => [
    ...(await pool.query('select * from families')).rows,
    ...(await pool.query('select * from messages order by id')).rows,
  ];
  const rowsBefore = await readRows();
  await migrateDatabase({ pool, logger });
  expect(await readRows()).toMatchObject(rowsBefore);
});

it('adds the search index to a database at the first migration', async () => {
  const pool = await createInitialThread();
  await migrateDatabase({ pool, logger });
  const { rows } = await pool.query("select indexname from pg_indexes where tablename = 'messages'");
  expect(rows).toContainEqual({ indexname: 'messages_search_index' });
});
