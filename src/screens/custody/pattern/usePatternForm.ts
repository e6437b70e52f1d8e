import { useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { addDays, getWeekStart } from '../../../domain/calendarDate';
import { DEFAULT_HANDOVER_TIME } from '../../../domain/custody/handovers';
import {
  buildPatternDefinition,
  getContinuingChoices,
  listPreviewOwners,
  rotationLetters,
  type PatternChoices,
} from '../../../domain/custody/patternPresets';
import type { ProposalContent } from '../../../domain/custody/proposals';
import { findPattern } from '../../../domain/custody/resolveNight';
import type { Pattern } from '../../../domain/custody/types';
import { useFamilyScope, usePeople, useSchedule } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { emptyTerms, useDraftFields, useSubmitProposal, type TermsValues } from '../proposal/proposalForm';

const MONDAY = 1;

export interface PatternValues
  extends
    PatternChoices,
    TermsValues,
    Pick<Pattern, 'childIds' | 'handoverTime' | 'weekdayHandoverTimes' | 'handoverLocation'> {
  firstParentId: string;
}

export interface PatternForm {
  form: UseFormReturn<PatternValues>;
  values: PatternValues;
  draft: Extract<ProposalContent, { kind: 'patterns' }>;
  submit(): Promise<void>;
  /** Fills the form with the pattern in effect, if there is one. */
  copyCurrentPattern?(): void;
}

/** The values that continue the pattern in effect, unless it names a parent who has left. */
function useCurrentValues(): Partial<PatternValues> | undefined {
  const people = usePeople();
  const schedule = useSchedule();
  const { today } = useFormatter();
  const pattern = people.childIds.map((childId) => findPattern(schedule, childId, today)).find(Boolean);
  const isCurrentParent = (id: string): boolean => people.parents.some((parent) => parent.id === id);
  if (!pattern || !listPreviewOwners(pattern).every(isCurrentParent)) return undefined;
  return {
    ...getContinuingChoices(pattern, today, (id) => people.getOtherParent(id).id),
    handoverTime: pattern.handoverTime,
    weekdayHandoverTimes: pattern.weekdayHandoverTimes,
    handoverLocation: pattern.handoverLocation,
  };
}

function useDefaultValues(current: Partial<PatternValues> | undefined): PatternValues {
  const people = usePeople();
  const schedule = useSchedule();
  const { today } = useFormatter();
  const unscheduledIds = people.childIds.filter((childId) => !findPattern(schedule, childId, today));
  const thisMonday = getWeekStart(today, MONDAY);
  return {
    ...emptyTerms,
    type: 'alt_week',
    // A first pattern covers tonight; a replacement starts next week.
    startDate: unscheduledIds.length > 0 ? thisMonday : addDays(thisMonday, 7),
    firstParentId: people.me.id,
    customLetters: rotationLetters.alt_week,
    weekendNightCount: 2,
    weekendOrdinals: [1, 3, 5],
    midweekWeekday: null,
    handoverTime: current?.handoverTime ?? DEFAULT_HANDOVER_TIME,
    weekdayHandoverTimes: current?.weekdayHandoverTimes ?? [],
    handoverLocation: current?.handoverLocation ?? '',
    // A child who was added later starts in step with their siblings.
    ...(unscheduledIds.length > 0 && current),
    childIds: unscheduledIds.length > 0 ? unscheduledIds : people.childIds,
  };
}

export function usePatternForm(onSaved?: () => void): PatternForm {
  const people = usePeople();
  const getDraftFields = useDraftFields();
  const [id] = useState(useFamilyScope().services.createId);
  const currentValues = useCurrentValues();
  const form = useForm<PatternValues>({ defaultValues: useDefaultValues(currentValues) });
  const values = useWatch({ control: form.control }) as PatternValues;

  const draft = useMemo((): PatternForm['draft'] => {
    const { type, childIds, firstParentId, handoverTime, weekdayHandoverTimes, handoverLocation } = values;
    const pattern: Pattern = {
      ...getDraftFields(id, id, values),
      ...buildPatternDefinition(values, firstParentId, people.getOtherParent(firstParentId).id),
      type,
      childIds,
      handoverTime,
      weekdayHandoverTimes,
      handoverLocation: handoverLocation.trim(),
      effectiveFrom: null,
      firstPatternChildIds: [],
    };
    return { kind: 'patterns', records: [pattern] };
  }, [values, people, id, getDraftFields]);

  const copyCurrentPattern =
    currentValues && (() => form.reset({ ...values, ...currentValues }, { keepDefaultValues: true }));

  return { form, values, draft, submit: useSubmitProposal(form, draft, onSaved), copyCurrentPattern };
}
