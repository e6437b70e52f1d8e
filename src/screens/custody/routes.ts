import type { CalendarDate } from '../../domain/calendarDate';
import type { AreaRoutes } from '../../navigation/types';
import { DayScreen } from './day/DayScreen';
import { AddHolidaysScreen } from './holidays/AddHolidaysScreen';
import { HolidaysScreen } from './holidays/HolidaysScreen';
import { ExchangeScreen } from './override/ExchangeScreen';
import { OverrideScreen } from './override/OverrideScreen';
import { SetPatternScreen } from './pattern/SetPatternScreen';
import { HistoryScreen } from './proposal/HistoryScreen';
import { ProposalScreen } from './proposal/ProposalScreen';
import { OvernightReportScreen } from './report/OvernightReportScreen';

export type CustodyParams = {
  Day: { date: CalendarDate };
  Proposal: { proposalId: string };
  ScheduleHistory: undefined;
  Holidays: undefined;
  OvernightReport: undefined;
  SetPattern: undefined;
  Override: { date: CalendarDate } | undefined;
  Exchange: undefined;
  AddHolidays: undefined;
};

export const custodyRoutes: AreaRoutes = {
  details: {
    Day: DayScreen,
    Proposal: ProposalScreen,
    ScheduleHistory: HistoryScreen,
    Holidays: HolidaysScreen,
    OvernightReport: OvernightReportScreen,
  },
  sheets: {
    SetPattern: SetPatternScreen,
    Override: OverrideScreen,
    Exchange: ExchangeScreen,
    AddHolidays: AddHolidaysScreen,
  },
};
