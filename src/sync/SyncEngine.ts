import { ApiError, createUnreachableError } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import type { RecordOf, RecordTypeName, SyncPage, WriteOperationId } from '../api/types';
import { CacheStorage } from './cacheStorage';
import type { MutationRequest, QueuedMutation } from './mutation';
import { MutationQueue } from './MutationQueue';
import { removeMutations } from './queueStorage';
import { applyPage } from './records';
import { Backoff, coalesceCalls, Mutex } from './scheduling';
import type { ScopedStorage } from './scopedStorage';
import { createSyncStore, type SyncStore } from './syncState';

// Smaller differences are network latency, and would re-render every clock for nothing.
const CLOCK_TOLERANCE_MS = 1000;

interface Dependencies {
  familyId: string;
  api: ApiClient;
  storage: ScopedStorage;
  createId(): string;
  getDeviceTime(): number;
}

/** Keeps one family's records on this device equal to the server's, and delivers this device's edits. */
export class SyncEngine {
  readonly store: SyncStore;
  readonly mutations: MutationQueue;
  private readonly cache: CacheStorage;
  private readonly reads = new Mutex();
  private readonly pullBackoff = new Backoff(() => void this.pull());
  private readonly sendBackoff = new Backoff(() => void this.send());
  private isStopped = false;

  /** Fetches every change. It never rejects: a failure sets `isOnline` and schedules a retry. */
  readonly pull = coalesceCalls(() => this.pullAllPages(), this.reads);
  private readonly send = coalesceCalls(() => this.sendAllMutations());

  constructor(private readonly dependencies: Dependencies) {
    this.store = createSyncStore(dependencies.familyId);
    this.cache = new CacheStorage(dependencies.storage);
    this.mutations = new MutationQueue({ ...dependencies, store: this.store, getNow: () => this.getNow() });
  }

  /** Reads the cache and the queue, without touching the network. */
  async load(): Promise<void> {
    const [serverState] = await Promise.all([this.cache.load(), this.mutations.load()]);
    this.store.update(serverState);
  }

  stop(): void {
    this.isStopped = true;
    this.pullBackoff.reset();
    this.sendBackoff.reset();
  }

  /** The server's time in epoch milliseconds, as far as this device knows it. */
  getNow(): number {
    return this.dependencies.getDeviceTime() + this.store.getState().clockOffsetMs;
  }

  /** Resolves once the edit is persisted and shown. It is sent in the background. */
  async enqueue<TId extends WriteOperationId>(request: MutationRequest<TId>): Promise<void> {
    await this.mutations.add(request as MutationRequest);
    void this.send();
  }

  /** Sends what is queued and fetches what changed. It never rejects. */
  async synchronize(): Promise<void> {
    await Promise.all([this.send(), this.pull()]);
    if (this.store.getState().queue.some(({ revision }) => revision !== undefined)) await this.pull();
  }

  /**
   * Adds records from a list route to the confirmed ones, where later pulls keep them current.
   * It runs between pulls, so the page can never overwrite a newer record or undo a tombstone.
   */
  loadHistory<TType extends RecordTypeName, TPage extends { records: RecordOf<TType>[] }>(
    type: TType,
    fetchPage: () => Promise<TPage>,
  ): Promise<TPage> {
    return this.reads.run(async () => {
      const page = await fetchPage();
      const confirmed = applyPage(this.store.getState().confirmed, {
        isSnapshot: false,
        records: { [type]: page.records },
        tombstones: [],
      });
      this.store.update({ confirmed });
      return page;
    });
  }

  private async sendAllMutations(): Promise<void> {
    try {
      while (!this.isStopped && (await this.mutations.sendNext())) void this.pull();
      this.sendBackoff.reset();
    } catch (error) {
      if (error instanceof ApiError && error.status === null) void this.pull();
      if (!this.isStopped) this.sendBackoff.schedule();
    }
  }

  private async pullAllPages(): Promise<void> {
    let hasMore = true;
    try {
      while (hasMore && !this.isStopped) {
        const { cursor } = this.store.getState();
        const page = await this.dependencies.api.call('pullChanges', {
          query: { since: cursor?.revision, epoch: cursor?.syncEpoch },
        });
        if (typeof page.revision !== 'number')
          throw createUnreachableError('pullChanges: the response has no revision');
        await this.acceptPage(page);
        hasMore = page.hasMore;
      }
      this.pullBackoff.reset();
    } catch (error) {
      if (error instanceof ApiError) this.store.update({ isOnline: false });
      if (!this.isStopped) this.pullBackoff.schedule();
    }
  }

  private async acceptPage(page: SyncPage): Promise<void> {
    const { confirmed, queue, clockOffsetMs, isOnline } = this.store.getState();
    const serverTimeMs = Date.parse(page.serverTime);
    const measuredOffsetMs = serverTimeMs - this.dependencies.getDeviceTime();
    const isIncluded = ({ revision }: QueuedMutation): boolean =>
      revision !== undefined && revision <= page.revision;
    const includedMutations = queue.filter(isIncluded);

    let nextQueue = includedMutations.length > 0 ? queue.filter((mutation) => !isIncluded(mutation)) : queue;
    // After a restore from backup, an acknowledged write may be gone, so it is sent again.
    if (page.isSnapshot) nextQueue = nextQueue.map((mutation) => ({ ...mutation, revision: undefined }));

    this.store.update({
      confirmed: applyPage(confirmed, page),
      cursor: { revision: page.revision, syncEpoch: page.syncEpoch },
      queue: nextQueue,
      clockOffsetMs:
        Math.abs(measuredOffsetMs - clockOffsetMs) > CLOCK_TOLERANCE_MS ? measuredOffsetMs : clockOffsetMs,
      lastServerTimeMs: Math.max(this.store.getState().lastServerTimeMs, serverTimeMs),
      utcOffsetMinutes: page.utcOffsetMinutes,
      isOnline: true,
    });
    if (page.isSnapshot || !isOnline) void this.send();

    await this.cache.save(this.store.getState(), page.isSnapshot);
    await removeMutations(this.dependencies.storage, includedMutations);
  }
}
