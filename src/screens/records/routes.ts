import type { AreaRoutes } from '../../navigation/types';
import { ActivityScreen } from './activity/ActivityScreen';
import { PhoneCalendarScreen } from './calendar/PhoneCalendarScreen';
import { RecordExportScreen } from './export/RecordExportScreen';
import { FridgeCalendarScreen } from './fridge/FridgeCalendarScreen';

export type RecordParams = {
  Activity: undefined;
  RecordExport: undefined;
  PhoneCalendar: undefined;
  FridgeCalendar: undefined;
};

export const recordRoutes: AreaRoutes = {
  details: {
    Activity: ActivityScreen,
    RecordExport: RecordExportScreen,
    PhoneCalendar: PhoneCalendarScreen,
    FridgeCalendar: FridgeCalendarScreen,
  },
};
