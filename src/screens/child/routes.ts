import type { AreaRoutes } from '../../navigation/types';
import { ChildDevicesScreen } from './devices/ChildDevicesScreen';
import { EnterChildModeScreen } from './mode/EnterChildModeScreen';
import { ParentPinScreen } from './mode/ParentPinScreen';

/** The parent's routes. The child's own are in `ChildNavigator`. */
export type ChildParams = {
  ChildDevices: undefined;
  EnterChildMode: undefined;
  ParentPin: undefined;
};

export const childRoutes: AreaRoutes = {
  details: { ChildDevices: ChildDevicesScreen },
  sheets: { EnterChildMode: EnterChildModeScreen, ParentPin: ParentPinScreen },
};
