import type { PhotoService } from '../../src/services/photos/PhotoService';

export function createTestPhotoService(): PhotoService {
  return {};
}
