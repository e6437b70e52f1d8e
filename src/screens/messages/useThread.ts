import { useMemo, useState } from 'react';
import {
  getMessageCursor,
  RECENT_MESSAGE_COUNT,
  sortLatestFirst,
  type Message,
} from '../../domain/messages/thread';
import { useAction, type Action } from '../../hooks/useAction';
import { useFamilyScope, useRecords } from '../../hooks/useFamily';

const PAGE_SIZE = 50;

interface Thread {
  /** Latest first, with no gaps. */
  messages: Message[];
  loadOlder: Action<[]>;
}

/** A pull can bring an old message without its neighbours, so only the recent ones and the loaded pages are shown. */
export function useThread(): Thread {
  const { api, engine } = useFamilyScope();
  const records = useRecords('messages');
  const [history, setHistory] = useState<{ oldestCursor: string; isComplete: boolean }>();

  const messages = useMemo(
    () =>
      sortLatestFirst(records).filter((message, index) =>
        history ? getMessageCursor(message) >= history.oldestCursor : index < RECENT_MESSAGE_COUNT,
      ),
    [records, history],
  );

  const loadOlder = useAction(async () => {
    const oldest = messages.at(-1);
    if (!oldest || history?.isComplete) return;
    const query = { cursor: getMessageCursor(oldest), limit: PAGE_SIZE };
    const page = await engine.loadHistory('messages', () => api.call('listMessages', { query }));
    setHistory({
      oldestCursor: getMessageCursor(page.records.at(-1) ?? oldest),
      isComplete: page.nextCursor === null,
    });
  });

  return { messages, loadOlder };
}
