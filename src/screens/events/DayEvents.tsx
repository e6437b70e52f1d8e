import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { AddEventRow } from './AddEventRow';
import { EventHistoryNotice } from './EventHistoryNotice';
import { EventRow } from './EventRow';
import { useEventHistory, useEventsByDate } from './useEvents';

export function DayEvents({ date }: { date: string }): ReactElement {
  const navigation = useParentNavigation();
  const range = { from: date, to: date };
  const events = useEventsByDate(range).get(date);
  const history = useEventHistory(range);
  const addAction = {
    title: 'Add',
    label: 'Add an event',
    onPress: () => navigation.navigate('EventEditor', { date }),
  };

  return (
    <>
      <SectionHeader title="Events" action={events && addAction} />
      <EventHistoryNotice history={history} />
      {events && (
        <RowGroup>
          {events.map((event) => (
            <EventRow key={event.id} event={event} date={date} />
          ))}
        </RowGroup>
      )}
      {!events && history.data && <AddEventRow date={date} title="No events on this day" />}
      {!events && !history.data && !history.errorText && <SkeletonRows rowCount={1} />}
    </>
  );
}
