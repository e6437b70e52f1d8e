import type { AreaRoutes } from '../../navigation/types';

export type RoutineParams = Record<never, undefined>;

export const routineRoutes: AreaRoutes = {};
