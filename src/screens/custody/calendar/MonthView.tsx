import type { ReactElement } from 'react';
import { MonthGrid } from '../../../components/calendar/MonthGrid';
import { getMonthGridRange, isInRange, type DateRange } from '../../../domain/calendarDate';
import { useCalendarDays } from '../../../hooks/useCustody';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { useParentNavigation } from '../../../navigation/useParentNavigation';
import { EventHistoryNotice } from '../../events/EventHistoryNotice';
import { useEventHistory, useEventsByDate } from '../../events/useEvents';
import { Legend } from './Legend';

/** A component of its own, so that the state of the request does not re-render the grid. */
function EventHistoryLoader({ range }: { range: DateRange }): ReactElement {
  return <EventHistoryNotice history={useEventHistory(range)} />;
}

export function MonthView({ range, childId }: { range: DateRange; childId: string | null }): ReactElement {
  const navigation = useParentNavigation();
  const people = usePeople();
  const gridRange = getMonthGridRange(range.from, useFormatter().locale.firstWeekday);
  const days = useCalendarDays(gridRange, childId ? [childId] : people.childIds);
  const eventsByDate = useEventsByDate(gridRange, childId);
  const eventCountsByDate = new Map([...eventsByDate].map(([date, events]) => [date, events.length]));
  return (
    <>
      <MonthGrid
        month={range.from}
        days={days}
        eventCountsByDate={eventCountsByDate}
        onPressDate={(date) => navigation.navigate('Day', { date })}
      />
      <Legend days={days.filter(({ date }) => isInRange(date, range))} />
      <EventHistoryLoader range={gridRange} />
    </>
  );
}
