import type { PhotoService } from '../../src/services/photos/PhotoService';

export function createBrowserPhotoService(): PhotoService {
  return {};
}
