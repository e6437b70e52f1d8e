import pg from 'pg';

/**
 * Inserts `copyCount` copies of a row, for volumes that would be slow through the API. They reach a device with its
 * first snapshot. `overrides` maps a column to an SQL expression, in which `n` counts from 1.
 */
export async function cloneRecord(
  databaseUrl: string,
  { table, id }: { table: string; id: string },
  copyCount: number,
  overrides: Record<string, string>,
): Promise<void> {
  const pairs = Object.entries({ id: 'md5(original.id::text || n)', ...overrides }).map(
    ([column, value]) => `'${column}', ${value}`,
  );
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(
      `insert into ${table}
       select copy.* from ${table} original, generate_series(1, $2::int) n,
         jsonb_populate_record(original, jsonb_build_object(${pairs.join(', ')})) copy
       where original.id = $1`,
      [id, copyCount],
    );
  } finally {
    await client.end();
  }
}
