import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { createRange } from '../../domain/calendarDate';
import { sortBy } from '../../domain/collections';
import { useNow } from '../../hooks/useFamilyTime';
import { AddEventRow } from './AddEventRow';
import { EventRow } from './EventRow';
import { useEventsByDate } from './useEvents';

const DAY_COUNT = 31;
const ROW_COUNT = 4;

export function UpcomingEvents({ childId }: { childId: string | null }): ReactElement {
  const now = useNow();
  const eventsByDate = useEventsByDate(createRange(now.date, DAY_COUNT), childId);
  const events = new Set(sortBy([...eventsByDate], ([date]) => date).flatMap(([, dayEvents]) => dayEvents));
  const nextEvents = [...events]
    .filter(({ allDay, start, end }) => allDay || (end ?? start) >= now.instant)
    .slice(0, ROW_COUNT);

  if (nextEvents.length === 0) return <AddEventRow date={now.date} title="No events in the coming month" />;
  return (
    <RowGroup>
      {nextEvents.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    </RowGroup>
  );
}
