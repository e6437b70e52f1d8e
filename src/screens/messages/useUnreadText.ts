import { isUnreadBy, RECENT_MESSAGE_COUNT } from '../../domain/messages/thread';
import { useFamilyScope, useSyncState } from '../../hooks/useFamily';
import { selectRecords } from '../../store/selectors';

/** The number of unread messages, or undefined with none. The cache cannot count past its own size. */
export function useUnreadText(): string | undefined {
  const parentId = useFamilyScope().identity.parentId as string;
  const count = useSyncState(
    (state) => selectRecords(state, 'messages').filter((message) => isUnreadBy(message, parentId)).length,
  );
  if (count === 0) return undefined;
  return count < RECENT_MESSAGE_COUNT ? String(count) : `${RECENT_MESSAGE_COUNT - 1}+`;
}
