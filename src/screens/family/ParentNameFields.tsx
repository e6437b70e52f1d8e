import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { FormTextField } from '../../components/form/FormTextField';

/** A parent's two names, for any form under a `FormProvider` that has these fields. */
export function ParentNameFields(): ReactElement {
  const { control, setFocus } = useFormContext<{ displayName: string; nameForChildren: string }>();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        icon="person-outline"
        limits={fieldLimits.createFamily.displayName}
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('nameForChildren')}
      />
      <FormTextField
        control={control}
        name="nameForChildren"
        label="What the children call you (optional)"
        icon="happy-outline"
        placeholder="Mum, Dad, Papa…"
        limits={fieldLimits.createFamily.nameForChildren}
        autoCapitalize="words"
        returnKeyType="done"
      />
    </>
  );
}
