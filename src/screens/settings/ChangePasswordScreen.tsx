import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ApiError } from '../../api/ApiError';
import { FormSheet } from '../../components/form/FormSheet';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSession, useSessionController } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';

export function ChangePasswordScreen(): ReactElement {
  const session = useSessionController();
  const api = useSession((state) => state.api);
  // A sign-in link stands in for the current password, for 15 minutes.
  const [isReset, setIsReset] = useState(useSession((state) => state.credentials?.identity.canResetPassword));
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const save = useSubmit(form, async ({ currentPassword, newPassword }) => {
    try {
      await session.setIdentity(
        await api.call('setPassword', {
          body: { newPassword, currentPassword: currentPassword || undefined },
        }),
      );
    } catch (error) {
      if (error instanceof ApiError && error.field === 'currentPassword') setIsReset(false);
      throw error;
    }
  });

  return (
    <FormSheet
      title="Change password"
      subtitle="Your other devices will be signed out."
      control={form.control}
    >
      {!isReset && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          hint="Forgotten it? Sign out, and ask for a sign-in link."
          onSubmit={() => form.setFocus('newPassword')}
        />
      )}
      <PasswordField control={form.control} name="newPassword" label="New password" isNew onSubmit={save} />
      <SubmitButton control={form.control} title="Save password" onPress={save} />
    </FormSheet>
  );
}
