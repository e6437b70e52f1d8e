import type { DevServer } from '../../dev/startDevServer.js';

/** Every row of every table, the job queue included, as "table: JSON". */
export async function dumpTables({ context: { pool } }: DevServer): Promise<string[]> {
  const { rows: tables } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const dumps = await Promise.all(
    tables.map(async ({ name }) =>
      (await pool.query(`select to_jsonb(t)::text as json from ${name} t`)).rows.map(
        ({ json }) => `${name}: ${json}`,
      ),
    ),
  );
  return dumps.flat().sort();
}
