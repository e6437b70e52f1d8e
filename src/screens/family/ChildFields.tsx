import type { ReactElement } from 'react';
import { Controller, useForm, type UseFormReturn } from 'react-hook-form';
import { fieldLimits } from '../../api/generated/fieldLimits';
import type { Child } from '../../api/types';
import { EmojiPicker } from '../../components/form/EmojiPicker';
import { FormTextField } from '../../components/form/FormTextField';
import { getYear } from '../../domain/calendarDate';
import { getChangedFields } from '../../domain/collections';
import { validateBirthYear, validatePin } from '../../domain/validation';
import { useFamilyScope, usePeople } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useSubmit } from '../../hooks/useSubmit';
import { createPinHash } from '../../services/pinHash';
import { createChild, updateChild } from '../../store/childMutations';

export const MAX_CHILD_COUNT = fieldLimits.proposePattern.childIds.maxItems;

const avatarNames = {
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

interface ChildValues {
  name: string;
  birthYear: string;
  avatar: string;
  pin: string;
}

/** Adds a child, or edits `child`. */
export function useChildForm(
  child: Child | undefined,
  onSaved?: () => void,
): { form: UseFormReturn<ChildValues>; save(): Promise<void> } {
  const { engine, services } = useFamilyScope();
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
  const toProfile = ({ name = '', birthYear, avatar = '' }: Partial<ChildValues> = {}): Pick<
    Child,
    'name' | 'birthYear' | 'avatar'
  > => ({ name: name.trim(), birthYear: Number(birthYear), avatar });

  const save = useSubmit(form, async (values) => {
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

export function ChildFields({
  form,
  isEditing,
}: {
  form: UseFormReturn<ChildValues>;
  isEditing?: boolean;
}): ReactElement {
  const currentYear = getYear(useFormatter().today);
  const limits = fieldLimits.createChild;
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        icon="person-outline"
        limits={limits.name}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('birthYear')}
      />
      <FormTextField
        control={form.control}
        name="birthYear"
        label="Birth year"
        icon="gift-outline"
        validate={(text) => validateBirthYear(text, limits.birthYear.minimum, currentYear)}
        inputMode="numeric"
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="avatar"
        render={({ field }) => (
          <EmojiPicker
            label="Avatar"
            namesByEmoji={avatarNames}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="pin"
        label={isEditing ? 'New PIN (optional)' : 'Child’s PIN'}
        icon="keypad-outline"
        hint={
          isEditing
            ? 'Leave this empty to keep the current PIN.'
            : '4 digits that your child types to open their view.'
        }
        isSecret
        validate={(text) => (isEditing && text === '' ? undefined : validatePin(text))}
        inputMode="numeric"
        autoComplete="off"
        maxLength={4}
        returnKeyType="done"
      />
    </>
  );
}
