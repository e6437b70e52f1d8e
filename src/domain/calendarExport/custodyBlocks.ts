import { addDays, listDates, type CalendarDate, type DateRange } from '../calendarDate';
import { groupBy, sortBy } from '../collections';
import { getCustodyOwner } from '../custody/getCustodyOwner';
import { getHandoverDetails } from '../custody/handovers';
import type { Schedule } from '../custody/types';
import type { WallTime } from '../familyTime';

/** How far a stay is followed past each end of a range. A longer one, as in sole custody, is cut there. */
const MARGIN_DAY_COUNT = 62;

interface Stay {
  parentId: string;
  start: WallTime;
  end: WallTime;
  location: string;
}

/** Consecutive nights with one parent, from handover to handover. */
export type CustodyBlock = Stay & { childIds: string[] };

function listStays(schedule: Schedule, childId: string, range: DateRange): Stay[] {
  const searchRange = {
    from: addDays(range.from, -MARGIN_DAY_COUNT),
    to: addDays(range.to, MARGIN_DAY_COUNT),
  };
  const dates = listDates(searchRange);
  const owners = dates.map((date) => getCustodyOwner(schedule, childId, date));
  const changes = dates
    .map((date, index) => ({ date, parentId: owners[index] }))
    .filter(({ parentId }, index) => parentId !== owners[index - 1]);

  return changes.flatMap(({ date, parentId }, index) => {
    const endDate: CalendarDate = changes[index + 1]?.date ?? addDays(searchRange.to, 1);
    if (!parentId || date > range.to || endDate <= range.from) return [];
    const { time, location } = getHandoverDetails(schedule, childId, date);
    const end = { date: endDate, time: getHandoverDetails(schedule, childId, endDate).time };
    return [{ parentId, start: { date, time }, end, location }];
  });
}

/**
 * The stays that have a night in `range`, earliest first. Each is whole, because a block that ended with the range would
 * read as a handover. Children with the same stay share a block.
 */
export function listCustodyBlocks(schedule: Schedule, childIds: string[], range: DateRange): CustodyBlock[] {
  const stays = childIds.flatMap((childId) =>
    listStays(schedule, childId, range).map((stay) => ({ childId, stay })),
  );
  const blocks = [...groupBy(stays, ({ stay }) => JSON.stringify(stay)).values()].map((group) => ({
    ...group[0].stay,
    childIds: group.map(({ childId }) => childId),
  }));
  return sortBy(blocks, ({ start }) => start.date + start.time);
}
