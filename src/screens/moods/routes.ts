import type { AreaRoutes } from '../../navigation/types';

export type MoodParams = Record<never, undefined>;

export const moodRoutes: AreaRoutes = {};
