import { cloneRecord } from '../server/dev/cloneRecord';
import {
  addPhoto,
  createImage,
  createOversizedJpeg,
  createPaddedJpeg,
  createTruncatedJpeg,
} from '../server/dev/photoFactories';
import { expect, test } from './support/fixtures';
import { getAlbumPhotos, openAlbum, pickFiles } from './support/photoSteps';

const listPhotos = async (parent) => (await parent.api.call('GET', '/photos')).records;

test('refuses each unusable file with its reason and uploads the other 10', async ({ family, openPhone }) => {
  const phone = await openPhone(family.alex);
  await openAlbum(phone);
  await phone.press('Add photos');
  const image = await createImage();
  await pickFiles(phone, {
    'big.jpg': await createPaddedJpeg(16 * 1024 * 1024),
    'animation.jpg': await createImage('gif'),
    'notes.jpg': Buffer.from('Shopping list'),
    'cut.jpg': await createTruncatedJpeg(),
    'huge.jpg': await createOversizedJpeg(),
    ...Object.fromEntries(Array.from({ length: 11 }, (_, index) => [`photo-${index + 1}.jpg`, image])),
  });

  await expect(phone.getByRole('alert')).toContainText([
    'big.jpg wasn’t added. This photo is larger than 15 MB.',
    'animation.jpg wasn’t added. Only JPEG, PNG and HEIC photos can be added.',
    'notes.jpg wasn’t added. Only JPEG, PNG and HEIC photos can be added.',
    'cut.jpg wasn’t added. This photo is damaged and can’t be opened.',
    'huge.jpg wasn’t added. This photo is larger than 60 megapixels.',
    'photo-11.jpg wasn’t added. You can add up to 10 photos at once.',
  ]);
  await phone.press('Share 10 photos');
  await expect.poll(() => listPhotos(family.sam)).toHaveLength(10);
});

test('keeps a failed upload across a restart and stores it once', async ({ family, openPhone }) => {
  const phone = await openPhone(family.alex);
  await openAlbum(phone);
  await phone.setServerDown(true);
  await phone.press('Add photos');
  await pickFiles(phone, { 'beach.jpg': await createImage() });
  await phone.press('Share 1 photo');
  await expect(phone.getText('Not sent — tap to retry')).toBeVisible();

  await phone.restart();
  await openAlbum(phone);
  await phone.setServerDown(false);
  await phone.press(/Not sent — tap to retry/);
  await expect(getAlbumPhotos(phone)).toHaveCount(1);
  await expect(phone.getText('Not sent — tap to retry')).toHaveCount(0);
  expect(await listPhotos(family.sam)).toHaveLength(1);
});

test('turns the photo on a swipe and zooms on a double tap', async ({ family, openPhone }) => {
  for (const caption of ['Older', 'Newer']) await addPhoto(family.sam, { caption });
  const phone = await openPhone(family.alex);
  const { mouse } = phone.page;
  await openAlbum(phone);
  await phone.press(/^Photo, Newer/);
  await phone.getByRole('img', 'Newer').hover();

  await mouse.down();
  await mouse.move(20, 400, { steps: 8 });
  await mouse.up();
  const viewer = phone.getByRole('img', 'Older');
  await viewer.dblclick({ delay: 30 });
  await expect.poll(async () => (await viewer.locator('img').last().boundingBox()).width).toBe(390 * 2.5);
});

test('virtualizes 3,000 photos and pages past the cached ones', async ({ server, family, openPhone }) => {
  await cloneRecord(server.databaseUrl, { table: 'photos', id: await addPhoto(family.sam) }, 2999, {
    storage_key: 'original.storage_key || n',
    caption: "'Number ' || n",
    uploaded_at: "original.uploaded_at - n * interval '12 hours'",
  });
  const phone = await openPhone(family.alex);
  await openAlbum(phone);

  const getLastNumber = async () =>
    Number(/Number (\d+)/.exec(await getAlbumPhotos(phone).last().getAttribute('aria-label'))?.[1]);
  await expect(async () => {
    await phone.page.getByTestId('album').evaluate((list) => (list.scrollTop = list.scrollHeight));
    expect(await getLastNumber()).toBeGreaterThan(420);
  }).toPass({ intervals: [50] });
  expect(await getAlbumPhotos(phone).count()).toBeLessThan(200);
});
