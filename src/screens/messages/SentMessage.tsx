import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';
import { SyncBadge } from '../../components/SyncBadge';
import { Touchable } from '../../components/Touchable';
import { toWallTime } from '../../domain/familyTime';
import type { Message } from '../../domain/messages/thread';
import { usePeople } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { spacing } from '../../theme';
import { Bubble } from './Bubble';

interface SentMessageProps {
  message: Message;
  /** Of the message before it, to decide whether this one starts a day. */
  previousSentAt: string | undefined;
  onSelect(message: Message): void;
}

export const SentMessage = memo(function SentMessage({
  message,
  previousSentAt,
  onSelect,
}: SentMessageProps): ReactElement {
  const navigation = useParentNavigation();
  const formatter = useFormatter();
  const author = usePeople().getParent(message.authorId);
  const sent = toWallTime(message.sentAt, formatter.zone);
  const isFirstOfDay = !previousSentAt || toWallTime(previousSentAt, formatter.zone).date !== sent.date;
  const deliveryText = message.readBy.length > 0 ? 'Read' : 'Sent';
  const select = (): void => onSelect(message);

  return (
    <View>
      {isFirstOfDay && (
        <AppText role="heading" variant="captionStrong" color="textSecondary" isCentered style={styles.day}>
          {formatter.formatRelativeDate(sent.date)}
        </AppText>
      )}
      <Bubble
        message={message}
        authorLabel={author.label}
        isMine={author.isMe}
        onPress={select}
        onLongPress={select}
      >
        <Row gap="xs" isWrapping>
          <AppText variant="caption" color="textSecondary">
            {formatter.formatFamilyTime(sent)}
            {author.isMe && ` · ${deliveryText}`}
            {message.editedAt && ' ·'}
          </AppText>
          {message.editedAt && (
            <Touchable
              label="edited, show earlier versions"
              hitSlop={spacing.lg}
              onPress={() => navigation.navigate('MessageVersions', { messageId: message.id })}
            >
              <AppText variant="caption" color="link" style={styles.link}>
                edited
              </AppText>
            </Touchable>
          )}
        </Row>
        <SyncBadge recordId={message.id} />
      </Bubble>
    </View>
  );
});

const styles = StyleSheet.create({
  day: { paddingVertical: spacing.sm },
  link: { textDecorationLine: 'underline' },
});
