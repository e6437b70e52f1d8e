import type { AreaRoutes } from '../../navigation/types';
import { MoodHistoryScreen } from './MoodHistoryScreen';

export type MoodParams = { MoodHistory: { childId?: string } | undefined };

export const moodRoutes: AreaRoutes = { details: { MoodHistory: MoodHistoryScreen } };
