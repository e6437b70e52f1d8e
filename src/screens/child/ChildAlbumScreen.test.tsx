import { screen } from '@testing-library/react-native';
import { renderChildMode } from '../../../test/childSteps';
import { buildRecord, NOW } from '../../../test/factories';
import { press } from '../../../test/renderApp';

const buildPhoto = (kind: string, caption: string) =>
  buildRecord({
    kind,
    caption,
    uploaderId: 'A',
    storageKey: 'key',
    takenAt: null,
    uploadedAt: NOW,
    width: 4,
    height: 3,
  });

async function openAlbum(photos) {
  await renderChildMode({ records: { photos } });
  await press('Our photos');
}

it("leaves the receipts in a parent's cache out", async () => {
  await openAlbum([buildPhoto('album', 'Beach'), buildPhoto('receipt', 'Shoes')]);
  expect(screen.getByRole('button', { name: /^Photo, / })).toHaveAccessibleName(/Beach/);
});

it("offers no delete action on the uploader's phone", async () => {
  await openAlbum([buildPhoto('album', 'Beach')]);
  await press(/^Photo, Beach/);
  expect(screen.getByText('Added by Mum')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
});

it('explains an empty album', async () => {
  await openAlbum([]);
  expect(screen.getByText(/^No photos yet/)).toBeOnTheScreen();
});
