import { screen } from '@testing-library/react-native';
import { buildPhoto } from '../../../test/expenseFactories';
import { advanceTime, fill, press, renderApp } from '../../../test/renderApp';
import { buildPickedPhoto } from '../../../test/services/createTestPhotoService';

const beach = buildPhoto({ id: 'beach', caption: 'Beach' });
const snow = buildPhoto({
  id: 'snow',
  caption: 'Snow',
  uploaderId: 'B',
  uploadedAt: '2026-12-20T10:00:00.000Z',
});

async function openAlbum(photos = [], responders = {}) {
  const app = await renderApp({ records: { photos }, responders });
  await press('Family', 'tab');
  await press(/^Photos/);
  return app;
}

async function pickFromLibrary(picked, responders = {}) {
  const app = await openAlbum([], responders);
  app.services.photos.pick.mockResolvedValue(picked);
  await press('Add photos');
  await press('Library');
  return app;
}

describe('Photos', () => {
  it('invites the first photo when there are only receipts', async () => {
    await openAlbum([buildPhoto({ kind: 'receipt' })]);
    expect(screen.getByText('No photos yet — add the first one')).toBeOnTheScreen();
  });

  it('skips pages that the cache already holds', async () => {
    const respond = ({ query }) => ({
      data: query.cursor ? { records: [snow], nextCursor: null } : { records: [beach], nextCursor: 'next' },
    });
    await openAlbum([beach], { 'GET /photos': respond });
    expect(screen.getByText('December 2026')).toBeOnTheScreen();
  });

  it('says nothing of older photos below a small album while offline', async () => {
    await openAlbum([beach]);
    expect(screen.queryByText(/older photos/)).toBeNull();
  });

  it('steps to the next photo in the viewer', async () => {
    await openAlbum([beach, snow]);
    await press(/^Photo, Beach/);
    await press('Next photo');
    expect(screen.getByText('Snow')).toBeOnTheScreen();
  });

  it("offers no deletion of the other parent's photo", async () => {
    await openAlbum([snow]);
    await press(/^Photo, Snow/);
    expect(screen.getByText('Added by Sam')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
  });

  it("deletes the parent's own photo after a confirmation", async () => {
    const { findRequest } = await openAlbum([beach]);
    await press(/^Photo, Beach/);
    await press('Delete photo');
    await press('Delete for everyone');
    await advanceTime(100);
    expect(findRequest('DELETE /photos/beach')).toBeDefined();
  });
});

describe('Add photos', () => {
  it.each([
    ['Camera', /Allow camera access in your phone’s settings/],
    ['Library', /needs access to your photos/],
  ])('explains denied access to %s and links to the settings', async (source, explanation) => {
    const { services } = await pickFromLibrary('denied');
    await press(source);
    expect(screen.getByText(explanation)).toBeOnTheScreen();
    await press('Open phone settings');
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it('gives the reason for a refused photo and keeps the other', async () => {
    await pickFromLibrary([buildPickedPhoto('big.jpg', { byteCount: 16e6 }), buildPickedPhoto('good.jpg')]);
    expect(screen.getByText('big.jpg wasn’t added. This photo is larger than 15 MB.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share 1 photo' })).toBeOnTheScreen();
  });

  it('shows a failed upload with its caption and a retry', async () => {
    await pickFromLibrary([buildPickedPhoto('beach.jpg')]);
    await fill('Caption 1', 'Beach');
    await press('Share 1 photo');
    expect(screen.getByRole('button', { name: 'Beach, Not sent — tap to retry' })).toBeOnTheScreen();
  });

  it("shows the server's reason for a refusal", async () => {
    await pickFromLibrary([buildPickedPhoto('beach.jpg')], {
      'POST /photos': () => ({ status: 413, data: { code: 'storage_full' } }),
    });
    await press('Share 1 photo');
    expect(screen.getByText(/5 GB of photo storage is full/)).toBeOnTheScreen();
  });
});
