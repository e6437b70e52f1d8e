import { gte, inArray, or } from 'drizzle-orm';
import { z } from 'zod';
import { defineRecordType, recordFields } from '../../sync/recordType.js';
import { addCalendarDays, getFamilyDate } from '../../time/familyTime.js';
import { EXPENSE_CATEGORIES, EXPENSE_STATUSES, expenses, settlements } from './tables.js';

const SNAPSHOT_DAY_COUNT = 90;

/** The action of a purge, which is nobody's step in an expense's history. */
export const REDACTED_ACTION = 'redacted';

export const categorySchema = z.enum(EXPENSE_CATEGORIES).meta({ id: 'ExpenseCategory' });
export const statusSchema = z.enum(EXPENSE_STATUSES).meta({ id: 'ExpenseStatus' });

export const expenseType = defineRecordType({
  name: 'expenses',
  table: expenses,
  schema: z
    .object({
      ...recordFields,
      payerId: z.string(),
      debtorId: z.string().describe('The parent who owes owedMinor to the payer.'),
      description: z.string(),
      amountMinor: z.int(),
      currency: z.string(),
      category: categorySchema,
      childId: z.string().nullable(),
      date: z.string(),
      splitPayerPct: z.int(),
      owedMinor: z.int(),
      receiptPhotoId: z.string().nullable(),
      status: statusSchema,
      disputeNote: z.string().nullable(),
      version: z.int().describe('Starts at 1 and increases with each revision.'),
      settlementId: z.string().nullable(),
    })
    .meta({ id: 'Expense' }),
  getSnapshotFilter: (now) =>
    or(
      inArray(expenses.status, ['pending', 'disputed', 'accepted']),
      gte(expenses.date, addCalendarDays(getFamilyDate(now, 'UTC'), -SNAPSHOT_DAY_COUNT)),
    ),
  getSocketEvent: () => 'expense.changed',
  isActivity: (action) => action !== REDACTED_ACTION,
});

export const settlementType = defineRecordType({
  name: 'settlements',
  table: settlements,
  schema: z
    .object({
      ...recordFields,
      settledBy: z.string(),
      creditorId: z.string(),
      debtorId: z.string(),
      amountMinor: z.int().describe('The net amount that the debtor paid the creditor.'),
      currency: z.string(),
      expenseCount: z.int(),
      notReceivedAt: z.string().nullable(),
    })
    .meta({ id: 'Settlement' }),
  getAudience: ({ creditorId, debtorId }) => [creditorId, debtorId],
  getSocketEvent: () => 'expense.changed',
  isActivity: () => true,
});
