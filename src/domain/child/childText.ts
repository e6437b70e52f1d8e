import type { Child } from '../../api/types';
import { getYear, type CalendarDate } from '../calendarDate';
import type { CustodyStatus } from '../custody/custodyStatus';
import type { People } from '../people';
import { formatCount } from '../text';

const OLDER_CHILD_AGE = 10;

export const NO_SCHEDULE_HINT = 'Ask a grown-up where you’re sleeping tonight.';

/** From the year of the tenth birthday, since only the birth year is known. */
export function isOlderChild({ birthYear }: Child, today: CalendarDate): boolean {
  return getYear(today) - birthYear >= OLDER_CHILD_AGE;
}

/** "Mum’s" */
export function getHomeName(people: People, parentId: string): string {
  return `${people.getParent(parentId).nameForChildren}’s`;
}

/** One word for a narrow column: the first that the other parent's name lacks, such as "Jo" for "Mama Jo" beside "Mama Kim". */
export function getShortName(people: People, parentId: string): string {
  const name = people.getParent(parentId).nameForChildren;
  const otherWords = people.getOtherParent(parentId).nameForChildren.split(' ');
  return name.split(' ').find((word) => !otherWords.includes(word)) ?? name;
}

/** "today", "in 3 sleeps"; for an older child "tomorrow", "in 3 days". */
export function formatSleeps(sleepCount: number, isOlder: boolean): string {
  if (sleepCount === 0) return 'today';
  if (!isOlder) return `in ${formatCount(sleepCount, 'sleep')}`;
  return sleepCount === 1 ? 'tomorrow' : `in ${sleepCount} days`;
}

/** "Now at Mum’s." before the handover on a transition day. */
export function describeCurrentHome(
  { currentParentId, tonightParentId }: CustodyStatus,
  people: People,
): string | undefined {
  const isElsewhere = currentParentId && currentParentId !== tonightParentId;
  return isElsewhere ? `Now at ${getHomeName(people, currentParentId)}.` : undefined;
}

/** The tonight card as sentences, to be read aloud. */
export function describeTonight(status: CustodyStatus, people: People, isOlder: boolean): string {
  const { tonightParentId, nextHandover, sleepCount } = status;
  const sentences = [
    describeCurrentHome(status, people),
    tonightParentId ? `Tonight you’re at ${getHomeName(people, tonightParentId)} house.` : NO_SCHEDULE_HINT,
    nextHandover &&
      `You go to ${getHomeName(people, nextHandover.toParentId)} house ${formatSleeps(sleepCount ?? 0, isOlder)}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Told to the child before a check-in. A parent who joins later can read earlier moods too. */
export function describeMoodReaders({ parents }: People): string {
  if (parents.some(({ status }) => status !== 'active')) return 'Your parents can see this.';
  return `${parents[0].nameForChildren} and ${parents[1].nameForChildren} can both see this.`;
}
