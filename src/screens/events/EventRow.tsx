import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Emoji } from '../../components/Emoji';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import type { CalendarDate } from '../../domain/calendarDate';
import { formatEventDateTime, formatEventTime, getEventCustody } from '../../domain/events/eventText';
import type { FamilyEvent } from '../../domain/events/eventTimes';
import { usePeople, useSchedule } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { createThemedStyles, radii } from '../../theme';

const MAX_AVATAR_COUNT = 2;

interface EventRowProps {
  event: FamilyEvent;
  /** The day that the row is listed under. Without it, the row names the event's date. */
  date?: CalendarDate;
  /** Replaces opening the event. */
  onPress?(): void;
}

/** The bar has the colour of the parent who has the children at that time. */
export function EventRow({ event, date, onPress }: EventRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useParentNavigation();
  const people = usePeople();
  const formatter = useFormatter();
  const custody = getEventCustody(event, useSchedule(), people, formatter.zone, date);
  const children = people.getChildren(event.childIds);
  const timeText = date ? formatEventTime(event, formatter) : formatEventDateTime(event, formatter);
  const detail = [timeText, [custody.text, event.location].filter(Boolean).join(' · ')].filter(Boolean);

  return (
    <ListRow
      recordId={event.id}
      title={event.title}
      detail={detail.join('\n')}
      label={[event.title, ...detail, people.formatChildNames(event.childIds)].filter(Boolean).join(', ')}
      leading={
        <View style={styles.bar}>
          {custody.parents.map(({ id, color }) => (
            <View key={id} style={[styles.segment, { backgroundColor: color }]} />
          ))}
        </View>
      }
      trailing={
        children.length === 0 || children.length > MAX_AVATAR_COUNT ? (
          <Icon name="people" size={22} />
        ) : (
          <Row gap="xs">
            {children.map(({ id, avatar }) => (
              <Emoji key={id} symbol={avatar} />
            ))}
          </Row>
        )
      }
      onPress={onPress ?? (() => navigation.navigate('Event', { eventId: event.id }))}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    width: 4,
    alignSelf: 'stretch',
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: colors.inputBorder,
  },
  segment: { flex: 1 },
}));
