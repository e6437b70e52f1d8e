import { useState, type ReactElement } from 'react';
import { periods } from '../../api/generated/periods';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { HOUR_MS } from '../../domain/durations';
import { describeInstant } from '../../domain/wording/instantText';
import { useFamilyScope, usePeople } from '../../hooks/useFamily';
import { useFormatter, useNow } from '../../hooks/useFamilyTime';

const UNDO_PERIOD_MS = periods.Parent.undoJoinHours * HOUR_MS;

/** Lets the inviter remove whoever used the code, for a day. */
export function UndoJoinCard(): ReactElement | null {
  const { api, engine } = useFamilyScope();
  const { me, coParent, hasCoParent } = usePeople();
  const formatter = useFormatter();
  const now = useNow();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!hasCoParent || coParent.invitedBy !== me.id || !coParent.joinedAt) return null;
  const deadline = new Date(Date.parse(coParent.joinedAt) + UNDO_PERIOD_MS).toISOString();
  if (deadline <= now.instant) return null;

  return (
    <Notice
      tone="info"
      text={`${coParent.displayName} joined with your code. If that’s the wrong person, you can undo it until ${describeInstant(deadline, formatter)}.`}
    >
      <Button
        title="That isn’t my co-parent"
        variant="card"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Remove ${coParent.displayName}?`}
        message="They lose access at once. Their proposals, answers, messages, expenses and photos are removed, and you can send a new code."
        confirmTitle="Remove them"
        onConfirm={() => api.call('undoJoin').then(engine.pull)}
        onClose={() => setIsConfirming(false)}
      />
    </Notice>
  );
}
