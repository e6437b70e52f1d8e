import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useSessionController } from '../../hooks/useSession';
import { NavigationRoot } from '../../navigation/NavigationRoot';
import { PatternFields } from '../custody/pattern/PatternFields';
import { usePatternForm } from '../custody/pattern/usePatternForm';
import { InviteCard } from '../family/InviteCard';
import { ChildrenStep } from './ChildrenStep';
import { StepHeader } from './StepHeader';

type SetupParamList = { Children: undefined; Pattern: undefined; Invite: undefined };

export type SetupStepProps<TName extends keyof SetupParamList> = NativeStackScreenProps<
  SetupParamList,
  TName
>;

const Stack = createNativeStackNavigator<SetupParamList>();

function PatternStep({ navigation }: SetupStepProps<'Pattern'>): ReactElement {
  // A saved form cannot be submitted again, so it leaves the stack.
  const patternForm = usePatternForm(() => navigation.replace('Invite'));
  return (
    <Screen
      header={
        <StepHeader
          stepNumber={3}
          title="Set pattern"
          subtitle="Each square is one night"
          onBack={navigation.goBack}
        />
      }
    >
      <PatternFields {...patternForm} />
      <Button title="Do this later" variant="text" onPress={() => navigation.navigate('Invite')} />
    </Screen>
  );
}

function InviteStep({ navigation }: SetupStepProps<'Invite'>): ReactElement {
  const session = useSessionController();
  return (
    <Screen
      header={
        <StepHeader
          stepNumber={4}
          title="Invite co-parent"
          subtitle="They’ll see the same calendar"
          onBack={navigation.goBack}
        />
      }
    >
      <InviteCard />
      <Button title="Finish" variant="secondary" onPress={() => session.finishSetup()} />
    </Screen>
  );
}

/** The steps after creating a family. Each is also reachable later from the tabs. */
export function SetupScreen(): ReactElement {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Children" component={ChildrenStep} />
        <Stack.Screen name="Pattern" component={PatternStep} />
        <Stack.Screen name="Invite" component={InviteStep} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
