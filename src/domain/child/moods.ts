import type { Schemas } from '../../api/types';
import type { CalendarDate } from '../calendarDate';

export type MoodCheckin = Schemas['MoodCheckin'];

export interface MoodFace {
  mood: number;
  emoji: string;
  name: string;
}

export const moodFaces: MoodFace[] = [
  { mood: 1, emoji: '😢', name: 'Very sad' },
  { mood: 2, emoji: '😕', name: 'A bit sad' },
  { mood: 3, emoji: '😐', name: 'OK' },
  { mood: 4, emoji: '🙂', name: 'Good' },
  { mood: 5, emoji: '😄', name: 'Great' },
];

export const getMoodFace = (mood: number): MoodFace => moodFaces[mood - 1] as MoodFace;

/** What the child is told after checking in. */
export function getMoodReply(mood: number): string {
  return mood <= 2
    ? 'It’s OK to feel sad, and it isn’t your fault. Talking to a grown-up you trust can really help.'
    : 'Thank you for sharing how you feel.';
}

export function findMood(moods: MoodCheckin[], childId: string, date: CalendarDate): MoodCheckin | undefined {
  return moods.find((mood) => mood.childId === childId && mood.date === date);
}
