import type { RetentionRules } from './types';

/** How far back the server's snapshot holds events and finished reminders. */
export const EVENT_WINDOW_DAY_COUNT = 62;

const getWindowStart = (nowMs: number): string =>
  new Date(nowMs - EVENT_WINDOW_DAY_COUNT * 86_400_000).toISOString();

export const eventRetention: RetentionRules = {
  events: (events, nowMs) => {
    const windowStart = getWindowStart(nowMs);
    return events.filter(({ start, end }) => (end ?? start) >= windowStart);
  },
  reminders: (reminders, nowMs) => {
    const windowStart = getWindowStart(nowMs);
    return reminders.filter(({ done, dueAt }) => !done || dueAt >= windowStart);
  },
};
