import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addChild, agreePattern, buildPattern, createFamily, createSoleParent } from '../dev/factories.js';
import { DAY_MS, getDateFromToday, setUpServer } from './support/testServer.js';

const server = setUpServer();
const getDate = (dayCount) => getDateFromToday(server, dayCount);
const buildOverride = (family, fields = {}) => ({
  id: randomUUID(),
  childIds: [family.miaId],
  from: getDate(3),
  to: getDate(4),
  parentId: family.sam.id,
  ...fields,
});

function buildRule(family, fields = {}) {
  const parents = { evenYearParentId: family.alex.id, oddYearParentId: family.sam.id };
  return {
    id: randomUUID(),
    name: 'Easter',
    childIds: [family.miaId],
    anchor: { type: 'easter' },
    offsetDays: 0,
    nightCount: 2,
    startDate: '2020-01-01',
    ...parents,
    ...fields,
  };
}

/** Sam proposes an override. */
async function proposeOverride(fields = {}) {
  const family = await createFamily(server.url);
  const path = `/overrides/${await family.sam.api.create('/overrides', buildOverride(family, fields))}`;
  return { ...family, path, getStatus: async () => (await family.alex.api.call('GET', path)).status };
}

describe('the proposal flow', () => {
  it('ignores a status in the body', async () => {
    expect(await (await proposeOverride({ status: 'accepted' })).getStatus()).toBe('proposed');
  });

  it.each([
    ['alex', 'accept', 'accepted'],
    ['alex', 'decline', 'declined'],
    ['sam', 'withdraw', 'withdrawn'],
  ])('lets %s %s', async (name, command, status) => {
    const proposal = await proposeOverride();
    await proposal[name].api.call('POST', `${proposal.path}/${command}`);
    expect(await proposal.getStatus()).toBe(status);
  });

  it.each([
    ['sam', 'accept', 'own_proposal'],
    ['sam', 'decline', 'own_proposal'],
    ['alex', 'withdraw', 'not_proposer'],
  ])('does not let %s %s', async (name, command, code) => {
    const proposal = await proposeOverride();
    expect(await proposal[name].api.request('POST', `${proposal.path}/${command}`)).toMatchObject({
      status: 403,
      body: { code },
    });
  });

  it('applies one of a simultaneous acceptance and withdrawal', async () => {
    const { alex, sam, path } = await proposeOverride();
    const responses = await Promise.all([
      alex.api.request('POST', `${path}/accept`),
      sam.api.request('POST', `${path}/withdraw`),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('notifies the other parent without the note', async () => {
    const { alex } = await proposeOverride({ note: 'Wedding' });
    const listPushes = () => server.pushSender.sends.filter(({ parentId }) => parentId === alex.id);
    await expect.poll(listPushes).toEqual([
      {
        parentId: alex.id,
        title: 'Schedule change proposed',
        body: expect.not.stringContaining('Wedding'),
      },
    ]);
  });

  it('applies at once with one parent', async () => {
    const alex = await createSoleParent(server.url);
    const id = await alex.api.create('/overrides', {
      childIds: [await addChild(alex)],
      from: getDate(-3),
      to: getDate(-2),
      parentId: alex.coParentId,
    });
    expect((await alex.api.call('GET', `/overrides/${id}`)).status).toBe('accepted');
  });

  it('rejects an acceptance after the last night', async () => {
    const { alex, path } = await proposeOverride();
    await server.advanceClock(6 * DAY_MS);
    expect((await alex.api.request('POST', `${path}/accept`)).body.code).toBe('proposal_expired');
  });

  it('rejects an acceptance after replyBy', async () => {
    const { alex, path } = await proposeOverride({ replyBy: getDate(0) });
    await server.advanceClock(DAY_MS + 3_600_000);
    expect((await alex.api.request('POST', `${path}/accept`)).body.code).toBe('proposal_expired');
  });

  it('records who decided, with the earlier status', async () => {
    const { alex, sam, path } = await proposeOverride();
    await alex.api.call('POST', `${path}/decline`);
    const { records } = await sam.api.call('GET', '/activity?recordTypes=overrides');
    expect(records[0]).toMatchObject({
      actorId: alex.id,
      action: 'declined',
      previous: { status: 'proposed' },
    });
  });
});

describe('POST /overrides', () => {
  it.each([
    [{ from: '2090-02-30' }, 'from', 'invalid_value'],
    [{ from: '2090-01-02', to: '2090-01-01' }, 'to', 'end_before_start'],
    [{ from: '2090-01-01', to: '2091-01-02' }, 'to', 'range_too_long'],
    [{ from: '2020-01-01', to: '2020-01-02' }, 'to', 'date_in_past'],
    [{ childIds: [] }, 'childIds', 'too_small'],
    [{ childIds: [randomUUID()] }, 'childIds', 'unknown_child'],
    [{ parentId: randomUUID() }, 'parentId', 'unknown_parent'],
    [{ startTime: '24:00' }, 'startTime', 'invalid_value'],
  ])('rejects %j', async (fields, field, code) => {
    const family = await createFamily(server.url);
    const response = await family.sam.api.request('POST', '/overrides', buildOverride(family, fields));
    expect(response).toEqual({ status: 422, body: { code, field, message: expect.stringContaining(field) } });
  });
});

describe('effectiveFrom', () => {
  const getPattern = (parent, id) => parent.api.call('GET', `/patterns/${id}`);

  it("is the start date of the children's first pattern", async () => {
    const family = await createFamily(server.url);
    expect((await getPattern(family.alex, await agreePattern(family, '2020-01-06'))).effectiveFrom).toBe(
      '2020-01-06',
    );
  });

  it('is the day after acceptance for a later pattern that starts in the past', async () => {
    const family = await createFamily(server.url);
    await agreePattern(family, '2020-01-06');
    expect((await getPattern(family.alex, await agreePattern(family, '2021-01-04'))).effectiveFrom).toBe(
      getDate(1),
    );
  });

  it('is the start date until a second parent has joined', async () => {
    const alex = await createSoleParent(server.url);
    const childIds = [await addChild(alex)];
    await alex.api.create('/patterns', buildPattern(alex, childIds, '2020-01-06'));
    expect(
      (await getPattern(alex, await alex.api.create('/patterns', buildPattern(alex, childIds, '2021-01-04'))))
        .effectiveFrom,
    ).toBe('2021-01-04');
  });

  it("does not reach into a sibling's past when a new child is included", async () => {
    const family = await createFamily(server.url);
    await agreePattern(family, '2020-01-06');
    const avaId = await addChild(family.alex, { name: 'Ava' });
    const id = await agreePattern(family, '2021-01-04', undefined, { childIds: [family.miaId, avaId] });
    expect(await getPattern(family.alex, id)).toMatchObject({
      effectiveFrom: getDate(1),
      firstPatternChildIds: [avaId],
    });
  });
});

describe('grouped proposals', () => {
  const listStatuses = async (family, path) =>
    (await family.alex.api.call('GET', path)).records.map(({ status }) => status);

  async function proposeExchange(secondFields = {}) {
    const family = await createFamily(server.url);
    const overrides = [
      buildOverride(family),
      buildOverride(family, {
        from: getDate(20),
        to: getDate(21),
        parentId: family.alex.id,
        ...secondFields,
      }),
    ];
    return { family, overrides, response: await family.sam.api.request('POST', '/exchanges', { overrides }) };
  }

  it('accepts both halves of an exchange through either id', async () => {
    const { family, overrides } = await proposeExchange();
    await family.alex.api.call('POST', `/overrides/${overrides[1].id}/accept`);
    expect(await listStatuses(family, '/overrides')).toEqual(['accepted', 'accepted']);
  });

  it('accepts neither half once one has expired', async () => {
    const { family, overrides } = await proposeExchange();
    await server.advanceClock(10 * DAY_MS);
    await family.alex.api.request('POST', `/overrides/${overrides[1].id}/accept`);
    expect(await listStatuses(family, '/overrides')).toEqual(['proposed', 'proposed']);
  });

  it('rejects halves that share a night', async () => {
    expect((await proposeExchange({ from: getDate(4) })).response.body.code).toBe('ranges_overlap');
  });

  it('puts holiday rules in effect together, from the day after acceptance', async () => {
    const family = await createFamily(server.url);
    const rules = [buildRule(family), buildRule(family)];
    await family.sam.api.call('POST', '/holiday-rules', { rules });
    await family.alex.api.call('POST', `/holiday-rules/${rules[0].id}/accept`);
    const { records } = await family.alex.api.call('GET', '/holiday-rules');
    expect(records.map(({ effectiveFrom }) => effectiveFrom)).toEqual([getDate(1), getDate(1)]);
  });

  it('needs acceptance to end a holiday rule', async () => {
    const family = await createFamily(server.url);
    const rule = buildRule(family);
    await family.sam.api.call('POST', '/holiday-rules', { rules: [rule] });
    await family.alex.api.call('POST', `/holiday-rules/${rule.id}/accept`);
    const endId = await family.alex.api.create(`/holiday-rules/${rule.id}/end`, { startDate: getDate(0) });
    expect(await family.sam.api.call('GET', `/holiday-rules/${endId}`)).toMatchObject({
      endsRuleId: rule.id,
      status: 'proposed',
      effectiveFrom: null,
    });
  });

  it('rejects an anchor on 30 February', async () => {
    const family = await createFamily(server.url);
    const rules = [buildRule(family, { anchor: { type: 'fixed_date', month: 2, day: 30 } })];
    expect((await family.sam.api.request('POST', '/holiday-rules', { rules })).body.field).toBe(
      'rules.0.anchor.day',
    );
  });
});
