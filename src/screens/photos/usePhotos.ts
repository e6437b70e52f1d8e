import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { listAlbumPhotos, type Photo } from '../../domain/photos/album';
import { useFamilyScope, useFamilySession, useRecords } from '../../hooks/useFamily';
import type { Upload } from '../../store/photos/upload';

/** The loaded album photos, latest first. */
export function useAlbumPhotos(): Photo[] {
  return listAlbumPhotos(useRecords('photos'));
}

export function useUploads(): Upload[] {
  return useStore(useFamilySession().modules.photoUploads.store, (state) => state.uploads);
}

/** The address and authorization of a stored image, for expo-image. */
export function usePhotoSource(id: string, size: 'full' | 'thumbnail'): ImageSource {
  const { api } = useFamilyScope();
  return useMemo(() => api.getSource('downloadPhoto', { params: { id }, query: { size } }), [api, id, size]);
}
