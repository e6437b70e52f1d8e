import * as fc from 'fast-check';
import { buildPhoto } from '../../../test/expenseFactories';
import { JPEG_BYTES } from '../../../test/services/createTestPhotoService';
import { listAlbumPhotos, listAlbumRows } from './album';
import { getTakenAt } from './exifDate';
import { inspectImage } from './inspectImage';
import { NO_ZOOM, panZoom, scaleZoom } from './zoom';

const zone = { name: 'Pacific/Auckland', fallbackOffsetMinutes: 780 };
const fromHex = (hex: string) => Uint8Array.from(Buffer.from(hex, 'hex'));
const jpegHex = Buffer.from(JPEG_BYTES).toString('hex');

describe('the album', () => {
  it('leaves out receipts', () => {
    expect(listAlbumPhotos([buildPhoto({ kind: 'receipt' })])).toEqual([]);
  });

  it("starts a new row for each month of the family's time zone", () => {
    const instants = [
      '2026-12-31T10:00:00Z',
      '2026-12-31T12:00:00Z',
      '2027-01-02T00:00:00Z',
      '2027-01-03T00:00:00Z',
    ];
    const rows = listAlbumRows(
      listAlbumPhotos(instants.map((uploadedAt) => buildPhoto({ uploadedAt }))),
      zone,
      2,
    );
    expect(rows.map((row) => ('month' in row ? row.month : row.photos.length))).toEqual([
      '2027-01-01',
      2,
      1,
      '2026-12-01',
      1,
    ]);
  });
});

describe('inspectImage', () => {
  it.each([
    ['a JPEG', jpegHex, { pixelCount: 256 }],
    ['a motion photo, with video after the end marker', `${jpegHex}00000018`, { pixelCount: 256 }],
    ['a PNG', '89504e470d0a1a0a0000000d494844520000006400000032', { pixelCount: 5000 }],
    ['a HEIC', '000000186674797068656963', { pixelCount: 0 }],
    ['a truncated JPEG', jpegHex.slice(0, -4), { fault: 'damaged_image' }],
    [
      'a truncated JPEG with a whole EXIF thumbnail',
      `ffd8ffe10006ffdaffd9${jpegHex.slice(4, -4)}`,
      { fault: 'damaged_image' },
    ],
    ['a GIF', '474946383961', { fault: 'unsupported_image' }],
    ['an MP4', '00000018667479706d703432', { fault: 'unsupported_image' }],
    ['an empty file', '', { fault: 'unsupported_image' }],
  ])('identifies %s', (_name, hex, expected) => {
    expect(inspectImage(fromHex(hex))).toEqual(expected);
  });

  it('reports every proper prefix of a JPEG as a fault', () => {
    for (let length = 0; length < JPEG_BYTES.length; length++)
      expect(inspectImage(JPEG_BYTES.subarray(0, length))).toHaveProperty('fault');
  });
});

describe('getTakenAt', () => {
  it.each([
    ['2027:01:09 23:45:00', '2027-01-08T23:00:00.000Z'],
    ['0000:00:00 00:00:00', undefined],
    ['2027:13:40 10:00:00', undefined],
    [null, undefined],
  ])('turns %j into %j', (exifDate, expected) => {
    expect(getTakenAt(exifDate, zone)).toBe(expected);
  });
});

describe('zoom', () => {
  const viewport = { width: 400, height: 800 };

  it('keeps the focus in place', () => {
    expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 200 }, viewport)).toEqual({ scale: 2, x: -100, y: 200 });
  });

  it('never pans an edge into the viewport', () => {
    fc.assert(
      fc.property(fc.integer(), fc.integer(), (changeX, changeY) => {
        const { x, y } = panZoom({ scale: 2, x: 0, y: 0 }, changeX, changeY, viewport);
        expect(Math.abs(x) <= 200 && Math.abs(y) <= 400).toBe(true);
      }),
    );
  });
});
