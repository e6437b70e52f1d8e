import { date, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';

/** It names no family or parent, so it reveals nothing and outlives their deletion. */
export const exportDigests = pgTable('export_digests', {
  /** The SHA-256 of the exported file, in hexadecimal. */
  digest: text().primaryKey(),
  createdAt: instant().notNull(),
  from: date().notNull(),
  to: date().notNull(),
});
