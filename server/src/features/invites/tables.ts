import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { recordColumns } from '../../sync/recordColumns.js';

export const invites = pgTable(
  'invites',
  {
    code: text().primaryKey(),
    familyId: recordColumns.familyId,
    createdBy: uuid().notNull(),
    expiresAt: instant().notNull(),
    /** The parent who joined with the code. */
    usedBy: uuid(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.familyId)],
);

export type InviteRow = typeof invites.$inferSelect;
