import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { ColorPicker } from '../../components/form/ColorPicker';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TimeZoneRow } from '../../components/form/TimeZoneRow';
import { Screen } from '../../components/Screen';
import { useSession, useSessionController } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import type { OnboardingParamList } from '../../navigation/types';
import { parentColors } from '../../theme';
import { ParentNameFields } from '../family/ParentNameFields';
import { StepHeader } from './StepHeader';

export function CreateFamilyScreen({
  navigation,
}: NativeStackScreenProps<OnboardingParamList, 'CreateFamily'>): ReactElement {
  const session = useSessionController();
  const api = useSession((state) => state.api);
  const [locale] = useState(session.services.getLocale);
  // A retry repeats the id, so a lost response creates no second family.
  const [id] = useState(session.services.createId);
  const form = useForm({
    defaultValues: {
      name: '',
      displayName: '',
      nameForChildren: '',
      coParentNameForChildren: '',
      color: parentColors[0],
      timezone: locale.timeZone,
    },
  });
  const create = useSubmit(form, async (values) => {
    const identity = await api.call('createFamily', { body: { ...values, id, currency: locale.currency } });
    await session.setIdentity(identity, { isSettingUp: true });
  });

  return (
    <Screen
      header={
        <StepHeader
          stepNumber={1}
          title="Your family"
          subtitle="You can change these later"
          onBack={navigation.goBack}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Family name"
        icon="home-outline"
        placeholder="e.g. Oak Family"
        limits={fieldLimits.createFamily.name}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <FormProvider {...form}>
        <ParentNameFields />
      </FormProvider>
      <FormTextField
        control={form.control}
        name="coParentNameForChildren"
        label="What they call your co-parent (optional)"
        icon="happy-outline"
        placeholder="Dad, Mum, Mama…"
        hint="As in “Tonight you’re at Dad’s house”."
        limits={fieldLimits.createFamily.coParentNameForChildren}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="color"
        render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
      />
      <RowGroup>
        <Controller
          control={form.control}
          name="timezone"
          render={({ field, fieldState }) => (
            <TimeZoneRow
              value={field.value}
              onChange={field.onChange}
              errorText={fieldState.error?.message}
            />
          )}
        />
      </RowGroup>
      <AppText variant="detail" color="textSecondary">
        Dates and handover times follow the time zone where the children live.
      </AppText>
      <SubmitButton control={form.control} title="Create family" onPress={create} />
    </Screen>
  );
}
