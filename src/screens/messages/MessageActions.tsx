import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { isInEditWindow, type Message } from '../../domain/messages/thread';
import { getErrorText } from '../../domain/wording/errorText';
import { useFamilyScope, usePeople } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { CopyTextButton } from './CopyTextButton';

export function MessageActions({ message, onClose }: { message: Message; onClose(): void }): ReactElement {
  const navigation = useParentNavigation();
  const { engine } = useFamilyScope();
  const formatter = useFormatter();
  const author = usePeople().getParent(message.authorId);
  const canEdit = author.isMe && isInEditWindow(message, engine.getNow());

  function openRoute(name: 'EditMessage' | 'MessageVersions'): void {
    onClose();
    navigation.navigate(name, { messageId: message.id });
  }

  return (
    <BottomSheet
      isVisible
      title={author.isMe ? 'Your message' : `From ${author.displayName}`}
      subtitle={formatter.formatInstant(message.sentAt)}
      onClose={onClose}
    >
      <AppText color="textSecondary" numberOfLines={4}>
        {message.body}
      </AppText>
      {canEdit && <Button title="Edit" icon="create-outline" onPress={() => openRoute('EditMessage')} />}
      <CopyTextButton text={message.body} onCopied={onClose} />
      {message.editedAt && (
        <Button
          title="Earlier versions"
          icon="time-outline"
          variant="secondary"
          onPress={() => openRoute('MessageVersions')}
        />
      )}
      {author.isMe && !canEdit && <Notice tone="info" text={getErrorText('edit_window_closed')} />}
    </BottomSheet>
  );
}
