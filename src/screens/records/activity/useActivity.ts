import { useEffect, useEffectEvent, useState } from 'react';
import type { ActivityEntry } from '../../../domain/activity/describeActivity';
import { useFamilyScope, useSyncState } from '../../../hooks/useFamily';
import type { OlderRecords } from '../../../hooks/useOlderRecords';

interface Page {
  records: ActivityEntry[];
  nextCursor: number | null;
}

/** Puts the latest page before the loaded entries. If there is a gap between them, paging starts again. */
function prependPage(loaded: Page | undefined, latest: Page): Page {
  const oldestId = latest.records.at(-1)?.id ?? 0;
  if (!loaded?.records.some(({ id }) => id === oldestId)) return latest;
  return { ...loaded, records: [...latest.records, ...loaded.records.filter(({ id }) => id < oldestId)] };
}

function appendPage(loaded: Page | undefined, cursor: number, older: Page): Page | undefined {
  return loaded?.nextCursor === cursor
    ? { ...older, records: [...loaded.records, ...older.records] }
    : loaded;
}

/** Latest first, and refreshed after each synced change. `recordTypes` must not change while the component is mounted. */
export function useActivity(recordTypes: string): OlderRecords & { entries: ActivityEntry[] | undefined } {
  const { api } = useFamilyScope();
  const revision = useSyncState((state) => state.cursor?.revision);
  const isOnline = useSyncState((state) => state.isOnline);
  const [loaded, setLoaded] = useState<Page>();
  const [status, setStatus] = useState<OlderRecords['status']>('loading');

  function fetchPage(cursor?: number): Promise<void> {
    return api.call('listActivity', { query: { recordTypes, detail: 'summary', cursor } }).then(
      (page) => {
        setLoaded((current) => (cursor ? appendPage(current, cursor, page) : prependPage(current, page)));
        setStatus('idle');
      },
      () => setStatus('failed'),
    );
  }

  function loadMore(): void {
    if (status === 'loading' || loaded?.nextCursor === null) return;
    setStatus('loading');
    void fetchPage(loaded?.nextCursor);
  }

  const fetchLatest = useEffectEvent(() => void fetchPage());
  useEffect(() => fetchLatest(), [revision, isOnline]);

  return { entries: loaded?.records, status: loaded?.nextCursor === null ? 'complete' : status, loadMore };
}
