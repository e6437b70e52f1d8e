import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { fieldLimits } from '../../../api/generated/fieldLimits';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Emoji } from '../../../components/Emoji';
import { FormTextField } from '../../../components/form/FormTextField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Column } from '../../../components/Layout';
import { describeMoodReaders } from '../../../domain/child/childText';
import type { MoodFace } from '../../../domain/child/moods';
import { useFamilyScope, usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { useSubmit } from '../../../hooks/useSubmit';
import { playHaptic } from '../../../services/haptics';
import { createMood } from '../../../store/childMode/moodMutations';
import { useChildViewer } from '../childContext';

/** Confirms the face, since a check-in cannot be changed. */
export function MoodForm({ face, onClose }: { face: MoodFace; onClose(): void }): ReactElement {
  const scope = useFamilyScope();
  const { child } = useChildViewer();
  const { today } = useFormatter();
  const form = useForm({ defaultValues: { note: '' } });
  const send = useSubmit(form, async ({ note }) => {
    await createMood(scope, { childId: child.id, date: today, mood: face.mood, note: note.trim() });
    playHaptic('success');
    onClose();
  });

  return (
    <>
      <Column gap="none" style={styles.face}>
        <Emoji symbol={face.emoji} size={80} />
        <AppText variant="heading">{face.name}</AppText>
      </Column>
      <FormTextField
        control={form.control}
        name="note"
        label="Add some words, if you like"
        hint={describeMoodReaders(usePeople())}
        limits={fieldLimits.createMood.note}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <SubmitButton
        control={form.control}
        title="Yes, that’s how I feel"
        icon="checkmark-circle"
        onPress={send}
      />
      <Button title="Pick another face" icon="arrow-undo" variant="secondary" onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({ face: { alignItems: 'center' } });
