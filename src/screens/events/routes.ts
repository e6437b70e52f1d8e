import type { CalendarDate } from '../../domain/calendarDate';
import type { AreaRoutes } from '../../navigation/types';
import { EventEditorScreen } from './EventEditorScreen';
import { EventScreen } from './EventScreen';

export type EventParams = {
  Event: { eventId: string };
  EventEditor: { eventId?: string; date?: CalendarDate } | undefined;
};

export const eventRoutes: AreaRoutes = {
  details: { Event: EventScreen },
  sheets: { EventEditor: EventEditorScreen },
};
