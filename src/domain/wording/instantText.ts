import { toWallTime } from '../familyTime';
import type { Formatter } from '../formatter';

/** An instant inside a sentence: "9:00 am tomorrow", "9:00 am on Monday". */
export function describeInstant(instant: string, formatter: Formatter): string {
  const wallTime = toWallTime(instant, formatter.zone);
  return `${formatter.formatFamilyTime(wallTime)} ${formatter.formatOnDate(wallTime.date)}`;
}
