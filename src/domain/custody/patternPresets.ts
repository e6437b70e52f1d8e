import {
  addDays,
  countDays,
  createRange,
  getNextWeekday,
  getWeekday,
  listDates,
  type CalendarDate,
} from '../calendarDate';
import { FRIDAY, getPatternOwner, type PatternDefinition } from './getPatternOwner';
import type { Pattern } from './types';

export type PatternType = Pattern['type'];

export const patternNames: Record<PatternType, string> = {
  alt_week: 'Alternate weeks',
  '2-2-3': '2-2-3',
  '2-2-5-5': '2-2-5-5',
  custom: 'Custom',
  '3-4-4-3': '3-4-4-3',
  '4-3': '4-3',
  alt_weekends: 'Every other weekend',
  monthly_weekends: 'Monthly weekends',
};

/** One letter a night from the start date. A is the first parent. */
export const rotationLetters = {
  alt_week: 'AAAAAAABBBBBBB',
  '2-2-3': 'AABBAAABBAABBB',
  '2-2-5-5': 'AABBAAAAABBBBB',
  '3-4-4-3': 'AAABBBBAAAABBB',
  '4-3': 'AAAABBB',
};

export interface PatternChoices {
  type: PatternType;
  startDate: CalendarDate;
  customLetters: string;
  /** In the weekend patterns, B has the weekends and the midweek night. */
  weekendNightCount: number;
  weekendOrdinals: number[];
  midweekWeekday: number | null;
}

/** Monday to Thursday. */
export const midweekWeekdays = [1, 2, 3, 4];

export function isWeekendPattern(type: PatternType): boolean {
  return type === 'alt_weekends' || type === 'monthly_weekends';
}

function getLetters({
  type,
  startDate,
  customLetters,
  weekendNightCount,
  midweekWeekday,
}: PatternChoices): string[] {
  if (type === 'custom') return [...customLetters];
  if (type !== 'alt_weekends' && type !== 'monthly_weekends') return [...rotationLetters[type]];

  // Alternate weekends begin with the first Friday on or after the start date.
  const startWeekday = getWeekday(startDate);
  const firstFridayIndex = (FRIDAY - startWeekday + 7) % 7;
  return Array.from({ length: type === 'alt_weekends' ? 14 : 7 }, (_, index) => {
    const isWeekendNight =
      type === 'alt_weekends' && (index - firstFridayIndex + 14) % 14 < weekendNightCount;
    return isWeekendNight || (startWeekday + index) % 7 === midweekWeekday ? 'B' : 'A';
  });
}

export function buildPatternDefinition(
  choices: PatternChoices,
  parentAId: string,
  parentBId: string,
): PatternDefinition {
  const { type, startDate, weekendOrdinals, weekendNightCount } = choices;
  return {
    startDate,
    sequence: getLetters(choices).map((letter) => (letter === 'A' ? parentAId : parentBId)),
    monthlyWeekends:
      type === 'monthly_weekends'
        ? { parentId: parentBId, ordinals: [...weekendOrdinals].sort(), nightCount: weekendNightCount }
        : null,
  };
}

/** The choices that continue `pattern` unchanged, starting with the cycle that contains `date`. */
export function getContinuingChoices(
  pattern: Pattern,
  date: CalendarDate,
  getOtherParentId: (parentId: string) => string,
): Partial<PatternChoices> & { firstParentId: string } {
  const { type, sequence, monthlyWeekends } = pattern;
  const startDate = addDays(date, -(countDays(pattern.startDate, date) % sequence.length));
  if (!isWeekendPattern(type)) {
    const firstParentId = sequence[0] as string;
    const customLetters = sequence.map((id) => (id === firstParentId ? 'A' : 'B')).join('');
    return { type, startDate, firstParentId, customLetters };
  }

  const firstFriday = getNextWeekday(startDate, FRIDAY);
  const weekendParentId = monthlyWeekends?.parentId ?? getPatternOwner(pattern, firstFriday);
  const isWithWeekendParent = (night: CalendarDate): boolean =>
    getPatternOwner(pattern, night) === weekendParentId;
  return {
    type,
    startDate,
    firstParentId: getOtherParentId(weekendParentId),
    weekendNightCount: monthlyWeekends?.nightCount ?? (isWithWeekendParent(addDays(firstFriday, 2)) ? 3 : 2),
    midweekWeekday:
      midweekWeekdays.find((weekday) => isWithWeekendParent(getNextWeekday(startDate, weekday))) ?? null,
    ...(monthlyWeekends && { weekendOrdinals: monthlyWeekends.ordinals }),
  };
}

/** The owners of the pattern's first nights: a whole cycle and at least two weeks, or six weeks of monthly weekends. */
export function listPreviewOwners(pattern: PatternDefinition): string[] {
  const nightCount = pattern.monthlyWeekends ? 42 : Math.max(pattern.sequence.length, 14);
  return listDates(createRange(pattern.startDate, nightCount)).map((date) => getPatternOwner(pattern, date));
}

/** The parent's whole percentage of one cycle, or of four years of monthly weekends, which evens out fifth weekends. */
export function getPatternShare(pattern: PatternDefinition, parentId: string): number {
  const owners = pattern.monthlyWeekends
    ? listDates(createRange(pattern.startDate, 4 * 365)).map((date) => getPatternOwner(pattern, date))
    : pattern.sequence;
  return Math.round((100 * owners.filter((id) => id === parentId).length) / owners.length);
}
