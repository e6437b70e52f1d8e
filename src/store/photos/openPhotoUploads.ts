import type { FamilyScope } from '../FamilySession';
import { PhotoUploads } from './PhotoUploads';

export async function openPhotoUploads(scope: FamilyScope): Promise<PhotoUploads> {
  const uploads = new PhotoUploads(scope);
  await uploads.load();
  return uploads;
}
