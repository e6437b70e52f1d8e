import { screen } from '@testing-library/react-native';
import { childPins } from '../../../../test/childFactories';
import { PARENT_PIN, renderChildChooser, typePin } from '../../../../test/childSteps';
import { press } from '../../../../test/renderApp';

const NEW_PIN = '2468';

beforeEach(async () => {
  await renderChildChooser();
  await press('Close');
  await press('Settings');
  await press(/^Parent PIN/);
  await typePin(NEW_PIN + NEW_PIN);
  await press('Back');
  await press('Child mode');
  await press('Mia');
  await typePin(childPins.mia);
  await press('Exit child mode');
});

it('leaves child mode with the new PIN', async () => {
  await typePin(NEW_PIN);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('rejects the previous PIN', async () => {
  await typePin(PARENT_PIN);
  expect(screen.getByText('That’s not it. 4 tries left.')).toBeOnTheScreen();
});
