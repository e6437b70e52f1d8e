import type { AreaRoutes } from '../../navigation/types';

export type PackingParams = Record<never, undefined>;

export const packingRoutes: AreaRoutes = {};
