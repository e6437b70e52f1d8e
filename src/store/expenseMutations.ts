import { getChangedFields } from '../domain/collections';
import { getShares } from '../domain/expenses/shares';
import type { Expense, ExpenseTerms, Settlement } from '../domain/expenses/types';
import type { SyncEngine } from '../sync/SyncEngine';

// No effect here sets or clears `accepted`, so a queued edit never changes a balance.

function getPendingFields(
  terms: ExpenseTerms,
): ExpenseTerms & Pick<Expense, 'owedMinor' | 'status' | 'disputeNote'> {
  const { owedMinor } = getShares(terms.amountMinor, terms.splitPayerPct);
  return { ...terms, owedMinor, status: 'pending', disputeNote: null };
}

export function createExpense(
  engine: SyncEngine,
  identity: Pick<Expense, 'id' | 'payerId' | 'debtorId'>,
  terms: ExpenseTerms,
  typedText: string,
): Promise<void> {
  const { id } = identity;
  const record = { ...identity, ...getPendingFields(terms), version: 1, settlementId: null };
  return engine.enqueue({
    operationId: 'createExpense',
    body: { id, ...terms },
    effects: [{ action: 'create', type: 'expenses', id, record }],
    description: 'Your expense',
    typedText,
  });
}

/** Sending a disputed expense again unchanged asks for a new answer. A pending one is already waiting for that. */
export async function reviseExpense(
  engine: SyncEngine,
  expense: Expense,
  terms: ExpenseTerms,
  typedText: string,
): Promise<void> {
  const { id, description } = expense;
  const changedFields = getChangedFields(expense, terms);
  if (expense.status === 'pending' && Object.keys(changedFields).length === 0) return;
  // An amount means nothing without its currency, so the two travel together.
  const hasNewAmount = 'amountMinor' in changedFields || 'currency' in changedFields;
  return engine.enqueue({
    operationId: 'reviseExpense',
    params: { id },
    body: {
      ...changedFields,
      ...(hasNewAmount && { amountMinor: terms.amountMinor, currency: terms.currency }),
    },
    effects: [{ action: 'update', type: 'expenses', id, fields: getPendingFields(terms) }],
    description: `Your revision of “${description}”`,
    typedText,
  });
}

export function withdrawExpense(engine: SyncEngine, { id, description }: Expense): Promise<void> {
  return engine.enqueue({
    operationId: 'withdrawExpense',
    params: { id },
    effects: [{ action: 'update', type: 'expenses', id, fields: { status: 'withdrawn' } }],
    description: `Withdrawing “${description}”`,
  });
}

export function acceptExpense(engine: SyncEngine, { id, version, description }: Expense): Promise<void> {
  return engine.enqueue({
    operationId: 'acceptExpense',
    params: { id },
    body: { version },
    effects: [{ action: 'update', type: 'expenses', id }],
    description: `Accepting “${description}”`,
  });
}

export function disputeExpense(
  engine: SyncEngine,
  { id, version, description }: Expense,
  note: string,
): Promise<void> {
  return engine.enqueue({
    operationId: 'disputeExpense',
    params: { id },
    body: { version, note },
    effects: [{ action: 'update', type: 'expenses', id }],
    description: `Disputing “${description}”`,
    typedText: note,
  });
}

export function markNotReceived(engine: SyncEngine, { id }: Settlement): Promise<void> {
  return engine.enqueue({
    operationId: 'markSettlementNotReceived',
    params: { id },
    effects: [{ action: 'update', type: 'settlements', id }],
    description: 'Marking a payment as not received',
  });
}
