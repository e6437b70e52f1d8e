import { useCallback, useEffect, useState } from 'react';
import { searchMessages } from '../../domain/messages/search';
import type { Message } from '../../domain/messages/thread';
import { useAction } from '../../hooks/useAction';
import { useFamilyScope, useRecords } from '../../hooks/useFamily';
import type { OlderRecords } from '../../hooks/useOlderRecords';
import { useRequest } from '../../hooks/useRequest';

const DEBOUNCE_MS = 300;
const PAGE_SIZE = 30;

interface MessageSearch {
  results: Message[];
  /** `partial` when the server could not be asked, so `results` are from this phone only. */
  status: 'searching' | 'partial' | 'complete';
  retry(): void;
  older: OlderRecords;
}

/** Matches from the cache show at once, and the server's replace them. */
export function useMessageSearch(text: string): MessageSearch {
  const { api } = useFamilyScope();
  const cachedMessages = useRecords('messages');
  const [search, setSearch] = useState(text);
  const [laterPages, setLaterPages] = useState<{
    search: string;
    records: Message[];
    nextCursor: string | null;
  }>();

  useEffect(() => {
    const timer = setTimeout(() => setSearch(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const loadPage = useCallback(
    async (cursor?: string) =>
      search
        ? api.call('listMessages', { query: { search, cursor, limit: PAGE_SIZE } })
        : { records: [], nextCursor: null },
    [api, search],
  );
  const firstPage = useRequest(loadPage);
  const loaded = laterPages?.search === search ? laterPages : firstPage.data;
  const loadMore = useAction(async () => {
    if (!loaded?.nextCursor) return;
    const { records, nextCursor } = await loadPage(loaded.nextCursor);
    setLaterPages({ search, records: [...loaded.records, ...records], nextCursor });
  });

  function getOlderStatus(): OlderRecords['status'] {
    if (search !== text || !loaded?.nextCursor) return 'complete';
    if (loadMore.isBusy) return 'loading';
    return loadMore.errorText ? 'failed' : 'idle';
  }

  const controls = { retry: firstPage.reload, older: { status: getOlderStatus(), loadMore: loadMore.run } };
  if (!text) return { ...controls, results: [], status: 'complete' };
  if (search === text && loaded) return { ...controls, results: loaded.records, status: 'complete' };
  return {
    ...controls,
    results: searchMessages(cachedMessages, text),
    status: search === text && firstPage.errorText ? 'partial' : 'searching',
  };
}
