import { britishLocale } from '../../../test/factories';
import { Formatter } from '../formatter';
import { describeInstant } from './instantText';

it.each([
  ['Europe/London', '15:00 on Monday'],
  ['Europe/Paris', '15:00 (16:00 your time) on Monday'],
])('on a phone in %s reads %j', (timeZone, expected) => {
  const locale = { ...britishLocale, timeZone, uses24HourClock: true };
  const formatter = new Formatter(locale, { name: 'Europe/London', fallbackOffsetMinutes: 0 }, '2027-01-09');
  expect(describeInstant('2027-01-11T15:00:00.000Z', formatter)).toBe(expected);
});
