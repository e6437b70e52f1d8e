import { DAY_MS } from '../../domain/durations';

/** The ISO 8601 instant `dayCount` days before `nowMs`. */
export function getWindowStart(nowMs: number, dayCount: number): string {
  return new Date(nowMs - dayCount * DAY_MS).toISOString();
}
