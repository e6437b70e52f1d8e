import { countTriesLeft, getLockoutRemainingMs } from './pinLockout';

const MINUTE_MS = 60_000;
const START_MS = Date.parse('2027-01-09T09:00:00Z');
const buildAttempts = (wrongTryCount: number) => ({ wrongTryCount, lastWrongTryMs: START_MS });

it.each([
  ['child', 0, 0],
  ['child', 4, 0],
  ['child', 5, 1],
  ['child', 6, 0],
  ['child', 10, 1],
  ['parent', 5, 1],
  ['parent', 10, 5],
  ['parent', 15, 15],
  ['parent', 50, 15],
] as const)('locks the %s PIN after %i wrong tries for %i minutes', (kind, wrongTryCount, minuteCount) => {
  expect(getLockoutRemainingMs(kind, buildAttempts(wrongTryCount), START_MS)).toBe(minuteCount * MINUTE_MS);
});

it('ends a lockout after exactly 1 minute', () => {
  const getRemainingMs = (elapsedMs: number) =>
    getLockoutRemainingMs('child', buildAttempts(5), START_MS + elapsedMs);
  expect([getRemainingMs(MINUTE_MS - 1), getRemainingMs(MINUTE_MS)]).toEqual([1, 0]);
});

it('keeps a lockout through a small clock correction', () => {
  expect(getLockoutRemainingMs('child', buildAttempts(5), START_MS - 2000)).toBeGreaterThan(0);
});

it('gives 5 new tries after a lockout', () => {
  expect([1, 4, 5, 6].map((count) => countTriesLeft(buildAttempts(count)))).toEqual([4, 1, 5, 4]);
});
