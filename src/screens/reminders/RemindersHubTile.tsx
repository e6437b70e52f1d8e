import type { ReactElement } from 'react';

export function RemindersHubTile(): ReactElement | null {
  return null;
}
