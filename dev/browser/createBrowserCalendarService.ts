import type { CalendarService } from '../../src/services/calendar/CalendarService';

const PERMISSION_KEY = 'calendar.permission';
const ENTRIES_KEY = 'calendar.entries';

const readEntries = (): { notes: string }[] | null => JSON.parse(localStorage.getItem(ENTRIES_KEY) ?? 'null');
const writeEntries = (entries: object[]): void => localStorage.setItem(ENTRIES_KEY, JSON.stringify(entries));
const hasPermission = async (): Promise<boolean> => localStorage.getItem(PERMISSION_KEY) !== 'denied';

/** Keeps one calendar in localStorage. Set `calendar.permission` to `denied` there to refuse access. */
export function createBrowserCalendarService(): CalendarService {
  return {
    hasPermission,
    requestPermission: hasPermission,
    async createCalendar(title) {
      writeEntries([]);
      return title;
    },
    removeCalendar: async () => localStorage.removeItem(ENTRIES_KEY),
    listEntries: async () =>
      readEntries()?.map(({ notes }) => ({
        notes,
        remove: async () => writeEntries(readEntries()?.filter((entry) => entry.notes !== notes) ?? []),
      })) ?? null,
    addEntry: async (_calendarId, entry, notes) =>
      writeEntries([...(readEntries() ?? []), { ...entry, notes }]),
  };
}
