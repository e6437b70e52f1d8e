import type { Schemas } from '../../api/types';
import type { Formatter } from '../formatter';
import { formatMoney } from '../money/currency';
import type { People } from '../people';
import { capitalize } from '../text';
import type { Balance } from './balances';
import type { Expense, ExpenseTerms } from './types';

const ALL_CHILDREN_LABEL = 'All children';

/** Also names a deleted child, for as long as that child can be restored. */
export function getChildLabel(childId: string | null, people: People): string {
  return people.allChildren.find(({ id }) => id === childId)?.name ?? ALL_CHILDREN_LABEL;
}

/** "Sam owes Alex" */
export function describeBalance({ creditorId, debtorId, amountMinor }: Balance, people: People): string {
  if (amountMinor === 0) return 'All square';
  return `${people.getParent(debtorId).displayName} owes ${people.getParent(creditorId).displayName}`;
}

/** The terms as a parent reads them, keyed by label. */
export function describeTerms(
  terms: ExpenseTerms,
  people: People,
  formatter: Formatter,
): Record<string, string> {
  return {
    Description: terms.description,
    Amount: formatMoney(terms.amountMinor, terms.currency, formatter.locale.languageTag),
    Category: capitalize(terms.category),
    Child: getChildLabel(terms.childId, people),
    Date: formatter.formatDate(terms.date, 'dayMonth'),
    'Payer’s share': `${terms.splitPayerPct}%`,
  };
}

function listChanges(previous: Expense, current: Expense, people: People, formatter: Formatter): string[] {
  const previousTexts = describeTerms(previous, people, formatter);
  const changes = Object.entries(describeTerms(current, people, formatter))
    .filter(([label, text]) => text !== previousTexts[label])
    .map(([label, text]) => `${label}: ${previousTexts[label]} → ${text}`);
  if (previous.receiptPhotoId === current.receiptPhotoId) return changes;
  const receiptChange = previous.receiptPhotoId ? 'replaced' : 'added';
  return [...changes, `Receipt ${current.receiptPhotoId ? receiptChange : 'removed'}`];
}

const stepVerbs: Record<string, string> = { created: 'Added', reopened: 'Marked as not received' };

/** One step of an expense's history: who did what, and the values involved. */
export function describeStep(
  entry: Schemas['ActivityEntry'],
  people: People,
  formatter: Formatter,
): { title: string; details: string[] } {
  const { action, actorId } = entry;
  const [previous, current] = [entry.previous, entry.current] as [Expense, Expense];
  const verb = stepVerbs[action] ?? capitalize(action);
  const title = actorId ? `${verb} by ${people.getParent(actorId).objectLabel}` : verb;
  if (action === 'revised') {
    const changes = listChanges(previous, current, people, formatter);
    return { title, details: changes.length > 0 ? changes : ['Sent again without changes'] };
  }
  if (action === 'disputed') return { title, details: [`“${current.disputeNote}”`] };
  if (action !== 'created' && action !== 'accepted') return { title, details: [] };

  const { amountMinor, currency, splitPayerPct } = current;
  const amountText = formatMoney(amountMinor, currency, formatter.locale.languageTag);
  return { title, details: [`${amountText}, split ${splitPayerPct}/${100 - splitPayerPct}`] };
}
