import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmojiPicker } from '../../components/form/EmojiPicker';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Notice } from '../../components/Notice';
import { useFamilyScope, usePeople, useRecord } from '../../hooks/useFamily';
import type { ScreenProps } from '../../navigation/types';
import { deleteRoutineCard } from '../../store/childMode/routineMutations';
import { StepFields } from './StepFields';
import { useRoutineForm } from './useRoutineForm';
import { WhenFields } from './WhenFields';

const emojiNames = {
  '⭐': 'Star',
  '🌞': 'Sun',
  '🌙': 'Moon',
  '🏫': 'School',
  '📚': 'Books',
  '🍽️': 'Meal',
  '🛁': 'Bath',
  '🧸': 'Teddy',
  '🎵': 'Music',
  '⚽': 'Football',
  '🐾': 'Pet',
  '🧹': 'Tidying',
};

export function RoutineEditorScreen({ route }: ScreenProps<'RoutineEditor'>): ReactElement {
  const { childId, cardId, starterName } = route.params;
  const { engine } = useFamilyScope();
  const childName = usePeople().formatChildNames([childId]);
  const card = useRecord('routineCards', cardId);
  const { form, save } = useRoutineForm(childId, card, starterName);
  const [deletion, setDeletion] = useState<'none' | 'confirming' | 'confirmed'>('none');
  const isDeletedElsewhere = cardId !== undefined && !card && deletion === 'none';

  return (
    <FormSheet
      title={cardId ? 'Edit routine' : 'New routine'}
      subtitle={`For ${childName}`}
      control={form.control}
      isFinished={deletion === 'confirmed'}
    >
      {isDeletedElsewhere && (
        <Notice tone="warning" text="This routine has just been deleted. Saving adds it again." />
      )}
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        icon="text-outline"
        limits={fieldLimits.createRoutineCard.title}
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="emoji"
        render={({ field }) => (
          <EmojiPicker
            label="Picture"
            namesByEmoji={emojiNames}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <WhenFields control={form.control} />
      <StepFields control={form.control} />
      <SubmitButton control={form.control} title="Save routine" onPress={save} />
      {card && (
        <Button title="Delete routine" variant="dangerText" onPress={() => setDeletion('confirming')} />
      )}
      <ConfirmSheet
        isVisible={deletion === 'confirming'}
        title="Delete this routine?"
        message={`It disappears from ${childName}’s view in both homes.`}
        confirmTitle="Delete"
        onConfirm={async () => {
          if (card) await deleteRoutineCard(engine, card);
          setDeletion('confirmed');
        }}
        onClose={() => setDeletion((state) => (state === 'confirming' ? 'none' : state))}
      />
    </FormSheet>
  );
}
