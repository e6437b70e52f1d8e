import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { AppText } from '../../components/AppText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSession, useSessionController } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { ParentNameFields } from './ParentNameFields';

/** For an account with no family, and for a parent who is alone in one and discards it. */
export function JoinFamilyScreen(): ReactElement {
  const navigation = useNavigation();
  const session = useSessionController();
  const api = useSession((state) => state.api);
  const hasFamily = useSession((state) => state.family !== null);
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({ defaultValues: { code: '', displayName: '', nameForChildren: '' } });

  const join = useSubmit(form, async (values) => {
    const body = {
      ...values,
      timezone: session.services.getLocale().timeZone,
      discardCurrentFamily: hasFamily,
    };
    await session.setIdentity(await api.call('redeemInvite', { body }), { noticeCode: null });
  });
  const confirmOrJoin = async (): Promise<void> =>
    hasFamily ? setIsConfirming(await form.trigger()) : join();

  return (
    <Screen
      header={
        <ScreenHeader
          title="Join a family"
          subtitle="Use the code from your co-parent"
          onBack={navigation.goBack}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="code"
        label="Invite code"
        icon="key-outline"
        placeholder="6 characters"
        limits={fieldLimits.redeemInvite.code}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <FormProvider {...form}>
        <ParentNameFields />
      </FormProvider>
      <SubmitButton control={form.control} title="Join family" onPress={confirmOrJoin} />
      <AppText variant="detail" color="textSecondary" isCentered>
        You’ll get a calendar colour of your own.
      </AppText>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Discard your current family?"
        message="Joining deletes the family you set up, with its children, schedule and records. This can’t be undone."
        confirmTitle="Discard and join"
        onConfirm={join}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
