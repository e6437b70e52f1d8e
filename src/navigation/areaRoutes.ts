import type { ComponentType } from 'react';
import { custodyRoutes } from '../screens/custody/routes';
import { familyRoutes } from '../screens/family/routes';
import { settingsRoutes } from '../screens/settings/routes';
import type { AreaParamList, AreaRoutes } from './types';

const areas: AreaRoutes[] = [custodyRoutes, familyRoutes, settingsRoutes];

type RouteEntry = [keyof AreaParamList, ComponentType];

export const detailRoutes = areas.flatMap((area) => Object.entries(area.details ?? {})) as RouteEntry[];
export const sheetRoutes = areas.flatMap((area) => Object.entries(area.sheets ?? {})) as RouteEntry[];
