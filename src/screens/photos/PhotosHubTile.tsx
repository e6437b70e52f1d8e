import type { ReactElement } from 'react';

export function PhotosHubTile(): ReactElement | null {
  return null;
}
