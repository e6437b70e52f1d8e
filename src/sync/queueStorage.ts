import type { Mutation, QueuedMutation } from './mutation';
import type { ScopedStorage } from './scopedStorage';

/** The queue holds the only copy of the user's edits: a new version must migrate older entries in `loadQueue`. */
const QUEUE_FORMAT_VERSION = 1;
const KEY_PREFIX = 'queue:';

// One key per mutation, zero-padded so that key order is queue order.
const getKey = ({ sequenceNumber }: Mutation): string =>
  KEY_PREFIX + String(sequenceNumber).padStart(10, '0');

export async function loadQueue(storage: ScopedStorage): Promise<Mutation[]> {
  return (await storage.getAll(KEY_PREFIX)).map(([, text]) => JSON.parse(text).mutation);
}

/** An acknowledgement is not stored: after a restart the mutation is sent again, and its key makes that harmless. */
export function saveMutations(storage: ScopedStorage, mutations: QueuedMutation[]): Promise<void> {
  return storage.set(
    mutations.map((mutation) => [
      getKey(mutation),
      JSON.stringify({
        formatVersion: QUEUE_FORMAT_VERSION,
        mutation: { ...mutation, revision: undefined, serverErrorCount: undefined },
      }),
    ]),
  );
}

export function removeMutations(storage: ScopedStorage, mutations: Mutation[]): Promise<void> {
  return storage.remove(mutations.map(getKey));
}
