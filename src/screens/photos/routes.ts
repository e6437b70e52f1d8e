import type { AreaRoutes } from '../../navigation/types';
import { AddPhotosScreen } from './AddPhotosScreen';
import { PhotosScreen } from './PhotosScreen';

export type PhotoParams = {
  Photos: undefined;
  AddPhotos: undefined;
};

export const photoRoutes: AreaRoutes = {
  details: { Photos: PhotosScreen },
  sheets: { AddPhotos: AddPhotosScreen },
};
