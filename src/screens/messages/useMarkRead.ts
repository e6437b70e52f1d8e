import { useEffect } from 'react';
import { isUnreadBy, type Message } from '../../domain/messages/thread';
import { useFamilyScope, useSyncState } from '../../hooks/useFamily';
import { useIsOnScreen } from '../../navigation/useIsOnScreen';
import { markMessagesRead } from '../../store/messages/messageRequests';

/** Marks `messages`, which are latest first, as read while the thread is on screen. */
export function useMarkRead(messages: Message[]): void {
  const scope = useFamilyScope();
  const isOnScreen = useIsOnScreen();
  const isOnline = useSyncState((state) => state.isOnline);
  const lastUnread = messages.find((message) => isUnreadBy(message, scope.identity.parentId as string));

  useEffect(() => {
    // After a failure the messages stay unread, and the next visit or reconnection tries again.
    if (lastUnread && isOnScreen && isOnline) markMessagesRead(scope, lastUnread.id).catch(() => undefined);
  }, [scope, lastUnread, isOnScreen, isOnline]);
}
