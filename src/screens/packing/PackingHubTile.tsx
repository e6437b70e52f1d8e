import type { ReactElement } from 'react';

export function PackingHubTile(): ReactElement | null {
  return null;
}
