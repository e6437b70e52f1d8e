import { getWindowStart } from './getWindowStart';
import type { RetentionRules } from './types';

/** How far back the server's snapshot holds events and finished reminders. */
export const EVENT_WINDOW_DAY_COUNT = 62;

export const eventRetention: RetentionRules = {
  events: (events, nowMs) => {
    const windowStart = getWindowStart(nowMs, EVENT_WINDOW_DAY_COUNT);
    return events.filter(({ start, end }) => (end ?? start) >= windowStart);
  },
  reminders: (reminders, nowMs) => {
    const windowStart = getWindowStart(nowMs, EVENT_WINDOW_DAY_COUNT);
    return reminders.filter(({ done, dueAt }) => !done || dueAt >= windowStart);
  },
};
