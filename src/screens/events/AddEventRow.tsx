import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { CalendarDate } from '../../domain/calendarDate';
import { useRecords } from '../../hooks/useFamily';
import { useParentNavigation } from '../../navigation/useParentNavigation';

/** Takes the place of an empty list of events. `title` shows once the family has any. */
export function AddEventRow({ date, title }: { date: CalendarDate; title: string }): ReactElement {
  const navigation = useParentNavigation();
  const hasEvents = useRecords('events').length > 0;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="calendar" tone="info" />}
        title={hasEvents ? title : 'No events yet — add the first one'}
        detail={hasEvents ? 'Add an event' : 'Clubs, appointments, parties'}
        trailing={<Icon name="add-circle" size={26} color="link" />}
        onPress={() => navigation.navigate('EventEditor', { date })}
      />
    </RowGroup>
  );
}
