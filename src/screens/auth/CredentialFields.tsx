import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { FormTextField } from '../../components/form/FormTextField';
import { validateEmail, validateLength } from '../../domain/validation';

export interface CredentialValues {
  email: string;
  password: string;
}

interface CredentialFieldsProps {
  form: UseFormReturn<CredentialValues>;
  isNewAccount?: boolean;
  onSubmit(): void;
}

export function CredentialFields({ form, isNewAccount, onSubmit }: CredentialFieldsProps): ReactElement {
  const passwordLimits = fieldLimits[isNewAccount ? 'signUp' : 'signIn'].password;
  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        icon="mail-outline"
        placeholder="you@example.com"
        validate={validateEmail}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        icon="lock-closed-outline"
        isSecret
        hint={isNewAccount ? `At least ${passwordLimits.minLength} characters.` : undefined}
        validate={(text) => validateLength(text, passwordLimits)}
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
