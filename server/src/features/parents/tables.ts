import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { recordColumns } from '../../sync/recordColumns.js';
import { accounts } from '../accounts/tables.js';
import { PARENT_COLORS } from './colors.js';

export const PARENT_STATUSES = ['placeholder', 'active', 'left'] as const;
export const NOTIFICATION_TOPICS = [
  'schedule',
  'handovers',
  'events',
  'reminders',
  'messages',
  'expenses',
] as const;

/** A family membership. It keeps `accountId` after leaving, so the same account can regain it. */
export const parents = pgTable(
  'parents',
  {
    ...recordColumns,
    accountId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    status: text({ enum: PARENT_STATUSES }).notNull(),
    displayName: text().notNull(),
    nameForChildren: text().notNull(),
    color: text({ enum: PARENT_COLORS }).notNull(),
    timezone: text().notNull(),
    pushEnabled: boolean().notNull().default(true),
    emailEnabled: boolean().notNull().default(true),
    mutedTopics: text({ enum: NOTIFICATION_TOPICS }).array().notNull().default([]),
    /** The first time that the account joined. */
    joinedAt: instant(),
    /** The parent whose invite led to that first join, and who may undo it. */
    invitedBy: uuid(),
    /** Set while a deletion request waits for its purge. */
    purgeAt: instant(),
  },
  (table) => [
    index().on(table.familyId),
    uniqueIndex()
      .on(table.accountId)
      .where(sql`status = 'active'`),
  ],
);

export type ParentRow = typeof parents.$inferSelect;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];
