import { screen } from '@testing-library/react-native';
import { alexIdentity, fill, press, renderApp } from '../../../test/renderApp';

async function createFamily() {
  const app = await renderApp({
    identity: { ...alexIdentity, familyId: null, parentId: null },
    records: { children: [] },
    responders: { 'POST /families': () => ({ data: alexIdentity }) },
  });
  await press(/^Create a family/);
  await fill('Family name', 'Oak Family');
  await fill('Your name', 'Alex');
  await fill('What they call your co-parent (optional)', 'Dad');
  await press('Create family');
  return app;
}

async function addChild(name) {
  await fill('Name', name);
  await fill('Birth year', '2020');
  await fill('Child’s PIN', '1234');
  await press('Add child');
}

it('sends what the children call the co-parent', async () => {
  const { findRequest } = await createFamily();
  expect(findRequest('POST /families').body.coParentNameForChildren).toBe('Dad');
});

it('can be finished without a child', async () => {
  await createFamily();
  await press('Do this later');
  await press('Finish');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it("corrects a child's name", async () => {
  await createFamily();
  await addChild('Mai');
  await press(/^Mai, Born/);
  await fill('Name', 'Mia');
  await press('Save');
  expect(screen.getByRole('button', { name: /^Mia, Born/ })).toBeOnTheScreen();
});

it('goes back from the pattern to the children', async () => {
  await createFamily();
  await addChild('Mia');
  await press('Continue');
  await press('Back');
  expect(screen.getByRole('heading', { name: 'Your children' })).toBeOnTheScreen();
});
