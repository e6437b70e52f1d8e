import { listAlbumPhotos } from '../../domain/photos/album';
import type { RetentionRules } from './types';

const RETAINED_PHOTO_COUNT = 300;

export const photoRetention: RetentionRules = {
  photos: (photos) => listAlbumPhotos(photos).slice(0, RETAINED_PHOTO_COUNT),
};
