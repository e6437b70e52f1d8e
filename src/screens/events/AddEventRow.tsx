import type { ReactElement } from 'react';
import { AddRow } from '../../components/AddRow';
import type { CalendarDate } from '../../domain/calendarDate';
import { useRecords } from '../../hooks/useFamily';
import { useParentNavigation } from '../../navigation/useParentNavigation';

/** Replaces an empty list of events. `title` shows once the family has any. */
export function AddEventRow({ date, title }: { date: CalendarDate; title: string }): ReactElement {
  const navigation = useParentNavigation();
  const hasEvents = useRecords('events').length > 0;
  return (
    <AddRow
      tone="info"
      title={hasEvents ? title : 'No events yet — add the first one'}
      detail={hasEvents ? 'Add an event' : 'Clubs, appointments, parties'}
      onPress={() => navigation.navigate('EventEditor', { date })}
    />
  );
}
