import type { AreaRoutes } from '../../navigation/types';

export type MessageParams = Record<never, undefined>;

export const messageRoutes: AreaRoutes = {};
