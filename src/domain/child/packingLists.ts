import type { Schemas } from '../../api/types';
import { addDays, type CalendarDate } from '../calendarDate';
import { groupBy, sortBy } from '../collections';
import { findNextHandover, getHandover, type Handover } from '../custody/handovers';
import type { Schedule } from '../custody/types';
import type { WallTime } from '../familyTime';

export type PackingItem = Schemas['PackingItem'];

export interface Transition {
  date: CalendarDate;
  toParentId: string;
}

export interface PackingEntry {
  item: PackingItem;
  /** The item came with the previous transition, marked "must come back". */
  isReturn: boolean;
  isPacked: boolean;
}

export interface PackingList extends Transition {
  childId: string;
  entries: PackingEntry[];
}

/** One child's non-empty lists, by transition date. */
export type PackingLists = Map<CalendarDate, PackingList>;

const MAX_MOVE_DAY_COUNT = 60;
const END_OF_DAY = '23:59';

/** The nearest handover to the same parent; the later of two equally near. With none, `stored` stays where it is. */
function findCurrentTransition(schedule: Schedule, childId: string, stored: Transition): Transition {
  for (let distance = 0; distance <= MAX_MOVE_DAY_COUNT; distance++) {
    for (const dayCount of [distance, -distance]) {
      const handover = getHandover(schedule, childId, addDays(stored.date, dayCount));
      if (handover?.toParentId === stored.toParentId) return handover;
    }
  }
  return stored;
}

export function buildPackingLists(schedule: Schedule, items: PackingItem[], childId: string): PackingLists {
  const lists: PackingLists = new Map();
  function addEntries({ date, toParentId }: Transition, entries: PackingEntry[]): void {
    const earlierEntries = lists.get(date)?.entries ?? [];
    lists.set(date, { childId, date, toParentId, entries: [...earlierEntries, ...entries] });
  }

  const childItems = sortBy(
    items.filter((item) => item.childId === childId),
    ({ transitionDate, position }) => `${transitionDate}${String(position).padStart(6, '0')}`,
  );
  for (const group of groupBy(childItems, (item) => item.transitionDate + item.toParentId).values()) {
    const [{ transitionDate, toParentId }] = group;
    const transition = findCurrentTransition(schedule, childId, { date: transitionDate, toParentId });
    addEntries(
      transition,
      group.map((item) => ({ item, isReturn: false, isPacked: item.packed })),
    );

    const returnEntries = group
      .filter((item) => item.mustComeBack)
      .map((item) => ({ item, isReturn: true, isPacked: item.packedForReturn }));
    if (returnEntries.length === 0) continue;
    const returnTransition = findNextHandover(schedule, childId, { date: transition.date, time: END_OF_DAY });
    if (returnTransition) addEntries(returnTransition, returnEntries);
  }
  return lists;
}

/** A transition with no items has an empty list. */
export function getPackingList(
  lists: PackingLists,
  childId: string,
  { date, toParentId }: Transition,
): PackingList {
  return { childId, date, toParentId, entries: lists.get(date)?.entries ?? [] };
}

/** The items of the latest earlier list to the same parent or, failing that, to either. */
export function findPreviousItems(lists: PackingLists, { date, toParentId }: Transition): PackingItem[] {
  const earlierLists = sortBy([...lists.values()], (list) => list.date, 'desc').filter(
    (list) => list.date < date && list.entries.some(({ isReturn }) => !isReturn),
  );
  const previous = earlierLists.find((list) => list.toParentId === toParentId) ?? earlierLists[0];
  return previous?.entries.filter(({ isReturn }) => !isReturn).map(({ item }) => item) ?? [];
}

export function listUpcomingHandovers(
  schedule: Schedule,
  childId: string,
  after: WallTime,
  maxCount: number,
): Handover[] {
  const handover = maxCount > 0 ? findNextHandover(schedule, childId, after) : null;
  return handover ? [handover, ...listUpcomingHandovers(schedule, childId, handover, maxCount - 1)] : [];
}

export function isOnList({ entries }: PackingList, text: string): boolean {
  return entries.some(({ item }) => item.text.toLowerCase() === text.trim().toLowerCase());
}

/** "1 of 3 packed", "All packed" or "No list yet". */
export function describePackingProgress(entries: PackingEntry[]): string {
  if (entries.length === 0) return 'No list yet';
  const packedCount = entries.filter(({ isPacked }) => isPacked).length;
  return packedCount === entries.length ? 'All packed' : `${packedCount} of ${entries.length} packed`;
}
