import pg from 'pg';
import type { TestFamily } from './factories.js';

/** Inserts "Message 1" to "Message `count`", already read, an hour apart. Only a later snapshot contains them. */
export async function insertMessageHistory(
  databaseUrl: string,
  { id, alex, sam }: TestFamily,
  count: number,
): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(
      `insert into messages (id, family_id, thread_id, audience, author_id, read_by, body, sent_at, created_at, updated_at)
       select gen_random_uuid(), $1, $1, $2::uuid[]::text[], ($2::uuid[])[1 + n % 2], array[($2::uuid[])[2 - n % 2]],
              'Message ' || n, sent_at, sent_at, sent_at
       from generate_series(1, $3::int) n,
            lateral (select created_at - make_interval(hours => $3::int + 1 - n) as sent_at from families where id = $1) times`,
      [id, [alex.id, sam.id], count],
    );
    await client.query('analyze messages');
  } finally {
    await client.end();
  }
}
