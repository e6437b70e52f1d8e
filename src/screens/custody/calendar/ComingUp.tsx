import { useMemo, type ReactElement } from 'react';
import { RowGroup } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { listNextHandovers } from '../../../domain/custody/handovers';
import { usePeople, useSchedule } from '../../../hooks/useFamily';
import { useNow } from '../../../hooks/useFamilyTime';
import { useParentNavigation } from '../../../navigation/useParentNavigation';
import { UpcomingEvents } from '../../events/UpcomingEvents';
import { HandoverRow } from '../HandoverRow';
import { OpenProposals } from '../proposal/OpenProposals';

export function ComingUp({ childId }: { childId: string | null }): ReactElement {
  const navigation = useParentNavigation();
  const people = usePeople();
  const schedule = useSchedule();
  const now = useNow();
  const handovers = useMemo(
    () => listNextHandovers(schedule, childId ? [childId] : people.childIds, now),
    [schedule, childId, people, now],
  );
  return (
    <>
      <SectionHeader
        title="Coming up"
        action={{ title: 'History', onPress: () => navigation.navigate('ScheduleHistory') }}
      />
      {handovers.map((handover) => (
        <RowGroup key={handover.childIds[0]}>
          <HandoverRow
            handover={handover}
            hasDate
            onPress={() => navigation.navigate('Day', { date: handover.date })}
          />
        </RowGroup>
      ))}
      <OpenProposals />
      <UpcomingEvents childId={childId} />
    </>
  );
}
