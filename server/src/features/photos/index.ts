import { eq } from 'drizzle-orm';
import type { Feature } from '../feature.js';
import { cleanUpPhotosJob } from './cleanUpJob.js';
import { removePhotoFilesJob } from './photoFiles.js';
import { photoType } from './recordType.js';
import { photoRoutes } from './routes.js';
import { removePhotos } from './service.js';
import { photos } from './tables.js';

// Photos belong to the family and name no child, so there is nothing for purgeChild to remove.
export const photosFeature: Feature = {
  recordTypes: [photoType],
  routes: photoRoutes,
  jobs: [removePhotoFilesJob, cleanUpPhotosJob],
  purgeParent: (write, parentId) => removePhotos(write, eq(photos.uploaderId, parentId)),
};
