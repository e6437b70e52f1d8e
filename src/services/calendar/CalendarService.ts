import type { CalendarEntry } from '../../domain/calendarExport/calendarEntries';

export interface StoredCalendarEntry {
  notes: string;
  remove(): Promise<void>;
}

/** The phone's calendar database. It touches only calendars that `createCalendar` made. */
export interface CalendarService {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, unless the user has refused it for good. */
  requestPermission(): Promise<boolean>;
  /** Returns the new calendar's id. */
  createCalendar(title: string): Promise<string>;
  /** Does nothing if the calendar no longer exists. */
  removeCalendar(calendarId: string): Promise<void>;
  /** Null if the calendar no longer exists. */
  listEntries(calendarId: string): Promise<StoredCalendarEntry[] | null>;
  addEntry(calendarId: string, entry: CalendarEntry, notes: string): Promise<void>;
}
