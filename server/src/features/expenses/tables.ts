import { bigint, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { recordColumns } from '../../sync/recordColumns.js';

export const EXPENSE_CATEGORIES = [
  'school',
  'health',
  'clothing',
  'activities',
  'childcare',
  'other',
] as const;
export const EXPENSE_STATUSES = ['pending', 'accepted', 'disputed', 'settled', 'withdrawn'] as const;

export const expenses = pgTable(
  'expenses',
  {
    ...recordColumns,
    payerId: uuid().notNull(),
    /** The other parent at creation. A parent who joins later inherits no debt. */
    debtorId: uuid().notNull(),
    description: text().notNull(),
    amountMinor: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    category: text({ enum: EXPENSE_CATEGORIES }).notNull(),
    childId: uuid(),
    date: date().notNull(),
    splitPayerPct: integer().notNull(),
    owedMinor: bigint({ mode: 'number' }).notNull(),
    /** Not a foreign key: the receipt is uploaded separately and may arrive after the expense. */
    receiptPhotoId: uuid(),
    status: text({ enum: EXPENSE_STATUSES }).notNull(),
    disputeNote: text(),
    version: integer().notNull(),
    settlementId: uuid(),
  },
  (table) => [index().on(table.familyId, table.date, table.id), index().on(table.receiptPhotoId)],
);

export const settlements = pgTable(
  'settlements',
  {
    ...recordColumns,
    settledBy: uuid().notNull(),
    creditorId: uuid().notNull(),
    debtorId: uuid().notNull(),
    amountMinor: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    expenseCount: integer().notNull(),
    notReceivedAt: instant(),
  },
  (table) => [index().on(table.familyId)],
);

export type ExpenseRow = typeof expenses.$inferSelect;
