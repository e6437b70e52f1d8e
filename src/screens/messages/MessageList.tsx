import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { OlderRecordsFooter } from '../../components/OlderRecordsFooter';
import { RECENT_MESSAGE_COUNT, type Message } from '../../domain/messages/thread';
import { useFamilySession } from '../../hooks/useFamily';
import type { OutgoingMessage } from '../../store/messages/MessageOutbox';
import { spacing } from '../../theme';
import { MessageActions } from './MessageActions';
import { SentMessage } from './SentMessage';
import { UnsentMessage } from './UnsentMessage';
import { useMarkRead } from './useMarkRead';
import { useThread } from './useThread';

export type ThreadItem = Message | OutgoingMessage;

export function MessageList({ ref }: { ref?: Ref<FlatList<ThreadItem>> }): ReactElement {
  const { messages, older } = useThread();
  const outgoing = useStore(useFamilySession().modules.messageOutbox.store, (state) => state.outgoing);
  const [selected, setSelected] = useState<Message | null>(null);
  const items = useMemo((): ThreadItem[] => [...[...outgoing].reverse(), ...messages], [outgoing, messages]);
  useMarkRead(messages);

  function renderItem({ item, index }: { item: ThreadItem; index: number }): ReactElement {
    if ('status' in item) return <UnsentMessage message={item} />;
    return (
      <SentMessage
        message={item}
        previousSentAt={messages[index - outgoing.length + 1]?.sentAt}
        onSelect={setSelected}
      />
    );
  }

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState icon="chatbubbles-outline" text="No messages yet — write the first one" />
      </ScrollView>
    );
  }

  return (
    <>
      <FlatList
        ref={ref}
        testID="thread"
        inverted
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        initialNumToRender={14}
        windowSize={7}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={() => older.status === 'idle' && older.loadMore()}
        // A short thread is almost always complete, so a failed look for older messages is not worth showing.
        ListFooterComponent={
          messages.length >= RECENT_MESSAGE_COUNT ? (
            <OlderRecordsFooter older={older} noun="messages" />
          ) : null
        }
      />
      {selected && <MessageActions message={selected} onClose={() => setSelected(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  empty: { flexGrow: 1, justifyContent: 'center' },
});
