import { useMemo, useState, type ReactElement } from 'react';
import { SectionHeader } from '../../components/SectionHeader';
import { listRemindersDueBy } from '../../domain/reminders';
import { useRecords } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { ReminderList } from './ReminderList';

/** Overdue and today's reminders. One that is ticked here stays for the day, so the tick can be undone. */
export function DueReminders(): ReactElement | null {
  const navigation = useParentNavigation();
  const allReminders = useRecords('reminders');
  const { today, zone } = useFormatter();
  const [ticks, setTicks] = useState<{ id: string; date: string }[]>([]);
  const reminders = useMemo(() => {
    const keptIds = ticks.filter(({ date }) => date === today).map(({ id }) => id);
    return listRemindersDueBy(allReminders, today, zone, keptIds);
  }, [allReminders, today, zone, ticks]);

  if (reminders.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Reminders"
        action={{
          title: 'See all',
          label: 'See all reminders',
          onPress: () => navigation.navigate('Reminders'),
        }}
      />
      <ReminderList reminders={reminders} onToggle={(id) => setTicks([...ticks, { id, date: today }])} />
    </>
  );
}
