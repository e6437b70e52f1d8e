import type { Schemas } from '../../api/types';
import type { CalendarDate } from '../calendarDate';

/** What a tap opens. */
export type NotificationTarget =
  | { screen: 'Event'; eventId: string }
  | { screen: 'Reminders' }
  | { screen: 'Day'; date: CalendarDate }
  | { screen: 'Proposal'; proposalId: string }
  | { screen: 'Messages' };

export interface LocalNotification {
  /** The same for as long as it is about the same thing. */
  id: string;
  topic: Schemas['NotificationTopic'];
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface TimedNotification extends LocalNotification {
  /** ISO 8601, on the server's clock. */
  dueAt: string;
}
