import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { recordColumns } from '../../sync/recordColumns.js';

export const children = pgTable(
  'children',
  {
    ...recordColumns,
    name: text().notNull(),
    birthYear: integer().notNull(),
    avatar: text().notNull(),
    pinHash: text().notNull(),
    archivedAt: instant(),
    archivedBy: uuid(),
  },
  (table) => [index().on(table.familyId)],
);

export type ChildRow = typeof children.$inferSelect;
