import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { pairChildDevice } from '../dev/childFactories.js';
import { addAcceptedExpense, addExpense, buildExpense } from '../dev/expenseFactories.js';
import { createFamily, type TestFamily, type TestParent } from '../dev/factories.js';
import { addPhoto } from '../dev/photoFactories.js';
import { expensesFeature } from '../src/features/expenses/index.js';
import { getOwedMinor } from '../src/features/expenses/money.js';
import { runFamilyWrite } from '../src/sync/familyWrite.js';
import { replaceCoParent } from './support/replaceCoParent.js';
import { getDateFromToday, setUpServer } from './support/testServer.js';
import { openSocket } from './support/testSocket.js';

const server = setUpServer();
let family: TestFamily;
let alex: TestParent;
let sam: TestParent;

beforeEach(async () => {
  family = await createFamily(server.url);
  ({ alex, sam } = family);
});

const getExpense = (id) => alex.api.call('GET', `/expenses/${id}`);
const postExpense = (fields) =>
  alex.api.request('POST', '/expenses', buildExpense({ id: randomUUID(), ...fields }));
const answer = (parent, id, command, body = {}) =>
  parent.api.request('POST', `/expenses/${id}/${command}`, { version: 1, note: 'Too much', ...body });

describe('getOwedMinor', () => {
  it('is the exact share rounded half up', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1e9 }),
        fc.integer({ min: 0, max: 100 }),
        (amountMinor, splitPayerPct) => {
          const expected = (BigInt(amountMinor) * BigInt(100 - splitPayerPct) + 50n) / 100n;
          expect(BigInt(getOwedMinor(amountMinor, splitPayerPct))).toBe(expected);
        },
      ),
    );
  });
});

describe('POST /expenses', () => {
  it('stores 5.01 as the share of 10.01 at the default split', async () => {
    expect(await getExpense(await addExpense(alex, { amountMinor: 1001 }))).toMatchObject({
      splitPayerPct: 50,
      owedMinor: 501,
    });
  });

  it('ignores a payer, status and share in the body', async () => {
    const id = await addExpense(alex, { payerId: sam.id, status: 'accepted', owedMinor: 8000 });
    expect(await getExpense(id)).toMatchObject({
      payerId: alex.id,
      debtorId: sam.id,
      status: 'pending',
      owedMinor: 4000,
    });
  });

  describe.each([
    ['GBP', 100_000_000],
    ['JPY', 1_000_000],
    ['KWD', 1_000_000_000],
  ])('in %s', (currency, maxAmountMinor) => {
    it('admits 1,000,000', async () => {
      expect((await postExpense({ currency, amountMinor: maxAmountMinor })).status).toBe(200);
    });

    it('refuses one minor unit more', async () => {
      expect((await postExpense({ currency, amountMinor: maxAmountMinor + 1 })).body.code).toBe(
        'amount_too_large',
      );
    });
  });

  it.each([
    ['amountMinor', 0],
    ['amountMinor', -5],
    ['amountMinor', 12.5],
    ['amountMinor', 1e30],
    ['currency', 'gbp'],
    ['splitPayerPct', 101],
    ['description', ' '],
    ['category', 'pets'],
    ['date', '2027-02-30'],
    ['childId', '00000000-0000-4000-8000-000000000000'],
  ])('names the field of the invalid %s %j', async (field, value) => {
    expect(await postExpense({ [field]: value })).toMatchObject({ status: 422, body: { field } });
  });

  it('refuses an album photo as the receipt', async () => {
    expect((await postExpense({ receiptPhotoId: await addPhoto(alex) })).body.code).toBe('unknown_receipt');
  });

  it("refuses the other parent's receipt", async () => {
    const receiptPhotoId = await addPhoto(sam, { kind: 'receipt' });
    expect((await postExpense({ receiptPhotoId })).body.code).toBe('unknown_receipt');
  });

  it("refuses the id of the other parent's receipt before it is uploaded", async () => {
    const receiptPhotoId = randomUUID();
    await addExpense(sam, { receiptPhotoId });
    expect((await postExpense({ receiptPhotoId })).body.code).toBe('unknown_receipt');
  });

  it('notifies the other parent without the amount or description', async () => {
    await addExpense(alex);
    await expect
      .poll(() => server.pushSender.sends.filter(({ parentId }) => parentId === sam.id))
      .toEqual([
        { parentId: sam.id, title: 'New expense to review', body: 'Open Twinporch to see the details.' },
      ]);
  });

  it("emits expense.changed on the other parent's socket", async () => {
    const { frames } = await openSocket(sam.api);
    await addExpense(alex);
    await expect.poll(() => frames.map(({ type }) => type)).toContain('expense.changed');
  });
});

describe('answering an expense', () => {
  it.each(['accept', 'dispute'])('refuses to let the payer %s', async (command) => {
    expect((await answer(alex, await addExpense(alex), command)).body.code).toBe('own_expense');
  });

  it('refuses a dispute with a blank note', async () => {
    expect((await answer(sam, await addExpense(alex), 'dispute', { note: ' ' })).body).toMatchObject({
      code: 'required',
      field: 'note',
    });
  });

  it('accepts an expense that was disputed', async () => {
    const id = await addExpense(alex);
    await answer(sam, id, 'dispute');
    await answer(sam, id, 'accept');
    expect(await getExpense(id)).toMatchObject({ status: 'accepted', disputeNote: null });
  });

  it('refuses the acceptance of an expense that was revised meanwhile', async () => {
    const id = await addExpense(alex);
    await alex.api.call('PATCH', `/expenses/${id}`, { amountMinor: 90_000 });
    expect(await answer(sam, id, 'accept')).toMatchObject({ status: 409, body: { code: 'expense_revised' } });
    expect((await getExpense(id)).status).toBe('pending');
  });

  it('admits only one of a simultaneous acceptance and revision', async () => {
    const id = await addExpense(alex);
    const responses = await Promise.all([
      answer(sam, id, 'accept'),
      alex.api.request('PATCH', `/expenses/${id}`, { amountMinor: 90_000 }),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('refuses to accept a withdrawn expense', async () => {
    const id = await addExpense(alex);
    await alex.api.call('POST', `/expenses/${id}/withdraw`);
    expect((await answer(sam, id, 'accept')).body.code).toBe('expense_withdrawn');
  });
});

describe('revising an expense', () => {
  it('returns a disputed expense to pending with a new share', async () => {
    const id = await addExpense(alex, { splitPayerPct: 70, childId: family.miaId });
    await answer(sam, id, 'dispute');
    await alex.api.call('PATCH', `/expenses/${id}`, { amountMinor: 6000 });
    expect(await getExpense(id)).toMatchObject({
      status: 'pending',
      version: 2,
      owedMinor: 1800,
      disputeNote: null,
      childId: family.miaId,
    });
  });

  it('refuses a currency in which the amount exceeds the limit', async () => {
    const id = await addExpense(alex, { amountMinor: 2_000_000 });
    expect((await alex.api.request('PATCH', `/expenses/${id}`, { currency: 'JPY' })).body.code).toBe(
      'amount_too_large',
    );
  });

  it('refuses the parent who did not pay', async () => {
    expect(
      (await sam.api.request('PATCH', `/expenses/${await addExpense(alex)}`, { amountMinor: 1 })).body.code,
    ).toBe('not_payer');
  });

  it('keeps an accepted expense immutable', async () => {
    const id = await addAcceptedExpense(alex, sam);
    const responses = [
      await alex.api.request('PATCH', `/expenses/${id}`, { amountMinor: 1 }),
      await alex.api.request('POST', `/expenses/${id}/withdraw`),
      await answer(sam, id, 'dispute'),
    ];
    expect(responses.map(({ body }) => body.code)).toEqual(Array(3).fill('expense_agreed'));
  });

  it('keeps every step with its earlier values', async () => {
    const id = await addExpense(alex);
    await answer(sam, id, 'dispute');
    await alex.api.call('PATCH', `/expenses/${id}`, { amountMinor: 6000 });
    expect((await sam.api.call('GET', `/activity?recordId=${id}`)).records).toMatchObject([
      {
        action: 'revised',
        actorId: alex.id,
        previous: { amountMinor: 8000 },
        current: { amountMinor: 6000 },
      },
      { action: 'disputed', actorId: sam.id, current: { disputeNote: 'Too much' } },
      { action: 'created', actorId: alex.id },
    ]);
  });
});

describe('reading expenses', () => {
  it('puts every unsettled expense in the snapshot, but only recent settled ones', async () => {
    const [oldDate, today] = [getDateFromToday(server, -400), getDateFromToday(server)];
    const recentId = await addAcceptedExpense(alex, sam, { date: today });
    const expenseIds = [recentId, await addAcceptedExpense(alex, sam, { date: oldDate })];
    await alex.api.call('POST', '/settlements', { expenseIds });
    const unsettledId = await addAcceptedExpense(alex, sam, { date: oldDate });
    const { records } = await alex.api.call('GET', '/sync');
    expect(records.expenses.map(({ id }) => id).sort()).toEqual([recentId, unsettledId].sort());
  });

  it('hides expenses from a child', async () => {
    await addExpense(alex, { childId: family.miaId });
    const tablet = await pairChildDevice(alex, family.miaId);
    expect((await tablet.call('GET', '/sync')).records.expenses).toBeUndefined();
    expect((await tablet.request('GET', '/expenses')).status).toBe(403);
  });

  it('hides earlier expenses from a different account that joins', async () => {
    await addAcceptedExpense(alex, sam);
    const newcomer = await replaceCoParent(server, family);
    expect((await newcomer.api.call('GET', '/expenses')).records).toEqual([]);
    expect((await newcomer.api.call('GET', '/spending?from=2027-01-01&to=2027-12-31')).totals).toEqual([]);
  });

  it('totals the agreed expenses of a period by currency', async () => {
    await addAcceptedExpense(alex, sam, { date: '2019-03-01', amountMinor: 100 });
    await addAcceptedExpense(sam, alex, { date: '2019-03-31', amountMinor: 20 });
    await addAcceptedExpense(alex, sam, { date: '2019-03-15', amountMinor: 500, currency: 'JPY' });
    await addAcceptedExpense(alex, sam, { date: '2019-04-01' });
    await addExpense(alex, { date: '2019-03-15' });
    const { totals } = await alex.api.call('GET', '/spending?from=2019-03-01&to=2019-03-31');
    expect(totals.map(({ currency, amountMinor }) => `${amountMinor} ${currency}`).sort()).toEqual([
      '120 GBP',
      '500 JPY',
    ]);
  });
});

describe('purging', () => {
  const runPurge = (purge, id) =>
    runFamilyWrite(server.context, { familyId: family.id, actorId: null }, (write) => purge(write, id));

  it("keeps a purged parent's expense without its receipt", async () => {
    const id = await addAcceptedExpense(sam, alex, { receiptPhotoId: randomUUID() });
    await runPurge(expensesFeature.purgeParent, sam.id);
    expect(await getExpense(id)).toMatchObject({ status: 'accepted', owedMinor: 4000, receiptPhotoId: null });
  });

  it("keeps a purged child's expense without the child", async () => {
    const id = await addExpense(alex, { childId: family.miaId });
    await runPurge(expensesFeature.purgeChild, family.miaId);
    expect(await getExpense(id)).toMatchObject({ amountMinor: 8000, childId: null });
  });
});
