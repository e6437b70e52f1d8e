import { useMemo } from 'react';
import type { CalendarSource } from '../../domain/calendarExport/calendarEntries';
import { usePeople, useRecords, useSchedule } from '../../hooks/useFamily';
import { useZone } from '../../hooks/useFamilyTime';

export function useCalendarSource(): CalendarSource {
  const schedule = useSchedule();
  const events = useRecords('events');
  const people = usePeople();
  const zone = useZone();
  return useMemo(() => ({ schedule, events, people, zone }), [schedule, events, people, zone]);
}
