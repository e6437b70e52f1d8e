import { text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.js';
import { families } from '../features/families/tables.js';

/** The columns of every synced table. Index `familyId`, alone or first in a composite index. */
export const recordColumns = {
  id: uuid().primaryKey(),
  familyId: uuid()
    .notNull()
    .references(() => families.id, { onDelete: 'cascade' }),
  audience: text().array().notNull(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
};
