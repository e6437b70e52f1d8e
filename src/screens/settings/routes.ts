import type { AreaRoutes } from '../../navigation/types';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DevicesScreen } from './DevicesScreen';
import { FamilyDetailsScreen } from './FamilyDetailsScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  Settings: undefined;
  NotificationSettings: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
  Profile: undefined;
  FamilyDetails: undefined;
  ChangePassword: undefined;
};

export const settingsRoutes: AreaRoutes = {
  details: {
    Settings: SettingsScreen,
    NotificationSettings: NotificationSettingsScreen,
    Devices: DevicesScreen,
    DeleteAccount: DeleteAccountScreen,
  },
  sheets: {
    Profile: ProfileScreen,
    FamilyDetails: FamilyDetailsScreen,
    ChangePassword: ChangePasswordScreen,
  },
};
