import { createImage } from '../../server/dev/photoFactories';
import { expect, test } from '../support/fixtures';
import { getAlbumPhotos, getImageWidth, openAlbum, pickFiles } from '../support/photoSteps';

test('shows 3 uploaded photos to the other parent, who cannot delete them', async ({ family, openPhone }) => {
  const phones = [await openPhone(family.alex), await openPhone(family.sam)];
  const [alexPhone, samPhone] = phones;
  for (const phone of phones) await openAlbum(phone);

  await alexPhone.press('Add photos');
  await pickFiles(alexPhone, {
    'one.jpg': await createImage(),
    'two.png': await createImage('png'),
    'three.jpg': await createImage('jpeg', 4096, 3072),
  });
  await alexPhone.fill('Caption 3', 'Sports day');
  await alexPhone.press('Share 3 photos');
  for (const phone of phones) await expect(getAlbumPhotos(phone)).toHaveCount(3);

  for (const phone of phones) await phone.press(/^Photo, Sports day/);
  await expect.poll(() => getImageWidth(samPhone.getByRole('img', 'Sports day'))).toBe(2048);
  await expect(samPhone.getButton('Delete photo')).toHaveCount(0);
  await expect(alexPhone.getButton('Delete photo')).toBeVisible();
});
