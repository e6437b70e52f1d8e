import type { CalendarDate } from '../calendarDate';
import { getCustodyOwner } from './getCustodyOwner';
import type { Schedule } from './types';

export interface NightCounts {
  byParentId: Record<string, number>;
  /** The nights that have an owner. It equals the sum of `byParentId`. */
  scheduledCount: number;
}

export function countNights(schedule: Schedule, childId: string, dates: CalendarDate[]): NightCounts {
  const counts: NightCounts = { byParentId: {}, scheduledCount: 0 };
  for (const date of dates) {
    const parentId = getCustodyOwner(schedule, childId, date);
    if (!parentId) continue;
    counts.byParentId[parentId] = (counts.byParentId[parentId] ?? 0) + 1;
    counts.scheduledCount++;
  }
  return counts;
}
