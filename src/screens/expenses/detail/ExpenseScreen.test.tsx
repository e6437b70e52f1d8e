import { screen } from '@testing-library/react-native';
import { buildMessage } from '../../../../test/eventFactories';
import { buildExpense, paidBySam } from '../../../../test/expenseFactories';
import { NOW } from '../../../../test/factories';
import { fill, press, renderApp } from '../../../../test/renderApp';

const hasButton = (name) => screen.queryAllByRole('button', { name }).length > 0;

async function openExpense(fields = {}, responders = {}) {
  const app = await renderApp({
    records: { expenses: [buildExpense({ id: 'trip', ...fields })] },
    responders,
  });
  await press(/^Expenses/, 'tab');
  await press(/^School trip/);
  return app;
}

describe('Expense', () => {
  it('spells out what a revision changed', async () => {
    const previous = buildExpense();
    const current = { ...previous, amountMinor: 6000, receiptPhotoId: 'receipt' };
    const records = [{ id: 1, actorId: 'B', action: 'revised', previous, current, createdAt: NOW }];
    await openExpense({}, { 'GET /activity': () => ({ data: { records, nextCursor: null } }) });
    expect(screen.getByText('Revised by Sam')).toBeOnTheScreen();
    expect(screen.getByText(/Amount: £80.00 → £60.00\s+Receipt added/)).toBeOnTheScreen();
  });

  it('lets the other parent accept a disputed expense', async () => {
    await openExpense({ ...paidBySam, status: 'disputed', disputeNote: 'Too much' });
    expect([hasButton('Accept School trip'), hasButton('Revise')]).toEqual([true, false]);
  });

  it('offers no change to an accepted expense', async () => {
    await openExpense({ status: 'accepted' });
    expect([hasButton('Revise'), hasButton('Withdraw'), hasButton('Add again')]).toEqual([
      false,
      false,
      true,
    ]);
  });

  it('sends only what a revision changed', async () => {
    const { findRequest } = await openExpense();
    await press('Revise');
    await fill('Your share (%)', '60');
    await press('Send revision');
    expect(findRequest('PATCH /expenses/trip').body).toEqual({
      splitPayerPct: 60,
      updatedAt: expect.any(String),
    });
  });

  it('sends no revision of a pending expense that changes nothing', async () => {
    const { findRequest } = await openExpense();
    await press('Revise');
    await press('Send revision');
    expect(findRequest('PATCH /expenses/trip')).toBeUndefined();
  });

  it('says when a disputed expense was sent again unchanged', async () => {
    const expense = buildExpense();
    const records = [
      { id: 1, actorId: 'A', action: 'revised', previous: expense, current: expense, createdAt: NOW },
    ];
    await openExpense({}, { 'GET /activity': () => ({ data: { records, nextCursor: null } }) });
    expect(screen.getByText(/^Sent again without changes/)).toBeOnTheScreen();
  });

  it('opens the thread with its card on the draft', async () => {
    await openExpense();
    await press('Discuss');
    expect(hasButton('Attached expense: School trip')).toBe(true);
  });

  it('withdraws after a confirmation', async () => {
    const { findRequest } = await openExpense();
    await press('Withdraw');
    await press('Withdraw expense');
    expect(findRequest('POST /expenses/trip/withdraw')).toBeDefined();
  });

  it("adds again with today's date and without the receipt", async () => {
    const { findRequest } = await openExpense({ childId: 'mia', receiptPhotoId: 'receipt' });
    await press('Add again');
    await press('Save expense');
    expect(findRequest('POST /expenses').body).toMatchObject({
      id: expect.not.stringMatching('trip'),
      amountMinor: 8000,
      childId: 'mia',
      date: '2027-01-09',
      receiptPhotoId: null,
    });
  });

  it('opens the receipt at full size', async () => {
    await openExpense({ receiptPhotoId: 'receipt' });
    await press(/^Receipt/);
    expect(screen.getByLabelText('Receipt for School trip')).toBeOnTheScreen();
  });
});

describe('An expense that is older than the cache', () => {
  const respondWithExpense = () => ({
    data: buildExpense({ id: 'old', status: 'settled', date: '2019-03-01' }),
  });

  async function openFromMessage(respond?) {
    const messages = [buildMessage({ attachment: { type: 'expense', refId: 'old', title: 'School trip' } })];
    const app = await renderApp({ records: { messages }, responders: { 'GET /expenses/old': respond } });
    await press(/^Messages/, 'tab');
    await press('Attached expense: School trip');
    return app;
  }

  it('is fetched from the server', async () => {
    await openFromMessage(respondWithExpense);
    expect(screen.getByLabelText('Sam’s share, 50%, £40.00')).toBeOnTheScreen();
  });

  it('is reported as unavailable when the server has none', async () => {
    await openFromMessage(() => ({ status: 404, data: { code: 'not_found' } }));
    expect(screen.getByText('This expense isn’t available.')).toBeOnTheScreen();
  });

  it('loads on retry after a failure', async () => {
    const { responders } = await openFromMessage();
    responders['GET /expenses/old'] = respondWithExpense;
    await press('Try again');
    expect(screen.getByLabelText('Sam’s share, 50%, £40.00')).toBeOnTheScreen();
  });
});
