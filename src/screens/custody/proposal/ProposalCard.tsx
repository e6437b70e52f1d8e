import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import { getProposalStatus, type Proposal } from '../../../domain/custody/proposals';
import { useNow } from '../../../hooks/useFamilyTime';
import { useProposalText } from '../../../hooks/useProposalText';
import { useParentNavigation } from '../../../navigation/useParentNavigation';
import { ProposalActions } from './ProposalActions';
import { ProposalEffects } from './ProposalEffects';
import { ProposalSummary } from './ProposalSummary';

export function ProposalCard({ proposal }: { proposal: Proposal }): ReactElement {
  const navigation = useParentNavigation();
  const proposalText = useProposalText();
  const status = getProposalStatus(proposal, useNow());
  const label = [
    status === 'proposed' ? proposalText.getTitle(proposal) : proposalText.getName(proposal),
    status,
    ...proposalText.listTerms(proposal).flatMap(({ heading, lines }) => [heading, ...lines]),
    proposal.records[0].note,
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Card>
      <Touchable label={label} onPress={() => navigation.navigate('Proposal', { proposalId: proposal.id })}>
        <ProposalSummary proposal={proposal} />
      </Touchable>
      {status === 'proposed' && <ProposalEffects proposal={proposal} />}
      {status === 'proposed' && <ProposalActions proposal={proposal} />}
    </Card>
  );
}
