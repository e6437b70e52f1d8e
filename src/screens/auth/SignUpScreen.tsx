import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Linking } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSession, useSessionController } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import type { AuthParamList } from '../../navigation/types';
import { CredentialFields, type CredentialValues } from './CredentialFields';

export function SignUpScreen({ navigation }: NativeStackScreenProps<AuthParamList, 'SignUp'>): ReactElement {
  const session = useSessionController();
  const api = useSession((state) => state.api);
  const form = useForm<CredentialValues>({ defaultValues: { email: '', password: '' } });
  const signUp = useSubmit(form, async (values) => {
    await session.signIn(
      await api.call('signUp', { body: { ...values, deviceName: session.services.deviceName } }),
    );
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title="Create an account"
          subtitle="Each parent has their own"
          onBack={navigation.goBack}
        />
      }
    >
      <CredentialFields form={form} isNewAccount onSubmit={signUp} />
      <SubmitButton control={form.control} title="Create account" onPress={signUp} />
      <AppText variant="detail" color="textSecondary" isCentered>
        Your co-parent never sees your e-mail address, and we share nothing with third parties.
      </AppText>
      <Button
        title="Privacy policy"
        variant="text"
        icon="shield-checkmark-outline"
        onPress={() => void Linking.openURL(api.getSource('showPrivacyPage').uri)}
      />
    </Screen>
  );
}
