import { addAcceptedExpense } from '../../server/dev/expenseFactories';
import { renderReceipt } from '../../server/dev/seed/illustrations/receipt';
import { fillExpense } from '../support/expenseSteps';
import { pickFiles } from '../support/photoSteps';
import type { Scene } from './scene';

export const expenseScenes: Scene[] = [
  {
    name: 'expenses',
    async run({ phone, capture }) {
      await phone.openTab('Expenses');
      await capture('open');
      await phone.press('Settle all');
      await capture('settle');
      await phone.press('Close');
      await phone.press('Dispute Museum trip');
      await phone.press('Send dispute');
      await capture('dispute');
      await phone.press('Close');
      await phone.press(/^School shoes, /);
      await capture('detail');
      await phone.press(/^Receipt/);
      await capture('receipt');
      await phone.press('Close');
      await phone.press('Back');
      await phone.press(/^Spare glasses, /);
      await capture('disputed');
      await phone.press('Back');
      await phone.press(/^Swimming term, /);
      await phone.getText('Added by you').scrollIntoViewIfNeeded();
      await capture('history');
      await phone.press('Back');
      await phone.choose('Settled');
      await capture('settled');
      await phone.press(/^Settlement history/);
      await capture('settlements');
      await phone.press('Back');
      await phone.press('Spending');
      await capture('spending');
      await phone.setServerDown(true);
      await phone.press('Previous month');
      await capture('spending-error');
    },
  },
  {
    name: 'expenses-currencies',
    user: 'newFamily',
    async run({ phone, family: { alex, sam }, capture }) {
      await sam.api.call('POST', '/settlements', { expenseIds: [await addAcceptedExpense(alex, sam)] });
      const [settlement] = (await alex.api.call('GET', '/settlements')).records;
      await alex.api.call('POST', `/settlements/${settlement.id}/not-received`);
      await addAcceptedExpense(sam, alex, {
        description: 'Winter coat',
        amountMinor: 5499,
        category: 'clothing',
      });
      await addAcceptedExpense(sam, alex, {
        description: 'Ski school',
        amountMinor: 24_000,
        currency: 'EUR',
      });
      await phone.openTab('Expenses');
      await phone.getText('3 accepted').waitFor();
      await capture('open');
      await phone.press('Settle all');
      await capture('settle');
      await phone.press('Close');
      await phone.press(/^Settlement history/);
      await capture('not-received');
    },
  },
  {
    name: 'expenses-first',
    user: 'empty',
    async run({ phone, capture }) {
      await phone.openTab('Expenses');
      await capture('empty');
      await fillExpense(phone, '', '12.345');
      await phone.press('Save expense');
      await capture('form-errors');
      await phone.press(/^Currency,/);
      await capture('currency');
      await phone.press('Close');
      await phone.fill('Amount', '999,999.99');
      await phone.fill(
        'Description',
        'Residential orchestra course in the Lake District, with the coach and all meals',
      );
      await pickFiles(phone, { 'receipt.jpg': await renderReceipt() });
      await phone.getButton('Save expense').scrollIntoViewIfNeeded();
      await capture('form');
      await phone.setServerDown(true);
      await phone.press('Save expense');
      await capture('offline');
      await phone.press(/^Residential/);
      await capture('offline-detail');
    },
  },
];
