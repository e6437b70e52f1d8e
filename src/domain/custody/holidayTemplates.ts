import { LAST_OCCURRENCE } from './holidayDates';
import type { HolidayAnchor } from './types';

export interface HolidayTemplate {
  name: string;
  anchor: HolidayAnchor;
  offsetDays: number;
  nightCount: number;
}

const [SUNDAY, MONDAY, THURSDAY] = [0, 1, 4];
const onDate = (month: number, day: number): HolidayAnchor => ({ type: 'fixed_date', month, day });
const onWeekday = (month: number, weekday: number, occurrence: number): HolidayAnchor => ({
  type: 'nth_weekday',
  month,
  weekday,
  occurrence,
});

const fromFridayToMonday = { offsetDays: -3, nightCount: 3 };
const fromTheNightBefore = { offsetDays: -1, nightCount: 1 };

/** Starting points; a parent can change every field. */
export const holidayTemplatesByRegion: Record<string, (HolidayTemplate & { emoji: string })[]> = {
  'UK and US': [
    { name: 'Christmas', emoji: '🎄', anchor: onDate(12, 25), offsetDays: -1, nightCount: 2 },
    { name: 'New Year', emoji: '🎆', anchor: onDate(12, 31), offsetDays: 0, nightCount: 1 },
    { name: 'Easter', emoji: '🐣', anchor: { type: 'easter' }, offsetDays: -2, nightCount: 3 },
    { name: 'Father’s Day', emoji: '💙', anchor: onWeekday(6, SUNDAY, 3), ...fromTheNightBefore },
    { name: 'Halloween', emoji: '🎃', anchor: onDate(10, 31), offsetDays: 0, nightCount: 1 },
  ],
  UK: [
    { name: 'Mothering Sunday', emoji: '💐', anchor: { type: 'easter' }, offsetDays: -22, nightCount: 1 },
    { name: 'Early May bank holiday', emoji: '🌷', anchor: onWeekday(5, MONDAY, 1), ...fromFridayToMonday },
    {
      name: 'Spring bank holiday',
      emoji: '🌳',
      anchor: onWeekday(5, MONDAY, LAST_OCCURRENCE),
      ...fromFridayToMonday,
    },
    {
      name: 'Late August bank holiday',
      emoji: '🌻',
      anchor: onWeekday(8, MONDAY, LAST_OCCURRENCE),
      ...fromFridayToMonday,
    },
  ],
  US: [
    { name: 'Thanksgiving', emoji: '🦃', anchor: onWeekday(11, THURSDAY, 4), offsetDays: -1, nightCount: 4 },
    { name: 'Mother’s Day', emoji: '💐', anchor: onWeekday(5, SUNDAY, 2), ...fromTheNightBefore },
    {
      name: 'Memorial Day',
      emoji: '🕊️',
      anchor: onWeekday(5, MONDAY, LAST_OCCURRENCE),
      ...fromFridayToMonday,
    },
    { name: 'Independence Day', emoji: '🎇', anchor: onDate(7, 4), offsetDays: 0, nightCount: 1 },
    { name: 'Labor Day', emoji: '🧺', anchor: onWeekday(9, MONDAY, 1), ...fromFridayToMonday },
  ],
};
