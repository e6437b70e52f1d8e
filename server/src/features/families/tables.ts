import { sql } from 'drizzle-orm';
import { bigint, boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';

export const families = pgTable('families', {
  id: uuid().primaryKey(),
  /** Lets the family be read and synced like any of its records. */
  familyId: uuid()
    .notNull()
    .generatedAlwaysAs(sql`id`)
    .unique(),
  audience: text().array().notNull(),
  name: text().notNull(),
  currency: text().notNull(),
  timezone: text().notNull(),
  proposedTimezone: text(),
  timezoneProposedBy: uuid(),
  /** Always two. A placeholder, or a parent who left, keeps its entry until someone joins. */
  parentIds: uuid().array().notNull(),
  hasSecondParentJoined: boolean().notNull().default(false),
  revision: bigint({ mode: 'number' }).notNull().default(0),
  syncEpoch: uuid().notNull().defaultRandom(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
});

export type FamilyRow = typeof families.$inferSelect;
