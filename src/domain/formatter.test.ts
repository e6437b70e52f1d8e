import { britishLocale } from '../../test/factories';
import { Formatter } from './formatter';

const createFormatter = (locale = {}) =>
  new Formatter(
    { ...britishLocale, ...locale },
    { name: 'Europe/London', fallbackOffsetMinutes: 0 },
    '2027-01-09',
  );
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

it.each([
  ['en-GB', '22–23 Jan'],
  ['en-US', 'Jan 22–23'],
])('shortens a range within one month in %s', (languageTag, text) => {
  expect(createFormatter({ languageTag }).formatDateRange({ from: '2027-01-22', to: '2027-01-23' })).toBe(
    text,
  );
});

it('does not take a numeric month for the last day of a range', () => {
  expect(
    createFormatter({ languageTag: 'ja-JP' }).formatDateRange({ from: '2027-03-02', to: '2027-03-03' }),
  ).toBe('3月2日 – 3月3日');
});

it('shows both years of a range across New Year', () => {
  expect(createFormatter().formatDateRange({ from: '2026-01-09', to: '2027-01-09' })).toBe(
    '9 Jan 2026 – 9 Jan 2027',
  );
});

it('shows the year of a date in another year', () => {
  expect(createFormatter().formatDate('2028-01-22', 'dayMonth')).toBe('22 Jan 2028');
});

it("adds the device's time when it is in another zone", () => {
  const text = createFormatter({ timeZone: 'Pacific/Auckland' }).formatFamilyTime({
    date: '2027-01-11',
    time: '18:00',
  });
  expect(normalizeSpaces(text)).toBe('6:00 pm (Tue 7:00 am your time)');
});

it('keeps Gregorian dates in a locale with another default calendar', () => {
  expect(createFormatter({ languageTag: 'th-TH' }).formatDate('2027-01-22', 'withYear')).toContain('2027');
});

it('follows a 24-hour clock setting', () => {
  expect(createFormatter({ uses24HourClock: true }).formatTime('18:00')).toBe('18:00');
});

it('joins a time to its day period with a no-break space', () => {
  expect(createFormatter().formatTime('18:00')).toBe('6:00\u00A0pm');
});

it('shows the year once for a range within another year', () => {
  expect(createFormatter().formatDateRange({ from: '2029-03-30', to: '2029-04-01' })).toBe(
    '30 Mar – 1 Apr 2029',
  );
});
