import type { ReactElement } from 'react';

export function NextPackingTile(): ReactElement | null {
  return null;
}
