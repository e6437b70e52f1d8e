import type { AreaRoutes } from '../../navigation/types';
import { ParentPinScreen } from './mode/ParentPinScreen';

export type ChildParams = { ParentPin: undefined };

export const childRoutes: AreaRoutes = { sheets: { ParentPin: ParentPinScreen } };
