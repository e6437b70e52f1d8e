import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OlderRecordsFooter } from '../../components/OlderRecordsFooter';
import { Screen } from '../../components/Screen';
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

/** A search result among the other messages of its day. */
export function MessageDayScreen({ navigation, route }: ScreenProps<'MessageDay'>): ReactElement {
  const styles = useStyles();
  const { api } = useFamilyScope();
  const formatter = useFormatter();
  const [selected, setSelected] = useState<Message | null>(null);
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

  return (
    <Screen
      header={
        <ScreenHeader overline="Messages" title={formatter.formatDate(date)} onBack={navigation.goBack} />
      }
    >
      <OlderRecordsFooter older={history} noun="messages" />
      <View>
        {messages.map((message) => (
          <View key={message.id} style={message.id === route.params.messageId && styles.match}>
            <SentMessage message={message} previousSentAt={message.sentAt} onSelect={setSelected} />
          </View>
        ))}
      </View>
      {selected && <MessageActions message={selected} onClose={() => setSelected(null)} />}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.tones.warning.surface,
  },
}));
