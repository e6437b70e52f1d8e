import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { RecordOf, RecordTypeName } from '../api/types';
import { useFamilyScope, useSyncState } from './useFamily';

export interface OlderRecords {
  status: 'idle' | 'loading' | 'failed' | 'complete';
  loadMore(): void;
}

type FetchPage<TType extends RecordTypeName> = (
  cursor: string | undefined,
) => Promise<{ records: RecordOf<TType>[]; nextCursor: string | null }>;

interface Progress {
  status: OlderRecords['status'];
  cursor?: string;
}

/**
 * Pages through a list route and adds its records to the store. `listKey` identifies the list that `fetchPage` reads,
 * and is null for a list that the cache holds completely. The first page loads at once, or with `isLazy` at the first
 * `loadMore`. `cursor` is where the loaded pages end, and is undefined before the first and after the last.
 */
export function useOlderRecords<TType extends RecordTypeName>(
  type: TType,
  listKey: string | null,
  fetchPage: FetchPage<TType>,
  { isLazy = false } = {},
): OlderRecords & Progress {
  const { engine } = useFamilyScope();
  const isOnline = useSyncState((state) => state.isOnline);
  // A new epoch replaces the store's records, so paging starts again.
  const key = `${useSyncState((state) => state.cursor?.syncEpoch)}:${listKey}`;
  const [progressByKey, setProgressByKey] = useState<Record<string, Progress>>({});
  const loadingKeys = useRef(new Set<string>());
  const progress: Progress =
    listKey === null ? { status: 'complete' } : (progressByKey[key] ?? { status: 'idle' });

  /** The first pages repeat what the cache holds, so it continues until a page adds a record. */
  async function loadUntilNewRecord(cursor: string | undefined): Promise<Progress> {
    const knownRecords = engine.store.getState().confirmed[type];
    const { records, nextCursor } = await engine.loadHistory(type, () => fetchPage(cursor));
    if (nextCursor === null) return { status: 'complete' };
    const hasNewRecord = records.some(({ id }) => !knownRecords?.[id]);
    return hasNewRecord ? { status: 'idle', cursor: nextCursor } : loadUntilNewRecord(nextCursor);
  }

  async function loadMore(): Promise<void> {
    if (progress.status === 'complete' || loadingKeys.current.has(key)) return;
    const report = (next: Progress): void => setProgressByKey((current) => ({ ...current, [key]: next }));
    loadingKeys.current.add(key);
    report({ ...progress, status: 'loading' });
    report(
      await loadUntilNewRecord(progress.cursor).catch((): Progress => ({ ...progress, status: 'failed' })),
    );
    loadingKeys.current.delete(key);
  }

  const loadFirstPage = useEffectEvent(() => !isLazy && progress.cursor === undefined && void loadMore());
  useEffect(() => void loadFirstPage(), [key, isOnline]);

  return { ...progress, loadMore: () => void loadMore() };
}
