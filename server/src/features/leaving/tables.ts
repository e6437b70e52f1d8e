import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { accounts } from '../accounts/tables.js';

/** Outlives the purge as proof of it, and then identifies nobody. */
export const deletionRequests = pgTable('deletion_requests', {
  id: uuid().primaryKey().defaultRandom(),
  accountId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
  /** Null for an account with no family. */
  parentId: uuid(),
  status: text({ enum: ['received', 'done'] }).notNull(),
  requestedAt: instant().notNull(),
  purgeAt: instant().notNull(),
  updatedAt: instant().notNull(),
});

export type DeletionRequestRow = typeof deletionRequests.$inferSelect;
