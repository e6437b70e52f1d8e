import type { ReactElement } from 'react';
import { Tile } from '../../components/Tile';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { useReminderGroups } from './useReminderGroups';

export function RemindersHubTile(): ReactElement {
  const navigation = useParentNavigation();
  const { overdue, today, later } = useReminderGroups();
  const openCount = overdue.length + today.length + later.length;
  const openText = openCount > 0 ? `${openCount} to do` : 'Nothing to do';
  return (
    <Tile
      icon="alarm"
      tone="danger"
      title="Reminders"
      detail={overdue.length > 0 ? `${openText}, ${overdue.length} overdue` : openText}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
