import type { CalendarEntry } from '../../domain/calendarExport/calendarEntries';
import type { CalendarService, StoredCalendarEntry } from '../../services/calendar/CalendarService';

/** 32-bit FNV-1a. It only has to tell one version of an entry from the next. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(16);
}

const NOTES_PREFIX = 'Make changes in Twinporch, which keeps this up to date. Ref ';

/** The notes identify an entry's content, so the phone's calendar is the only record of what was written to it. */
const getNotes = (entry: CalendarEntry): string => NOTES_PREFIX + hashText(JSON.stringify(entry));

/** Removes outdated and duplicate entries and adds the missing ones. Entries that the user added by hand stay. */
export async function reconcileEntries(
  service: CalendarService,
  calendarId: string,
  storedEntries: StoredCalendarEntry[],
  entries: CalendarEntry[],
): Promise<void> {
  const missingEntries = new Map(entries.map((entry) => [getNotes(entry), entry]));
  for (const stored of storedEntries.filter(({ notes }) => notes.startsWith(NOTES_PREFIX))) {
    const isCurrent = missingEntries.delete(stored.notes);
    if (!isCurrent) await stored.remove();
  }
  for (const [notes, entry] of missingEntries) await service.addEntry(calendarId, entry, notes);
}
