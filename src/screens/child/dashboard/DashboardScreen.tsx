import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { KeyboardScrollView } from '../../../components/KeyboardScrollView';
import { useContentStyle } from '../../../components/Screen';
import { Touchable } from '../../../components/Touchable';
import { listChildEvents } from '../../../domain/child/childEvents';
import { describeTonight } from '../../../domain/child/childText';
import { getCustodyStatus } from '../../../domain/custody/custodyStatus';
import { usePeople, useRecords, useSchedule } from '../../../hooks/useFamily';
import { useFormatter, useNow } from '../../../hooks/useFamilyTime';
import type { ChildViewParamList } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { useChildViewer } from '../childContext';
import { ChildFrame } from '../ChildFrame';
import { ChildAvatar } from './ChildAvatar';
import { ChildCard, ChildCardTitle } from './ChildCard';
import { ComingNights } from './ComingNights';
import { describeEvents, EventsCard } from './EventsCard';
import { MoodCard } from './MoodCard';
import { PackingCard } from './PackingCard';
import { RefusalNotice } from './RefusalNotice';
import { RoutineCards } from './RoutineCards';
import { TonightHero } from './TonightHero';

export function DashboardScreen({
  navigation,
}: NativeStackScreenProps<ChildViewParamList, 'Dashboard'>): ReactElement {
  const { child, isOlder } = useChildViewer();
  const people = usePeople();
  const schedule = useSchedule();
  const formatter = useFormatter();
  const now = useNow();
  const allEvents = useRecords('events');
  const status = useMemo(() => getCustodyStatus(schedule, child.id, now), [schedule, child.id, now]);
  const events = useMemo(
    () => listChildEvents(allEvents, child.id, formatter),
    [allEvents, child.id, formatter],
  );
  const todayEvents = events.filter(({ isToday }) => isToday);
  const greeting = `Hi ${child.name}${isOlder ? '' : '!'}`;
  const spokenText = `Hi ${child.name}! ${describeTonight(status, people, isOlder)} ${describeEvents(todayEvents)}`;

  return (
    <ChildFrame
      title={greeting}
      subtitle={isOlder ? formatter.formatDate(now.date) : undefined}
      leading={<ChildAvatar />}
    >
      <KeyboardScrollView contentContainerStyle={[useContentStyle(), { paddingTop: spacing.xs }]}>
        <RefusalNotice />
        <TonightHero status={status} spokenText={spokenText.trim()} />
        <ComingNights nightDate={status.nightDate} />
        <MoodCard />
        <EventsCard title="Today" events={todayEvents} />
        <RoutineCards />
        {status.nextHandover && <PackingCard handover={status.nextHandover} />}
        <EventsCard title="Coming up" events={events.filter(({ isToday }) => !isToday)} />
        <Touchable label="Our photos" onPress={() => navigation.navigate('Album')}>
          <ChildCard>
            <ChildCardTitle emoji="📷" title="Our photos">
              <Icon name="chevron-forward" size={24} />
            </ChildCardTitle>
          </ChildCard>
        </Touchable>
      </KeyboardScrollView>
    </ChildFrame>
  );
}
