import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { PARENT_PIN, renderChildChooser, typePin } from '../../../../test/childSteps';
import { FamilyContext } from '../../../hooks/useFamily';
import { ParentPinScreen } from './ParentPinScreen';

const Stack = createNativeStackNavigator();
const SettingsStub = () => null;

it('replaces the previous PIN and closes', async () => {
  const { family } = (await renderChildChooser()).session.store.getState();
  screen.unmount();
  render(
    <FamilyContext value={family}>
      <NavigationContainer initialState={{ routes: [{ name: 'Settings' }, { name: 'ParentPin' }] }}>
        <Stack.Navigator>
          <Stack.Screen name="Settings" component={SettingsStub} />
          <Stack.Screen name="ParentPin" component={ParentPinScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </FamilyContext>,
  );
  await typePin('24682468');

  expect(screen.queryByText('Parent PIN')).toBeNull();
  await act(async () => {
    const { childMode } = family.modules;
    expect([await childMode.exitWithPin(PARENT_PIN), await childMode.exitWithPin('2468')]).toEqual([
      false,
      true,
    ]);
  });
});
