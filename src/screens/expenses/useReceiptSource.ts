import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { usePhotoSource, useUploads } from '../photos/usePhotos';

/** The receipt's local file while there is one, and otherwise the stored image. */
export function useReceiptSource(id: string, size: 'full' | 'thumbnail', pickedUri?: string): ImageSource {
  const storedSource = usePhotoSource(id, size);
  const queuedUri = useUploads().find((upload) => upload.id === id)?.uri;
  const uri = pickedUri ?? queuedUri;
  return useMemo(() => (uri ? { uri } : storedSource), [uri, storedSource]);
}
