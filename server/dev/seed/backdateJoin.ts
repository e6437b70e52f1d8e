import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../src/db/client.js';
import { parents } from '../../src/features/parents/tables.js';

/** Without it, Home would announce that the demo family's second parent has just joined. */
export async function backdateJoin(db: Database, familyId: string): Promise<void> {
  await db
    .update(parents)
    .set({ joinedAt: sql`${parents.joinedAt} - interval '2 months'` })
    .where(eq(parents.familyId, familyId));
}
