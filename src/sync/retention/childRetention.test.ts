import { buildCompletion, buildMood, buildPackingItem } from '../../../test/childFactories';
import { NOW } from '../../../test/factories';
import { childRetention } from './childRetention';

it.each([
  ['moods', (date) => buildMood({ date }), '2026-12-08', '2026-12-07'],
  ['routineCompletions', (date) => buildCompletion('step', { date }), '2027-01-07', '2027-01-06'],
  ['packingItems', (date) => buildPackingItem('Coat', { transitionDate: date }), '2026-10-01', '2026-09-30'],
])('keeps %s from the first day of the window', (type, buildDated, firstDate, earlierDate) => {
  const kept = buildDated(firstDate);
  expect(childRetention[type]([kept, buildDated(earlierDate)], Date.parse(NOW))).toEqual([kept]);
});
