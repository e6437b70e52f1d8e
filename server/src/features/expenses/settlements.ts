import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { ApiError } from '../../http/errors.js';
import { findRecords, getRecord, insertRecord, updateRecord, updateRecords } from '../../sync/records.js';
import type { MemberWrite } from '../../sync/writeRoute.js';
import { expenseType, settlementType } from './recordTypes.js';
import { notifyAboutExpenses } from './service.js';
import { expenses, type ExpenseRow } from './tables.js';

interface Balance {
  otherParentId: string;
  currency: string;
  /** Positive when the other parent owes the writer. */
  netMinor: number;
  expenseIds: string[];
}

function listBalances(rows: ExpenseRow[], parentId: string): Balance[] {
  const balances = new Map<string, Balance>();
  for (const { id, payerId, debtorId, currency, owedMinor } of rows) {
    const isPayer = payerId === parentId;
    const otherParentId = isPayer ? debtorId : payerId;
    const key = `${otherParentId}:${currency}`;
    const balance = balances.get(key) ?? { otherParentId, currency, netMinor: 0, expenseIds: [] };
    balance.netMinor += isPayer ? owedMinor : -owedMinor;
    balance.expenseIds.push(id);
    balances.set(key, balance);
  }
  return [...balances.values()];
}

async function settleBalance(write: MemberWrite, balance: Balance): Promise<void> {
  const { otherParentId, currency, netMinor, expenseIds } = balance;
  const settledBy = write.reader.id;
  const { id: settlementId } = await insertRecord(write, settlementType, {
    id: randomUUID(),
    settledBy,
    creditorId: netMinor > 0 ? settledBy : otherParentId,
    debtorId: netMinor > 0 ? otherParentId : settledBy,
    amountMinor: Math.abs(netMinor),
    currency,
    expenseCount: expenseIds.length,
  });
  const isListed = sql`${expenses.id} = any(${sql.param(expenseIds)})`;
  await updateRecords(write, expenseType, isListed, { status: 'settled', settlementId }, 'settled');
}

/** Creates one settlement per currency and co-parent. The family lock orders simultaneous requests. */
export async function settleExpenses(write: MemberWrite, expenseIds: string[]): Promise<void> {
  const acceptedRows = await findRecords(write, expenseType, eq(expenses.status, 'accepted'));
  const shownIds = new Set(expenseIds);
  if (shownIds.size !== acceptedRows.length || acceptedRows.some(({ id }) => !shownIds.has(id)))
    throw new ApiError(409, 'balance_changed', 'expenseIds is not the current set of accepted expenses');

  const balances = listBalances(acceptedRows, write.reader.id);
  for (const balance of balances) await settleBalance(write, balance);
  const otherParentIds = balances.map(({ otherParentId }) => otherParentId);
  await notifyAboutExpenses(write, otherParentIds, 'Expenses marked as settled');
}

export async function markNotReceived(write: MemberWrite, id: string): Promise<void> {
  const settlement = await getRecord(write, settlementType, id);
  if (settlement.creditorId !== write.reader.id)
    throw new ApiError(403, 'not_creditor', `id ${id} can be reopened only by its creditor`);
  if (settlement.notReceivedAt) return;
  await updateRecord(write, settlementType, settlement, { notReceivedAt: write.now }, 'reopened');
  await updateRecords(
    write,
    expenseType,
    eq(expenses.settlementId, id),
    { status: 'accepted', settlementId: null },
    'reopened',
  );
  await notifyAboutExpenses(write, settlement.audience, 'A payment was marked as not received');
}
