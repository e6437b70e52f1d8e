import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { sortBy } from '../../../domain/collections';
import { findHolidayRuleEnd } from '../../../domain/custody/resolveNight';
import type { HolidayRule } from '../../../domain/custody/types';
import { useOpenProposals } from '../../../hooks/useCustody';
import { useFamilyScope, usePeople, useSchedule } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { useProposalText } from '../../../hooks/useProposalText';
import type { ScreenProps } from '../../../navigation/types';
import { submitProposal } from '../../../store/custodyMutations';
import { OpenProposals } from '../proposal/OpenProposals';
import { emptyTerms, useDraftFields } from '../proposal/proposalForm';
import { HolidayOccurrences } from './HolidayOccurrences';

function HolidayCard({ rule, canEnd }: { rule: HolidayRule; canEnd: boolean }): ReactElement {
  const { engine, services } = useFamilyScope();
  const people = usePeople();
  const { today } = useFormatter();
  const proposalText = useProposalText();
  const getDraftFields = useDraftFields();
  const [isConfirming, setIsConfirming] = useState(false);

  function proposeEnd(): Promise<void> {
    const id = services.createId();
    const end = {
      ...rule,
      ...getDraftFields(id, id, emptyTerms),
      startDate: today,
      endsRuleId: rule.id,
      effectiveFrom: null,
      decidedBy: null,
    };
    return submitProposal(engine, { kind: 'holidayRules', records: [end] }, '');
  }

  return (
    <Card>
      <Row>
        <IconTile icon="gift" tone="danger" />
        <Column gap="none" isFlexible>
          <AppText role="heading" variant="rowTitle">
            {rule.name}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {proposalText.describeAnchor(rule.anchor)} · {people.formatChildNames(rule.childIds)}
          </AppText>
        </Column>
        {canEnd && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={`End ${rule.name}`}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Row>
      <HolidayOccurrences rule={rule} />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`End ${rule.name}?`}
        message={`${people.hasCoParent ? `Once ${people.coParent.displayName} accepts, its` : 'Its'} future nights follow the usual pattern again. Past nights don’t change.`}
        confirmTitle={people.hasCoParent ? `Send to ${people.coParent.displayName}` : 'End holiday'}
        onConfirm={proposeEnd}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

export function HolidaysScreen({ navigation }: ScreenProps<'Holidays'>): ReactElement {
  const people = usePeople();
  const schedule = useSchedule();
  const proposalText = useProposalText();
  const proposedRules = useOpenProposals().flatMap((proposal) =>
    proposal.kind === 'holidayRules' ? proposal.records : [],
  );
  const activeRules = schedule.holidayRules.filter(
    (rule) =>
      rule.status === 'accepted' &&
      !rule.endsRuleId &&
      !findHolidayRuleEnd(schedule.holidayRules, rule) &&
      people.getChildren(rule.childIds).length > 0,
  );
  const addHolidays = (): void => navigation.navigate('AddHolidays');

  return (
    <Screen
      header={
        <ScreenHeader
          title="Holidays"
          subtitle="They replace the pattern"
          onBack={navigation.goBack}
          actions={<IconButton icon="add" label="Add holidays" onPress={addHolidays} />}
        />
      }
    >
      <OpenProposals kind="holidayRules" />
      {sortBy(activeRules, (rule) => proposalText.listOccurrences(rule)[0]?.from ?? '').map((rule) => (
        <HolidayCard
          key={rule.id}
          rule={rule}
          canEnd={!proposedRules.some(({ endsRuleId }) => endsRuleId === rule.id)}
        />
      ))}
      {activeRules.length + proposedRules.length === 0 && (
        <EmptyState
          icon="gift-outline"
          text="No holidays yet — add the first one"
          action={{ title: 'Add a holiday', onPress: addHolidays }}
        />
      )}
    </Screen>
  );
}
