import type { AreaRoutes } from '../../navigation/types';

export type PhotoParams = Record<never, undefined>;

export const photoRoutes: AreaRoutes = {};
