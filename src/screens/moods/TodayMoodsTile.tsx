import type { ReactElement } from 'react';

export function TodayMoodsTile(): ReactElement | null {
  return null;
}
