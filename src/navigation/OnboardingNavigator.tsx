import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { JoinFamilyScreen } from '../screens/family/JoinFamilyScreen';
import { CreateFamilyScreen } from '../screens/onboarding/CreateFamilyScreen';
import { FamilySetupScreen } from '../screens/onboarding/FamilySetupScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { NavigationRoot } from './NavigationRoot';
import type { OnboardingParamList } from './types';

const Stack = createNativeStackNavigator<OnboardingParamList>();

export function OnboardingNavigator(): ReactElement {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="FamilySetup" component={FamilySetupScreen} />
        <Stack.Screen name="CreateFamily" component={CreateFamilyScreen} />
        <Stack.Screen name="JoinFamily" component={JoinFamilyScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
