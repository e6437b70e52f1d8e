import type { RecordTypeName } from '../api/types';
import { groupBy } from '../domain/collections';
import { RecordsDraft, type AnyRecord, type Records } from './records';
import { retentionRules } from './retention';
import type { ScopedStorage } from './scopedStorage';
import { emptyServerState, type ServerState } from './syncState';

/** Increment it when a record's shape changes: the cache is then refetched. */
const CACHE_FORMAT_VERSION = 1;
export const CACHE_KEY_PREFIX = 'cache:';
const HEADER_KEY = `${CACHE_KEY_PREFIX}header`;

/** A type is spread over up to 16 keys by the first digit of the id, which keeps each far below Android's 2 MB. */
function serializeShards(type: RecordTypeName, records: Records, nowMs: number): [string, string][] {
  const allRecords = Object.values<AnyRecord>(records[type] ?? {});
  const selectRetained = retentionRules[type] as
    ((records: AnyRecord[], nowMs: number) => AnyRecord[]) | undefined;
  const shards = groupBy(
    selectRetained?.(allRecords, nowMs) ?? allRecords,
    ({ id }) => `${CACHE_KEY_PREFIX}${type}:${id.charAt(0)}`,
  );
  return [...shards].map(([key, shard]) => [key, JSON.stringify(shard)]);
}

const getShardType = (key: string): RecordTypeName => key.split(':')[1] as RecordTypeName;

/** The confirmed records and their cursor on disk. */
export class CacheStorage {
  private savedShards = new Map<string, string>();
  private savedRecords: Records = {};

  constructor(private readonly storage: ScopedStorage) {}

  /** An unreadable or incompatible cache loads as empty, and the next pull replaces it. */
  async load(): Promise<ServerState> {
    const entries = new Map(await this.storage.getAll(CACHE_KEY_PREFIX));
    const headerText = entries.get(HEADER_KEY);
    entries.delete(HEADER_KEY);
    this.savedShards = entries;
    try {
      const { formatVersion, ...header } = JSON.parse(headerText ?? '{}');
      if (formatVersion !== CACHE_FORMAT_VERSION) return emptyServerState;
      const draft = new RecordsDraft({});
      for (const [key, text] of entries)
        for (const record of JSON.parse(text)) draft.set(getShardType(key), record);
      this.savedRecords = draft.finish();
      return { ...header, confirmed: this.savedRecords };
    } catch {
      return emptyServerState;
    }
  }

  /** Writes the changed keys and then the cursor, so a crash in between only repeats changes. Calls must not overlap. */
  async save(
    { confirmed, cursor, clockOffsetMs, lastServerTimeMs, utcOffsetMinutes }: ServerState,
    isSnapshot: boolean,
  ): Promise<void> {
    const types = new Set([
      ...Object.keys(confirmed),
      ...[...this.savedShards.keys()].map(getShardType),
    ] as RecordTypeName[]);
    const changedTypes = [...types].filter(
      (type) => isSnapshot || confirmed[type] !== this.savedRecords[type],
    );
    const shards = new Map(
      changedTypes.flatMap((type) => serializeShards(type, confirmed, lastServerTimeMs)),
    );
    const obsoleteKeys = [...this.savedShards.keys()].filter(
      (key) => changedTypes.includes(getShardType(key)) && !shards.has(key),
    );
    const changedShards = [...shards].filter(([key, text]) => this.savedShards.get(key) !== text);

    // The old cursor does not describe a half-written snapshot.
    await this.storage.remove(isSnapshot ? [HEADER_KEY, ...obsoleteKeys] : obsoleteKeys);
    for (const key of obsoleteKeys) this.savedShards.delete(key);
    await this.storage.set(changedShards);
    for (const [key, text] of changedShards) this.savedShards.set(key, text);
    this.savedRecords = confirmed;

    const header = {
      formatVersion: CACHE_FORMAT_VERSION,
      cursor,
      clockOffsetMs,
      lastServerTimeMs,
      utcOffsetMinutes,
    };
    await this.storage.set([[HEADER_KEY, JSON.stringify(header)]]);
  }
}
