import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { fieldLimits } from '../../../api/generated/fieldLimits';
import { EmptyState } from '../../../components/EmptyState';
import { FormTextField } from '../../../components/form/FormTextField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useSession, useSessionController } from '../../../hooks/useSession';
import { useSubmit } from '../../../hooks/useSubmit';
import type { AuthParamList } from '../../../navigation/types';

export function PairDeviceScreen({
  navigation,
}: NativeStackScreenProps<AuthParamList, 'PairDevice'>): ReactElement {
  const session = useSessionController();
  const api = useSession((state) => state.api);
  const form = useForm({ defaultValues: { code: '' } });
  const pair = useSubmit(form, async ({ code }) => {
    await session.signIn(
      await api.call('pairDevice', { body: { code, deviceName: session.services.deviceName } }),
    );
  });

  return (
    <Screen
      header={<ScreenHeader title="Hello!" subtitle="Let’s set up your view" onBack={navigation.goBack} />}
    >
      <EmptyState
        icon="key-outline"
        text="Ask a parent for your code. They’ll find it in their app, under Family, then Devices."
      />
      <FormTextField
        control={form.control}
        name="code"
        label="Your code"
        icon="key-outline"
        placeholder="8 characters"
        limits={fieldLimits.pairDevice.code}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={pair}
      />
      <SubmitButton control={form.control} title="Open my view" onPress={pair} />
    </Screen>
  );
}
