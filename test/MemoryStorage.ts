import type { KeyValueStorage } from '../src/services/PlatformServices';

export class MemoryStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key): [string, string | null] => [key, this.entries.get(key) ?? null]);
  }

  async multiSet(entries: [string, string][]) {
    for (const [key, value] of entries) this.entries.set(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.entries.delete(key);
  }
}
