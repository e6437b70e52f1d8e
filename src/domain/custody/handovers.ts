import { addDays, getWeekday, type CalendarDate } from '../calendarDate';
import { groupBy, sortBy } from '../collections';
import type { ClockTime, WallTime } from '../familyTime';
import { getCustodyOwner } from './getCustodyOwner';
import { findPattern, resolveNight } from './resolveNight';
import type { Schedule } from './types';

export const DEFAULT_HANDOVER_TIME = '18:00';
const SEARCH_DAY_COUNT = 400;

export interface Handover extends WallTime {
  /** Null on the first night of a schedule. */
  fromParentId: string | null;
  toParentId: string;
  location: string;
}

/** When and where the night of `date` begins: set by an exception that starts or ends there, or else by the pattern. */
export function getHandoverDetails(
  schedule: Schedule,
  childId: string,
  date: CalendarDate,
): { time: ClockTime; location: string } {
  const previousDate = addDays(date, -1);
  const night = resolveNight(schedule, childId, date);
  const previousNight = resolveNight(schedule, childId, previousDate);
  const starting = night && night.kind !== 'patterns' && night.range.from === date ? night.record : undefined;
  const ending =
    previousNight && previousNight.kind !== 'patterns' && previousNight.range.to === previousDate
      ? previousNight.record
      : undefined;
  const pattern = findPattern(schedule, childId, date);
  const weekdayTime = pattern?.weekdayHandoverTimes.find(({ weekday }) => weekday === getWeekday(date))?.time;
  return {
    time:
      starting?.startTime ?? ending?.endTime ?? weekdayTime ?? pattern?.handoverTime ?? DEFAULT_HANDOVER_TIME,
    location: starting?.handoverLocation || ending?.handoverLocation || pattern?.handoverLocation || '',
  };
}

/** The change of owner on `date`, if there is one. */
export function getHandover(schedule: Schedule, childId: string, date: CalendarDate): Handover | null {
  const toParentId = getCustodyOwner(schedule, childId, date);
  const fromParentId = getCustodyOwner(schedule, childId, addDays(date, -1));
  if (!toParentId || toParentId === fromParentId) return null;
  return { date, fromParentId, toParentId, ...getHandoverDetails(schedule, childId, date) };
}

/** The first handover later than `after`, within 400 days. */
export function findNextHandover(schedule: Schedule, childId: string, after: WallTime): Handover | null {
  for (let dayCount = 0; dayCount < SEARCH_DAY_COUNT; dayCount++) {
    const handover = getHandover(schedule, childId, addDays(after.date, dayCount));
    if (handover && (dayCount > 0 || handover.time > after.time)) return handover;
  }
  return null;
}

export type SharedHandover = Handover & { childIds: string[] };

/** Children who move together share one entry. The earliest comes first. */
function mergeHandovers(
  childIds: string[],
  findHandover: (childId: string) => Handover | null,
): SharedHandover[] {
  const entries = childIds.flatMap((childId) => {
    const handover = findHandover(childId);
    return handover ? [{ childId, handover }] : [];
  });
  const groups = groupBy(entries, ({ handover }) => JSON.stringify(handover));
  const handovers = [...groups.values()].map((group) => ({
    ...group[0].handover,
    childIds: group.map(({ childId }) => childId),
  }));
  return sortBy(handovers, ({ date, time }) => date + time);
}

export function listHandovers(schedule: Schedule, childIds: string[], date: CalendarDate): SharedHandover[] {
  return mergeHandovers(childIds, (childId) => getHandover(schedule, childId, date));
}

export function listNextHandovers(schedule: Schedule, childIds: string[], after: WallTime): SharedHandover[] {
  return mergeHandovers(childIds, (childId) => findNextHandover(schedule, childId, after));
}
