import type { ReactElement } from 'react';
import { sortBy } from '../../../domain/collections';
import type { Proposal } from '../../../domain/custody/proposals';
import { useOpenProposals } from '../../../hooks/useCustody';
import { usePeople } from '../../../hooks/useFamily';
import { ProposalCard } from './ProposalCard';

/** The proposals awaiting an answer; those that await this parent's come first. */
export function OpenProposals({ kind }: { kind?: Proposal['kind'] }): ReactElement {
  const { me } = usePeople();
  const proposals = useOpenProposals().filter((proposal) => !kind || proposal.kind === kind);
  return (
    <>
      {sortBy(proposals, ({ records }) => Number(records[0].proposedBy === me.id)).map((proposal) => (
        <ProposalCard key={proposal.id} proposal={proposal} />
      ))}
    </>
  );
}
