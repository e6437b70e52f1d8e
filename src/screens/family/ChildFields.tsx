import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { EmojiPicker } from '../../components/form/EmojiPicker';
import { FormTextField } from '../../components/form/FormTextField';
import { getYear } from '../../domain/calendarDate';
import { validateBirthYear, validatePin } from '../../domain/validation';
import { useFormatter } from '../../hooks/useFamilyTime';
import { avatarNames, type ChildValues } from './useChildForm';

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
