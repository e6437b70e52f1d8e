import { TZDate } from '@date-fns/tz';
import { parse } from 'date-fns';

/** The instant of a wall-clock time in the demo family's time zone. */
export function toLondonInstant(date: string, time: string): string {
  return new Date(
    parse(`${date} ${time}`, 'yyyy-MM-dd HH:mm', TZDate.tz('Europe/London')).getTime(),
  ).toISOString();
}
