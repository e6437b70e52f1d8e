import { buildHolidayRule, buildOverride, buildPattern, buildSchedule } from '../../../test/factories';
import { getCustodyStatus } from './custodyStatus';
import { getHandover } from './handovers';

// A has the week of 4 January, and B the week of 11 January.
const patterns = [buildPattern('2027-01-04')];
const getStatus = (date, time, records = {}) =>
  getCustodyStatus(buildSchedule({ patterns, ...records }), 'mia', { date, time });

describe('getCustodyStatus', () => {
  it('counts sleeps in calendar days', () => {
    expect(getStatus('2027-01-08', '23:59').sleepCount).toBe(3);
  });

  it('names both parents before the handover', () => {
    expect(getStatus('2027-01-11', '17:59')).toMatchObject({
      currentParentId: 'A',
      tonightParentId: 'B',
      sleepCount: 0,
    });
  });

  it('switches at the handover time', () => {
    expect(getStatus('2027-01-11', '18:00')).toMatchObject({
      currentParentId: 'B',
      tonightParentId: 'B',
      sleepCount: 7,
    });
  });

  it.each([
    ['04:59', 'A'],
    ['05:00', 'B'],
  ])('takes tonight at %s on a handover day to be with %s', (time, parentId) => {
    expect(getStatus('2027-01-11', time).tonightParentId).toBe(parentId);
  });

  it('has no next handover when one parent has every night', () => {
    expect(
      getStatus('2027-01-09', '09:00', { patterns: [buildPattern('2027-01-04', 'AAAAAAA')] }).nextHandover,
    ).toBeNull();
  });
});

describe('getHandover', () => {
  const getTime = (date, records) => getHandover(buildSchedule({ patterns, ...records }), 'mia', date).time;

  it("uses the pattern's time for that weekday", () => {
    expect(
      getTime('2027-01-11', {
        patterns: [
          buildPattern('2027-01-04', undefined, { weekdayHandoverTimes: [{ weekday: 1, time: '08:30' }] }),
        ],
      }),
    ).toBe('08:30');
  });

  it("uses an override's start time on its first day", () => {
    expect(
      getTime('2027-01-06', {
        overrides: [buildOverride('2027-01-06', '2027-01-07', 'B', { startTime: '15:15', endTime: '09:00' })],
      }),
    ).toBe('15:15');
  });

  it("uses a holiday's end time on the day after its last night", () => {
    const rule = buildHolidayRule({
      anchor: { type: 'fixed_date', month: 1, day: 5 },
      nightCount: 2,
      endTime: '12:00',
    });
    expect(getTime('2027-01-07', { holidayRules: [rule] })).toBe('12:00');
  });

  it("prefers an override's location to the pattern's", () => {
    const schedule = buildSchedule({
      patterns: [buildPattern('2027-01-04', undefined, { handoverLocation: 'School' })],
      overrides: [buildOverride('2027-01-06', '2027-01-07', 'B', { handoverLocation: 'Station' })],
    });
    expect(['2027-01-06', '2027-01-11'].map((date) => getHandover(schedule, 'mia', date).location)).toEqual([
      'Station',
      'School',
    ]);
  });
});
