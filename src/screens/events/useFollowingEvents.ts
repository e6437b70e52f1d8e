import { listFollowing } from '../../domain/events/eventSeries';
import { getEventRange, type FamilyEvent } from '../../domain/events/eventTimes';
import { useRecords } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useEventHistory } from './useEvents';

/** The later events of the series. It is empty until all of them are on this device. */
export function useFollowingEvents(event: FamilyEvent | undefined): FamilyEvent[] {
  const events = useRecords('events');
  const { today, zone } = useFormatter();
  const history = useEventHistory({
    from: event?.seriesId ? getEventRange(event, zone).from : today,
    to: today,
  });
  return event && history.data ? listFollowing(events, event, zone) : [];
}
