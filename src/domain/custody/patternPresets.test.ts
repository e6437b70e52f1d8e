import { createRange, listDates } from '../calendarDate';
import { getPatternOwner } from './getPatternOwner';
import { buildPatternDefinition, getContinuingChoices, getPatternShare } from './patternPresets';

const defaults = {
  startDate: '2027-01-04',
  customLetters: '',
  weekendNightCount: 2,
  weekendOrdinals: [1, 3, 5],
  midweekWeekday: null,
};
const build = (choices) => buildPatternDefinition({ ...defaults, ...choices }, 'A', 'B');

it.each([
  [{ type: '3-4-4-3' }, 'AAABBBBAAAABBB'],
  [{ type: '4-3' }, 'AAAABBB'],
  [{ type: 'alt_weekends' }, 'AAAABBAAAAAAAA'],
  [{ type: 'alt_weekends', weekendNightCount: 3, midweekWeekday: 3 }, 'AABABBBAABAAAA'],
  [{ type: 'alt_weekends', startDate: '2027-01-08' }, 'BBAAAAAAAAAAAA'],
  [{ type: 'alt_weekends', startDate: '2027-01-09' }, 'AAAAAABBAAAAAA'],
  [{ type: 'monthly_weekends', midweekWeekday: 4 }, 'AAABAAA'],
])('builds %j as %s', (choices, letters) => {
  expect(build(choices).sequence.join('')).toBe(letters);
});

// 24 weekends a year and 4.2 fifth ones, of 2 nights each, are 15.4 % of the nights.
it.each(['2027-01-04', '2027-01-11', '2028-06-05'])(
  'gives 15 % to 1st, 3rd and 5th weekends from %s',
  (startDate) => {
    expect(getPatternShare(build({ type: 'monthly_weekends', startDate }), 'B')).toBe(15);
  },
);

it.each([
  { type: '2-2-5-5' },
  { type: 'custom', customLetters: 'BBABAAABB' },
  { type: 'alt_weekends', weekendNightCount: 3, midweekWeekday: 3 },
  { type: 'alt_weekends', startDate: '2027-01-09' },
  { type: 'alt_weekends', startDate: '2027-01-08', midweekWeekday: 1 },
  { type: 'monthly_weekends', weekendOrdinals: [2, 4], midweekWeekday: 4 },
])('continues %j with the same nights', (choices) => {
  const getOtherId = (id) => (id === 'A' ? 'B' : 'A');
  const listOwners = (pattern) =>
    listDates(createRange('2027-06-16', 90)).map((date) => getPatternOwner(pattern, date));
  const original = { ...build(choices), type: choices.type };
  const { firstParentId, ...continuing } = getContinuingChoices(original, '2027-06-16', getOtherId);
  expect(
    listOwners(
      buildPatternDefinition({ ...defaults, ...continuing }, firstParentId, getOtherId(firstParentId)),
    ),
  ).toEqual(listOwners(original));
});
