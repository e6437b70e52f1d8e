import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.js';
import { sessions } from '../features/accounts/tables.js';

export const socketTickets = pgTable('socket_tickets', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  tokenHash: text().notNull().unique(),
  expiresAt: instant().notNull(),
});
