import { buildHolidayRule, buildOverride, buildPattern, buildSchedule } from '../../../test/factories';
import custodyCases from '../../../test/fixtures/custodyCases.json';
import { createRange, getWeekday, getYearRange, listDates } from '../calendarDate';
import { getCustodyOwner } from './getCustodyOwner';

function getOwners(schedule, firstDate, nightCount, childId = 'mia') {
  return listDates(createRange(firstDate, nightCount))
    .map((date) => getCustodyOwner(schedule, childId, date) ?? '-')
    .join('');
}

const allWithA = buildPattern('2015-01-05', 'AAAAAAA');
const later = { decidedAt: '2026-06-01T00:00:00.000Z' };

it("runs in the project's time zone", () => {
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(globalThis.deviceTimeZone);
});

// The expected nights come from an independent resolver, parallelparent/custody-schedule-spec.
it.each(custodyCases)(
  'resolves $name',
  ({ startDate, sequence, overrides, holidayRules, firstDate, expected }) => {
    const schedule = buildSchedule({
      patterns: [buildPattern(startDate, sequence)],
      overrides: overrides.map(({ from, to, parentId }) => buildOverride(from, to, parentId)),
      holidayRules: holidayRules.map(buildHolidayRule),
    });
    expect(getOwners(schedule, firstDate, expected.length)).toBe(expected);
  },
);

describe('patterns', () => {
  it('gives null before the start date', () => {
    expect(getOwners(buildSchedule({ patterns: [buildPattern('2027-01-04')] }), '2027-01-02', 3)).toBe('--A');
  });

  it('gives null for a child that no pattern names', () => {
    expect(getOwners(buildSchedule({ patterns: [allWithA] }), '2027-01-04', 1, 'ava')).toBe('-');
  });

  it('applies a later pattern from effectiveFrom, counted from its startDate', () => {
    const replacement = buildPattern('2027-01-04', 'BBBBBAB', { ...later, effectiveFrom: '2027-01-07' });
    expect(getOwners(buildSchedule({ patterns: [replacement, allWithA] }), '2027-01-04', 7)).toBe('AAABBAB');
  });

  it('applies from startDate for a child whose first pattern it is', () => {
    const pattern = buildPattern('2027-01-04', 'BBBBBBB', {
      effectiveFrom: '2027-01-07',
      firstPatternChildIds: ['mia'],
    });
    expect(getOwners(buildSchedule({ patterns: [pattern] }), '2027-01-03', 3)).toBe('-BB');
  });

  it('prefers the latest decision to an earlier one that starts later', () => {
    const patterns = [buildPattern('2027-02-01', 'AAAAAAA'), buildPattern('2027-01-04', 'BBBBBBB', later)];
    expect(getOwners(buildSchedule({ patterns }), '2027-02-01', 1)).toBe('B');
  });
});

describe('precedence', () => {
  it.each(['proposed', 'declined', 'withdrawn'])('ignores a %s override', (status) => {
    const overrides = [buildOverride('2027-01-04', '2027-01-04', 'B', { status })];
    expect(getOwners(buildSchedule({ patterns: [allWithA], overrides }), '2027-01-04', 1)).toBe('A');
  });

  it('prefers the latest of overlapping overrides', () => {
    const overrides = [
      buildOverride('2027-01-05', '2027-01-05', 'A', later),
      buildOverride('2027-01-04', '2027-01-06', 'B'),
    ];
    expect(getOwners(buildSchedule({ overrides }), '2027-01-04', 3)).toBe('BAB');
  });

  it('prefers an override to a holiday that was agreed later', () => {
    const schedule = buildSchedule({
      overrides: [buildOverride('2027-12-25', '2027-12-25', 'A')],
      holidayRules: [buildHolidayRule(later)],
    });
    expect(getOwners(schedule, '2027-12-25', 1)).toBe('A');
  });

  it('prefers the shorter of holidays that were agreed together', () => {
    const winterBreak = buildHolidayRule({ offsetDays: -1, nightCount: 3 });
    const birthday = buildHolidayRule({ oddYearParentId: 'A' });
    expect(getOwners(buildSchedule({ holidayRules: [winterBreak, birthday] }), '2027-12-24', 3)).toBe('BAB');
  });

  it('covers an override across New Year', () => {
    expect(
      getOwners(
        buildSchedule({ overrides: [buildOverride('2026-12-31', '2027-01-01', 'B')] }),
        '2026-12-30',
        4,
      ),
    ).toBe('-BB-');
  });
});

describe('holiday rules', () => {
  it("gives nights before a January anchor to the anchor year's parent", () => {
    const rule = buildHolidayRule({
      anchor: { type: 'fixed_date', month: 1, day: 1 },
      offsetDays: -1,
      nightCount: 2,
    });
    expect(getOwners(buildSchedule({ holidayRules: [rule] }), '2026-12-31', 2)).toBe('BB');
  });

  it('decides no night before effectiveFrom', () => {
    const rule = buildHolidayRule({ nightCount: 3, effectiveFrom: '2027-12-26' });
    expect(getOwners(buildSchedule({ holidayRules: [rule] }), '2027-12-25', 3)).toBe('-BB');
  });

  it('decides no night from its agreed end', () => {
    const rule = buildHolidayRule({ nightCount: 3 });
    const end = buildHolidayRule({ ...later, endsRuleId: rule.id, effectiveFrom: '2027-12-27' });
    expect(getOwners(buildSchedule({ holidayRules: [rule, end] }), '2027-12-25', 3)).toBe('BB-');
  });
});

describe('monthly weekends', () => {
  const schedule = buildSchedule({
    patterns: [{ ...allWithA, monthlyWeekends: { parentId: 'B', ordinals: [1, 3, 5], nightCount: 2 } }],
  });

  it.each(['2016-09-30', '2020-01-31', '2025-01-31'])(
    'follows the fifth weekend of %s with a first weekend',
    (friday) => {
      expect(getOwners(schedule, friday, 16)).toBe('BBAAAAABBAAAAAAA');
    },
  );

  it('gives 29 Fridays of 2027 to the weekend parent', () => {
    const fridays = listDates(getYearRange(2027)).filter((date) => getWeekday(date) === 5);
    expect(fridays.filter((date) => getCustodyOwner(schedule, 'mia', date) === 'B')).toHaveLength(29);
  });

  it('does not count a Saturday the 1st as a first weekend', () => {
    const firstOnly = buildSchedule({
      patterns: [{ ...allWithA, monthlyWeekends: { parentId: 'B', ordinals: [1], nightCount: 3 } }],
    });
    expect(getOwners(firstOnly, '2027-04-30', 11)).toBe('AAAAAAABBBA');
  });
});
