import type { CalendarDate } from '../calendarDate';
import { resolveNight } from './resolveNight';
import type { Schedule } from './types';

/** The id of the parent who has the child on the night of `date`, or null for "No schedule". */
export function getCustodyOwner(schedule: Schedule, childId: string, date: CalendarDate): string | null {
  return resolveNight(schedule, childId, date)?.parentId ?? null;
}
