import type { ReactElement } from 'react';

export function DevicesHubTile(): ReactElement | null {
  return null;
}
