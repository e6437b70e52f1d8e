import type { ReactElement } from 'react';
import { AddRow } from '../../components/AddRow';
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
  const isEmpty = reminders.length === 0 && history.status === 'complete';
  const openEditor = (): void => navigation.navigate('ReminderEditor', { date });

  return (
    <>
      <SectionHeader
        title="Reminders"
        action={isEmpty ? undefined : { title: 'Add', label: 'Add a reminder', onPress: openEditor }}
      />
      {reminders.length > 0 && <ReminderList reminders={reminders} />}
      <OlderRecordsFooter older={history} noun="reminders" />
      {isEmpty && (
        <AddRow tone="violet" title="Nothing due on this day" detail="Add a reminder" onPress={openEditor} />
      )}
    </>
  );
}
