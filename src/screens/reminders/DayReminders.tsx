import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { SectionHeader } from '../../components/SectionHeader';
import { listRemindersOn } from '../../domain/reminders';
import { useRecords } from '../../hooks/useFamily';
import { useZone } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { ReminderList } from './ReminderList';

export function DayReminders({ date }: { date: string }): ReactElement {
  const navigation = useParentNavigation();
  const reminders = listRemindersOn(useRecords('reminders'), date, useZone());

  return (
    <>
      <SectionHeader
        title="Reminders"
        action={{
          title: 'Add',
          label: 'Add a reminder',
          onPress: () => navigation.navigate('ReminderEditor', { date }),
        }}
      />
      {reminders.length > 0 ? (
        <ReminderList reminders={reminders} />
      ) : (
        <AppText variant="subhead" color="textSecondary">
          Nothing due on this day.
        </AppText>
      )}
    </>
  );
}
