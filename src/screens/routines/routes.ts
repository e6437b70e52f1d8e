import type { StarterName } from '../../domain/child/routines';
import type { AreaRoutes } from '../../navigation/types';
import { RoutineEditorScreen } from './RoutineEditorScreen';
import { RoutinesScreen } from './RoutinesScreen';

export type RoutineParams = {
  Routines: { childId: string } | undefined;
  RoutineEditor: { childId: string; cardId?: string; starterName?: StarterName };
};

export const routineRoutes: AreaRoutes = {
  details: { Routines: RoutinesScreen },
  sheets: { RoutineEditor: RoutineEditorScreen },
};
