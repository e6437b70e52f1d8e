import {
  buildPickedPhoto,
  createTestPhotoService,
  JPEG_BYTES,
} from '../../../test/services/createTestPhotoService';
import { preparePhotos } from './preparePhotos';

describe('preparePhotos', () => {
  it('refuses the 11th photo and keeps the first 10', async () => {
    const picked = Array.from({ length: 11 }, (_, index) => buildPickedPhoto(`${index + 1}.jpg`));
    const { photos, refusals } = await preparePhotos(createTestPhotoService(), picked, 10);
    expect([photos.length, refusals]).toEqual([10, [{ name: '11.jpg', code: 'too_many_photos' }]]);
  });

  it('refuses a file over 15 MB without reading it', async () => {
    const service = createTestPhotoService();
    const { refusals } = await preparePhotos(
      service,
      [buildPickedPhoto('big.jpg', { byteCount: 15 * 1024 * 1024 + 1 })],
      10,
    );
    expect(refusals).toEqual([{ name: 'big.jpg', code: 'file_too_large' }]);
    expect(service.readBytes).not.toHaveBeenCalled();
  });

  it('refuses an image over the pixel limit without decoding it', async () => {
    const service = createTestPhotoService();
    const bytes = Buffer.from(JPEG_BYTES).fill(0x50, 7, 11);
    service.readBytes.mockResolvedValue(bytes);
    expect((await preparePhotos(service, [buildPickedPhoto('huge.jpg')], 10)).refusals[0].code).toBe(
      'too_many_pixels',
    );
    expect(service.compress).not.toHaveBeenCalled();
  });

  it('continues after a photo that cannot be decoded', async () => {
    const service = createTestPhotoService();
    service.compress.mockRejectedValueOnce(new Error('decode failed'));
    expect(
      await preparePhotos(service, [buildPickedPhoto('bad.jpg'), buildPickedPhoto('good.jpg')], 10),
    ).toEqual({
      photos: [{ uri: 'picked://good.jpg#compressed', exifDate: null }],
      refusals: [{ name: 'bad.jpg', code: 'damaged_image' }],
    });
  });
});
