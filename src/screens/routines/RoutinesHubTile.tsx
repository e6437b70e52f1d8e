import type { ReactElement } from 'react';

export function RoutinesHubTile(): ReactElement | null {
  return null;
}
