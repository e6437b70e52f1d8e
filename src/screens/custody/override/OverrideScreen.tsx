import { useMemo, useState, type ReactElement } from 'react';
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form';
import { fieldLimits } from '../../../api/generated/fieldLimits';
import { RowGroup } from '../../../components/Card';
import { ChildrenRow } from '../../../components/form/ChildrenRow';
import { Disclosure } from '../../../components/form/Disclosure';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextField } from '../../../components/form/FormTextField';
import { ParentRow } from '../../../components/form/ParentRow';
import { listDates, type DateRange } from '../../../domain/calendarDate';
import { getCustodyOwner } from '../../../domain/custody/getCustodyOwner';
import type { ProposalContent } from '../../../domain/custody/proposals';
import type { Override } from '../../../domain/custody/types';
import { useFamilyScope, usePeople, useSchedule } from '../../../hooks/useFamily';
import type { ScreenProps } from '../../../navigation/types';
import { BoundaryTimeRows } from '../BoundaryTimeRows';
import { DraftPreview } from '../proposal/DraftPreview';
import { emptyTerms, useDraftFields, useSubmitProposal, type TermsValues } from '../proposal/proposalForm';
import { LocationField, NoteField, ReplyByField, SendProposalButton } from '../proposal/ProposalFormParts';
import { isValidRange, NightsField } from './NightsField';

interface OverrideValues
  extends TermsValues, Pick<Override, 'childIds' | 'name' | 'startTime' | 'endTime' | 'handoverLocation'> {
  nights: DateRange | null;
  /** Null until the user chooses. */
  parentId: string | null;
}

export function OverrideScreen({ route }: ScreenProps<'Override'>): ReactElement {
  const people = usePeople();
  const schedule = useSchedule();
  const getDraftFields = useDraftFields();
  const [id] = useState(useFamilyScope().services.createId);
  const date = route.params?.date;

  const form = useForm<OverrideValues>({
    defaultValues: {
      ...emptyTerms,
      nights: date ? { from: date, to: date } : null,
      parentId: null,
      childIds: people.childIds,
      name: '',
      startTime: null,
      endTime: null,
      handoverLocation: '',
    },
  });
  const values = useWatch({ control: form.control }) as OverrideValues;
  const isAlreadyMine =
    isValidRange(values.nights) &&
    listDates(values.nights).every((night) =>
      values.childIds.every((childId) => getCustodyOwner(schedule, childId, night) === people.me.id),
    );
  const parentId = values.parentId ?? (isAlreadyMine ? people.coParent.id : people.me.id);
  const draft = useMemo((): ProposalContent | null => {
    const { nights, name, handoverLocation, ...fields } = values;
    if (!isValidRange(nights)) return null;
    return {
      kind: 'overrides',
      records: [
        {
          ...fields,
          ...nights,
          ...getDraftFields(id, id, values),
          parentId,
          name: name.trim(),
          handoverLocation: handoverLocation.trim(),
        },
      ],
    };
  }, [values, parentId, id, getDraftFields]);
  const submit = useSubmitProposal(form, draft);

  return (
    <FormSheet title="Override" subtitle="Tap the first night, then the last." control={form.control}>
      <FormProvider {...form}>
        <NightsField name="nights" childIds={values.childIds} />
        <RowGroup>
          <Controller
            control={form.control}
            name="parentId"
            render={({ field }) => (
              <ParentRow label="Staying with" value={parentId} onChange={field.onChange} />
            )}
          />
          <Controller
            control={form.control}
            name="childIds"
            render={({ field }) => <ChildrenRow value={field.value} onChange={field.onChange} />}
          />
        </RowGroup>
        {draft && <DraftPreview draft={draft} />}
        <NoteField />
        <Disclosure title="More options">
          <FormTextField
            control={form.control}
            name="name"
            label="Name (optional)"
            icon="pricetag-outline"
            placeholder="e.g. Summer holidays"
            limits={fieldLimits.proposeOverride.name}
            returnKeyType="done"
          />
          {values.nights && <BoundaryTimeRows range={values.nights} childId={values.childIds[0] as string} />}
          <LocationField name="handoverLocation" />
          <ReplyByField />
        </Disclosure>
        <SendProposalButton saveTitle="Save override" onPress={submit} />
      </FormProvider>
    </FormSheet>
  );
}
