import { addMonths, countDays, type CalendarDate } from '../calendarDate';
import { HOUR_MS } from '../durations';
import { toWallMs, toWallTime, type WallTime, type Zone } from '../familyTime';
import { getErrorText } from '../wording/errorText';
import { listRepeats, MAX_SERIES_MONTH_COUNT, type Frequency } from './eventSeries';
import {
  toEventTimes,
  toEventWallTimes,
  type EventTimes,
  type EventWallTimes,
  type FamilyEvent,
} from './eventTimes';

const DEFAULT_START_TIME = '09:00';
const UTC: Zone = { name: 'UTC', fallbackOffsetMinutes: 0 };

export type EventDetails = Pick<FamilyEvent, 'title' | 'location' | 'childIds' | 'reminderOffsets'> &
  EventTimes;

/** The editor's values. */
export interface EventDraft extends Omit<EventDetails, keyof EventTimes> {
  times: EventWallTimes;
  frequency: Frequency | 'none';
  until: CalendarDate;
  isFollowingIncluded: boolean;
}

export function getDefaultEnd(start: WallTime): WallTime {
  return toWallTime(toWallMs(start) + HOUR_MS, UTC);
}

/** The next full hour on today's date, and 09:00 on any other. */
export function getDefaultStart(date: CalendarDate, now: WallTime): WallTime {
  return date === now.date
    ? getDefaultEnd({ date, time: `${now.time.slice(0, 2)}:00` })
    : { date, time: DEFAULT_START_TIME };
}

export function createEventDraft(start: WallTime): EventDraft {
  return {
    title: '',
    location: '',
    childIds: [],
    reminderOffsets: [],
    times: { start, end: getDefaultEnd(start), allDay: false },
    frequency: 'none',
    until: addMonths(start.date, 3),
    isFollowingIncluded: false,
  };
}

export function toEventDraft(event: FamilyEvent, zone: Zone): EventDraft {
  const { title, location, childIds, reminderOffsets } = event;
  const times = toEventWallTimes(event, zone);
  return { ...createEventDraft(times.start), title, location, childIds, reminderOffsets, times };
}

/** The end moves with the start, so the duration on the wall clock is kept. */
export function setStart(times: EventWallTimes, start: WallTime): EventWallTimes {
  const end = times.end && toWallTime(toWallMs(times.end) + toWallMs(start) - toWallMs(times.start), UTC);
  return { ...times, start, end };
}

export function setAllDay(times: EventWallTimes, allDay: boolean): EventWallTimes {
  const { start, end } = times;
  const isOvernight = end !== null && countDays(start.date, end.date) === 1 && end.time < start.time;
  const lastDate = end && !isOvernight ? end.date : start.date;
  const [startTime, endTime] = allDay ? ['00:00', '00:00'] : [DEFAULT_START_TIME, '10:00'];
  return { allDay, start: { date: start.date, time: startTime }, end: { date: lastDate, time: endTime } };
}

export function validateTimes({ start, end }: EventWallTimes): string | undefined {
  return end && toWallMs(end) < toWallMs(start) ? getErrorText('end_before_start') : undefined;
}

export function validateUntil({ frequency, until, times }: EventDraft): string | undefined {
  if (frequency === 'none') return undefined;
  if (until > addMonths(times.start.date, MAX_SERIES_MONTH_COUNT))
    return 'An event can repeat for up to two years.';
  return listRepeats(times, frequency, until, UTC).length === 0
    ? 'Choose a later date, so it repeats at least once.'
    : undefined;
}

export function toEventDetails(
  { title, location, childIds, reminderOffsets, times }: EventDraft,
  zone: Zone,
): EventDetails {
  return {
    title: title.trim(),
    location: location.trim(),
    childIds,
    reminderOffsets,
    ...toEventTimes(times, zone),
  };
}
