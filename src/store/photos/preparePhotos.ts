import { fieldLimits } from '../../api/generated/fieldLimits';
import { inspectImage } from '../../domain/photos/inspectImage';
import type { PhotoService, PickedPhoto } from '../../services/photos/PhotoService';

export const MAX_PHOTO_COUNT = 10;
const MAX_PIXEL_COUNT = 60_000_000;
const MAX_SIDE = 2048;

/** A compressed JPEG in temporary storage. */
export type PreparedPhoto = Pick<PickedPhoto, 'uri' | 'exifDate'>;

export interface PhotoRefusal {
  name: string;
  code: string;
}

async function findFault(service: PhotoService, photo: PickedPhoto): Promise<string | undefined> {
  if (photo.byteCount > fieldLimits.uploadPhoto.file.maxLength) return 'file_too_large';
  const inspection = inspectImage(await service.readBytes(photo.uri));
  if ('fault' in inspection) return inspection.fault;
  return (inspection.pixelCount || photo.pixelCount) > MAX_PIXEL_COUNT ? 'too_many_pixels' : undefined;
}

async function preparePhoto(
  service: PhotoService,
  photo: PickedPhoto,
): Promise<PreparedPhoto | { code: string }> {
  try {
    const code = await findFault(service, photo);
    return code ? { code } : { uri: await service.compress(photo.uri, MAX_SIDE), exifDate: photo.exifDate };
  } catch {
    return { code: 'damaged_image' };
  }
}

/** Checks and compresses up to `maxCount` photos, one at a time to bound memory. A refusal does not stop the rest. */
export async function preparePhotos(
  service: PhotoService,
  pickedPhotos: PickedPhoto[],
  maxCount: number,
): Promise<{ photos: PreparedPhoto[]; refusals: PhotoRefusal[] }> {
  const photos: PreparedPhoto[] = [];
  const refusals: PhotoRefusal[] = [];
  for (const [index, picked] of pickedPhotos.entries()) {
    const outcome =
      photos.length < maxCount ? await preparePhoto(service, picked) : { code: 'too_many_photos' };
    if ('code' in outcome) refusals.push({ name: picked.name ?? `Photo ${index + 1}`, code: outcome.code });
    else photos.push(outcome);
  }
  return { photos, refusals };
}
