import type { ReactElement } from 'react';

export function TodayEvents(): ReactElement | null {
  return null;
}
