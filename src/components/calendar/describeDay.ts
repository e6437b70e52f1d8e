import type { CalendarDay } from '../../domain/custody/calendarDays';
import type { Formatter } from '../../domain/formatter';
import type { People } from '../../domain/people';
import { formatCount } from '../../domain/text';

/** "with Alex", "no schedule", or "Mia with Alex, Leo with Sam". */
function describeHouseholds({ households }: CalendarDay, people: People): string {
  const descriptions = households.map(({ parentId, childIds }) => {
    const owner = parentId ? `with ${people.getParent(parentId).displayName}` : 'no schedule';
    return households.length > 1 ? `${people.formatChildNames(childIds)} ${owner}` : owner;
  });
  return descriptions.join(', ') || 'no schedule';
}

/** Everything that a cell shows: "Friday 22 January, with Alex, handover 6:00 pm, change proposed, 1 event". */
export function describeDay(
  day: CalendarDay,
  eventCount: number,
  people: People,
  formatter: Formatter,
): string {
  const parts = [
    formatter.formatDate(day.date),
    day.date === formatter.today && 'today',
    describeHouseholds(day, people),
    ...new Set(day.handovers.map(({ time }) => `handover ${formatter.formatTime(time)}`)),
    day.proposedNights.length > 0 && 'change proposed',
    eventCount > 0 && formatCount(eventCount, 'event'),
  ];
  return parts.filter(Boolean).join(', ');
}
