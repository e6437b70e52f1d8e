import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactElement } from 'react';
import type { Child } from '../api/types';
import { isOlderChild } from '../domain/child/childText';
import { useRecord } from '../hooks/useFamily';
import { useFormatter } from '../hooks/useFamilyTime';
import { useServices } from '../hooks/useSession';
import { ChildAlbumScreen } from '../screens/child/ChildAlbumScreen';
import { ChildContext } from '../screens/child/childContext';
import { ChildWaitingScreen } from '../screens/child/ChildWaitingScreen';
import { DashboardScreen } from '../screens/child/dashboard/DashboardScreen';
import { NavigationRoot } from './NavigationRoot';
import type { ChildViewParamList } from './types';

const Stack = createNativeStackNavigator<ChildViewParamList>();

function ChildStack({ child }: { child: Child }): ReactElement {
  const isOlder = isOlderChild(child, useFormatter().today);
  const viewer = useMemo(() => ({ child, isOlder }), [child, isOlder]);
  return (
    <ChildContext value={viewer}>
      <NavigationRoot>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Dashboard" component={DashboardScreen} />
          <Stack.Screen name="Album" component={ChildAlbumScreen} />
        </Stack.Navigator>
      </NavigationRoot>
    </ChildContext>
  );
}

/** Replaces the parent's navigator and registers none of its routes, so no link or tap can reach one. */
export function ChildNavigator({ childId }: { childId: string }): ReactElement {
  const child = useRecord('children', childId);
  const { notifications } = useServices();
  // Consumes each tap, which would otherwise open its item once the parent exits.
  useEffect(() => notifications.subscribeToTaps(() => undefined), [notifications]);
  return child && !child.archivedAt ? <ChildStack key={childId} child={child} /> : <ChildWaitingScreen />;
}
