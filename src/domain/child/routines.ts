import type { Schemas } from '../../api/types';
import { getWeekday, type CalendarDate } from '../calendarDate';
import { sortBy } from '../collections';
import type { ClockTime, WallTime } from '../familyTime';

export type RoutineCard = Schemas['RoutineCard'];
export type RoutineCompletion = Schemas['RoutineCompletion'];
export type TimeOfDay = RoutineCard['timeOfDay'];

export const TIMES_OF_DAY: TimeOfDay[] = ['morning', 'afternoon', 'evening'];

export interface StepProgress {
  id: string;
  text: string;
  isDone: boolean;
  completion: RoutineCompletion | undefined;
}

export interface RoutineProgress {
  card: RoutineCard;
  date: CalendarDate;
  steps: StepProgress[];
  doneCount: number;
}

export function getTimeOfDay(time: ClockTime): TimeOfDay {
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'afternoon' : 'evening';
}

/** In the order of a day that starts at `first`. */
export function sortCards(cards: RoutineCard[], first: TimeOfDay = 'morning'): RoutineCard[] {
  const getRank = (timeOfDay: TimeOfDay): number =>
    (TIMES_OF_DAY.indexOf(timeOfDay) - TIMES_OF_DAY.indexOf(first) + TIMES_OF_DAY.length) %
    TIMES_OF_DAY.length;
  return sortBy(cards, ({ timeOfDay, createdAt }) => `${getRank(timeOfDay)}${createdAt}`);
}

/** Today's cards with their ticks: the current time of day first, then what is to come, then what has passed. */
export function listTodayRoutines(
  cards: RoutineCard[],
  completions: RoutineCompletion[],
  { date, time }: WallTime,
): RoutineProgress[] {
  const completionsByStep = new Map(
    completions
      .filter((completion) => completion.date === date)
      .map((completion) => [completion.cardId + completion.stepId, completion]),
  );
  const todayCards = cards.filter(({ days }) => days.includes(getWeekday(date)));
  return sortCards(todayCards, getTimeOfDay(time)).map((card) => {
    const steps = card.steps.map((step) => {
      const completion = completionsByStep.get(card.id + step.id);
      return { ...step, completion, isDone: completion?.done ?? false };
    });
    return { card, date, steps, doneCount: steps.filter(({ isDone }) => isDone).length };
  });
}

export const starterRoutines = {
  morning: {
    title: 'Good morning',
    emoji: '🌞',
    timeOfDay: 'morning',
    stepTexts: ['Get dressed', 'Eat breakfast', 'Brush teeth', 'Pack your bag'],
  },
  bedtime: {
    title: 'Bedtime',
    emoji: '🌙',
    timeOfDay: 'evening',
    stepTexts: ['Have a bath', 'Put on pyjamas', 'Brush teeth', 'Read a story'],
  },
} satisfies Record<string, Pick<RoutineCard, 'title' | 'emoji' | 'timeOfDay'> & { stepTexts: string[] }>;

export type StarterName = keyof typeof starterRoutines;
