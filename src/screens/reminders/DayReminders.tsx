import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { OlderRecordsFooter } from '../../components/OlderRecordsFooter';
import { SectionHeader } from '../../components/SectionHeader';
import { addDays } from '../../domain/calendarDate';
import { listRemindersOn } from '../../domain/reminders';
import { useFamilyScope, useRecords } from '../../hooks/useFamily';
import { useFormatter, useZone } from '../../hooks/useFamilyTime';
import { useOlderRecords } from '../../hooks/useOlderRecords';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { EVENT_WINDOW_DAY_COUNT } from '../../sync/retention/eventRetention';
import { ReminderList } from './ReminderList';

export function DayReminders({ date }: { date: string }): ReactElement {
  const navigation = useParentNavigation();
  const { api } = useFamilyScope();
  const isCached = date >= addDays(useFormatter().today, 2 - EVENT_WINDOW_DAY_COUNT);
  // The margins cover any time zone.
  const bounds = { from: addDays(date, -1), before: addDays(date, 2) };
  const history = useOlderRecords('reminders', isCached ? null : date, (cursor) =>
    api.call('listReminders', { query: { ...bounds, cursor } }),
  );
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
      {reminders.length > 0 && <ReminderList reminders={reminders} />}
      <OlderRecordsFooter older={history} noun="reminders" />
      {reminders.length === 0 && history.status === 'complete' && (
        <AppText variant="subhead" color="textSecondary">
          Nothing due on this day.
        </AppText>
      )}
    </>
  );
}
