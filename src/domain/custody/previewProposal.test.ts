import { array, assert, constant, constantFrom, integer, oneof, property, record, tuple } from 'fast-check';
import {
  buildHolidayRule,
  buildOverride,
  buildPattern,
  buildSchedule,
  proposedBySam,
} from '../../../test/factories';
import { addDays, createRange, listDates } from '../calendarDate';
import { countNights } from './countNights';
import { getCustodyOwner } from './getCustodyOwner';
import { previewSchedule } from './previewProposal';
import { getProposalEffect } from './proposalEffect';
import { getProposalStatus } from './proposals';

const TODAY = '2027-01-09';
const createContext = (records) => ({
  schedule: buildSchedule(records),
  today: TODAY,
  hasSecondParentJoined: true,
});

const parentId = constantFrom('A', 'B');
const date = integer({ min: -400, max: 400 }).map((dayCount) => addDays(TODAY, dayCount));
const month = integer({ min: 1, max: 12 });
const pattern = tuple(date, array(parentId, { minLength: 7, maxLength: 28 })).map(([startDate, letters]) =>
  buildPattern(startDate, letters.join('')),
);
const override = tuple(date, integer({ min: 0, max: 30 }), parentId).map(([from, length, id]) =>
  buildOverride(from, addDays(from, length), id),
);
const holidayRule = record({
  anchor: oneof(
    record({ type: constant('easter') }),
    record({ type: constant('fixed_date'), month, day: integer({ min: 1, max: 29 }) }),
    record({
      type: constant('nth_weekday'),
      month,
      weekday: integer({ min: 0, max: 6 }),
      occurrence: constantFrom(-1, 1, 2, 3, 4),
    }),
  ),
  offsetDays: integer({ min: -30, max: 30 }),
  nightCount: integer({ min: 1, max: 90 }),
  evenYearParentId: parentId,
  oddYearParentId: parentId,
  startDate: date,
}).map(buildHolidayRule);
const records = record({
  patterns: array(pattern, { minLength: 1, maxLength: 3 }),
  overrides: array(override),
  holidayRules: array(holidayRule, { minLength: 1, maxLength: 4 }),
});
const pastDates = listDates(createRange(addDays(TODAY, -500), 501));
const listPastOwners = (schedule) => pastDates.map((night) => getCustodyOwner(schedule, 'mia', night));

describe('properties', () => {
  it.each([
    ['patterns', pattern],
    ['holidayRules', holidayRule],
  ])('changes no night up to the day that a proposal of %s is accepted', (kind, proposedRecord) => {
    assert(
      property(records, proposedRecord, (existing, proposed) => {
        const context = createContext(existing);
        expect(listPastOwners(previewSchedule(context, { kind, records: [proposed] }))).toEqual(
          listPastOwners(context.schedule),
        );
      }),
      { seed: 1 },
    );
  });

  it('changes no night up to the day that the end of a holiday is accepted', () => {
    assert(
      property(records, date, (existing, startDate) => {
        const context = createContext(existing);
        const end = buildHolidayRule({ endsRuleId: existing.holidayRules[0].id, startDate });
        expect(listPastOwners(previewSchedule(context, { kind: 'holidayRules', records: [end] }))).toEqual(
          listPastOwners(context.schedule),
        );
      }),
      { seed: 2 },
    );
  });

  it("adds the parents' nights up to the scheduled nights", () => {
    assert(
      property(records, (existing) => {
        const schedule = buildSchedule(existing);
        const { byParentId } = countNights(schedule, 'mia', pastDates);
        expect((byParentId.A ?? 0) + (byParentId.B ?? 0)).toBe(
          listPastOwners(schedule).filter(Boolean).length,
        );
      }),
      { seed: 3 },
    );
  });
});

describe('previewSchedule', () => {
  it('prefers the previewed override to an agreed one', () => {
    const context = createContext({ overrides: [buildOverride('2027-01-16', '2027-01-16', 'A')] });
    const records = [buildOverride('2027-01-16', '2027-01-16', 'B', proposedBySam)];
    expect(
      getCustodyOwner(previewSchedule(context, { kind: 'overrides', records }), 'mia', '2027-01-16'),
    ).toBe('B');
  });

  it.each([
    ['patterns', buildPattern('2027-01-11', undefined, proposedBySam)],
    ['overrides', buildOverride('2027-01-16', '2027-01-16', 'B', proposedBySam)],
    ['holidayRules', buildHolidayRule(proposedBySam)],
  ])('reads no override of another month for a proposal of %s', (kind, proposed) => {
    const readField = jest.fn(Reflect.get);
    const oldOverride = new Proxy(buildOverride('2020-01-04', '2020-01-05', 'B'), { get: readField });
    const context = createContext({ overrides: [oldOverride] });
    getCustodyOwner(context.schedule, 'mia', TODAY);
    readField.mockClear();
    getProposalEffect(context, { kind, records: [proposed] });
    expect(readField).not.toHaveBeenCalled();
  });
});

describe('getProposalEffect', () => {
  const patterns = [buildPattern('2027-01-04')];
  const listReplacedIds = (existing, proposal) =>
    getProposalEffect(createContext(existing), proposal).replacedNights.map((night) => night.record.id);

  it('counts only the nights that change hands', () => {
    const proposal = {
      kind: 'overrides',
      records: [buildOverride('2027-01-16', '2027-01-19', 'B', proposedBySam)],
    };
    expect(getProposalEffect(createContext({ patterns }), proposal).nightChanges).toEqual([
      { childIds: ['mia', 'leo'], deltasByParentId: { A: -2, B: 2 } },
    ]);
  });

  it('lists the nights that move when a pattern swaps every week', () => {
    const proposal = { kind: 'patterns', records: [buildPattern('2027-01-11', undefined, proposedBySam)] };
    const { movedDates } = getProposalEffect(createContext({ patterns }), proposal);
    expect([movedDates[0], movedDates.length]).toEqual(['2027-01-11', 731]);
  });

  it('names the holiday that an override replaces', () => {
    const christmas = buildHolidayRule();
    const proposal = {
      kind: 'overrides',
      records: [buildOverride('2027-12-24', '2027-12-26', 'A', proposedBySam)],
    };
    expect(listReplacedIds({ patterns, holidayRules: [christmas] }, proposal)).toEqual([christmas.id]);
  });

  it('names the future pattern that a pattern replaces, and not the current one', () => {
    const futurePattern = buildPattern('2027-09-06', 'AAAABBB', { decidedAt: '2026-12-01T00:00:00.000Z' });
    const proposal = { kind: 'patterns', records: [buildPattern('2027-02-01', 'BBBBAAA', proposedBySam)] };
    expect(listReplacedIds({ patterns: [...patterns, futurePattern] }, proposal)).toEqual([futurePattern.id]);
  });

  it('names an agreed pattern that starts years later', () => {
    const futurePattern = buildPattern('2031-09-01', 'AAAABBB', { decidedAt: '2026-12-01T00:00:00.000Z' });
    const proposal = { kind: 'patterns', records: [buildPattern('2027-02-01', 'BBBBAAA', proposedBySam)] };
    expect(listReplacedIds({ patterns: [...patterns, futurePattern] }, proposal)).toEqual([futurePattern.id]);
  });
});

describe('getProposalStatus', () => {
  const getStatus = (fields, now) =>
    getProposalStatus(
      {
        kind: 'overrides',
        records: [buildOverride('2027-01-08', '2027-01-09', 'B', { ...proposedBySam, ...fields })],
      },
      now,
    );

  it.each([
    ['04:59', 'proposed'],
    ['05:00', 'expired'],
  ])('is, at %s after its last night, %s', (time, status) => {
    expect(getStatus({}, { date: '2027-01-10', time })).toBe(status);
  });

  it('is expired on the day after replyBy', () => {
    expect(getStatus({ replyBy: '2027-01-05' }, { date: '2027-01-06', time: '00:00' })).toBe('expired');
  });
});
