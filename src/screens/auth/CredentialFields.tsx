import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { FormTextField } from '../../components/form/FormTextField';
import { PasswordField } from '../../components/form/PasswordField';
import { validateEmail } from '../../domain/validation';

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
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        isNew={isNewAccount}
        onSubmit={onSubmit}
      />
    </>
  );
}
