import type { AreaRoutes } from '../../navigation/types';

export type ChildParams = Record<never, undefined>;

export const childRoutes: AreaRoutes = {};
