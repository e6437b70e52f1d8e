import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { SyncBadge } from '../../../components/SyncBadge';
import type { Proposal } from '../../../domain/custody/proposals';
import { useAction } from '../../../hooks/useAction';
import { useFamilyScope, useIsWaiting, usePeople } from '../../../hooks/useFamily';
import { decideProposal } from '../../../store/custodyMutations';

/** Accept and Decline for the other parent, Withdraw for the proposer. */
export function ProposalActions({ proposal }: { proposal: Proposal }): ReactElement {
  const { engine } = useFamilyScope();
  const { me, coParent } = usePeople();
  const [isConfirming, setIsConfirming] = useState(false);
  const accept = useAction(() => decideProposal(engine, proposal, 'accept'));
  const isMine = proposal.records[0].proposedBy === me.id;
  const rejectionTitle = isMine ? 'Withdraw' : 'Decline';

  if (useIsWaiting(proposal.id)) return <SyncBadge recordId={proposal.id} />;
  return (
    <>
      <Notice text={accept.errorText} />
      <Row isWrapping>
        <Button
          title={rejectionTitle}
          variant="secondary"
          isCompact
          isFlexible
          onPress={() => setIsConfirming(true)}
        />
        {!isMine && (
          <Button title="Accept" isCompact isFlexible isBusy={accept.isBusy} onPress={accept.run} />
        )}
      </Row>
      <ConfirmSheet
        isVisible={isConfirming}
        title={`${rejectionTitle} this proposal?`}
        message={`The schedule stays as it is, and ${coParent.displayName} is told. The proposal is kept in the history.`}
        confirmTitle={`${rejectionTitle} proposal`}
        onConfirm={() => {
          setIsConfirming(false);
          return decideProposal(engine, proposal, isMine ? 'withdraw' : 'decline');
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
