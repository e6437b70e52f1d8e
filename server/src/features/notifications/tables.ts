import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { sessions } from '../accounts/tables.js';
import { parents } from '../parents/tables.js';

export const DEVICE_PLATFORMS = ['ios', 'android'] as const;

/** A token belongs to its session, so signing out deletes it. */
export const deviceTokens = pgTable('device_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  parentId: uuid()
    .notNull()
    .references(() => parents.id, { onDelete: 'cascade' }),
  platform: text({ enum: DEVICE_PLATFORMS }).notNull(),
  value: text().notNull().unique(),
});

/** Not a synced record and read by no route, because it would reveal a parent's presence. */
export const notificationStates = pgTable('notification_states', {
  parentId: uuid()
    .primaryKey()
    .references(() => parents.id, { onDelete: 'cascade' }),
  /** `createdAt` of the latest proposal that the parent has had on screen. */
  proposalsSeenUntil: instant(),
  /** One e-mail covers everything created before it. */
  emailedAt: instant(),
});
