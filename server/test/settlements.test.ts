import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { cloneRecord } from '../dev/cloneRecord.js';
import { addAcceptedExpense, addExpense } from '../dev/expenseFactories.js';
import { createFamily, type TestFamily, type TestParent } from '../dev/factories.js';
import { replaceCoParent } from './support/replaceCoParent.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();
let family: TestFamily;
let alex: TestParent;
let sam: TestParent;

beforeEach(async () => {
  family = await createFamily(server.url);
  ({ alex, sam } = family);
});

const settle = (parent, expenseIds, headers = {}) =>
  parent.api.request('POST', '/settlements', { expenseIds }, headers);
const listSettlements = async (parent = alex) => (await parent.api.call('GET', '/settlements')).records;
const listAccepted = async () => (await alex.api.call('GET', '/expenses?status=accepted')).records;

describe('POST /settlements', () => {
  it('records who settled, and the net amount of each currency', async () => {
    await settle(sam, [
      await addAcceptedExpense(alex, sam, { amountMinor: 8000 }),
      await addAcceptedExpense(sam, alex, { amountMinor: 3000 }),
      await addAcceptedExpense(sam, alex, { amountMinor: 1001, currency: 'JPY' }),
    ]);
    expect(
      (await listSettlements()).sort((first, second) => first.currency.localeCompare(second.currency)),
    ).toMatchObject([
      {
        currency: 'GBP',
        amountMinor: 2500,
        creditorId: alex.id,
        debtorId: sam.id,
        settledBy: sam.id,
        expenseCount: 2,
      },
      {
        currency: 'JPY',
        amountMinor: 501,
        creditorId: sam.id,
        debtorId: alex.id,
        settledBy: sam.id,
        expenseCount: 1,
      },
    ]);
  });

  it('pays exactly the balance and leaves no accepted expense, for any expenses', async () => {
    const expenseArbitrary = fc.record({
      isPaidByAlex: fc.boolean(),
      amountMinor: fc.integer({ min: 1, max: 100_000_000 }),
      splitPayerPct: fc.integer({ min: 0, max: 100 }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(expenseArbitrary, { minLength: 1, maxLength: 5 }), async (inputs) => {
        for (const { isPaidByAlex, ...fields } of inputs)
          await (isPaidByAlex
            ? addAcceptedExpense(alex, sam, fields)
            : addAcceptedExpense(sam, alex, fields));
        const accepted = await listAccepted();
        const owedToAlex = accepted.reduce(
          (sum, { payerId, owedMinor }) => sum + (payerId === alex.id ? owedMinor : -owedMinor),
          0,
        );
        await settle(
          alex,
          accepted.map(({ id }) => id),
        );
        const [{ creditorId, amountMinor }] = await listSettlements();
        expect(owedToAlex - (creditorId === alex.id ? amountMinor : -amountMinor)).toBe(0);
        expect(await listAccepted()).toEqual([]);
      }),
      { numRuns: 15 },
    );
  });

  it('settles once for two simultaneous requests', async () => {
    const expenseIds = [await addAcceptedExpense(alex, sam)];
    const responses = await Promise.all([settle(alex, expenseIds), settle(sam, expenseIds)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await listSettlements()).toHaveLength(1);
  });

  it('answers a repeated request as it answered the first', async () => {
    const expenseIds = [await addAcceptedExpense(alex, sam)];
    const headers = { 'Idempotency-Key': randomUUID() };
    const firstResponse = await settle(alex, expenseIds, headers);
    expect(await settle(alex, expenseIds, headers)).toEqual(firstResponse);
  });

  it('settles nothing when an expense was accepted in between', async () => {
    const shownIds = [await addAcceptedExpense(alex, sam)];
    await addAcceptedExpense(alex, sam);
    expect(await settle(alex, shownIds)).toMatchObject({ status: 409, body: { code: 'balance_changed' } });
    expect(await listAccepted()).toHaveLength(2);
  });

  it('refuses to settle a pending expense', async () => {
    expect((await settle(alex, [await addExpense(alex)])).body.code).toBe('balance_changed');
  });

  it('settles 5,000 expenses in one request', async () => {
    const id = await addAcceptedExpense(alex, sam);
    await cloneRecord(server.context.config.DATABASE_URL, { table: 'expenses', id }, 4999, {});
    const { records } = await alex.api.call('GET', '/sync');
    await settle(
      alex,
      records.expenses.map((expense) => expense.id),
    );
    expect(await listSettlements()).toMatchObject([{ expenseCount: 5000, amountMinor: 20_000_000 }]);
  });

  it("keeps a former co-parent's balance out of the new co-parent's settlement", async () => {
    const formerId = await addAcceptedExpense(alex, sam);
    const newcomer = await replaceCoParent(server, family);
    await settle(alex, [formerId, await addAcceptedExpense(alex, newcomer, { amountMinor: 200 })]);
    expect(await listSettlements(newcomer)).toMatchObject([{ amountMinor: 100, debtorId: newcomer.id }]);
  });
});

describe('POST /settlements/:id/not-received', () => {
  async function addSettlement() {
    await settle(sam, [await addAcceptedExpense(alex, sam)]);
    return (await listSettlements())[0].id;
  }

  it("reopens only that settlement's expenses", async () => {
    await addSettlement();
    await alex.api.call('POST', `/settlements/${await addSettlement()}/not-received`);
    expect(await listAccepted()).toMatchObject([{ owedMinor: 4000, settlementId: null }]);
  });

  it('refuses the debtor', async () => {
    expect(
      (await sam.api.request('POST', `/settlements/${await addSettlement()}/not-received`)).body.code,
    ).toBe('not_creditor');
  });

  it('does not reopen expenses that were settled again', async () => {
    const path = `/settlements/${await addSettlement()}/not-received`;
    await alex.api.call('POST', path);
    await settle(sam, [(await listAccepted())[0].id]);
    await alex.api.call('POST', path);
    expect(await listAccepted()).toEqual([]);
  });
});
