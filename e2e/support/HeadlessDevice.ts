import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '../../src/api/client';
import { ScopedStorage } from '../../src/sync/scopedStorage';
import { SyncEngine } from '../../src/sync/SyncEngine';
import { MemoryStorage } from '../../test/MemoryStorage';

/** The app's real sync engine and API client without screens, on storage that survives `restart`. */
export class HeadlessDevice {
  engine: SyncEngine;
  clockErrorMs = 0;
  private storage: ScopedStorage;
  private readonly memory = new MemoryStorage();

  constructor(
    readonly parent: { id: string; familyId: string; api: { url: string; token: string } },
    private readonly wrapApi: (api: ApiClient) => ApiClient = (api) => api,
  ) {}

  get state() {
    return this.engine.store.getState();
  }

  /** Abandons whatever the engine was doing, as a killed app does, and starts a new one. */
  async restart(baseUrl = this.parent.api.url) {
    this.stop();
    const { familyId, api } = this.parent;
    this.storage = new ScopedStorage(this.memory, '');
    this.engine = new SyncEngine({
      familyId,
      api: this.wrapApi(createApiClient({ baseUrl, token: api.token, familyId })),
      storage: this.storage,
      createId: randomUUID,
      getDeviceTime: () => Date.now() + this.clockErrorMs,
    });
    await this.engine.load();
  }

  stop() {
    this.engine?.stop();
    this.storage?.close();
  }
}

/** A snapshot from the server in the shape of the engine's records. */
export function indexRecords(snapshot: { records: Record<string, { id: string }[]> }) {
  return Object.fromEntries(
    Object.entries(snapshot.records).map(([type, list]) => [
      type,
      Object.fromEntries(list.map((record) => [record.id, record])),
    ]),
  );
}
