import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { validateLength } from '../../domain/validation';
import { FormTextField } from './FormTextField';

interface PasswordFieldProps<TValues extends FieldValues> {
  control: Control<TValues>;
  name: FieldPathByValue<TValues, string>;
  label: string;
  hint?: string;
  /** Applies the rules for choosing a password, and lets the phone suggest one. */
  isNew?: boolean;
  onSubmit(): void;
}

export function PasswordField<TValues extends FieldValues>({
  isNew,
  onSubmit,
  ...props
}: PasswordFieldProps<TValues>): ReactElement {
  const limits = fieldLimits[isNew ? 'signUp' : 'signIn'].password;
  return (
    <FormTextField
      hint={isNew ? `At least ${limits.minLength} characters.` : undefined}
      {...props}
      icon="lock-closed-outline"
      isSecret
      validate={(text) => validateLength(text, limits)}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
    />
  );
}
