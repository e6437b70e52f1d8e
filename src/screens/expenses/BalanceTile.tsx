import type { ReactElement } from 'react';

export function BalanceTile(): ReactElement | null {
  return null;
}
