import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { childRecordColumns } from '../children/childRecords.js';

/** A packing list is the items of one `childId` and `transitionDate`, so two offline devices fill the same list. */
export const packingItems = pgTable(
  'packing_items',
  {
    ...childRecordColumns,
    transitionDate: date().notNull(),
    /** Lets the app find the item's transition after the schedule has moved it. */
    toParentId: uuid().notNull(),
    position: integer().notNull(),
    text: text().notNull(),
    mustComeBack: boolean().notNull(),
    packed: boolean().notNull().default(false),
    packedForReturn: boolean().notNull().default(false),
    /** The edit time of the latest tick. */
    tickedAt: instant(),
  },
  (table) => [index().on(table.familyId, table.transitionDate), index().on(table.childId)],
);

export type PackingItemRow = typeof packingItems.$inferSelect;
