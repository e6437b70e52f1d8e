import type { ReactElement } from 'react';

export function TodayRoutines(): ReactElement | null {
  return null;
}
