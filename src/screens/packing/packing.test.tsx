import { screen } from '@testing-library/react-native';
import { buildChildRecords, buildPackingItem } from '../../../test/childFactories';
import { buildPattern } from '../../../test/factories';
import { fill, press, renderApp } from '../../../test/renderApp';

const ADD_ROUTE = 'POST /packing-lists/mia/2027-01-11/items';

async function openList(packingItems = []) {
  const app = await renderApp({ records: { ...buildChildRecords(), packingItems } });
  await press(/^Family/, 'tab');
  await press(/^Packing lists/);
  await press(/^Monday,? 11 January/);
  return app;
}

it('shows the progress of the next handover on Home', async () => {
  const packingItems = [buildPackingItem('Bunny', { packed: true }), buildPackingItem('Coat')];
  await renderApp({ records: { ...buildChildRecords(), packingItems } });
  expect(screen.getByRole('button', { name: 'Packing: 1 of 2 packed, For Monday' })).toBeOnTheScreen();
});

it('opens the empty list from Home when one child moves', async () => {
  await renderApp({ records: { patterns: [{ ...buildPattern('2027-01-04'), childIds: ['mia'] }] } });
  await press(/^Packing: No list yet/);
  expect(screen.getByRole('heading', { name: 'Mia’s bag' })).toBeOnTheScreen();
});

it('shows the progress in Day detail', async () => {
  const packingItems = [buildPackingItem('Bunny', { transitionDate: '2027-01-09' })];
  await renderApp({ records: { patterns: [buildPattern('2027-01-02')], packingItems } });
  await press(/Tonight: /);
  expect(screen.getByRole('button', { name: 'Mia’s bag, To Sam · 0 of 1 packed' })).toBeOnTheScreen();
});

it('asks for a pattern when there are no handovers', async () => {
  await renderApp();
  await press(/^No list yet/);
  expect(screen.getByText(/^No handovers yet/)).toBeOnTheScreen();
});

describe('PackingListScreen', () => {
  it('puts a new item that must come back on the return list', async () => {
    await openList();
    await fill('New item', ' Bunny ');
    await press('Must come back', 'checkbox');
    await press('Add item');
    await press('Back');
    await press(/^Monday,? 18 January/);
    expect(screen.getByRole('checkbox', { name: 'Bunny' })).not.toBeChecked();
  });

  it.each([
    ['', 'Please fill this in.'],
    ['bunny', 'That’s already on the list.'],
  ])('refuses the item %j', async (text, expectedError) => {
    await openList([buildPackingItem('Bunny')]);
    await fill('New item', text);
    await press('Add item');
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it("adds a template's missing items", async () => {
    const { findRequest } = await openList([buildPackingItem('towel')]);
    await press(/^Sports,/);
    expect(findRequest(ADD_ROUTE).body.items.map(({ text }) => text)).toEqual([
      'Sports kit',
      'Trainers',
      'Water bottle',
      'Snack',
    ]);
  });

  it('copies the previous list unticked', async () => {
    await openList([
      buildPackingItem('Recorder', { transitionDate: '2027-01-04', toParentId: 'A', packed: true }),
    ]);
    await press(/^Previous list,/);
    expect(screen.getByRole('checkbox', { name: 'Recorder' })).not.toBeChecked();
  });
});

describe('PackingItemScreen', () => {
  it('sends only the changed field', async () => {
    const { findRequest } = await openList([buildPackingItem('Bunny')]);
    await press('Edit Bunny');
    await press('Must come back', 'switch');
    await press('Save');
    expect(findRequest('PATCH /packing-items/Bunny').body).toEqual({
      mustComeBack: true,
      updatedAt: expect.any(String),
    });
  });

  it('removes the item after a confirmation', async () => {
    await openList([buildPackingItem('Bunny')]);
    await press('Edit Bunny');
    await press('Remove item');
    await press('Remove');
    expect(screen.getByText('To Sam · No list yet')).toBeOnTheScreen();
  });
});
