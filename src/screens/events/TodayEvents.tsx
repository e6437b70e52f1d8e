import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { AddEventRow } from './AddEventRow';
import { EventRow } from './EventRow';
import { useEventsByDate } from './useEvents';

export function TodayEvents(): ReactElement {
  const navigation = useParentNavigation();
  const { today } = useFormatter();
  const events = useEventsByDate({ from: today, to: today }).get(today);

  return (
    <>
      <SectionHeader
        title="Today"
        action={{
          title: 'Calendar',
          label: 'Open the calendar',
          onPress: () => navigation.navigate('CalendarTab'),
        }}
      />
      {events ? (
        <RowGroup>
          {events.map((event) => (
            <EventRow key={event.id} event={event} date={today} />
          ))}
        </RowGroup>
      ) : (
        <AddEventRow date={today} title="No events today" />
      )}
    </>
  );
}
