import { randomUUID } from 'node:crypto';

/** `calendars` holds each calendar's entries by its id. */
export function createTestCalendarService() {
  const calendars = new Map<string, Set<{ title: string; start: string; end: string; notes: string }>>();
  return {
    calendars,
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    async createCalendar() {
      const calendarId = randomUUID();
      calendars.set(calendarId, new Set());
      return calendarId;
    },
    removeCalendar: async (calendarId: string) => void calendars.delete(calendarId),
    async listEntries(calendarId: string) {
      const entries = calendars.get(calendarId);
      if (!entries) return null;
      return [...entries].map((entry) => ({
        notes: entry.notes,
        remove: async () => void entries.delete(entry),
      }));
    },
    addEntry: jest.fn(
      async (calendarId, entry, notes) => void calendars.get(calendarId).add({ ...entry, notes }),
    ),
  };
}
