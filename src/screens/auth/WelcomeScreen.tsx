import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/SubmitButton';
import { KeyboardScrollView } from '../../components/KeyboardScrollView';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useSession, useSessionController } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import type { AuthParamList } from '../../navigation/types';
import { spacing } from '../../theme';
import { CredentialFields, type CredentialValues } from './CredentialFields';
import { NightScene } from './NightScene';
import { SessionNotice } from './SessionNotice';

export function WelcomeScreen({
  navigation,
}: NativeStackScreenProps<AuthParamList, 'Welcome'>): ReactElement {
  const session = useSessionController();
  const api = useSession((state) => state.api);
  const bottomInset = useBottomInset();
  const form = useForm<CredentialValues>({ defaultValues: { email: '', password: '' } });
  const [linkRecipient, setLinkRecipient] = useState<string>();

  const signIn = useSubmit(form, async (values) => {
    await session.signIn(
      await api.call('signIn', { body: { ...values, deviceName: session.services.deviceName } }),
    );
  });
  const requestLink = useAction(async () => {
    form.clearErrors();
    setLinkRecipient(undefined);
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = form.getValues('email').trim();
    await api.call('requestSignInLink', { body: { email } });
    setLinkRecipient(email);
  });

  return (
    <KeyboardScrollView bounces={false} contentContainerStyle={styles.page}>
      <NightScene />
      <Column style={[styles.form, { paddingBottom: bottomInset + spacing.md }]}>
        <SessionNotice />
        <CredentialFields form={form} onSubmit={signIn} />
        <SubmitButton control={form.control} title="Sign in" onPress={signIn} />
        <Notice text={requestLink.errorText} />
        <Notice
          tone="success"
          text={
            linkRecipient &&
            `If ${linkRecipient} has an account, a link is on its way. It works for 15 minutes.`
          }
        />
        <Column gap="none">
          <Button
            title="E-mail me a sign-in link"
            variant="text"
            isBusy={requestLink.isBusy}
            onPress={requestLink.run}
          />
          <Row gap="none" isWrapping>
            <Button
              title="Create an account"
              variant="text"
              isFlexible
              onPress={() => navigation.navigate('SignUp')}
            />
            <Button
              title="I’m a child"
              variant="text"
              icon="happy-outline"
              isFlexible
              onPress={() => navigation.navigate('PairDevice')}
            />
          </Row>
        </Column>
      </Column>
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  form: { paddingTop: spacing.xl, paddingHorizontal: spacing.xxl },
});
