import { memo, useCallback, type ReactElement } from 'react';
import { MonthGrid } from '../../../components/calendar/MonthGrid';
import { Column } from '../../../components/Layout';
import {
  getMonthGridRange,
  getMonthStart,
  type CalendarDate,
  type DateRange,
} from '../../../domain/calendarDate';
import { useCalendarDays } from '../../../hooks/useCustody';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { useParentNavigation } from '../../../navigation/useParentNavigation';
import { EventHistoryNotice } from '../../events/EventHistoryNotice';
import { useEventHistory, useEventsByDate } from '../../events/useEvents';
import { Legend } from './Legend';

interface MonthViewProps {
  /** The month's first date. */
  month: CalendarDate;
  childId: string | null;
  isFocusable: boolean;
}

function useGridRange(month: CalendarDate): DateRange {
  return getMonthGridRange(month, useFormatter().locale.firstWeekday);
}

/** Loads the month's events when they are older than the cache. */
export const MonthEventsNotice = memo(function MonthEventsNotice({
  month,
}: {
  month: CalendarDate;
}): ReactElement {
  return <EventHistoryNotice history={useEventHistory(useGridRange(month))} />;
});

export const MonthView = memo(function MonthView({
  month,
  childId,
  isFocusable,
}: MonthViewProps): ReactElement {
  const navigation = useParentNavigation();
  const people = usePeople();
  const gridRange = useGridRange(month);
  const days = useCalendarDays(gridRange, childId ? [childId] : people.childIds);
  const eventsByDate = useEventsByDate(gridRange, childId);
  const eventCountsByDate = new Map([...eventsByDate].map(([date, events]) => [date, events.length]));
  const openDay = useCallback((date: CalendarDate) => navigation.navigate('Day', { date }), [navigation]);
  return (
    <Column gap="sm">
      <MonthGrid
        month={month}
        isFocusable={isFocusable}
        days={days}
        eventCountsByDate={eventCountsByDate}
        onPressDate={openDay}
      />
      <Legend days={days.filter(({ date }) => getMonthStart(date) === month)} />
    </Column>
  );
});
