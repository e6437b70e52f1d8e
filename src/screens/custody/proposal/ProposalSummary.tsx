import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { NightStrip } from '../../../components/calendar/NightStrip';
import { Column, Row } from '../../../components/Layout';
import { ParentAvatar } from '../../../components/ParentAvatar';
import { listPreviewOwners } from '../../../domain/custody/patternPresets';
import { getProposalStatus, type Proposal } from '../../../domain/custody/proposals';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter, useNow } from '../../../hooks/useFamilyTime';
import { useProposalText } from '../../../hooks/useProposalText';
import { useIsLargeText } from '../../../theme';
import { StatusBadge } from './StatusBadge';
import { TermsList } from './TermsList';

/** Who proposed what, with every term, the note and the status. One that came to nothing is greyed out. */
export function ProposalSummary({ proposal }: { proposal: Proposal }): ReactElement {
  const people = usePeople();
  const formatter = useFormatter();
  const proposalText = useProposalText();
  const isLargeText = useIsLargeText();
  const status = getProposalStatus(proposal, useNow());
  const { proposedBy = '', note, replyBy } = proposal.records[0];
  const isGreyed = status !== 'proposed' && status !== 'accepted';
  const lines = [
    note && `“${note}”`,
    status === 'proposed' && replyBy && `Reply by ${formatter.formatDate(replyBy, 'short')}`,
  ];

  return (
    <Column>
      <Row style={styles.top}>
        {!isLargeText && (
          <Column style={isGreyed && styles.greyed}>
            <ParentAvatar parent={people.getParent(proposedBy)} />
          </Column>
        )}
        <Column gap="none" isFlexible>
          <Row gap="sm" isWrapping style={styles.titleRow}>
            <AppText variant="rowTitle" color={isGreyed ? 'textSecondary' : 'text'}>
              {status === 'proposed' ? proposalText.getTitle(proposal) : proposalText.getName(proposal)}
            </AppText>
            <StatusBadge status={status} />
          </Row>
          <TermsList proposal={proposal} />
          {lines.filter(Boolean).map((line, index) => (
            <AppText key={index} variant="detail" color="textSecondary">
              {line}
            </AppText>
          ))}
        </Column>
      </Row>
      {proposal.kind === 'patterns' && (
        <Column style={isGreyed && styles.greyed}>
          <NightStrip parentIds={listPreviewOwners(proposal.records[0])} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  titleRow: { justifyContent: 'space-between', rowGap: 2, marginBottom: 2 },
  // iOS has no grayscale filter.
  greyed: { filter: 'grayscale(1)', opacity: Platform.OS === 'ios' ? 0.5 : 1 },
});
