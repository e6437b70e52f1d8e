import { useMemo } from 'react';
import type { Child } from '../api/types';
import {
  buildPackingLists,
  getPackingList,
  type PackingList,
  type PackingLists,
  type Transition,
} from '../domain/child/packingLists';
import { listTodayRoutines, type RoutineProgress } from '../domain/child/routines';
import { usePeople, useRecords, useSchedule } from './useFamily';
import { useNow } from './useFamilyTime';

export function usePackingLists(childId: string): PackingLists {
  const schedule = useSchedule();
  const items = useRecords('packingItems');
  return useMemo(() => buildPackingLists(schedule, items, childId), [schedule, items, childId]);
}

/** For each child to whom `findTransition` gives a transition, that transition's list. */
export function useTransitionLists(
  findTransition: (childId: string) => Transition | null,
): { child: Child; list: PackingList }[] {
  const schedule = useSchedule();
  const items = useRecords('packingItems');
  const { children } = usePeople();
  const entries = useMemo(
    () => children.map((child) => ({ child, lists: buildPackingLists(schedule, items, child.id) })),
    [schedule, items, children],
  );
  return entries.flatMap(({ child, lists }) => {
    const transition = findTransition(child.id);
    return transition ? [{ child, list: getPackingList(lists, child.id, transition) }] : [];
  });
}

export function useTodayRoutines(childIds: string[]): RoutineProgress[] {
  const cards = useRecords('routineCards').filter(({ childId }) => childIds.includes(childId));
  return listTodayRoutines(cards, useRecords('routineCompletions'), useNow());
}
