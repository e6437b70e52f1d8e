import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { OlderRecordsFooter } from '../../components/OlderRecordsFooter';
import { ScreenFrame, useContentStyle } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { addDays } from '../../domain/calendarDate';
import { toWallTime } from '../../domain/familyTime';
import { sortLatestFirst, type Message } from '../../domain/messages/thread';
import { useFamilyScope, useRecords } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useOlderRecords } from '../../hooks/useOlderRecords';
import type { ScreenProps } from '../../navigation/types';
import { createThemedStyles, radii, spacing } from '../../theme';
import { MessageActions } from './MessageActions';
import { SentMessage } from './SentMessage';

const PAGE_SIZE = 500;
/** Leaves the end of the previous message in view. */
const MATCH_TOP_OFFSET = 96;

/** A search result among the other messages of its day. */
export function MessageDayScreen({ navigation, route }: ScreenProps<'MessageDay'>): ReactElement {
  const styles = useStyles();
  const { api } = useFamilyScope();
  const formatter = useFormatter();
  const [selected, setSelected] = useState<Message | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const getDate = (instant: string): string => toWallTime(instant, formatter.zone).date;
  const date = getDate(route.params.sentAt);
  // The margins cover any time zone.
  const bounds = { from: addDays(date, -1), before: addDays(date, 2) };
  const history = useOlderRecords('messages', date, (cursor) =>
    api.call('listMessages', { query: { ...bounds, cursor, limit: PAGE_SIZE } }),
  );
  const messages = sortLatestFirst(
    useRecords('messages').filter(({ sentAt }) => getDate(sentAt) === date),
  ).reverse();

  function scrollToMatch({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: Math.max(layout.y - MATCH_TOP_OFFSET, 0), animated: false });
  }

  // The index is part of the key, so the match is laid out again when earlier messages arrive.
  function renderMessage(message: Message, index: number): ReactElement {
    const isMatch = message.id === route.params.messageId;
    return (
      <View
        key={`${index}:${message.id}`}
        onLayout={isMatch ? scrollToMatch : undefined}
        style={isMatch && styles.match}
      >
        <SentMessage message={message} previousSentAt={message.sentAt} onSelect={setSelected} />
      </View>
    );
  }

  return (
    <ScreenFrame>
      <ScreenHeader overline="Messages" title={formatter.formatDate(date)} onBack={navigation.goBack} />
      <ScrollView ref={scrollRef} contentContainerStyle={[useContentStyle(), styles.content]}>
        {messages.map(renderMessage)}
        <OlderRecordsFooter older={history} noun="messages" />
      </ScrollView>
      {selected && <MessageActions message={selected} onClose={() => setSelected(null)} />}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: 0 },
  match: {
    marginHorizontal: -spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.tones.warning.surface,
  },
}));
