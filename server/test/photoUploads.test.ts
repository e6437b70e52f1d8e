import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { createSoleParent, type TestParent } from '../dev/factories.js';
import {
  addPhoto,
  buildUpload,
  createImage,
  createOversizedJpeg,
  createPaddedJpeg,
  createTruncatedJpeg,
} from '../dev/photoFactories.js';
import { FAMILY_STORAGE_BYTES } from '../src/features/photos/service.js';
import { photos } from '../src/features/photos/tables.js';
import { setUpServer } from './support/testServer.js';

const MAX_FILE_BYTES = 15 * 1024 * 1024;
const server = setUpServer();
let alex: TestParent;

beforeAll(async () => {
  alex = await createSoleParent(server.url);
});

const listFiles = () => server.context.fileStore.listKeys();
const upload = (content, fields = {}, headers = {}) =>
  alex.api.request('POST', '/photos', buildUpload(content, fields), headers);

async function download(id, size = 'full') {
  const response = await fetch(`${server.url}/photos/${id}?size=${size}`, {
    headers: { Authorization: `Bearer ${alex.api.token}` },
  });
  return Buffer.from(await response.arrayBuffer());
}

/** A 64 × 32 image of four grey quadrants, given row by row. */
function createQuadrants(levels: number[]) {
  return sharp(Buffer.from(levels), { raw: { width: 2, height: 2, channels: 1 } }).resize(64, 32, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

async function readQuadrants(image: Buffer) {
  const pixels = await sharp(image)
    .resize(2, 2, { fit: 'fill', kernel: 'nearest' })
    .greyscale()
    .raw()
    .toBuffer();
  return [...pixels].map((level) => Math.round(level / 80) * 80);
}

describe('a stored photo', () => {
  // Each row lists the stored quadrants that the EXIF orientation turns into 0, 80, 160, 240.
  it.each([
    [1, [0, 80, 160, 240], 64],
    [2, [80, 0, 240, 160], 64],
    [3, [240, 160, 80, 0], 64],
    [4, [160, 240, 0, 80], 64],
    [5, [0, 160, 80, 240], 32],
    [6, [80, 240, 0, 160], 32],
    [7, [240, 80, 160, 0], 32],
    [8, [160, 0, 240, 80], 32],
  ])('is upright for orientation %i', async (orientation, levels, expectedWidth) => {
    const { body } = await upload(
      await createQuadrants(levels).withMetadata({ orientation }).jpeg().toBuffer(),
    );
    expect(await readQuadrants(await download(body.id))).toEqual([0, 80, 160, 240]);
    expect(body.width).toBe(expectedWidth);
  });

  it.each(['full', 'thumbnail'])('has no EXIF, GPS or XMP data at size %s', async (size) => {
    const original = await sharp(await createImage())
      .withExif({
        IFD0: { Make: 'SecretCamera' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
      })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">SecretStreet</x:xmpmeta>')
      .toBuffer();
    expect((await sharp(original).metadata()).exif).toBeDefined();

    const stored = await download(await addPhoto(alex, {}, original), size);
    const { exif, xmp, iptc } = await sharp(stored).metadata();
    expect([exif, xmp, iptc, stored.includes('Secret')]).toEqual([undefined, undefined, undefined, false]);
  });

  it('has a long side of 2048 px', async () => {
    const { body } = await upload(await createImage('png', 1500, 3000));
    expect(body).toMatchObject({ width: 1024, height: 2048, storageKey: expect.any(String) });
  });

  it('has a 400 px thumbnail', async () => {
    const { body } = await upload(await createImage('png', 1500, 3000));
    expect(await sharp(await download(body.id, 'thumbnail')).metadata()).toMatchObject({
      format: 'jpeg',
      width: 400,
      height: 400,
    });
  });

  it('is stored once when its upload is repeated', async () => {
    const [id, content, fileCount] = [randomUUID(), await createImage(), (await listFiles()).length];
    const responses = await Promise.all(
      [1, 2, 3].map(() => upload(content, { id }, { 'Idempotency-Key': id })),
    );
    expect(responses.map(({ body }) => body.id)).toEqual([id, id, id]);
    expect(await listFiles()).toHaveLength(fileCount + 2);
  });

  it('may be exactly 15 MB', async () => {
    expect((await upload(await createPaddedJpeg(MAX_FILE_BYTES))).status).toBe(200);
  });
});

describe('a refused upload', () => {
  it.each([
    ['a file over 15 MB', () => createPaddedJpeg(MAX_FILE_BYTES + 1), 413, 'file_too_large'],
    ['a GIF', () => createImage('gif'), 415, 'unsupported_image'],
    ['a renamed text file', () => Buffer.from('Shopping list'), 415, 'unsupported_image'],
    [
      'an SVG',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      415,
      'unsupported_image',
    ],
    ['an empty file', () => Buffer.alloc(0), 415, 'unsupported_image'],
    ['a truncated JPEG', createTruncatedJpeg, 422, 'damaged_image'],
    ['an image over the pixel limit', createOversizedJpeg, 422, 'too_many_pixels'],
  ])('of %s names the reason and leaves no file', async (_name, createContent, status, code) => {
    const filesBefore = await listFiles();
    expect(await upload(await createContent())).toMatchObject({ status, body: { code, field: 'file' } });
    expect(await listFiles()).toEqual(filesBefore);
  });

  it('has two file parts', async () => {
    const form = buildUpload(await createImage());
    form.append('file', form.get('file'));
    expect((await alex.api.request('POST', '/photos', form)).body.code).toBe('too_many_files');
  });

  it('has a JSON body', async () => {
    expect((await alex.api.request('POST', '/photos', { id: randomUUID(), file: 'x' })).status).toBe(415);
  });

  it('has text in place of the file', async () => {
    const form = buildUpload(await createImage());
    form.set('file', 'text');
    expect((await alex.api.request('POST', '/photos', form)).body).toMatchObject({
      code: 'required',
      field: 'file',
    });
  });

  it('has a malformed multipart body', async () => {
    const headers = { 'Content-Type': 'multipart/form-data; boundary=x' };
    expect((await alex.api.request('POST', '/photos', 'not multipart', headers)).status).toBe(400);
  });

  it('has a caption of 201 characters', async () => {
    expect((await upload(await createImage(), { caption: '🦊'.repeat(201) })).body).toMatchObject({
      code: 'too_long',
      field: 'caption',
    });
  });

  it("exceeds the family's storage and leaves no file", async () => {
    const parent = await createSoleParent(server.url);
    for (let count = 0; count < 4; count++) await addPhoto(parent);
    await server.context.db
      .update(photos)
      .set({ byteCount: FAMILY_STORAGE_BYTES / 4 })
      .where(eq(photos.familyId, parent.familyId));
    const filesBefore = await listFiles();
    expect((await parent.api.request('POST', '/photos', buildUpload(await createImage()))).body.code).toBe(
      'storage_full',
    );
    expect(await listFiles()).toEqual(filesBefore);
  });
});
