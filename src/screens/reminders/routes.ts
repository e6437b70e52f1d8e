import type { CalendarDate } from '../../domain/calendarDate';
import type { AreaRoutes } from '../../navigation/types';
import { ReminderEditorScreen } from './ReminderEditorScreen';
import { RemindersScreen } from './RemindersScreen';

export type ReminderParams = {
  Reminders: undefined;
  ReminderEditor: { reminderId?: string; date?: CalendarDate } | undefined;
};

export const reminderRoutes: AreaRoutes = {
  details: { Reminders: RemindersScreen },
  sheets: { ReminderEditor: ReminderEditorScreen },
};
