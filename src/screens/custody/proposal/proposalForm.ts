import { useMemo, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { CalendarDate } from '../../../domain/calendarDate';
import type { ProposalContent } from '../../../domain/custody/proposals';
import type { Pattern } from '../../../domain/custody/types';
import { useFamilyScope } from '../../../hooks/useFamily';
import { useProposalText } from '../../../hooks/useProposalText';
import { useSubmit } from '../../../hooks/useSubmit';
import { submitProposal } from '../../../store/custodyMutations';

/** The fields that every proposal form has. */
export interface TermsValues {
  note: string;
  replyBy: CalendarDate | null;
}

export const emptyTerms: TermsValues = { note: '', replyBy: null };

export type DraftFields = Pick<
  Pattern,
  | 'id'
  | 'familyId'
  | 'createdAt'
  | 'updatedAt'
  | 'groupId'
  | 'status'
  | 'proposedBy'
  | 'decidedAt'
  | 'note'
  | 'replyBy'
>;

/** Returns a function that gives the common fields of a draft record. `groupId` is the id of the proposal's first record. */
export function useDraftFields(): (id: string, groupId: string, terms: TermsValues) => DraftFields {
  const { identity, engine } = useFamilyScope();
  const [createdAt] = useState(() => new Date(engine.getNow()).toISOString());
  return useMemo(
    () =>
      (id, groupId, { note, replyBy }) => ({
        id,
        groupId,
        familyId: identity.familyId,
        createdAt,
        updatedAt: createdAt,
        status: 'proposed',
        proposedBy: identity.parentId as string,
        decidedAt: null,
        note: note.trim(),
        replyBy,
      }),
    [identity, createdAt],
  );
}

/** Validates the form and queues `draft`, which is exactly what the form previews. */
export function useSubmitProposal<TValues extends FieldValues>(
  form: UseFormReturn<TValues>,
  draft: ProposalContent | null,
  onSaved?: () => void,
): () => Promise<void> {
  const { engine } = useFamilyScope();
  const proposalText = useProposalText();
  return useSubmit(form, async () => {
    if (!draft) throw new Error('draft is null although the form is valid');
    await submitProposal(engine, draft, proposalText.getName(draft));
    onSaved?.();
  });
}
