import { screen } from '@testing-library/react-native';
import { buildExpense, buildSettlement, paidBySam } from '../../../test/expenseFactories';
import { NOW } from '../../../test/factories';
import { fill, press, renderApp } from '../../../test/renderApp';

const acknowledge = () => ({ data: { revision: 2, serverTime: NOW } });
const accepted = buildExpense({ id: 'trip', status: 'accepted' });
const unanswered = buildExpense({ id: 'museum', description: 'Museum trip', version: 3, ...paidBySam });

async function openExpenses(expenses = [], responders = {}, settlements = []) {
  const app = await renderApp({ records: { expenses, settlements }, responders });
  await press(/^Expenses/, 'tab');
  return app;
}

describe('Expenses', () => {
  it('invites the first expense', async () => {
    await openExpenses();
    expect(screen.getByText('No expenses yet — add the first one')).toBeOnTheScreen();
  });

  it('shows the balance on Home', async () => {
    await renderApp({ records: { expenses: [accepted, unanswered] } });
    expect(screen.getByRole('button', { name: '£40.00, Sam owes you 1 to answer' })).toBeOnTheScreen();
  });

  it('shows one balance for each currency', async () => {
    await openExpenses([
      accepted,
      buildExpense({ status: 'accepted', currency: 'JPY', owedMinor: 501, ...paidBySam }),
    ]);
    expect(screen.getByLabelText('Sam owes Alex £40.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Alex owes Sam JP¥501')).toBeOnTheScreen();
  });

  it('filters by status', async () => {
    await openExpenses([accepted, unanswered]);
    await press('Pending', 'radio');
    expect(screen.queryByText('School trip')).toBeNull();
    expect(screen.getByText('Museum trip')).toBeOnTheScreen();
  });

  it('loads settled expenses that are older than the cache', async () => {
    const records = [buildExpense({ status: 'settled', date: '2019-03-01' })];
    await openExpenses([], { 'GET /expenses': () => ({ data: { records, nextCursor: null } }) });
    await press('Settled', 'radio');
    expect(screen.getByText('March 2019')).toBeOnTheScreen();
  });

  it('accepts the version on screen', async () => {
    const { findRequest } = await openExpenses([unanswered]);
    await press('Accept Museum trip');
    expect(findRequest('POST /expenses/museum/accept').body.version).toBe(3);
  });

  it('leaves the balance alone while an acceptance is queued', async () => {
    await openExpenses([unanswered]);
    await press('Accept Museum trip');
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
    expect(screen.getByLabelText('Nothing owed £0.00')).toBeOnTheScreen();
  });

  it('blocks a dispute with a blank note', async () => {
    const { findRequest } = await openExpenses([unanswered]);
    await press('Dispute Museum trip');
    await fill('Note', '  ');
    await press('Send dispute');
    expect(screen.getByText('Note required')).toBeOnTheScreen();
    expect(findRequest('POST /expenses/museum/dispute')).toBeUndefined();
  });
});

describe('Settle all', () => {
  it('sends the ids that were shown', async () => {
    const { findRequest } = await openExpenses([accepted, unanswered], { 'POST /settlements': acknowledge });
    await press('Settle all');
    await press('Mark as settled');
    expect(findRequest('POST /settlements').body).toEqual({ expenseIds: ['trip'] });
  });

  it('names the payer of a share that reduces the balance', async () => {
    const paidByDebtor = buildExpense({
      status: 'accepted',
      description: 'Coat',
      amountMinor: 2000,
      owedMinor: 1000,
      ...paidBySam,
    });
    await openExpenses([accepted, paidByDebtor]);
    await press('Settle all');
    expect(screen.getByLabelText('Coat, -£10.00')).toHaveTextContent(/Sam paid £20.00/);
  });

  it('says so when the server is unreachable', async () => {
    await openExpenses([accepted]);
    await press('Settle all');
    await press('Mark as settled');
    expect(screen.getByText("Can't connect, try again")).toBeOnTheScreen();
  });
});

describe('Settlement history', () => {
  it('lets the creditor mark a payment as not received', async () => {
    const { findRequest } = await openExpenses([], {}, [buildSettlement({ id: 'payment' })]);
    await press(/^Settlement history/);
    await press('Not received');
    await press('Mark as not received');
    expect(findRequest('POST /settlements/payment/not-received')).toBeDefined();
  });

  it('offers the debtor no such action', async () => {
    await openExpenses([], {}, [buildSettlement({ creditorId: 'B', debtorId: 'A' })]);
    await press(/^Settlement history/);
    expect(screen.getByText('You paid Sam £40.00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Not received' })).toBeNull();
  });
});

describe('Spending', () => {
  const totals = [
    { currency: 'GBP', category: 'school', childId: 'mia', amountMinor: 3000 },
    { currency: 'GBP', category: 'health', childId: 'mia', amountMinor: 1000 },
    { currency: 'EUR', category: 'school', childId: 'leo', amountMinor: 500 },
  ];

  it('totals one currency by category and child', async () => {
    await openExpenses([], { 'GET /spending': () => ({ data: { totals } }) });
    await press('Spending');
    for (const label of ['Total £40.00', 'School, £30.00', 'Mia, £40.00'])
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('asks the server for the chosen year', async () => {
    const respond = jest.fn(() => ({ data: { totals: [] } }));
    await openExpenses([], { 'GET /spending': respond });
    await press('Spending');
    await press('Year', 'radio');
    await press('Previous year');
    expect(respond).toHaveBeenLastCalledWith(
      expect.objectContaining({ query: { from: '2026-01-01', to: '2026-12-31' } }),
    );
  });

  it('offers a retry when the server is unreachable', async () => {
    await openExpenses();
    await press('Spending');
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
