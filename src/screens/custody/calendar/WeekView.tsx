import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/Layout';
import type { DateRange } from '../../../domain/calendarDate';
import { useCalendarDays } from '../../../hooks/useCustody';
import { usePeople } from '../../../hooks/useFamily';
import { spacing } from '../../../theme';
import { EventHistoryNotice } from '../../events/EventHistoryNotice';
import { EventRow } from '../../events/EventRow';
import { useEventHistory, useEventsByDate } from '../../events/useEvents';
import { DayRow } from './DayRow';
import { Legend } from './Legend';

export function WeekView({ range, childId }: { range: DateRange; childId: string | null }): ReactElement {
  const people = usePeople();
  const days = useCalendarDays(range, childId ? [childId] : people.childIds);
  const eventsByDate = useEventsByDate(range, childId);
  const history = useEventHistory(range);
  return (
    <Column gap="xs">
      {days.map((day) => (
        <View key={day.date}>
          <DayRow day={day} eventCount={eventsByDate.get(day.date)?.length ?? 0} />
          <View style={styles.events}>
            {eventsByDate.get(day.date)?.map((event) => (
              <EventRow key={event.id} event={event} date={day.date} />
            ))}
          </View>
        </View>
      ))}
      <Legend days={days} />
      <EventHistoryNotice history={history} />
    </Column>
  );
}

const styles = StyleSheet.create({ events: { paddingLeft: spacing.xxl, paddingRight: spacing.sm } });
