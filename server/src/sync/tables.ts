import { bigint, bigserial, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { recordColumns } from './recordColumns.js';

const { familyId, audience, createdAt } = recordColumns;

/** One row per record and write. `audience` is everyone who could read the record before or after that write. */
export const changes = pgTable(
  'changes',
  {
    familyId,
    revision: bigint({ mode: 'number' }).notNull(),
    recordType: text().notNull(),
    recordId: uuid().notNull(),
    audience,
  },
  (table) => [primaryKey({ columns: [table.familyId, table.revision, table.recordType, table.recordId] })],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  { familyId, actorId: uuid().notNull(), key: uuid().notNull(), response: jsonb().notNull(), createdAt },
  (table) => [primaryKey({ columns: [table.familyId, table.actorId, table.key] })],
);

export const activity = pgTable(
  'activity',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    familyId,
    /** Null when the server acted by itself. */
    actorId: uuid(),
    recordType: text().notNull(),
    recordId: uuid().notNull(),
    action: text().notNull(),
    previous: jsonb().$type<Record<string, unknown>>(),
    current: jsonb().$type<Record<string, unknown>>(),
    audience,
    createdAt,
  },
  (table) => [index().on(table.familyId, table.id), index().on(table.recordId)],
);
