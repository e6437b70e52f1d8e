import type { ReactElement } from 'react';

export function UnreadTile(): ReactElement | null {
  return null;
}
