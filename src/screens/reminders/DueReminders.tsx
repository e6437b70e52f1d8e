import type { ReactElement } from 'react';
import { SectionHeader } from '../../components/SectionHeader';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { NotificationOffer } from './NotificationOffer';
import { ReminderList } from './ReminderList';
import { useReminderGroups } from './useReminderGroups';

export function DueReminders(): ReactElement {
  const navigation = useParentNavigation();
  const { overdue, today } = useReminderGroups();
  const reminders = [...overdue, ...today];

  return (
    <>
      {reminders.length > 0 && (
        <>
          <SectionHeader
            title="Reminders"
            action={{
              title: 'See all',
              label: 'See all reminders',
              onPress: () => navigation.navigate('Reminders'),
            }}
          />
          <ReminderList reminders={reminders} />
        </>
      )}
      <NotificationOffer />
    </>
  );
}
