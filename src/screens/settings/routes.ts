import type { AreaRoutes } from '../../navigation/types';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  Settings: undefined;
};

export const settingsRoutes: AreaRoutes = { details: { Settings: SettingsScreen } };
