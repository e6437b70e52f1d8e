import { addDays, countDays, type CalendarDate } from '../calendarDate';
import { groupBy } from '../collections';
import type { WallTime } from '../familyTime';
import { getCustodyOwner } from './getCustodyOwner';
import { findNextHandover, getHandoverDetails, type Handover } from './handovers';
import type { Schedule } from './types';

const NIGHT_END_TIME = '05:00';

export interface CustodyStatus {
  /** The date of "tonight". */
  nightDate: CalendarDate;
  tonightParentId: string | null;
  /** Differs from `tonightParentId` before the handover on a transition day. */
  currentParentId: string | null;
  nextHandover: Handover | null;
  /** Calendar days to `nextHandover`; 0 is today. */
  sleepCount: number | null;
}

/** Before 05:00, "tonight" is the night in progress. */
export function getNightDate({ date, time }: WallTime): CalendarDate {
  return time < NIGHT_END_TIME ? addDays(date, -1) : date;
}

/** Who has the child at a moment: the owner of a date has them from its handover time to the next day's. */
export function getOwnerAt(schedule: Schedule, childId: string, { date, time }: WallTime): string | null {
  const isBeforeHandover = time < getHandoverDetails(schedule, childId, date).time;
  return getCustodyOwner(schedule, childId, isBeforeHandover ? addDays(date, -1) : date);
}

export function getCustodyStatus(schedule: Schedule, childId: string, now: WallTime): CustodyStatus {
  const hasHandoverPassed = now.time >= getHandoverDetails(schedule, childId, now.date).time;
  const nightDate = hasHandoverPassed ? now.date : getNightDate(now);
  const nextHandover = findNextHandover(schedule, childId, now);
  return {
    nightDate,
    tonightParentId: getCustodyOwner(schedule, childId, nightDate),
    currentParentId: getOwnerAt(schedule, childId, now),
    nextHandover,
    sleepCount: nextHandover && countDays(now.date, nextHandover.date),
  };
}

export interface Household {
  /** Null for children with no schedule. */
  parentId: string | null;
  childIds: string[];
}

/** The children grouped by where they sleep on `date`, in the order of `childIds`. */
export function listHouseholds(schedule: Schedule, childIds: string[], date: CalendarDate): Household[] {
  const groups = groupBy(childIds, (childId) => getCustodyOwner(schedule, childId, date));
  return [...groups].map(([parentId, groupChildIds]) => ({ parentId, childIds: groupChildIds }));
}
