import type { ReactElement } from 'react';

export function DayReminders({ date }: { date: string }): ReactElement | null {
  void date;
  return null;
}
