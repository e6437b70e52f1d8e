import { between } from 'drizzle-orm';
import { html, type Html } from '../../../http/html.js';
import { expenseType, settlementType } from '../../expenses/recordTypes.js';
import { expenses, settlements, type ExpenseRow } from '../../expenses/tables.js';
import type { ExportScope } from '../exportScope.js';
import { capitalize, formatDate, formatMoney } from '../formats.js';
import type { Step } from '../readBatches.js';
import { definePart, isInstantInRange, renderFacts, renderName, renderStep, renderText } from './part.js';

const stepVerbs: Record<string, string> = {
  created: 'Recorded',
  settled: 'Marked as settled',
  reopened: 'Payment marked as not received',
  voided: 'Answer cancelled',
};

const getVerb = ({ action }: Step): string => stepVerbs[action] ?? capitalize(action);

function describeTerms(scope: ExportScope, expense: ExpenseRow): Record<string, string> {
  return {
    Description: expense.description,
    Amount: formatMoney(expense.amountMinor, expense.currency),
    Date: formatDate(expense.date),
    Category: capitalize(expense.category),
    Child: expense.childId ? scope.getName(expense.childId) : 'All children',
    "Payer's share": `${expense.splitPayerPct}%`,
    Receipt: expense.receiptPhotoId ? `photo ${expense.receiptPhotoId.slice(0, 8)}` : 'none',
  };
}

function renderStepDetail(scope: ExportScope, step: Step): Html | string {
  const [previous, current] = [step.previous, step.current] as [ExpenseRow, ExpenseRow];
  if (step.action === 'disputed') return renderText(current.disputeNote ?? '');
  if (step.action === 'created' || step.action === 'accepted')
    return ` at ${formatMoney(current.amountMinor, current.currency)}, payer's share ${current.splitPayerPct}%`;
  if (step.action !== 'revised') return '';
  const previousTerms = describeTerms(scope, previous);
  const changes = Object.entries(describeTerms(scope, current))
    .filter(([label, text]) => text !== previousTerms[label])
    .map(
      ([label, text]) =>
        html`<div>${label}: <bdi>${previousTerms[label] ?? ''}</bdi> → <bdi>${text}</bdi></div>`,
    );
  return html`${changes}`;
}

const expensePart = definePart({
  title: 'Expenses',
  explanation: 'Every expense dated in the period, with its whole history.',
  type: expenseType,
  sortField: 'date',
  getCondition: (_scope, { from, to }) => between(expenses.date, from, to),
  renderItem(scope, expense, steps) {
    const { description, amountMinor, owedMinor, currency, payerId, debtorId, childId } = expense;
    return html`<h3>
        <bdi>${description}</bdi> <small>${formatDate(expense.date)} · ${capitalize(expense.status)}</small>
      </h3>
      ${renderFacts({
        Amount: html`${formatMoney(amountMinor, currency)}, paid by ${renderName(scope, payerId)}`,
        Shares: html`<div>
            ${renderName(scope, payerId)}: ${formatMoney(amountMinor - owedMinor, currency)}
          </div>
          <div>${renderName(scope, debtorId)}: ${formatMoney(owedMinor, currency)}</div>`,
        For: html`${childId ? renderName(scope, childId) : 'All children'}, ${expense.category}`,
      })}
      ${steps.map((step) => renderStep(scope, step, getVerb(step), renderStepDetail(scope, step)))}`;
  },
});

const settlementPart = definePart({
  title: 'Settlements',
  explanation: 'Payments that a parent recorded in the period. Twinporch does not move money.',
  type: settlementType,
  sortField: 'createdAt',
  getCondition: (scope, range) => isInstantInRange(settlements.createdAt, scope, range),
  renderItem: (scope, settlement, steps) =>
    html`<h3>
        ${formatMoney(settlement.amountMinor, settlement.currency)}
        <small>${settlement.notReceivedAt ? 'Not received' : 'Settled'}</small>
      </h3>
      ${renderFacts({
        From: renderName(scope, settlement.debtorId),
        To: renderName(scope, settlement.creditorId),
        'Expenses covered': String(settlement.expenseCount),
      })}
      ${steps.map((step) => renderStep(scope, step, getVerb(step)))}`,
});

export const expenseParts = [expensePart, settlementPart];
