import type { AreaRoutes } from '../../navigation/types';

export type EventParams = Record<never, undefined>;

export const eventRoutes: AreaRoutes = {};
