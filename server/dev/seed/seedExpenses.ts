import { addCalendarDays } from '../../src/time/familyTime.js';
import { addAcceptedExpense, addExpense } from '../expenseFactories.js';
import type { TestFamily } from '../factories.js';
import { addPhoto } from '../photoFactories.js';
import { renderReceipt } from './illustrations/receipt.js';

export async function seedExpenses({ alex, sam, miaId, leoId }: TestFamily, today: string): Promise<void> {
  const buildTerms = (
    description: string,
    amountMinor: number,
    category: string,
    childId: string | null,
    ageInDays: number,
  ): object => ({
    description,
    amountMinor,
    category,
    childId,
    date: addCalendarDays(today, -ageInDays),
  });

  const expenseIds = [
    await addAcceptedExpense(alex, sam, buildTerms('After-school club', 16800, 'childcare', null, 38)),
    await addAcceptedExpense(sam, alex, buildTerms('Winter coat', 5499, 'clothing', miaId, 31)),
    await addAcceptedExpense(sam, alex, buildTerms('Dental check-up', 2680, 'health', leoId, 24)),
    await addAcceptedExpense(alex, sam, buildTerms('School dinners', 5700, 'school', null, 5)),
  ];
  await sam.api.call('POST', '/settlements', { expenseIds });

  const glassesId = await addExpense(alex, buildTerms('Spare glasses', 6200, 'health', miaId, 6));
  await sam.api.call('POST', `/expenses/${glassesId}/dispute`, {
    version: 1,
    note: 'I think the voucher covers a second pair. Could you ask the optician?',
  });

  const swimmingId = await addExpense(alex, buildTerms('Swimming term', 4800, 'activities', miaId, 3));
  await sam.api.call('POST', `/expenses/${swimmingId}/dispute`, {
    version: 1,
    note: 'We get the sibling discount.',
  });
  await alex.api.call('PATCH', `/expenses/${swimmingId}`, { amountMinor: 4000 });
  await sam.api.call('POST', `/expenses/${swimmingId}/accept`, { version: 2 });

  const receiptPhotoId = await addPhoto(alex, { kind: 'receipt' }, await renderReceipt());
  await addAcceptedExpense(alex, sam, {
    ...buildTerms('School shoes', 4500, 'clothing', leoId, 1),
    receiptPhotoId,
  });
  await addExpense(sam, buildTerms('Museum trip', 1800, 'school', leoId, 0));
}
