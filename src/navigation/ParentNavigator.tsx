import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { sheetRoutes } from './areaRoutes';
import { NavigationRoot } from './NavigationRoot';
import { TabNavigator } from './TabNavigator';
import type { ParentParamList } from './types';

const Stack = createNativeStackNavigator<ParentParamList>();

export function ParentNavigator(): ReactElement {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenOptions={{ presentation: 'modal' }}>
          {sheetRoutes.map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationRoot>
  );
}
