import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ApiClient } from '../dev/apiClient.js';
import { addCoParent, agreePattern, createFamily, createSoleParent } from '../dev/factories.js';
import { dumpTables } from './support/dumpTables.js';
import { getDateFromToday, HOUR_MS, setUpServer } from './support/testServer.js';
import { openSocket } from './support/testSocket.js';

const server = setUpServer();
const getDate = (dayCount) => getDateFromToday(server, dayCount);
const listRecords = async (parent, path) => (await parent.api.call('GET', path)).records;
const leave = (parent) => parent.api.call('POST', '/family/leave');
const proposeNights = (family, from, to) =>
  family.sam.api.create('/overrides', { childIds: [family.miaId], from, to, parentId: family.sam.id });

function addExpense(payer) {
  return payer.api.create('/expenses', {
    description: 'Shoes',
    amountMinor: 8000,
    currency: 'GBP',
    category: 'clothing',
    childId: null,
    date: getDate(0),
    splitPayerPct: 50,
  });
}

describe('leaving', () => {
  it("closes the parent's socket", async () => {
    const { sam } = await createFamily(server.url);
    const { socket } = await openSocket(sam.api);
    await leave(sam);
    await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
  });

  it('withdraws open proposals', async () => {
    const family = await createFamily(server.url);
    await proposeNights(family, getDate(3), getDate(4));
    await leave(family.sam);
    expect(await listRecords(family.alex, '/overrides')).toMatchObject([{ status: 'withdrawn' }]);
  });

  it('revokes the devices that the parent paired', async () => {
    const { sam, miaId } = await createFamily(server.url);
    const { code } = await sam.api.call('POST', '/pairing-codes', { childId: miaId });
    const { token } = await new ApiClient(server.url).call('POST', '/auth/pair', { code });
    await leave(sam);
    expect((await new ApiClient(server.url, token).request('GET', '/sync')).body.code).toBe('access_revoked');
  });

  it('erases the family when the last parent leaves', async () => {
    const { id, alex, sam } = await createFamily(server.url);
    await leave(sam);
    await leave(alex);
    expect((await dumpTables(server)).filter((row) => row.includes(id))).toEqual([]);
  });

  it('gives the same account its messages back when it is invited again', async () => {
    const { alex, sam } = await createFamily(server.url);
    await sam.api.create('/messages', { body: 'See you at 6.' });
    await leave(sam);
    await sam.api.call('POST', '/invites/redeem', {
      code: (await alex.api.call('POST', '/invites')).code,
      displayName: 'Sam',
    });
    expect(await listRecords(sam, '/messages')).toMatchObject([{ authorId: sam.id }]);
  });
});

describe('a different account joining after a parent left', () => {
  async function replaceSam(family) {
    await leave(family.sam);
    return addCoParent(family.alex);
  }

  it.each(['/messages', '/expenses', '/activity'])('sees nothing earlier in %s', async (path) => {
    const family = await createFamily(server.url);
    await family.alex.api.create('/messages', { body: 'See you at 6.' });
    await addExpense(family.alex);
    expect(await listRecords(await replaceSam(family), path)).toEqual([]);
  });

  it("ends the former parent's overrides from tomorrow", async () => {
    const family = await createFamily(server.url);
    for (const [from, to] of [
      [-2, 3],
      [10, 11],
    ])
      await family.alex.api.call(
        'POST',
        `/overrides/${await proposeNights(family, getDate(from), getDate(to))}/accept`,
      );
    await replaceSam(family);
    expect(await listRecords(family.alex, '/overrides')).toMatchObject([
      { status: 'withdrawn' },
      { status: 'accepted', to: getDate(0) },
    ]);
  });

  async function agreeHolidayRule({ alex, sam, miaId }) {
    const rule = {
      id: randomUUID(),
      name: 'Easter',
      childIds: [miaId],
      anchor: { type: 'easter' },
      offsetDays: 0,
      nightCount: 2,
      evenYearParentId: alex.id,
      oddYearParentId: sam.id,
      startDate: getDate(0),
    };
    await sam.api.call('POST', '/holiday-rules', { rules: [rule] });
    await alex.api.call('POST', `/holiday-rules/${rule.id}/accept`);
    return rule.id;
  }

  it("ends the former parent's holiday rules from tomorrow", async () => {
    const family = await createFamily(server.url);
    const ruleId = await agreeHolidayRule(family);
    await replaceSam(family);
    expect((await listRecords(family.alex, '/holiday-rules'))[0]).toMatchObject({
      endsRuleId: ruleId,
      status: 'accepted',
      effectiveFrom: getDate(1),
    });
  });

  it("brings forward a holiday rule's end that was agreed for a later date", async () => {
    const family = await createFamily(server.url);
    const ruleId = await agreeHolidayRule(family);
    const endId = await family.sam.api.create(`/holiday-rules/${ruleId}/end`, { startDate: getDate(700) });
    await family.alex.api.call('POST', `/holiday-rules/${endId}/accept`);
    await replaceSam(family);
    expect((await listRecords(family.alex, '/holiday-rules'))[0]).toMatchObject({
      endsRuleId: ruleId,
      effectiveFrom: getDate(1),
    });
  });
});

describe('undoing a join', () => {
  const undoJoin = (parent) => parent.api.request('POST', '/family/undo-join');

  it('restores the placeholder', async () => {
    const { alex, sam } = await createFamily(server.url);
    await undoJoin(alex);
    expect(await alex.api.call('GET', `/parents/${sam.id}`)).toMatchObject({
      status: 'placeholder',
      displayName: 'Co-parent',
      nameForChildren: 'Co-parent',
    });
  });

  it("ends the account's access", async () => {
    const { alex, sam } = await createFamily(server.url);
    await undoJoin(alex);
    expect((await sam.api.request('GET', '/sync')).body.code).toBe('access_revoked');
  });

  it("voids the account's accepted proposal", async () => {
    const family = await createFamily(server.url);
    await family.alex.api.call(
      'POST',
      `/overrides/${await proposeNights(family, getDate(3), getDate(4))}/accept`,
    );
    await undoJoin(family.alex);
    expect(await listRecords(family.alex, '/overrides')).toEqual([]);
  });

  it('reopens a pattern that the account accepted', async () => {
    const family = await createFamily(server.url);
    await agreePattern(family, getDate(0));
    await undoJoin(family.alex);
    expect(await listRecords(family.alex, '/patterns')).toMatchObject([
      { status: 'proposed', effectiveFrom: null },
    ]);
  });

  it('leaves the real co-parent no debt that the account accepted', async () => {
    const { alex, sam } = await createFamily(server.url);
    await sam.api.call('POST', `/expenses/${await addExpense(alex)}/accept`, { version: 1 });
    await undoJoin(alex);
    expect(await listRecords(await addCoParent(alex), '/expenses')).toMatchObject([{ status: 'pending' }]);
  });

  it("attributes none of the account's messages to the real co-parent", async () => {
    const { alex, sam } = await createFamily(server.url);
    await sam.api.create('/messages', { body: 'Who is this?' });
    await undoJoin(alex);
    expect(await listRecords(await addCoParent(alex), '/messages')).toEqual([]);
  });

  it("gives the real co-parent none of the account's shared reminders", async () => {
    const { alex, sam } = await createFamily(server.url);
    await sam.api.create('/reminders', { text: 'Pay me', shared: true, dueAt: '2090-01-01T09:00:00Z' });
    await undoJoin(alex);
    expect(await listRecords(await addCoParent(alex), '/reminders')).toEqual([]);
  });

  it('is refused to the parent who joined', async () => {
    expect((await undoJoin((await createFamily(server.url)).sam)).body.code).toBe('undo_not_available');
  });

  it('is refused after 24 hours, also when the account left and came back', async () => {
    const alex = await createSoleParent(server.url);
    const sam = await addCoParent(alex);
    await server.advanceClock(24 * HOUR_MS);
    await leave(sam);
    await sam.api.call('POST', '/invites/redeem', {
      code: (await alex.api.call('POST', '/invites')).code,
      displayName: 'Sam',
    });
    expect((await undoJoin(alex)).body.code).toBe('undo_not_available');
  });
});
