import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useOpenProposals } from '../../hooks/useCustody';
import { usePeople, useSchedule } from '../../hooks/useFamily';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { NoChildrenState } from '../family/NoChildrenState';

/** The next step while the family has no children, or a child has no pattern. */
export function NoScheduleCard(): ReactElement | null {
  const navigation = useParentNavigation();
  const people = usePeople();
  const acceptedPatterns = useSchedule().patterns.filter(({ status }) => status === 'accepted');
  const proposedPatterns = useOpenProposals().flatMap((proposal) =>
    proposal.kind === 'patterns' ? proposal.records : [],
  );
  const unscheduledIds = people.childIds.filter(
    (id) => ![...acceptedPatterns, ...proposedPatterns].some(({ childIds }) => childIds.includes(id)),
  );

  if (people.children.length > 0 && unscheduledIds.length === 0) return null;
  return (
    <Card style={styles.card}>
      {people.children.length === 0 ? (
        <NoChildrenState />
      ) : (
        <EmptyState
          icon="repeat"
          text={`No schedule for ${people.formatChildNames(unscheduledIds)} yet — set the first pattern`}
          action={{ title: 'Choose a pattern', onPress: () => navigation.navigate('SetPattern') }}
        />
      )}
    </Card>
  );
}

// The empty state has its own padding.
const styles = StyleSheet.create({ card: { padding: 0 } });
