import type { KeyValueStorage } from '../services/PlatformServices';

/** The keys under one prefix. After `close`, writes do nothing, so work still in flight cannot undo a wipe. */
export class ScopedStorage {
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  async get(key: string): Promise<string | null> {
    const [entry] = await this.storage.multiGet([this.prefix + key]);
    return entry?.[1] ?? null;
  }

  /** Every entry whose key starts with `keyPrefix`, ordered by key. */
  async getAll(keyPrefix: string): Promise<[string, string][]> {
    const keys = await this.listFullKeys(keyPrefix);
    const entries = keys.length > 0 ? await this.storage.multiGet(keys.sort()) : [];
    return entries.flatMap(([key, value]) =>
      value === null ? [] : [[key.slice(this.prefix.length), value] as [string, string]],
    );
  }

  async set(entries: [string, string][]): Promise<void> {
    if (!this.isClosed && entries.length > 0)
      await this.storage.multiSet(entries.map(([key, value]) => [this.prefix + key, value]));
  }

  async remove(keys: string[]): Promise<void> {
    if (!this.isClosed && keys.length > 0)
      await this.storage.multiRemove(keys.map((key) => this.prefix + key));
  }

  close(): void {
    this.isClosed = true;
  }

  async wipe(): Promise<void> {
    this.close();
    const keys = await this.listFullKeys('');
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private async listFullKeys(keyPrefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix + keyPrefix));
  }
}
