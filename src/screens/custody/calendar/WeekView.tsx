import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { describeDay } from '../../../components/calendar/describeDay';
import { Column, Row } from '../../../components/Layout';
import { ParentAvatar } from '../../../components/ParentAvatar';
import { Touchable } from '../../../components/Touchable';
import { getDayOfMonth, type DateRange } from '../../../domain/calendarDate';
import type { CalendarDay } from '../../../domain/custody/calendarDays';
import type { Household } from '../../../domain/custody/custodyStatus';
import { useCalendarDays } from '../../../hooks/useCustody';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { useParentNavigation } from '../../../navigation/useParentNavigation';
import { createThemedStyles, getParentTint, radii, spacing, useColors } from '../../../theme';
import { EventHistoryNotice } from '../../events/EventHistoryNotice';
import { EventRow } from '../../events/EventRow';
import { useEventHistory, useEventsByDate } from '../../events/useEvents';
import { Legend } from './Legend';

function DayRow({ day, eventCount }: { day: CalendarDay; eventCount: number }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useParentNavigation();
  const people = usePeople();
  const formatter = useFormatter();
  const { date, households, handovers, proposedNights } = day;
  const owners = households.map(({ parentId }) => (parentId ? people.getParent(parentId) : null));
  const isToday = date === formatter.today;

  function describeHousehold({ parentId, childIds }: Household): string {
    const ownerText = parentId ? `With ${people.getParent(parentId).objectLabel}` : 'No schedule';
    const avatars = households.length > 1 ? people.getChildren(childIds).map(({ avatar }) => avatar) : [];
    return [...avatars, ownerText].join(' ');
  }

  return (
    <Touchable
      label={describeDay(day, eventCount, people, formatter)}
      onPress={() => navigation.navigate('Day', { date })}
      style={styles.row}
    >
      <View style={styles.lanes}>
        {owners.map((owner, index) => (
          <View
            key={index}
            style={[styles.lane, owner && { backgroundColor: getParentTint(owner.color, colors) }]}
          />
        ))}
      </View>
      <View style={[styles.date, isToday && styles.today]}>
        <AppText variant="captionStrong" color={isToday ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.3}>
          {formatter.formatDate(date, 'weekdayShort')}
        </AppText>
        <AppText variant="section" color={isToday ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.3}>
          {getDayOfMonth(date)}
        </AppText>
      </View>
      <Column gap="none" isFlexible>
        {(households.length > 0 ? households.map(describeHousehold) : ['No schedule']).map((text) => (
          <AppText key={text} variant="rowTitle">
            {text}
          </AppText>
        ))}
        {[...new Set(handovers.map((handover) => formatter.formatFamilyTime(handover)))].map((time) => (
          <AppText key={time} variant="detail">
            Handover {time}
          </AppText>
        ))}
        {proposedNights.length > 0 && (
          <Row>
            <Badge text="Proposed" tone="warning" />
          </Row>
        )}
      </Column>
      <Row gap="xs">
        {owners.map((owner) => owner && <ParentAvatar key={owner.id} parent={owner} size="small" />)}
      </Row>
    </Touchable>
  );
}

export function WeekView({ range, childId }: { range: DateRange; childId: string | null }): ReactElement {
  const styles = useStyles();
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

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  events: { paddingLeft: spacing.xxl, paddingRight: spacing.sm },
  lanes: { position: 'absolute', inset: 0 },
  lane: { flex: 1 },
  date: { minWidth: 44, paddingVertical: 2, borderRadius: radii.control, alignItems: 'center' },
  today: { backgroundColor: colors.primary },
}));
