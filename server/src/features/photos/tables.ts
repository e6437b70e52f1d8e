import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { recordColumns } from '../../sync/recordColumns.js';

export const PHOTO_KINDS = ['album', 'receipt'] as const;

export const photos = pgTable(
  'photos',
  {
    ...recordColumns,
    kind: text({ enum: PHOTO_KINDS }).notNull(),
    uploaderId: uuid().notNull(),
    /** The two parents who may see a receipt. Null for an album photo. */
    receiptParentIds: uuid().array(),
    storageKey: text().notNull().unique(),
    caption: text().notNull(),
    takenAt: instant(),
    uploadedAt: instant().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    /** Of the image and its thumbnail together. */
    byteCount: integer().notNull(),
  },
  (table) => [index().on(table.familyId, table.uploadedAt, table.id)],
);

export type PhotoRow = typeof photos.$inferSelect;
