import { and, eq, type SQL } from 'drizzle-orm';
import type { FamilyWrite } from '../../sync/familyWrite.js';
import { activity } from '../../sync/tables.js';

/** Deletes the family's activity rows that match every condition. */
export async function deleteActivity(
  { db, family }: FamilyWrite,
  ...conditions: (SQL | undefined)[]
): Promise<void> {
  await db.delete(activity).where(and(eq(activity.familyId, family.id), ...conditions));
}
