import { createStore, type StoreApi } from 'zustand/vanilla';
import { applyMutations, type Mutation, type QueuedMutation } from './mutation';
import type { Records } from './records';

export interface Cursor {
  revision: number;
  syncEpoch: string;
}

/** What a pull leaves behind. It is cached as a whole. */
export interface ServerState {
  confirmed: Records;
  /** Null until the first snapshot. */
  cursor: Cursor | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** The latest server time seen, in epoch milliseconds. */
  lastServerTimeMs: number;
  utcOffsetMinutes: number;
}

export interface SyncState extends ServerState {
  queue: QueuedMutation[];
  refusals: Mutation[];
  /** `queue` applied over `confirmed`: what screens show. */
  records: Records;
  /** The ids of the records that `queue` touches. */
  waitingIds: ReadonlySet<string>;
  /** False after a pull failed, until one succeeds. */
  isOnline: boolean;
}

export const emptyServerState: ServerState = {
  confirmed: {},
  cursor: null,
  clockOffsetMs: 0,
  lastServerTimeMs: 0,
  utcOffsetMinutes: 0,
};

export interface SyncStore extends Pick<StoreApi<SyncState>, 'getState' | 'getInitialState' | 'subscribe'> {
  /** The only way to change the state. It keeps `records` and `waitingIds` derived. */
  update(changes: Partial<Omit<SyncState, 'records' | 'waitingIds'>>): void;
}

export function createSyncStore(familyId: string): SyncStore {
  const store = createStore<SyncState>(() => ({
    ...emptyServerState,
    queue: [],
    refusals: [],
    records: {},
    waitingIds: new Set(),
    isOnline: true,
  }));

  function update(changes: Partial<SyncState>): void {
    const previous = store.getState();
    const { confirmed, queue } = { ...previous, ...changes };
    if (confirmed === previous.confirmed && queue === previous.queue) return store.setState(changes);
    const waitingIds = new Set(queue.flatMap(({ effects }) => effects.map(({ id }) => id)));
    store.setState({ ...changes, records: applyMutations(confirmed, queue, familyId), waitingIds });
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    update,
  };
}
