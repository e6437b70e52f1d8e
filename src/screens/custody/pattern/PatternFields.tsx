import type { ReactElement } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { ChildrenRow } from '../../../components/form/ChildrenRow';
import { DateRow } from '../../../components/form/DateRow';
import { Disclosure } from '../../../components/form/Disclosure';
import { ParentRow } from '../../../components/form/ParentRow';
import { TimeRow } from '../../../components/form/TimeRow';
import { useFamilyZoneHint } from '../../../components/form/useFamilyZoneHint';
import { SectionHeader } from '../../../components/SectionHeader';
import { isWeekendPattern } from '../../../domain/custody/patternPresets';
import { usePeople, useSchedule } from '../../../hooks/useFamily';
import { DraftPreview } from '../proposal/DraftPreview';
import { ProposalCalendar } from '../proposal/ProposalCalendar';
import { LocationField, NoteField, ReplyByField, SendProposalButton } from '../proposal/ProposalFormParts';
import { PatternTypes } from './PatternTypes';
import type { PatternForm } from './usePatternForm';
import { WeekdayTimes } from './WeekdayTimes';

export function PatternFields({
  form,
  values,
  draft,
  submit,
  copyCurrentPattern,
}: PatternForm): ReactElement {
  const people = usePeople();
  const isReplacement = useSchedule().patterns.some(({ status }) => status === 'accepted');
  const zoneHint = useFamilyZoneHint();
  const { control } = form;
  const getOtherId = (parentId: string): string => people.getOtherParent(parentId).id;

  return (
    <FormProvider {...form}>
      <PatternTypes form={form} values={values} copyCurrentPattern={copyCurrentPattern} />
      <RowGroup>
        <Controller
          control={control}
          name="startDate"
          render={({ field }) => <DateRow label="Starts" value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="firstParentId"
          render={({ field }) =>
            isWeekendPattern(values.type) ? (
              <ParentRow
                label="Weekends with"
                value={getOtherId(field.value)}
                onChange={(parentId) => field.onChange(getOtherId(parentId))}
              />
            ) : (
              <ParentRow label="First parent" value={field.value} onChange={field.onChange} />
            )
          }
        />
        <Controller
          control={control}
          name="handoverTime"
          render={({ field }) => <TimeRow label="Handover" value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="childIds"
          render={({ field }) => <ChildrenRow value={field.value} onChange={field.onChange} />}
        />
      </RowGroup>
      {zoneHint ? (
        <AppText variant="detail" color="textSecondary">
          {zoneHint}
        </AppText>
      ) : null}
      <Disclosure title="More options">
        <SectionHeader title="Handover time by weekday" />
        <Controller
          control={control}
          name="weekdayHandoverTimes"
          render={({ field }) => (
            <WeekdayTimes defaultTime={values.handoverTime} value={field.value} onChange={field.onChange} />
          )}
        />
        <LocationField name="handoverLocation" />
        <NoteField />
        <ReplyByField />
      </Disclosure>
      {isReplacement && <DraftPreview draft={draft} />}
      <SendProposalButton saveTitle="Save pattern" onPress={submit} />
      <SectionHeader title="Preview" />
      <ProposalCalendar key={values.startDate} proposal={draft} />
    </FormProvider>
  );
}
