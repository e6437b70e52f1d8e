import { useForm, type UseFormReturn } from 'react-hook-form';
import { fieldLimits } from '../../api/generated/fieldLimits';
import type { Child } from '../../api/types';
import { getChangedFields } from '../../domain/collections';
import { useChildMode } from '../../hooks/useChildMode';
import { useFamilyScope, usePeople } from '../../hooks/useFamily';
import { useSubmit } from '../../hooks/useSubmit';
import { createPinHash } from '../../services/pinHash';
import { createChild, updateChild } from '../../store/childMutations';

export const MAX_CHILD_COUNT = fieldLimits.proposePattern.childIds.maxItems;

export const avatarNames = {
  '🦊': 'Fox',
  '🐻': 'Bear',
  '🐼': 'Panda',
  '🦁': 'Lion',
  '🐰': 'Rabbit',
  '🦄': 'Unicorn',
  '🐸': 'Frog',
  '🐙': 'Octopus',
  '🦖': 'Dinosaur',
  '🚀': 'Rocket',
  '⚽': 'Football',
  '🎸': 'Guitar',
};

export interface ChildValues {
  name: string;
  birthYear: string;
  avatar: string;
  pin: string;
}

function toProfile({ name = '', birthYear, avatar = '' }: Partial<ChildValues> = {}): Pick<
  Child,
  'name' | 'birthYear' | 'avatar'
> {
  return { name: name.trim(), birthYear: Number(birthYear), avatar };
}

/** Adds a child, or edits `child`. */
export function useChildForm(
  child: Child | undefined,
  onSaved?: () => void,
): { form: UseFormReturn<ChildValues>; save(): Promise<void> } {
  const { engine, services } = useFamilyScope();
  const childMode = useChildMode();
  const { children } = usePeople();
  const unusedAvatar = Object.keys(avatarNames).find(
    (avatar) => !children.some((sibling) => sibling.avatar === avatar),
  );
  const form = useForm<ChildValues>({
    defaultValues: {
      name: child?.name ?? '',
      birthYear: String(child?.birthYear ?? ''),
      avatar: child?.avatar ?? unusedAvatar,
      pin: '',
    },
  });
  const save = useSubmit(form, async (values) => {
    if (await childMode.isParentPin(values.pin))
      return form.setError('pin', { message: 'That’s your parent PIN. Choose another.' });

    if (child) {
      // Compared with the form's initial values, so that a field which the other parent changed meanwhile is left alone.
      const changes = {
        ...getChangedFields(toProfile(form.formState.defaultValues), toProfile(values)),
        ...(values.pin && { pinHash: await createPinHash(values.pin) }),
      };
      if (Object.keys(changes).length > 0) await updateChild(engine, child, changes);
    } else {
      await createChild(engine, {
        ...toProfile(values),
        id: services.createId(),
        pinHash: await createPinHash(values.pin),
      });
    }
    onSaved?.();
  });
  return { form, save };
}
