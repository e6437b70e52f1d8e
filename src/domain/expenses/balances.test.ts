import * as fc from 'fast-check';
import { buildExpense, paidBySam } from '../../../test/expenseFactories';
import { NOW } from '../../../test/factories';
import { expenseRetention } from '../../sync/retention/expenseRetention';
import { getSignedShare, listBalances } from './balances';
import { listExpenseRows } from './expenseList';
import { getShares, parsePercentage } from './shares';

const amountArbitrary = fc.integer({ min: 1, max: 1_000_000_000 });
const splitArbitrary = fc.integer({ min: 0, max: 100 });
const expensesArbitrary = fc.array(
  fc
    .record({
      amountMinor: amountArbitrary,
      splitPayerPct: splitArbitrary,
      parents: fc.constantFrom({}, paidBySam),
      currency: fc.constantFrom('GBP', 'JPY', 'KWD'),
      date: fc.constantFrom('2019-05-01', '2026-12-31', '2027-01-08'),
      status: fc.constantFrom('pending', 'accepted', 'accepted', 'disputed', 'settled', 'withdrawn'),
    })
    .map(({ parents, ...fields }) =>
      buildExpense({
        ...fields,
        ...parents,
        owedMinor: getShares(fields.amountMinor, fields.splitPayerPct).owedMinor,
      }),
    ),
  { maxLength: 40 },
);

const sumOf = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
const getOwedToAlex = (expenses, currency) =>
  sumOf(
    listBalances(expenses)
      .filter((balance) => balance.currency === currency)
      .map(({ creditorId, amountMinor }) => (creditorId === 'A' ? amountMinor : -amountMinor)),
  );

describe('getShares', () => {
  it('gives two whole, non-negative shares that add up to the amount', () => {
    fc.assert(
      fc.property(amountArbitrary, splitArbitrary, (amountMinor, splitPayerPct) => {
        const shares = Object.values(getShares(amountMinor, splitPayerPct));
        expect(shares.every((share) => Number.isInteger(share) && share >= 0)).toBe(true);
        expect(sumOf(shares)).toBe(amountMinor);
      }),
    );
  });

  it('rounds the owed half of 10.01 up', () => {
    expect(getShares(1001, 50)).toEqual({ payerMinor: 500, owedMinor: 501 });
  });
});

describe('parsePercentage', () => {
  it.each([
    ['0', 0],
    [' 33 % ', 33],
    ['100', 100],
    ['101', undefined],
    ['', undefined],
    ['12.5', undefined],
    ['-1', undefined],
  ])('reads %j as %j', (text, expected) => expect(parsePercentage(text)).toBe(expected));
});

describe('listBalances', () => {
  it('equals the sum of the accepted rows in the Open list', () => {
    fc.assert(
      fc.property(expensesArbitrary, fc.constantFrom('GBP', 'JPY', 'KWD'), (expenses, currency) => {
        const shares = listExpenseRows(expenses, 'open', 'A')
          .flatMap((row) => ('expense' in row ? [row.expense] : []))
          .filter((expense) => expense.status === 'accepted' && expense.currency === currency)
          .map(({ payerId, owedMinor }) => (payerId === 'A' ? owedMinor : -owedMinor));
        expect(getOwedToAlex(expenses, currency)).toBe(sumOf(shares));
      }),
    );
  });

  it('equals the sum of the lines in Settle all', () => {
    fc.assert(
      fc.property(expensesArbitrary, (expenses) => {
        for (const { amountMinor, creditorId, expenses: lines } of listBalances(expenses))
          expect(sumOf(lines.map((line) => getSignedShare(line, creditorId)))).toBe(amountMinor);
      }),
    );
  });

  it('is empty once the listed expenses are settled', () => {
    fc.assert(
      fc.property(expensesArbitrary, (expenses) => {
        const listed = listBalances(expenses).flatMap((balance) => balance.expenses);
        expect(
          listBalances(
            expenses.map((expense) =>
              listed.includes(expense) ? { ...expense, status: 'settled' } : expense,
            ),
          ),
        ).toEqual([]);
      }),
    );
  });

  it('is unchanged by what the cache evicts', () => {
    fc.assert(
      fc.property(expensesArbitrary, (expenses) => {
        expect(listBalances(expenseRetention.expenses(expenses, Date.parse(NOW)))).toEqual(
          listBalances(expenses),
        );
      }),
    );
  });

  it('keeps a former co-parent apart from the current one', () => {
    const expenses = [
      buildExpense({ status: 'accepted' }),
      buildExpense({ status: 'accepted', debtorId: 'C' }),
    ];
    expect(listBalances(expenses).map(({ debtorId, amountMinor }) => [debtorId, amountMinor])).toEqual([
      ['B', 4000],
      ['C', 4000],
    ]);
  });
});

describe('listExpenseRows', () => {
  it('puts what needs an answer before the months, latest month first', () => {
    const expenses = [
      buildExpense({ id: 'december', date: '2026-12-31' }),
      buildExpense({ id: 'question', date: '2026-11-01', ...paidBySam }),
      buildExpense({ id: 'january' }),
    ];
    expect(listExpenseRows(expenses, 'open', 'A').map(({ key }) => key)).toEqual([
      'unanswered',
      'question',
      '2027-01-01',
      'january',
      '2026-12-01',
      'december',
    ]);
  });
});
