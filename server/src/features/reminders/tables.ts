import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { recordColumns } from '../../sync/recordColumns.js';

export const reminders = pgTable(
  'reminders',
  {
    ...recordColumns,
    ownerId: uuid().notNull(),
    shared: boolean().notNull(),
    text: text().notNull(),
    dueAt: instant().notNull(),
    done: boolean().notNull(),
  },
  (table) => [index().on(table.familyId, table.dueAt)],
);

export type ReminderRow = typeof reminders.$inferSelect;
