import { useCallback, useMemo } from 'react';
import {
  addDays,
  getMonthEnd,
  getMonthStart,
  type CalendarDate,
  type DateRange,
} from '../../domain/calendarDate';
import { groupEventsByDate, isEventForChild, type FamilyEvent } from '../../domain/events/eventTimes';
import { useFamilyScope, useRecords } from '../../hooks/useFamily';
import { useFormatter, useZone } from '../../hooks/useFamilyTime';
import { useRequest, type RequestState } from '../../hooks/useRequest';
import { EVENT_WINDOW_DAY_COUNT } from '../../sync/retention/eventRetention';

const PAGE_SIZE = 500;

export function useEventsByDate(
  { from, to }: DateRange,
  childId: string | null = null,
): Map<CalendarDate, FamilyEvent[]> {
  const events = useRecords('events');
  const zone = useZone();
  return useMemo(
    () =>
      groupEventsByDate(
        childId ? events.filter((event) => isEventForChild(event, childId)) : events,
        { from, to },
        zone,
      ),
    [events, childId, from, to, zone],
  );
}

/** Loads the events of `range` that are older than the cached window. `data` is true once they are in the store. */
export function useEventHistory({ from, to }: DateRange): RequestState<boolean> {
  const { api, engine } = useFamilyScope();
  const windowStart = addDays(useFormatter().today, 2 - EVENT_WINDOW_DAY_COUNT);
  const isCached = from >= windowStart;
  // Whole months, so stepping through the days of one month makes one request. The margins cover any time zone.
  const endsFrom = isCached ? null : `${addDays(getMonthStart(from), -1)}T00:00:00.000Z`;
  const before = isCached ? null : addDays(getMonthEnd(to < windowStart ? to : windowStart), 2);

  const load = useCallback(async () => {
    if (!endsFrom || !before) return true;
    let cursor: string | undefined;
    do {
      const query = { endsFrom, before, cursor, limit: PAGE_SIZE };
      cursor =
        (await engine.loadHistory('events', () => api.call('listEvents', { query }))).nextCursor ?? undefined;
    } while (cursor);
    return true;
  }, [api, engine, endsFrom, before]);

  const request = useRequest(load);
  return isCached ? { ...request, data: true } : request;
}
