import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Family, RecordOf, RecordTypeName } from '../api/types';
import type { Schedule } from '../domain/custody/types';
import type { People } from '../domain/people';
import type { FamilyScope, FamilySession } from '../store/FamilySession';
import { selectFamily, selectPeople, selectRecords, selectSchedule } from '../store/selectors';
import type { SyncState } from '../sync/syncState';

/** A context, not the session store, so that screens keep their family until they unmount. */
export const FamilyContext = createContext<FamilySession | null>(null);

export function useFamilySession(): FamilySession {
  const family = useContext(FamilyContext);
  if (!family) throw new Error('FamilyContext has no provider');
  return family;
}

export function useFamilyScope(): FamilyScope {
  return useFamilySession().scope;
}

/** `select` must return the same value for the same state. */
export function useSyncState<TValue>(select: (state: SyncState) => TValue): TValue {
  return useStore(useFamilyScope().engine.store, select);
}

/** In no particular order, with this device's pending edits applied. */
export function useRecords<TType extends RecordTypeName>(type: TType): RecordOf<TType>[] {
  return useSyncState((state) => selectRecords(state, type));
}

export function useRecord<TType extends RecordTypeName>(
  type: TType,
  id: string | undefined,
): RecordOf<TType> | undefined {
  return useSyncState((state) =>
    id ? (state.records[type]?.[id] as RecordOf<TType> | undefined) : undefined,
  );
}

export function useIsWaiting(recordId: string): boolean {
  return useSyncState((state) => state.waitingIds.has(recordId));
}

export function useFamily(): Family {
  return useSyncState(selectFamily);
}

export function usePeople(): People {
  const { parentId } = useFamilyScope().identity;
  return useSyncState((state) => selectPeople(state, parentId));
}

export function useSchedule(): Schedule {
  return useSyncState(selectSchedule);
}
