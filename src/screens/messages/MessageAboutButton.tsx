import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { Attachment } from '../../domain/messages/thread';
import { useFamilySession, usePeople } from '../../hooks/useFamily';
import { useParentNavigation } from '../../navigation/useParentNavigation';

/** Opens the thread with `attachment` on the draft. Renders nothing without a co-parent. */
export function MessageAboutButton({ attachment }: { attachment: Attachment }): ReactElement | null {
  const navigation = useParentNavigation();
  const { messageOutbox } = useFamilySession().modules;
  if (!usePeople().hasCoParent) return null;

  function openThread(): void {
    messageOutbox.updateDraft({ attachment });
    navigation.navigate('MessagesTab', { screen: 'Messages', pop: true });
  }

  return (
    <Button
      title="Discuss"
      icon="chatbubble-outline"
      variant="card"
      isCompact
      isFlexible
      onPress={openThread}
    />
  );
}
