import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { recordColumns } from '../../sync/recordColumns.js';

export const events = pgTable(
  'events',
  {
    ...recordColumns,
    title: text().notNull(),
    start: instant().notNull(),
    end: instant(),
    allDay: boolean().notNull(),
    location: text().notNull(),
    childIds: uuid().array().notNull(),
    reminderOffsets: integer().array().notNull(),
    seriesId: uuid(),
    createdBy: uuid().notNull(),
    updatedBy: uuid().notNull(),
  },
  (table) => [index().on(table.familyId, table.start)],
);

/** Tells `parentId` that an edit of theirs was saved and then replaced by one made without seeing it. */
export const eventConflicts = pgTable(
  'event_conflicts',
  { ...recordColumns, eventId: uuid().notNull(), parentId: uuid().notNull(), lostText: text().notNull() },
  (table) => [index().on(table.familyId)],
);

export type EventRow = typeof events.$inferSelect;
