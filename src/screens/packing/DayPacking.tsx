import type { ReactElement } from 'react';

export function DayPacking({ date }: { date: string }): ReactElement | null {
  void date;
  return null;
}
