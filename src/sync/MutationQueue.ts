import { ApiError, createUnreachableError } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import type { RequestBody, WriteOperationId } from '../api/types';
import { findDependants, type Mutation, type MutationRequest, type QueuedMutation } from './mutation';
import { loadQueue, removeMutations, saveMutations } from './queueStorage';
import { Mutex } from './scheduling';
import type { ScopedStorage } from './scopedStorage';
import type { SyncStore } from './syncState';

interface Dependencies {
  api: ApiClient;
  storage: ScopedStorage;
  store: SyncStore;
  createId(): string;
  getNow(): number;
}

/** The user's edits from the moment they are made until a pull contains them. */
export class MutationQueue {
  private readonly additions = new Mutex();
  private nextSequenceNumber = 0;

  constructor(private readonly dependencies: Dependencies) {}

  private get queue(): QueuedMutation[] {
    return this.dependencies.store.getState().queue;
  }

  async load(): Promise<void> {
    const mutations = await loadQueue(this.dependencies.storage);
    this.nextSequenceNumber = (mutations.at(-1)?.sequenceNumber ?? -1) + 1;
    this.dependencies.store.update({
      queue: mutations.filter(({ refusalCode }) => !refusalCode),
      refusals: mutations.filter(({ refusalCode }) => refusalCode),
    });
  }

  /** Persists the mutation and only then shows it. */
  add(request: MutationRequest): Promise<void> {
    const { storage, store, createId } = this.dependencies;
    return this.additions.run(async () => {
      const mutation = {
        ...request,
        id: createId(),
        sequenceNumber: this.nextSequenceNumber++,
        updatedAt: this.createTimestamp(),
      };
      await saveMutations(storage, [mutation]);
      store.update({ queue: [...this.queue, mutation] });
    });
  }

  /** Sends the oldest unacknowledged mutation. Returns false if there is none, and throws if it must be retried. */
  async sendNext(): Promise<boolean> {
    const { api, store } = this.dependencies;
    const mutation = this.queue.find(({ revision }) => revision === undefined);
    if (!mutation) return false;

    const { id, operationId, params, updatedAt } = mutation;
    try {
      const body = { ...mutation.body, updatedAt } as RequestBody<WriteOperationId>;
      const { revision, serverTime } = await api.call(operationId, { params, body, idempotencyKey: id });
      if (typeof revision !== 'number')
        throw createUnreachableError(`${operationId}: the response has no revision`);
      store.update({ lastServerTimeMs: Math.max(store.getState().lastServerTimeMs, Date.parse(serverTime)) });
      this.updateMutation(id, { revision });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.status !== null && error.status >= 500)
        this.updateMutation(id, { serverErrorCount: (mutation.serverErrorCount ?? 0) + 1 });
      if (!error.isRefusal) throw error;
      await this.refuse(mutation, error.code);
    }
    return true;
  }

  /** Drops a mutation that the server keeps failing on. */
  async discard(id: string): Promise<void> {
    const mutation = this.queue.find((candidate) => candidate.id === id);
    if (!mutation) return;
    await this.refuse(mutation, 'discarded');
    await this.dismissRefusal(id);
  }

  async dismissRefusal(id: string): Promise<void> {
    const { storage, store } = this.dependencies;
    const { refusals } = store.getState();
    store.update({ refusals: refusals.filter((refusal) => refusal.id !== id) });
    await removeMutations(
      storage,
      refusals.filter((refusal) => refusal.id === id),
    );
  }

  /** Later than every edit of this device, queued or already stored, whatever its clock says. */
  private createTimestamp(): string {
    const { store, getNow } = this.dependencies;
    const lastQueued = this.queue.at(-1);
    const floorMs = Math.max(
      store.getState().lastServerTimeMs,
      lastQueued ? Date.parse(lastQueued.updatedAt) : 0,
    );
    return new Date(Math.max(getNow(), floorMs + 1)).toISOString();
  }

  private updateMutation(id: string, fields: Partial<QueuedMutation>): void {
    this.dependencies.store.update({
      queue: this.queue.map((mutation) => (mutation.id === id ? { ...mutation, ...fields } : mutation)),
    });
  }

  private async refuse(mutation: Mutation, refusalCode: string): Promise<void> {
    const { storage, store } = this.dependencies;
    const laterMutations = this.queue.filter(
      ({ sequenceNumber }) => sequenceNumber > mutation.sequenceNumber,
    );
    const dependants = findDependants(mutation, laterMutations, store.getState().confirmed);
    const refused = [
      { ...mutation, refusalCode },
      ...dependants.map((dependant) => ({ ...dependant, refusalCode: 'dependency_refused' })),
    ];
    await saveMutations(storage, refused);
    store.update({
      queue: this.queue.filter(({ id }) => !refused.some((refusal) => refusal.id === id)),
      refusals: [...store.getState().refusals, ...refused],
    });
  }
}
