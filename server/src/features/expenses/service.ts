import { and, eq, ne } from 'drizzle-orm';
import { ApiError, createFieldError } from '../../http/errors.js';
import type { FamilyWrite } from '../../sync/familyWrite.js';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../sync/records.js';
import type { MemberWrite } from '../../sync/writeRoute.js';
import { assertChildIds } from '../children/service.js';
import { notifyOtherParent } from '../notifications/notifyParent.js';
import { findOtherParent } from '../parents/service.js';
import { photos } from '../photos/tables.js';
import type { Terms } from './inputSchemas.js';
import { getMaxAmountMinor, getOwedMinor } from './money.js';
import { expenseType } from './recordTypes.js';
import { expenses, type ExpenseRow } from './tables.js';

/** Stays silent when the other parent is outside `audience`, having joined after the record was created. */
export async function notifyAboutExpenses(
  write: FamilyWrite,
  audience: string[],
  title: string,
): Promise<void> {
  if (!audience.includes(findOtherParent(write)?.id ?? '')) return;
  await notifyOtherParent(write, { topic: 'expenses', title, body: 'Open Twinporch to see the details.' });
}

function assertAmount({ amountMinor, currency }: Terms): void {
  const maxAmountMinor = getMaxAmountMinor(currency);
  if (amountMinor > maxAmountMinor)
    throw createFieldError(
      'amountMinor',
      'amount_too_large',
      `must be at most ${maxAmountMinor} in ${currency}`,
    );
}

async function assertReferences(
  write: MemberWrite,
  { childId, receiptPhotoId }: Partial<Terms>,
): Promise<void> {
  if (childId) await assertChildIds(write, 'childId', [childId]);
  if (!receiptPhotoId) return;
  const [photo] = await write.db.select().from(photos).where(eq(photos.id, receiptPhotoId));
  const isOtherPhoto = photo && (photo.kind !== 'receipt' || photo.uploaderId !== write.reader.id);
  // The other parent's receipt may still be queued on their phone, so its id is checked on their expenses too.
  const otherPayerCount = await write.db.$count(
    expenses,
    and(eq(expenses.receiptPhotoId, receiptPhotoId), ne(expenses.payerId, write.reader.id)),
  );
  if (isOtherPhoto || otherPayerCount > 0)
    throw createFieldError('receiptPhotoId', 'unknown_receipt', 'must be a receipt that the payer uploaded');
}

function assertUndecided({ id, status }: ExpenseRow): void {
  if (status === 'pending' || status === 'disputed') return;
  const code = status === 'withdrawn' ? 'expense_withdrawn' : 'expense_agreed';
  throw new ApiError(409, code, `id ${id} has status ${status}`);
}

async function getOwnExpense(write: MemberWrite, id: string): Promise<ExpenseRow> {
  const expense = await getRecord(write, expenseType, id);
  if (expense.payerId !== write.reader.id)
    throw new ApiError(403, 'not_payer', `id ${id} can be changed only by its payer`);
  return expense;
}

async function getExpenseToAnswer(write: MemberWrite, id: string, version: number): Promise<ExpenseRow> {
  const expense = await getRecord(write, expenseType, id);
  if (expense.payerId === write.reader.id)
    throw new ApiError(403, 'own_expense', `id ${id} can be answered only by the other parent`);
  if (expense.version !== version)
    throw new ApiError(409, 'expense_revised', `version ${version} is not the current ${expense.version}`);
  return expense;
}

async function applyStep(
  write: MemberWrite,
  expense: ExpenseRow,
  action: 'revised' | 'withdrawn' | 'accepted' | 'disputed',
  fields: Partial<ExpenseRow>,
): Promise<void> {
  await updateRecord(write, expenseType, expense, fields, action);
  await notifyAboutExpenses(write, expense.audience, `Expense ${action}`);
}

export async function createExpense(write: MemberWrite, input: Terms & { id: string }): Promise<void> {
  assertAmount(input);
  await assertReferences(write, input);
  const payerId = write.reader.id;
  const { audience } = await insertRecord(write, expenseType, {
    ...input,
    payerId,
    debtorId: write.family.parentIds.find((id) => id !== payerId) as string,
    owedMinor: getOwedMinor(input.amountMinor, input.splitPayerPct),
    status: 'pending',
    version: 1,
  });
  await notifyAboutExpenses(write, audience, 'New expense to review');
}

export async function reviseExpense(write: MemberWrite, id: string, fields: Partial<Terms>): Promise<void> {
  const expense = await getOwnExpense(write, id);
  assertUndecided(expense);
  assertNotStale(write, expenseType, expense);
  const terms = { ...expense, ...fields };
  assertAmount(terms);
  await assertReferences(write, fields);
  await applyStep(write, expense, 'revised', {
    ...fields,
    owedMinor: getOwedMinor(terms.amountMinor, terms.splitPayerPct),
    status: 'pending',
    disputeNote: null,
    version: expense.version + 1,
  });
}

export async function withdrawExpense(write: MemberWrite, id: string): Promise<void> {
  const expense = await getOwnExpense(write, id);
  if (expense.status === 'withdrawn') return;
  assertUndecided(expense);
  await applyStep(write, expense, 'withdrawn', { status: 'withdrawn' });
}

export async function acceptExpense(write: MemberWrite, id: string, version: number): Promise<void> {
  const expense = await getExpenseToAnswer(write, id, version);
  if (expense.status === 'accepted' || expense.status === 'settled') return;
  assertUndecided(expense);
  await applyStep(write, expense, 'accepted', { status: 'accepted', disputeNote: null });
}

export async function disputeExpense(
  write: MemberWrite,
  id: string,
  version: number,
  note: string,
): Promise<void> {
  const expense = await getExpenseToAnswer(write, id, version);
  assertUndecided(expense);
  await applyStep(write, expense, 'disputed', { status: 'disputed', disputeNote: note });
}
