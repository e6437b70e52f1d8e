import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { TileGrid } from '../../components/Tile';
import { usePeople } from '../../hooks/useFamily';
import { NoScheduleCard } from '../custody/NoScheduleCard';
import { OpenProposals } from '../custody/proposal/OpenProposals';
import { EventConflicts } from '../events/EventConflicts';
import { TodayEvents } from '../events/TodayEvents';
import { BalanceTile } from '../expenses/BalanceTile';
import { DeletedChildren } from '../family/DeletedChildren';
import { FormerParentNotices } from '../family/FormerParentNotices';
import { InviteRow } from '../family/InviteRow';
import { UndoJoinCard } from '../family/UndoJoinCard';
import { UnreadTile } from '../messages/UnreadTile';
import { TodayMoodsTile } from '../moods/TodayMoodsTile';
import { NextPackingTile } from '../packing/NextPackingTile';
import { DueReminders } from '../reminders/DueReminders';
import { NotificationOffer } from '../reminders/NotificationOffer';
import { TodayRoutines } from '../routines/TodayRoutines';
import { TimezoneProposalCard } from '../settings/TimezoneProposalCard';
import { HomeHeader } from './HomeHeader';

export function HomeScreen(): ReactElement {
  const { hasCoParent } = usePeople();
  return (
    <Screen header={<HomeHeader />} isHeaderScrolling>
      <EventConflicts />
      <DeletedChildren isByCoParentOnly />
      <FormerParentNotices />
      <NoScheduleCard />
      <TimezoneProposalCard />
      <OpenProposals />
      {!hasCoParent && (
        <RowGroup>
          <InviteRow />
        </RowGroup>
      )}
      <UndoJoinCard />
      <TileGrid>
        <UnreadTile />
        <BalanceTile />
        <TodayMoodsTile />
        <NextPackingTile />
      </TileGrid>
      <TodayEvents />
      <DueReminders />
      <NotificationOffer />
      <TodayRoutines />
    </Screen>
  );
}
