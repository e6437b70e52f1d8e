import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { fieldLimits } from '../../../api/generated/fieldLimits';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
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
import { ChildTarget } from '../ChildTarget';

interface MoodSheetProps {
  /** The sheet is closed without one. */
  face: MoodFace | undefined;
  onClose(): void;
}

/** Confirms the face, since a check-in cannot be changed. Typed words are kept until they are sent. */
export function MoodSheet({ face, onClose }: MoodSheetProps): ReactElement | null {
  const scope = useFamilyScope();
  const people = usePeople();
  const { child } = useChildViewer();
  const { today } = useFormatter();
  const form = useForm({ defaultValues: { note: '' } });
  const { isSubmitSuccessful } = form.formState;
  const send = useSubmit(form, async ({ note }) => {
    if (!face) return;
    await createMood(scope, { childId: child.id, date: today, mood: face.mood, note: note.trim() });
    playHaptic('success');
    onClose();
  });
  useEffect(() => {
    if (isSubmitSuccessful) form.reset();
  }, [isSubmitSuccessful, form]);

  if (!face) return null;
  return (
    <BottomSheet isVisible title="Is this how you feel?" onClose={onClose}>
      <Column gap="none" style={styles.face}>
        <Emoji symbol={face.emoji} size={80} />
        <AppText variant="heading">{face.name}</AppText>
      </Column>
      <FormTextField
        control={form.control}
        name="note"
        label="Add some words, if you like"
        hint={describeMoodReaders(people)}
        limits={fieldLimits.createMood.note}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <ChildTarget>
        <SubmitButton
          control={form.control}
          title="Yes, that’s how I feel"
          icon="checkmark-circle"
          isFlexible
          onPress={send}
        />
      </ChildTarget>
      <ChildTarget>
        <Button
          title="Pick another face"
          icon="arrow-undo"
          variant="secondary"
          isFlexible
          onPress={onClose}
        />
      </ChildTarget>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ face: { alignItems: 'center' } });
