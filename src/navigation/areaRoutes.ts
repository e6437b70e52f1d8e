import type { ComponentType } from 'react';
import { childRoutes } from '../screens/child/routes';
import { custodyRoutes } from '../screens/custody/routes';
import { eventRoutes } from '../screens/events/routes';
import { expenseRoutes } from '../screens/expenses/routes';
import { familyRoutes } from '../screens/family/routes';
import { messageRoutes } from '../screens/messages/routes';
import { moodRoutes } from '../screens/moods/routes';
import { packingRoutes } from '../screens/packing/routes';
import { photoRoutes } from '../screens/photos/routes';
import { recordRoutes } from '../screens/records/routes';
import { reminderRoutes } from '../screens/reminders/routes';
import { routineRoutes } from '../screens/routines/routes';
import { settingsRoutes } from '../screens/settings/routes';
import type { AreaParamList, AreaRoutes } from './types';

const areas: AreaRoutes[] = [
  custodyRoutes,
  familyRoutes,
  eventRoutes,
  reminderRoutes,
  messageRoutes,
  expenseRoutes,
  photoRoutes,
  childRoutes,
  packingRoutes,
  routineRoutes,
  moodRoutes,
  recordRoutes,
  settingsRoutes,
];

type RouteEntry = [keyof AreaParamList, ComponentType];

export const detailRoutes = areas.flatMap((area) => Object.entries(area.details ?? {})) as RouteEntry[];
export const sheetRoutes = areas.flatMap((area) => Object.entries(area.sheets ?? {})) as RouteEntry[];
