import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { getErrorText } from '../../../domain/wording/errorText';
import { useFamilyScope, useSyncState } from '../../../hooks/useFamily';
import type { Mutation } from '../../../sync/mutation';
import { useChildViewer } from '../childContext';
import { ChildTarget } from '../ChildTarget';

const CHILD_OPERATION_IDS = ['setItemPacked', 'setStepDone', 'createMood'];

function isChildsMutation({ operationId, effects }: Mutation, childId: string): boolean {
  const isForSibling = effects.some(
    (effect) => effect.action === 'create' && 'childId' in effect.record && effect.record.childId !== childId,
  );
  return CHILD_OPERATION_IDS.includes(operationId) && !isForSibling;
}

function describeRefusal({ operationId, refusalCode }: Mutation): string {
  if (refusalCode === 'already_checked_in') return `${getErrorText(refusalCode)}. Your first face was kept.`;
  return operationId === 'createMood'
    ? 'Your face wasn’t saved. Please pick it again.'
    : 'A list changed, so one tick wasn’t saved. Have another look.';
}

/** Explains a refused tick or check-in in fixed words, so nothing that another person typed can show. */
export function RefusalNotice(): ReactElement | null {
  const { mutations } = useFamilyScope().engine;
  const { child } = useChildViewer();
  const refusal = useSyncState(({ refusals }) =>
    refusals.find((mutation) => isChildsMutation(mutation, child.id)),
  );
  if (!refusal) return null;
  return (
    <Notice tone="info" text={describeRefusal(refusal)}>
      <ChildTarget>
        <Button
          title="Got it"
          variant="card"
          isFlexible
          onPress={() => void mutations.dismissRefusal(refusal.id)}
        />
      </ChildTarget>
    </Notice>
  );
}
