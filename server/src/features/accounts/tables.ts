import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { children } from '../children/tables.js';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** Null from the first link sign-in to an unconfirmed address until a new password is set. */
  passwordHash: text(),
  emailConfirmedAt: instant(),
  createdAt: instant().notNull(),
});

/** A session belongs to an account or, on a paired device, to a child. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique(),
    accountId: uuid().references(() => accounts.id, { onDelete: 'cascade' }),
    childId: uuid().references(() => children.id, { onDelete: 'set null' }),
    deviceName: text().notNull(),
    /** Until then, a session started by a sign-in link may set a password without the current one. */
    passwordResetExpiresAt: instant(),
    /** A revoked session gets 403 access_revoked, which wipes the device. A deleted one gets 401. */
    revokedAt: instant(),
    createdAt: instant().notNull(),
    lastSeenAt: instant().notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.childId)],
);

export const emailTokens = pgTable('email_tokens', {
  tokenHash: text().primaryKey(),
  accountId: uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  purpose: text({ enum: ['sign_in', 'confirm'] }).notNull(),
  expiresAt: instant().notNull(),
});

export type AccountRow = typeof accounts.$inferSelect;
