import type { Family, RecordOf, RecordTypeName } from '../api/types';
import type { Schedule } from '../domain/custody/types';
import type { Zone } from '../domain/familyTime';
import { memoizeByReference, memoizeLast } from '../domain/memoize';
import { People } from '../domain/people';
import type { SyncState } from '../sync/syncState';

// Every selector returns the same object until its inputs change, so components can subscribe to it directly.

const NO_RECORDS = {};
const listValues = memoizeByReference((recordMap: object) => Object.values(recordMap));

export function selectRecords<TType extends RecordTypeName>(
  state: SyncState,
  type: TType,
): RecordOf<TType>[] {
  return listValues(state.records[type] ?? NO_RECORDS);
}

/** Without this device's pending edits. */
export function selectConfirmedRecords<TType extends RecordTypeName>(
  state: SyncState,
  type: TType,
): RecordOf<TType>[] {
  return listValues(state.confirmed[type] ?? NO_RECORDS);
}

/** False until the first snapshot has arrived. The selectors below need it to be true. */
export function selectHasFamily(state: SyncState): boolean {
  return state.cursor !== null;
}

export function selectFamily(state: SyncState): Family {
  return selectRecords(state, 'families')[0] as Family;
}

const createZone = memoizeLast((name: string, fallbackOffsetMinutes: number): Zone => ({
  name,
  fallbackOffsetMinutes,
}));

export function selectZone(state: SyncState): Zone {
  return createZone(selectFamily(state).timezone, state.utcOffsetMinutes);
}

const createPeople = memoizeLast((...values: ConstructorParameters<typeof People>) => new People(...values));

export function selectPeople(state: SyncState, myParentId: string | null): People {
  return createPeople(
    selectFamily(state),
    selectRecords(state, 'parents'),
    selectRecords(state, 'children'),
    myParentId,
  );
}

const createSchedule = memoizeLast(
  (
    patterns: Schedule['patterns'],
    overrides: Schedule['overrides'],
    holidayRules: Schedule['holidayRules'],
  ): Schedule => ({ patterns, overrides, holidayRules }),
);

export function selectSchedule(state: SyncState): Schedule {
  return createSchedule(
    selectRecords(state, 'patterns'),
    selectRecords(state, 'overrides'),
    selectRecords(state, 'holidayRules'),
  );
}
