import { useMemo, type ReactElement } from 'react';
import { Card, RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { ParentAvatar } from '../../../components/ParentAvatar';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { findProposal, getProposalStatus, type Proposal } from '../../../domain/custody/proposals';
import { capitalize } from '../../../domain/text';
import { usePeople, useSchedule } from '../../../hooks/useFamily';
import { useFormatter, useNow } from '../../../hooks/useFamilyTime';
import type { ScreenProps } from '../../../navigation/types';
import { HolidayOccurrences } from '../holidays/HolidayOccurrences';
import { ProposalActions } from './ProposalActions';
import { ProposalCalendar } from './ProposalCalendar';
import { ProposalEffects } from './ProposalEffects';
import { ProposalSummary } from './ProposalSummary';

function StepRow({
  action,
  parentId,
  instant,
}: {
  action: string;
  parentId: string;
  instant: string;
}): ReactElement {
  const parent = usePeople().getParent(parentId);
  return (
    <ListRow
      leading={<ParentAvatar parent={parent} size="medium" />}
      title={`${capitalize(action)} by ${parent.objectLabel}`}
      detail={useFormatter().formatInstant(instant)}
    />
  );
}

function ProposalDetails({ proposal }: { proposal: Proposal }): ReactElement {
  const isOpen = getProposalStatus(proposal, useNow()) === 'proposed';
  const { status, proposedBy = '', createdAt, decidedBy, decidedAt } = proposal.records[0];
  const isSetAlone = status === 'accepted' && decidedBy === proposedBy;
  return (
    <>
      <Card>
        <ProposalSummary proposal={proposal} />
        {isOpen && <ProposalEffects proposal={proposal} />}
        {isOpen && <ProposalActions proposal={proposal} />}
      </Card>
      {isOpen && <SectionHeader title="If it’s accepted" />}
      {isOpen && proposal.kind !== 'holidayRules' && <ProposalCalendar proposal={proposal} />}
      {isOpen &&
        proposal.kind === 'holidayRules' &&
        proposal.records.map((rule) => (
          <Card key={rule.id}>
            <HolidayOccurrences
              rule={rule}
              title={rule.endsRuleId ? `${rule.name} no longer decides` : rule.name}
            />
          </Card>
        ))}
      <RowGroup>
        <StepRow action={isSetAlone ? 'set' : 'proposed'} parentId={proposedBy} instant={createdAt} />
        {decidedBy && decidedAt && !isSetAlone ? (
          <StepRow action={status} parentId={decidedBy} instant={decidedAt} />
        ) : null}
      </RowGroup>
    </>
  );
}

export function ProposalScreen({ navigation, route }: ScreenProps<'Proposal'>): ReactElement {
  const { proposalId } = route.params;
  const schedule = useSchedule();
  const proposal = useMemo(() => findProposal(schedule, proposalId), [schedule, proposalId]);
  return (
    <Screen header={<ScreenHeader title="Proposal" onBack={navigation.goBack} />}>
      {proposal ? (
        <ProposalDetails proposal={proposal} />
      ) : (
        <EmptyState
          icon="swap-horizontal"
          text="This proposal is no longer here."
          action={{ title: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
