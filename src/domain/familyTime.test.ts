import { toInstant, toWallTime } from './familyTime';

const london = { name: 'Europe/London', fallbackOffsetMinutes: 0 };

it("gives the family's date whatever the device's zone", () => {
  expect(toWallTime('2027-06-30T23:30:00Z', london)).toEqual({ date: '2027-07-01', time: '00:30' });
});

it.each([
  ['summer time', '2027-03-28', '18:00', '2027-03-28T17:00:00.000Z'],
  ['a skipped time', '2027-03-28', '01:30', '2027-03-28T01:30:00.000Z'],
  ['a repeated time', '2027-10-31', '01:30', '2027-10-31T00:30:00.000Z'],
  ['winter time', '2027-10-31', '18:00', '2027-10-31T18:00:00.000Z'],
])('converts %s to an instant', (_name, date, time, instant) => {
  expect(toInstant({ date, time }, london)).toBe(instant);
});

it('uses the fallback offset for a zone that the device rejects', () => {
  expect(toWallTime('2027-01-09T20:00:00Z', { name: 'Asia/Unknown', fallbackOffsetMinutes: 330 })).toEqual({
    date: '2027-01-10',
    time: '01:30',
  });
});
