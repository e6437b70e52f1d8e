import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { MessageDraft } from '../../store/messages/MessageOutbox';
import { createThemedStyles, radii, spacing, touchTarget } from '../../theme';
import { AttachmentCard } from './AttachmentCard';

interface BubbleProps {
  message: MessageDraft;
  authorLabel: string;
  isMine: boolean;
  onPress(): void;
  onLongPress(): void;
  /** The status line under the bubble. */
  children: ReactNode;
}

export function Bubble({
  message: { body, attachment },
  authorLabel,
  isMine,
  onPress,
  onLongPress,
  children,
}: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.container, isMine ? styles.end : styles.start]}>
      <View style={[styles.bubble, isMine ? styles.mine : styles.theirs]}>
        {attachment && (
          <View style={styles.attachment}>
            <AttachmentCard attachment={attachment} />
          </View>
        )}
        <Touchable
          label={`${authorLabel}: ${body}`}
          onPress={() => onPress()}
          onLongPress={() => onLongPress()}
          style={styles.body}
        >
          <AppText color={isMine ? 'onDark' : 'text'}>{body}</AppText>
        </Touchable>
      </View>
      <View style={styles.status}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingVertical: spacing.xs, gap: 2 },
  start: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  bubble: { maxWidth: '86%', borderRadius: radii.hero },
  mine: { backgroundColor: colors.button[0], borderBottomRightRadius: radii.small },
  theirs: { backgroundColor: colors.card, borderBottomLeftRadius: radii.small, boxShadow: colors.shadow },
  attachment: { padding: spacing.sm, paddingBottom: 0 },
  body: {
    minHeight: touchTarget.parent,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  status: { maxWidth: '100%', paddingHorizontal: spacing.sm },
}));
