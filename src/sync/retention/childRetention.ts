import { getWindowStart } from './getWindowStart';
import type { RetentionRules } from './types';

function keepRecentDates<TRecord>(
  getDate: (record: TRecord) => string,
  dayCount: number,
): (records: TRecord[], nowMs: number) => TRecord[] {
  return (records, nowMs) => {
    const firstDate = getWindowStart(nowMs, dayCount).slice(0, 10);
    return records.filter((record) => getDate(record) >= firstDate);
  };
}

/** The same windows as the server's snapshot. */
export const childRetention: RetentionRules = {
  packingItems: keepRecentDates(({ transitionDate }) => transitionDate, 100),
  routineCompletions: keepRecentDates(({ date }) => date, 2),
  moods: keepRecentDates(({ date }) => date, 32),
};
