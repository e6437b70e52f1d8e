import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { starterRoutines, type RoutineCard, type StarterName } from '../../domain/child/routines';
import { getChangedFields } from '../../domain/collections';
import { useFamilyScope } from '../../hooks/useFamily';
import { useSubmit } from '../../hooks/useSubmit';
import { createRoutineCard, updateRoutineCard } from '../../store/childMode/routineMutations';

export type RoutineValues = Pick<RoutineCard, 'title' | 'emoji' | 'timeOfDay' | 'days' | 'steps'>;

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const blankRoutine = { title: '', emoji: '⭐', timeOfDay: 'morning', stepTexts: [''] } as const;

function createNewValues(starterName: StarterName | undefined, createId: () => string): RoutineValues {
  const { stepTexts, ...fields } = starterName ? starterRoutines[starterName] : blankRoutine;
  return { ...fields, days: EVERY_DAY, steps: stepTexts.map((text) => ({ id: createId(), text })) };
}

function normalizeValues({ title, emoji, timeOfDay, days, steps }: RoutineValues): RoutineValues {
  return {
    title: title.trim(),
    emoji,
    timeOfDay,
    days: [...days].sort(),
    steps: steps.map(({ id, text }) => ({ id, text: text.trim() })),
  };
}

/** Edits `card`, or adds a card for `childId`. */
export function useRoutineForm(
  childId: string,
  card: RoutineCard | undefined,
  starterName: StarterName | undefined,
): { form: UseFormReturn<RoutineValues>; save(): Promise<void> } {
  const { engine, services } = useFamilyScope();
  const [defaultValues] = useState(() =>
    normalizeValues(card ?? createNewValues(starterName, services.createId)),
  );
  const form = useForm({ defaultValues });
  const save = useSubmit(form, async (typedValues) => {
    const values = normalizeValues(typedValues);
    if (!card) return createRoutineCard(engine, { ...values, id: services.createId(), childId });
    const changes = getChangedFields(defaultValues, values);
    if (Object.keys(changes).length > 0) await updateRoutineCard(engine, card, changes);
  });
  return { form, save };
}
