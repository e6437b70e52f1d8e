import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { CalendarScreen } from '../screens/custody/CalendarScreen';
import { ExpensesScreen } from '../screens/expenses/ExpensesScreen';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { useUnreadText } from '../screens/messages/useUnreadText';
import { detailRoutes } from './areaRoutes';
import { ProposalsSeenReporter } from './ProposalsSeenReporter';
import { TabBar } from './TabBar';
import type { TabName, TabParamList, TabStackParamList } from './types';
import { useNotificationTaps } from './useNotificationTaps';

const Tabs = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<TabStackParamList>();

function createTabStack(rootName: TabName, RootScreen: ComponentType): ComponentType {
  const listsProposals = rootName === 'Home' || rootName === 'Calendar';
  return function TabStack() {
    return (
      <>
        {listsProposals && <ProposalsSeenReporter />}
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name={rootName} component={RootScreen} />
          {detailRoutes.map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </>
    );
  };
}

const HomeStack = createTabStack('Home', HomeScreen);
const CalendarStack = createTabStack('Calendar', CalendarScreen);
const MessagesStack = createTabStack('Messages', MessagesScreen);
const ExpensesStack = createTabStack('Expenses', ExpensesScreen);
const FamilyStack = createTabStack('Family', FamilyScreen);

export function TabNavigator(): ReactElement {
  const unreadText = useUnreadText();
  useNotificationTaps();

  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen name="HomeTab" component={HomeStack} />
      <Tabs.Screen name="CalendarTab" component={CalendarStack} />
      <Tabs.Screen name="MessagesTab" component={MessagesStack} options={{ tabBarBadge: unreadText }} />
      <Tabs.Screen name="ExpensesTab" component={ExpensesStack} />
      <Tabs.Screen name="FamilyTab" component={FamilyStack} />
    </Tabs.Navigator>
  );
}
