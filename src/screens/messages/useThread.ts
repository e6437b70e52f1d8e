import { useMemo } from 'react';
import {
  getMessageCursor,
  listRecentMessages,
  sortLatestFirst,
  type Message,
} from '../../domain/messages/thread';
import { useFamilyScope, useRecords } from '../../hooks/useFamily';
import { useOlderRecords, type OlderRecords } from '../../hooks/useOlderRecords';

const PAGE_SIZE = 50;

interface Thread {
  /** Latest first, with no gaps. */
  messages: Message[];
  older: OlderRecords;
}

/** A pull or a search can bring an old message without its neighbours, so only the recent ones and the loaded pages are shown. */
export function useThread(): Thread {
  const { api } = useFamilyScope();
  const records = useRecords('messages');

  function fetchPage(cursor: string | undefined): Promise<{ records: Message[]; nextCursor: string | null }> {
    const oldestRecent = listRecentMessages(records).at(-1);
    const query = { cursor: cursor ?? (oldestRecent && getMessageCursor(oldestRecent)), limit: PAGE_SIZE };
    return api.call('listMessages', { query });
  }

  const older = useOlderRecords('messages', 'thread', fetchPage, { isLazy: true });
  const { cursor } = older;
  const isComplete = older.status === 'complete';
  const messages = useMemo(() => {
    if (isComplete) return sortLatestFirst(records);
    if (!cursor) return listRecentMessages(records);
    return sortLatestFirst(records.filter((message) => getMessageCursor(message) >= cursor));
  }, [records, cursor, isComplete]);

  return { messages, older };
}
