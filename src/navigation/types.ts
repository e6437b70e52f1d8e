import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ChildParams } from '../screens/child/routes';
import type { CustodyParams } from '../screens/custody/routes';
import type { EventParams } from '../screens/events/routes';
import type { ExpenseParams } from '../screens/expenses/routes';
import type { FamilyParams } from '../screens/family/routes';
import type { MessageParams } from '../screens/messages/routes';
import type { MoodParams } from '../screens/moods/routes';
import type { PackingParams } from '../screens/packing/routes';
import type { PhotoParams } from '../screens/photos/routes';
import type { RecordParams } from '../screens/records/routes';
import type { ReminderParams } from '../screens/reminders/routes';
import type { RoutineParams } from '../screens/routines/routes';
import type { SettingsParams } from '../screens/settings/routes';

export type AuthParamList = {
  Welcome: undefined;
  SignUp: undefined;
  PairDevice: undefined;
};

export type ChildViewParamList = {
  Dashboard: undefined;
  Album: undefined;
};

export type OnboardingParamList = {
  FamilySetup: undefined;
  CreateFamily: undefined;
  JoinFamily: undefined;
  DeleteAccount: undefined;
};

export type TabName = 'Home' | 'Calendar' | 'Messages' | 'Expenses' | 'Family';

/** The routes that each area declares in its `routes.ts`. */
export type AreaParamList = CustodyParams &
  FamilyParams &
  EventParams &
  ReminderParams &
  MessageParams &
  ExpenseParams &
  PhotoParams &
  ChildParams &
  PackingParams &
  RoutineParams &
  MoodParams &
  RecordParams &
  SettingsParams;

export type TabStackParamList = AreaParamList & Record<TabName, undefined>;
export type TabParamList = Record<`${TabName}Tab`, NavigatorScreenParams<TabStackParamList> | undefined>;
export type ParentParamList = TabStackParamList &
  TabParamList & { Tabs: NavigatorScreenParams<TabParamList> | undefined };

export type ScreenProps<TName extends keyof ParentParamList> = NativeStackScreenProps<ParentParamList, TName>;

type ScreenMap = { [TName in keyof AreaParamList]?: ComponentType<ScreenProps<TName>> };

export interface AreaRoutes {
  /** Pushed within the current tab. Every tab's stack has them all. */
  details?: ScreenMap;
  /** Presented as page sheets above the tabs. */
  sheets?: ScreenMap;
}
