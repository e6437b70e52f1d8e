import { addDays, createRange, listDates } from '../calendarDate';
import { sortBy } from '../collections';
import { listHandovers } from '../custody/handovers';
import type { Schedule } from '../custody/types';
import { MINUTE_MS } from '../durations';
import { getEventAnchor, type FamilyEvent } from '../events/eventTimes';
import { toInstant } from '../familyTime';
import type { Formatter } from '../formatter';
import type { People } from '../people';
import type { Reminder } from '../reminders';
import type { LocalNotification, TimedNotification } from './types';

const DAY_MINUTES = 1440;
const HANDOVER_EVE_TIME = '19:00';
const HANDOVER_DAY_COUNT = 60;

export interface PlanInput {
  events: FamilyEvent[];
  reminders: Reminder[];
  schedule: Schedule;
  people: People;
  formatter: Formatter;
}

function listEventNotifications(event: FamilyEvent, formatter: Formatter): TimedNotification[] {
  const anchor = getEventAnchor(event, formatter.zone);
  const anchorMs = Date.parse(event.allDay ? toInstant(anchor, formatter.zone) : event.start);
  return event.reminderOffsets.map((offset) => {
    const timeText = formatter.formatFamilyTime(anchor);
    const isDayBefore = offset === DAY_MINUTES;
    const allDayText = isDayBefore ? 'Tomorrow' : 'Today';
    const whenText = event.allDay ? allDayText : `${isDayBefore ? 'Tomorrow' : 'Starts'} at ${timeText}`;
    return {
      id: `event:${event.id}:${offset}`,
      topic: 'events',
      title: event.title,
      body: [whenText, event.location].filter(Boolean).join(' · '),
      target: { screen: 'Event', eventId: event.id },
      dueAt: new Date(anchorMs - offset * MINUTE_MS).toISOString(),
    };
  });
}

function toReminderNotification({ id, text, dueAt }: Reminder): TimedNotification {
  return {
    id: `reminder:${id}`,
    topic: 'reminders',
    title: 'Reminder',
    body: text,
    target: { screen: 'Reminders' },
    dueAt,
  };
}

function listHandoverNotifications({ schedule, people, formatter }: PlanInput): TimedNotification[] {
  return listDates(createRange(addDays(formatter.today, 1), HANDOVER_DAY_COUNT)).flatMap((date) => {
    const lines = listHandovers(schedule, people.childIds, date)
      .filter(({ fromParentId }) => fromParentId)
      .map(
        (handover) =>
          `${people.formatChildNames(handover.childIds)} to ${people.getParent(handover.toParentId).objectLabel} at ${formatter.formatFamilyTime(handover)}`,
      );
    if (lines.length === 0) return [];
    return {
      id: `handover:${date}`,
      topic: 'handovers',
      title: 'Handover tomorrow',
      body: lines.join('\n'),
      target: { screen: 'Day', date },
      dueAt: toInstant({ date: addDays(date, -1), time: HANDOVER_EVE_TIME }, formatter.zone),
    };
  });
}

export function isEnabledFor({ me }: People, { topic }: LocalNotification): boolean {
  return me.pushEnabled === true && !me.mutedTopics?.includes(topic);
}

/** For child mode: a child may read neither a reminder nor a sibling's event. */
export function hideDetails(notification: TimedNotification): TimedNotification {
  return { ...notification, title: 'Reminder', body: 'There is a reminder for a grown-up.' };
}

/** Every notification that this parent has enabled and that is due after `after`, soonest first. */
export function planNotifications(input: PlanInput, after: string): TimedNotification[] {
  const { events, reminders, people, formatter } = input;
  const yesterday = addDays(formatter.today, -1);
  const notifications = [
    ...events
      .filter(({ start, reminderOffsets }) => reminderOffsets.length > 0 && start >= yesterday)
      .flatMap((event) => listEventNotifications(event, formatter)),
    ...reminders.filter(({ done }) => !done).map(toReminderNotification),
    ...listHandoverNotifications(input),
  ];
  return sortBy(
    notifications.filter((notification) => notification.dueAt > after && isEnabledFor(people, notification)),
    ({ dueAt, id }) => dueAt + id,
  );
}
