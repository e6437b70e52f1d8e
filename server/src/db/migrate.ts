import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { runMigrations } from 'graphile-worker';
import type { AppContext } from '../context.js';
import { createWorkerLogger } from '../jobs/worker.js';

const MIGRATION_LOCK_ID = 7_001;
const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

/** The advisory lock lets several processes start together. Closing its connection releases it. */
export async function migrateDatabase({ pool, logger }: Pick<AppContext, 'pool' | 'logger'>): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder });
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
  } finally {
    client.release(true);
  }
}
