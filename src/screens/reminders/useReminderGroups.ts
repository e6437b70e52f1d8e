import { useMemo } from 'react';
import { groupReminders, type ReminderGroups } from '../../domain/reminders';
import { useRecords } from '../../hooks/useFamily';
import { useNow, useZone } from '../../hooks/useFamilyTime';

export function useReminderGroups(): ReminderGroups {
  const reminders = useRecords('reminders');
  const { instant } = useNow();
  const zone = useZone();
  return useMemo(() => groupReminders(reminders, instant, zone), [reminders, instant, zone]);
}
