import {
  Availability,
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  ExpoCalendar,
  getCalendarPermissions,
  getCalendars,
  getSourcesSync,
  requestCalendarPermissions,
  SourceType,
} from 'expo-calendar';
import { Platform } from 'react-native';
import { addDays } from '../../domain/calendarDate';
import type { CalendarEntry } from '../../domain/calendarExport/calendarEntries';
import { DAY_MS } from '../../domain/durations';
import { lightColors } from '../../theme/colors';
import type { CalendarService } from './CalendarService';

// iOS searches 4 years at most.
const SEARCH_RADIUS_MS = 700 * DAY_MS;

async function findCalendar(calendarId: string): Promise<ExpoCalendar | undefined> {
  return (await getCalendars(EntityTypes.EVENT)).find(({ id }) => id === calendarId);
}

/** iOS hides local calendars while iCloud is on, and other accounts refuse new calendars. */
function getAccountFields(title: string): Parameters<typeof createCalendar>[0] {
  if (Platform.OS === 'android') {
    const source = { isLocalAccount: true, name: title, type: SourceType.LOCAL };
    return {
      source,
      name: title,
      ownerAccount: title,
      accessLevel: CalendarAccessLevel.OWNER,
      isVisible: true,
      isSynced: true,
    };
  }
  const sources = getSourcesSync();
  const source =
    sources.find(({ name }) => name === 'iCloud') ?? sources.find(({ type }) => type === SourceType.LOCAL);
  return { sourceId: source?.id, entityType: EntityTypes.EVENT };
}

/** An all-day event is local and includes its end date on iOS. On Android it is in UTC and excludes it. */
function getTimes({ isAllDay, start, end }: CalendarEntry): {
  startDate: Date;
  endDate: Date;
  timeZone?: string;
} {
  if (!isAllDay) return { startDate: new Date(start), endDate: new Date(end) };
  if (Platform.OS === 'android')
    return { startDate: new Date(start), endDate: new Date(end), timeZone: 'UTC' };
  return { startDate: new Date(`${start}T12:00:00`), endDate: new Date(`${addDays(end, -1)}T12:00:00`) };
}

export function createExpoCalendarService(): CalendarService {
  return {
    hasPermission: async () => (await getCalendarPermissions()).granted,
    requestPermission: async () => (await requestCalendarPermissions()).granted,
    createCalendar: async (title) =>
      (await createCalendar({ title, color: lightColors.accent, ...getAccountFields(title) })).id,
    removeCalendar: async (calendarId) => (await findCalendar(calendarId))?.delete(),
    async listEntries(calendarId) {
      const calendar = await findCalendar(calendarId);
      if (!calendar) return null;
      const events = await calendar.listEvents(
        new Date(Date.now() - SEARCH_RADIUS_MS),
        new Date(Date.now() + SEARCH_RADIUS_MS),
      );
      return events.map((event) => ({ notes: event.notes ?? '', remove: () => event.delete() }));
    },
    async addEntry(calendarId, entry, notes) {
      const { title, location, isAllDay, kind } = entry;
      const availability = kind === 'custody' ? Availability.FREE : Availability.BUSY;
      const calendar = await ExpoCalendar.get(calendarId);
      await calendar.createEvent({
        title,
        location,
        notes,
        availability,
        allDay: isAllDay,
        ...getTimes(entry),
      });
    },
  };
}
