import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { FamilyWrite } from '../../sync/familyWrite.js';
import { expenseType } from './recordTypes.js';
import { expenses, type ExpenseRow } from './tables.js';

/** Like `updateRecord`, for all of the family's expenses that match `condition`, in two queries. */
export async function updateExpenses(
  write: FamilyWrite,
  condition: SQL | undefined,
  fields: Partial<Pick<ExpenseRow, 'status' | 'disputeNote' | 'settlementId' | 'childId' | 'receiptPhotoId'>>,
  action: string,
): Promise<void> {
  const isMatch = and(eq(expenses.familyId, write.family.id), condition);
  const previousRows = new Map(
    (await write.db.select().from(expenses).where(isMatch)).map((row) => [row.id, row]),
  );
  const rows = await write.db
    .update(expenses)
    .set({ ...fields, updatedAt: sql`greatest(${expenses.updatedAt}, ${write.editedAt})` })
    .where(isMatch)
    .returning();
  for (const current of rows) {
    const { id: recordId, audience } = current;
    const previous = previousRows.get(recordId) ?? null;
    write.changes.push({ type: expenseType, recordId, action, previous, current, audience });
  }
}
