import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { getErrorText } from '../../domain/wording/errorText';
import { useFamilySession } from '../../hooks/useFamily';
import type { OutgoingMessage } from '../../store/messages/MessageOutbox';
import { spacing, touchTarget } from '../../theme';
import { Bubble } from './Bubble';
import { CopyTextButton } from './CopyTextButton';

const RETRY_TEXT = 'Not sent — tap to retry';

export function UnsentMessage({ message }: { message: OutgoingMessage }): ReactElement {
  const { messageOutbox } = useFamilySession().modules;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, body, status, refusalCode } = message;
  const hasFailed = status === 'failed';
  const retry = (): void => void messageOutbox.retry(id);
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <>
      <Bubble
        message={message}
        authorLabel="You"
        isMine
        onPress={hasFailed ? retry : openSheet}
        onLongPress={openSheet}
      >
        {hasFailed ? (
          <Row gap="xs">
            <Touchable label="Options for the unsent message" onPress={openSheet} style={styles.control}>
              <Icon name="ellipsis-horizontal" />
            </Touchable>
            <Touchable label={RETRY_TEXT} onPress={retry} style={styles.control}>
              <Icon name="alert-circle" size={16} color="danger" />
              <AppText aria-live="polite" variant="captionStrong" color="danger">
                {RETRY_TEXT}
              </AppText>
            </Touchable>
          </Row>
        ) : (
          <AppText variant="caption" color="textSecondary">
            {status === 'sending' ? 'Sending…' : 'Sent'}
          </AppText>
        )}
        <Notice text={refusalCode && getErrorText(refusalCode)} />
      </Bubble>
      <BottomSheet isVisible={isSheetOpen} title="Your message" onClose={() => setIsSheetOpen(false)}>
        <AppText color="textSecondary" numberOfLines={4}>
          {body}
        </AppText>
        <CopyTextButton text={body} onCopied={() => setIsSheetOpen(false)} />
        {hasFailed && (
          <Button
            title="Discard without sending"
            variant="danger"
            onPress={() => void messageOutbox.remove(id)}
          />
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    minWidth: touchTarget.parent,
    minHeight: touchTarget.parent,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
