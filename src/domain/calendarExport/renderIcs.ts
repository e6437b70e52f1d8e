import type { CalendarEntry } from './calendarEntries';

// The rules below are those of RFC 5545.
const MAX_LINE_BYTES = 75;

function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/[^ -~\u0080-\uFFFF]/g, ' ');
}

function countUtf8Bytes(character: string): number {
  if (character.length > 1) return 4;
  if (character >= '\u0800') return 3;
  return character >= '\u0080' ? 2 : 1;
}

/** Continues a long line after CRLF and a space, never inside a character. */
function foldLine(line: string): string {
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    if (byteCount + countUtf8Bytes(character) > MAX_LINE_BYTES) {
      foldedLine += '\r\n ';
      byteCount = 1;
    }
    foldedLine += character;
    byteCount += countUtf8Bytes(character);
  }
  return foldedLine;
}

const formatValue = (dateOrInstant: string): string => dateOrInstant.replace(/[-:]|\.\d+/g, '');

/** Times are in UTC, so the file needs no time zone rules and no clock change can move them. */
function listEventLines(entry: CalendarEntry, createdAt: string): string[] {
  const { id, kind, title, location, isAllDay, start, end } = entry;
  const valueType = isAllDay ? ';VALUE=DATE' : '';
  return [
    'BEGIN:VEVENT',
    `UID:${id}@twinporch`,
    `DTSTAMP:${formatValue(createdAt)}`,
    `DTSTART${valueType}:${formatValue(start)}`,
    end > start ? `DTEND${valueType}:${formatValue(end)}` : '',
    `SUMMARY:${escapeText(title)}`,
    location && `LOCATION:${escapeText(location)}`,
    kind === 'custody' ? 'TRANSP:TRANSPARENT' : '',
    'END:VEVENT',
  ].filter(Boolean);
}

export function renderIcs(entries: CalendarEntry[], createdAt: string): string {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Twinporch//Family calendar//EN',
    ...entries.flatMap((entry) => listEventLines(entry, createdAt)),
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${foldLine(line)}\r\n`).join('');
}
