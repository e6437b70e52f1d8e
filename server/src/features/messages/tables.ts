import { sql, type SQL } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { recordColumns } from '../../sync/recordColumns.js';

export const ATTACHMENT_TYPES = ['event', 'expense'] as const;

export interface Attachment {
  type: (typeof ATTACHMENT_TYPES)[number];
  refId: string;
  /** Copied when the message is sent, so it outlives the target. */
  title: string;
}

export const messages = pgTable(
  'messages',
  {
    ...recordColumns,
    threadId: uuid().notNull(),
    authorId: uuid().notNull(),
    body: text().notNull(),
    attachment: jsonb().$type<Attachment>(),
    sentAt: instant().notNull(),
    editedAt: instant(),
    readBy: uuid().array().notNull(),
  },
  (table) => [
    index().on(table.familyId, table.sentAt, table.id),
    index('messages_unread_index')
      .on(table.familyId)
      .where(sql`read_by = '{}'`),
    // Needs the pg_trgm extension. Without it, a search for a rare word reads the whole thread.
    index('messages_search_index').using('gin', table.body.op('gin_trgm_ops')),
  ],
);

/** `readBy` never holds the author, so it is empty until the one recipient reads the message. */
export function isUnreadBy(parentId: string): SQL {
  return sql`${messages.readBy} = '{}' and ${messages.authorId} <> ${parentId}`;
}
