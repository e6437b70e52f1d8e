import type { ReactElement } from 'react';
import { Controller, useFormContext, useFormState } from 'react-hook-form';
import { fieldLimits } from '../../../api/generated/fieldLimits';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { DateRow } from '../../../components/form/DateRow';
import { FormTextField } from '../../../components/form/FormTextField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Notice } from '../../../components/Notice';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import type { TermsValues } from './proposalForm';

// Each of these reads its form from a `FormProvider`.

export function NoteField(): ReactElement {
  const { control } = useFormContext<TermsValues>();
  return (
    <FormTextField
      control={control}
      name="note"
      label="Note (optional)"
      hint="The children don’t see it."
      limits={fieldLimits.proposeOverride.note}
      multiline
    />
  );
}

export function LocationField({ name }: { name: string }): ReactElement {
  const { control } = useFormContext<Record<string, string>>();
  return (
    <FormTextField
      control={control}
      name={name}
      label="Handover place (optional)"
      icon="location-outline"
      placeholder="e.g. School gate"
      limits={fieldLimits.proposeOverride.handoverLocation}
      returnKeyType="done"
    />
  );
}

export function ReplyByField(): ReactElement | null {
  const { control } = useFormContext<TermsValues>();
  const { today } = useFormatter();
  if (!usePeople().hasCoParent) return null;
  return (
    <RowGroup>
      <Controller
        control={control}
        name="replyBy"
        render={({ field }) => (
          <DateRow
            label="Reply by"
            value={field.value}
            onChange={field.onChange}
            minimumDate={today}
            clearing={{ emptyText: 'No deadline', onClear: () => field.onChange(null) }}
          />
        )}
      />
    </RowGroup>
  );
}

export function SendProposalButton({
  saveTitle,
  onPress,
}: {
  saveTitle: string;
  onPress(): void;
}): ReactElement {
  const { control } = useFormContext();
  const { hasCoParent, coParent } = usePeople();
  // These forms are long, so the field's own error may be off screen.
  const hasFieldError = Object.keys(useFormState({ control }).errors).some((name) => name !== 'root');
  return (
    <>
      <AppText variant="detail" color="textSecondary" isCentered>
        {hasCoParent
          ? `Nothing changes until ${coParent.displayName} accepts.`
          : 'This applies straight away.'}
      </AppText>
      {hasFieldError && <Notice text="Something above is missing or needs a change." />}
      <SubmitButton
        control={control}
        title={hasCoParent ? `Send to ${coParent.displayName}` : saveTitle}
        onPress={onPress}
      />
    </>
  );
}
