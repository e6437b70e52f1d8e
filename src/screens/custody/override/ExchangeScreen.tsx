import { useMemo, useState, type ReactElement } from 'react';
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form';
import { RowGroup } from '../../../components/Card';
import { ChildrenRow } from '../../../components/form/ChildrenRow';
import { FormSheet } from '../../../components/form/FormSheet';
import { Column } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import type { DateRange } from '../../../domain/calendarDate';
import type { ProposalContent } from '../../../domain/custody/proposals';
import type { Override } from '../../../domain/custody/types';
import { useFamilyScope, usePeople } from '../../../hooks/useFamily';
import { DraftPreview } from '../proposal/DraftPreview';
import { emptyTerms, useDraftFields, useSubmitProposal, type TermsValues } from '../proposal/proposalForm';
import { NoteField, ReplyByField, SendProposalButton } from '../proposal/ProposalFormParts';
import { isValidRange, NightsField } from './NightsField';

interface ExchangeValues extends TermsValues {
  myNights: DateRange | null;
  theirNights: DateRange | null;
  childIds: string[];
}

export function ExchangeScreen(): ReactElement {
  const people = usePeople();
  const { createId } = useFamilyScope().services;
  const getDraftFields = useDraftFields();
  const [ids] = useState(() => ({ mine: createId(), theirs: createId() }));
  const form = useForm<ExchangeValues>({
    defaultValues: { ...emptyTerms, myNights: null, theirNights: null, childIds: people.childIds },
  });
  const values = useWatch({ control: form.control }) as ExchangeValues;

  const draft = useMemo((): ProposalContent | null => {
    const { myNights, theirNights, childIds } = values;
    if (!isValidRange(myNights) || !isValidRange(theirNights)) return null;
    const buildOverride = (id: string, parentId: string, nights: DateRange): Override => ({
      ...getDraftFields(id, ids.mine, values),
      ...nights,
      parentId,
      childIds,
      name: '',
      startTime: null,
      endTime: null,
      handoverLocation: '',
    });
    return {
      kind: 'overrides',
      records: [
        buildOverride(ids.mine, people.me.id, myNights),
        buildOverride(ids.theirs, people.coParent.id, theirNights),
      ],
    };
  }, [values, ids, people, getDraftFields]);
  const submit = useSubmitProposal(form, draft);
  const theirTitle = `${people.coParent.displayName} takes`;

  return (
    <FormSheet
      title="Exchange"
      subtitle="Both parts are accepted together, or not at all."
      control={form.control}
    >
      <FormProvider {...form}>
        <Column role="group" aria-label="You take">
          <SectionHeader title="You take" />
          <NightsField name="myNights" childIds={values.childIds} />
        </Column>
        <Column role="group" aria-label={theirTitle}>
          <SectionHeader title={theirTitle} />
          <NightsField name="theirNights" childIds={values.childIds} excludedRange={values.myNights} />
        </Column>
        <RowGroup>
          <Controller
            control={form.control}
            name="childIds"
            render={({ field }) => <ChildrenRow value={field.value} onChange={field.onChange} />}
          />
        </RowGroup>
        {draft && <DraftPreview draft={draft} />}
        <NoteField />
        <ReplyByField />
        <SendProposalButton saveTitle="Save exchange" onPress={submit} />
      </FormProvider>
    </FormSheet>
  );
}
