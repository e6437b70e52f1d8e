import { date, index, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { childRecordColumns } from '../children/childRecords.js';

export const moods = pgTable(
  'moods',
  { ...childRecordColumns, date: date().notNull(), mood: integer().notNull(), note: text().notNull() },
  (table) => [
    index().on(table.familyId, table.date),
    unique('moods_child_date').on(table.childId, table.date),
  ],
);

export type MoodRow = typeof moods.$inferSelect;
