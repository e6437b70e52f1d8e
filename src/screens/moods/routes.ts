import type { AreaRoutes } from '../../navigation/types';
import { MoodHistoryScreen } from './MoodHistoryScreen';

export type MoodParams = { MoodHistory: undefined };

export const moodRoutes: AreaRoutes = { details: { MoodHistory: MoodHistoryScreen } };
