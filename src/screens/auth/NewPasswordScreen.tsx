import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSession, useSessionController } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';

export function NewPasswordScreen(): ReactElement {
  const session = useSessionController();
  const api = useSession((state) => state.api);
  const form = useForm({ defaultValues: { newPassword: '' } });
  const save = useSubmit(form, async (body) => session.setIdentity(await api.call('setPassword', { body })));

  return (
    <Screen header={<ScreenHeader title="Choose a new password" />}>
      <AppText color="textSecondary">
        Your address is now confirmed. To be sure that only you can get in, we’ve signed out other devices and
        cleared the old password.
      </AppText>
      <PasswordField control={form.control} name="newPassword" label="New password" isNew onSubmit={save} />
      <SubmitButton control={form.control} title="Save password" onPress={save} />
    </Screen>
  );
}
