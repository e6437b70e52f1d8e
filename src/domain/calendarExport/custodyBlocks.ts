import { addDays, listDates, type CalendarDate, type DateRange } from '../calendarDate';
import { groupBy, sortBy } from '../collections';
import { getCustodyOwner } from '../custody/getCustodyOwner';
import { getHandoverDetails } from '../custody/handovers';
import type { Schedule } from '../custody/types';
import type { WallTime } from '../familyTime';

interface Stay {
  parentId: string;
  start: WallTime;
  end: WallTime;
  location: string;
}

/** Consecutive nights with one parent, from handover to handover. */
export type CustodyBlock = Stay & { childIds: string[] };

function listStays(schedule: Schedule, childId: string, range: DateRange): Stay[] {
  const dates = listDates(range);
  const owners = dates.map((date) => getCustodyOwner(schedule, childId, date));
  const changes = dates
    .map((date, index) => ({ date, parentId: owners[index] }))
    .filter(({ parentId }, index) => parentId !== owners[index - 1]);

  return changes.flatMap(({ date, parentId }, index) => {
    if (!parentId) return [];
    const endDate: CalendarDate = changes[index + 1]?.date ?? addDays(range.to, 1);
    const { time, location } = getHandoverDetails(schedule, childId, date);
    const end = { date: endDate, time: getHandoverDetails(schedule, childId, endDate).time };
    return [{ parentId, start: { date, time }, end, location }];
  });
}

/** The nights of `range`, earliest first. Children with the same stay share a block, and `range` cuts a longer stay short. */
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
