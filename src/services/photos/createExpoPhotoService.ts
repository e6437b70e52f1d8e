import type { PhotoService } from './PhotoService';

export function createExpoPhotoService(): PhotoService {
  return {};
}
