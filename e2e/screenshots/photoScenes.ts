import { albumScenes } from '../../server/dev/seed/illustrations/albumScenes';
import { renderJpeg } from '../../server/dev/seed/illustrations/shapes';
import { getAlbumPhotos, openAlbum, pickFiles } from '../support/photoSteps';
import type { Scene } from './scene';

export const photoScenes: Scene[] = [
  {
    name: 'photos',
    async run({ phone, capture }) {
      await openAlbum(phone);
      await capture('album');
      await getAlbumPhotos(phone).first().click();
      await capture('viewer');
      await phone.press('Delete photo');
      await capture('delete');
    },
  },
  {
    name: 'photos-first',
    user: 'empty',
    async run({ phone, capture }) {
      await openAlbum(phone);
      await capture('empty');
      await phone.press('Add photos');
      await phone.page.evaluate(() => localStorage.setItem('photoPermission', 'denied'));
      await phone.press('Camera');
      await capture('denied');
      await phone.page.evaluate(() => localStorage.removeItem('photoPermission'));

      const [first, second] = await Promise.all(
        Object.values(albumScenes)
          .slice(0, 2)
          .map((parts) => renderJpeg(parts)),
      );
      await pickFiles(phone, {
        'camp.jpg': first,
        'notes.jpg': Buffer.from('Shopping list'),
        'beach.jpg': second,
      });
      await phone.fill('Caption 1', 'Camping under the stars');
      await capture('add');

      // The first upload fails, and the second stays in flight.
      let uploadCount = 0;
      await phone.page.route('**/photos', (route) => (uploadCount++ === 0 ? route.abort() : undefined));
      await phone.press('Share 2 photos');
      await capture('uploads');
    },
  },
];
