import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { addDays } from '../../../domain/calendarDate';
import type { CalendarDay } from '../../../domain/custody/calendarDays';
import { getNightDate } from '../../../domain/custody/custodyStatus';
import { useCalendarDays } from '../../../hooks/useCustody';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter, useNow } from '../../../hooks/useFamilyTime';
import type { ScreenProps } from '../../../navigation/types';
import { DayEvents } from '../../events/DayEvents';
import { DayPacking } from '../../packing/DayPacking';
import { DayReminders } from '../../reminders/DayReminders';
import { HandoverRow } from '../HandoverRow';
import { ProposalCard } from '../proposal/ProposalCard';
import { HouseholdCard } from './HouseholdCard';

export function DayScreen({ navigation, route }: ScreenProps<'Day'>): ReactElement {
  const { date } = route.params;
  const people = usePeople();
  const formatter = useFormatter();
  const now = useNow();
  const { households, handovers, proposedNights } = useCalendarDays(
    { from: date, to: date },
    people.childIds,
  )[0] as CalendarDay;
  const canOverride = people.children.length > 0 && (!people.hasCoParent || date >= getNightDate(now));

  return (
    <Screen
      header={
        <ScreenHeader
          overline={`${date === now.date ? 'Today, ' : ''}${formatter.formatDate(date, 'weekday')}`}
          title={formatter.formatDate(date, 'dayMonth')}
          onBack={navigation.goBack}
          actions={
            <>
              <IconButton
                icon="chevron-back"
                label="Previous day"
                onPress={() => navigation.setParams({ date: addDays(date, -1) })}
              />
              <IconButton
                icon="chevron-forward"
                label="Next day"
                onPress={() => navigation.setParams({ date: addDays(date, 1) })}
              />
            </>
          }
        />
      }
    >
      {households.map((household) => (
        <HouseholdCard key={household.parentId} date={date} household={household} />
      ))}
      {handovers.map((handover) => (
        <RowGroup key={handover.childIds[0]}>
          <HandoverRow handover={handover} />
        </RowGroup>
      ))}
      {proposedNights.map(({ proposal }) => (
        <ProposalCard key={proposal.id} proposal={proposal} />
      ))}
      {canOverride && (
        <Button
          title="Override this night"
          variant="card"
          icon="swap-horizontal"
          isCompact
          onPress={() => navigation.navigate('Override', { date })}
        />
      )}
      <DayPacking date={date} />
      <DayEvents date={date} />
      <DayReminders date={date} />
    </Screen>
  );
}
