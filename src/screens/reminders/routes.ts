import type { AreaRoutes } from '../../navigation/types';

export type ReminderParams = Record<never, undefined>;

export const reminderRoutes: AreaRoutes = {};
