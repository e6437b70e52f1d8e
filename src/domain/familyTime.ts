import { tzOffset } from '@date-fns/tz/tzOffset';
import type { CalendarDate } from './calendarDate';
import { DAY_MS, MINUTE_MS } from './durations';

/** HH:mm */
export type ClockTime = string;

export interface WallTime {
  date: CalendarDate;
  time: ClockTime;
}

export interface Zone {
  name: string;
  /** The offset from the last sync. It is used where the device rejects `name`, as iOS does for Asia/Kolkata. */
  fallbackOffsetMinutes: number;
}

function getOffsetMs(zone: Zone, epochMs: number): number {
  const offsetMinutes = tzOffset(zone.name, new Date(epochMs));
  return (Number.isNaN(offsetMinutes) ? zone.fallbackOffsetMinutes : offsetMinutes) * MINUTE_MS;
}

export function formatClockTime(hours: number, minutes: number): ClockTime {
  return `${String(hours).padStart(2, '0')}:${String(minutes).padStart(2, '0')}`;
}

/** `instant` is an ISO 8601 string or epoch milliseconds. */
export function toWallTime(instant: string | number, zone: Zone): WallTime {
  const epochMs = new Date(instant).getTime();
  const text = new Date(epochMs + getOffsetMs(zone, epochMs)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** The epoch milliseconds at which a clock in UTC shows this time. */
export const toWallMs = ({ date, time }: WallTime): number => Date.parse(`${date}T${time}:00Z`);

/** Returns an ISO 8601 instant. A repeated time is its first occurrence; a skipped time moves forward by the gap. */
export function toInstant(wallTime: WallTime, zone: Zone): string {
  const wallMs = toWallMs(wallTime);
  const [offsetBefore, offsetAfter] = [
    getOffsetMs(zone, wallMs - DAY_MS),
    getOffsetMs(zone, wallMs + DAY_MS),
  ];
  const isValidOffset = (offsetMs: number): boolean => getOffsetMs(zone, wallMs - offsetMs) === offsetMs;
  return new Date(wallMs - ([offsetBefore, offsetAfter].find(isValidOffset) ?? offsetBefore)).toISOString();
}
