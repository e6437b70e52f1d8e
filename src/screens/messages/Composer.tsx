import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { FieldError } from '../../components/form/FieldError';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { validateText } from '../../domain/validation';
import { useAction } from '../../hooks/useAction';
import { useFamilySession, usePeople } from '../../hooks/useFamily';
import { createThemedStyles, radii, spacing, touchTarget } from '../../theme';
import { AttachmentCard } from './AttachmentCard';
import { AttachmentPicker } from './AttachmentPicker';
import { ComposerInput } from './ComposerInput';

export function Composer({ onSent }: { onSent(): void }): ReactElement {
  const styles = useStyles();
  const { messageOutbox, notifications } = useFamilySession().modules;
  const { coParent } = usePeople();
  const { body, attachment } = useStore(messageOutbox.store, (state) => state.draft);
  const [isPicking, setIsPicking] = useState(false);
  const label = `Message ${coParent.displayName}`;
  const isEmpty = body.trim() === '';
  const validationText = isEmpty ? undefined : validateText(body, fieldLimits.sendMessage.body);
  const send = useAction(async () => {
    await messageOutbox.sendDraft();
    onSent();
    void notifications.requestPermission();
  });

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  return (
    <View style={styles.composer}>
      {attachment && (
        <Row gap="xs">
          <Column isFlexible>
            <AttachmentCard attachment={attachment} />
          </Column>
          <IconButton
            icon="close"
            label="Remove the attached card"
            variant="plain"
            onPress={() => messageOutbox.updateDraft({ attachment: null })}
          />
        </Row>
      )}
      <Row gap="sm" style={styles.inputRow}>
        <IconButton icon="attach" label="Attach an event or expense" variant="tinted" onPress={openPicker} />
        <ComposerInput
          label={label}
          placeholder={attachment ? 'Add a few words' : label}
          value={body}
          onChange={(text) => messageOutbox.updateDraft({ body: text })}
        />
        <Touchable
          label="Send"
          disabled={isEmpty || validationText !== undefined}
          onPress={() => void send.run()}
          style={styles.send}
        >
          <Icon name="arrow-up" size={24} color="onPrimary" />
        </Touchable>
      </Row>
      <FieldError text={validationText ?? send.errorText} />
      {isPicking && (
        <AttachmentPicker
          onClose={() => setIsPicking(false)}
          onPick={(picked) => {
            setIsPicking(false);
            messageOutbox.updateDraft({ attachment: picked });
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  inputRow: { alignItems: 'flex-end' },
  send: {
    width: touchTarget.parent,
    height: touchTarget.parent,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
