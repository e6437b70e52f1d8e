import { randomUUID } from 'node:crypto';
import type { FileStore } from '../../files/fileStore.js';
import type { Job } from '../../jobs/job.js';
import type { ProcessedImage } from './processImage.js';

const THUMBNAIL_PREFIX = 'thumbnail-';
const FILE_KEY_PATTERN = /^(?:thumbnail-)?([0-9a-f-]{36}\.jpg)$/;

export const createStorageKey = (): string => `${randomUUID()}.jpg`;
export const getThumbnailKey = (storageKey: string): string => THUMBNAIL_PREFIX + storageKey;

/** The `storageKey` of the photo that owns the file, or undefined if the file is not a photo's. */
export const getOwnerKey = (fileKey: string): string | undefined => FILE_KEY_PATTERN.exec(fileKey)?.[1];

export async function writePhotoFiles(
  fileStore: FileStore,
  storageKey: string,
  image: ProcessedImage,
): Promise<void> {
  await Promise.all([
    fileStore.write(storageKey, image.content),
    fileStore.write(getThumbnailKey(storageKey), image.thumbnail),
  ]);
}

/** Files are removed by a job, so a deletion that rolls back keeps them. */
export const removePhotoFilesJob: Job<{ storageKeys: string[] }> = {
  name: 'remove_photo_files',
  async run({ fileStore }, { storageKeys }) {
    for (const storageKey of storageKeys) {
      await fileStore.remove(storageKey);
      await fileStore.remove(getThumbnailKey(storageKey));
    }
  },
};
