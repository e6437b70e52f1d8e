import type { ReactElement } from 'react';

export function MoodsHubTile(): ReactElement | null {
  return null;
}
