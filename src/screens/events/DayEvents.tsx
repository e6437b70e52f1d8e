import type { ReactElement } from 'react';

export function DayEvents({ date }: { date: string }): ReactElement | null {
  void date;
  return null;
}
