import { useMemo, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { getProposalEffect } from '../../../domain/custody/proposalEffect';
import type { ProposalContent } from '../../../domain/custody/proposals';
import type { Night } from '../../../domain/custody/types';
import { joinNames } from '../../../domain/text';
import { usePreviewContext } from '../../../hooks/useCustody';
import { usePeople } from '../../../hooks/useFamily';
import { useProposalText } from '../../../hooks/useProposalText';

/** What accepting would do: each parent's change in nights, and the agreements that it replaces. */
export function ProposalEffects({ proposal }: { proposal: ProposalContent }): ReactElement {
  const people = usePeople();
  const context = usePreviewContext();
  const proposalText = useProposalText();
  const { nightChanges, movedDates, replacedNights, prevailingNights } = useMemo(
    () => getProposalEffect(context, proposal),
    [context, proposal],
  );
  const nameSources = (nights: Night[]): string =>
    joinNames(nights.map((night) => proposalText.describeSource(night)));

  return (
    <>
      {nightChanges.map((change) => (
        <Row key={change.childIds[0]} gap="sm">
          <Icon name="moon-outline" size={14} />
          <AppText variant="detail" color="textSecondary">
            {nightChanges.length > 1 ? `${people.formatChildNames(change.childIds)}: ` : ''}
            {proposalText.describeNightChange(change)}
            {proposal.kind === 'overrides' ? '' : ', over two years'}
          </AppText>
        </Row>
      ))}
      {/* Swapping every week leaves the totals equal, so a pattern also says how many nights move. */}
      {proposal.kind === 'patterns' && movedDates.length > 0 && (
        <Row gap="sm">
          <Icon name="swap-horizontal" size={14} />
          <AppText variant="detail" color="textSecondary">
            {proposalText.describeMovedNights(movedDates)}
          </AppText>
        </Row>
      )}
      {replacedNights.length > 0 && (
        <Notice tone="warning" text={`This replaces nights of ${nameSources(replacedNights)}.`} />
      )}
      {prevailingNights.length > 0 && (
        <Notice
          tone="info"
          text={`Where they overlap, ${nameSources(prevailingNights)} still comes first.`}
        />
      )}
    </>
  );
}
