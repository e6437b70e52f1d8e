import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '../../src/time/familyTime.js';
import type { TestFamily } from '../factories.js';
import { toLondonInstant } from './toLondonInstant.js';

export async function seedEvents({ alex, sam, miaId, leoId }: TestFamily, today: string): Promise<void> {
  const defaults = { allDay: false, end: null, location: '', childIds: [], reminderOffsets: [] };
  const getInstant = (dayCount: number, time: string): string =>
    toLondonInstant(addCalendarDays(today, dayCount), time);
  const getAllDayDate = (dayCount: number): string => `${addCalendarDays(today, dayCount)}T00:00:00Z`;
  const getLessonTimes = (week: number): object => ({
    start: getInstant(7 * week, '10:30'),
    end: getInstant(7 * week, '11:15'),
  });

  await alex.api.create('/events', {
    ...defaults,
    ...getLessonTimes(0),
    title: 'Swimming lesson',
    location: 'Riverside pool',
    childIds: [miaId],
    reminderOffsets: [60],
    repeats: [1, 2, 3, 4, 5].map((week) => ({ id: randomUUID(), ...getLessonTimes(week) })),
  });
  await sam.api.create('/events', {
    ...defaults,
    title: 'Dentist',
    start: getInstant(2, '15:45'),
    location: 'High Street clinic',
    childIds: [leoId],
    reminderOffsets: [60, 1440],
  });
  await sam.api.create('/events', {
    ...defaults,
    title: 'Football training',
    start: getInstant(-4, '17:00'),
    end: getInstant(-4, '18:00'),
    childIds: [leoId],
  });
  await alex.api.create('/events', {
    ...defaults,
    title: 'Parents’ evening',
    start: getInstant(5, '18:30'),
    end: getInstant(5, '19:30'),
    location: 'Oakfield Primary',
    reminderOffsets: [1440],
  });
  await alex.api.create('/events', {
    ...defaults,
    title: 'School trip to the Peaks',
    allDay: true,
    start: getAllDayDate(18),
    end: getAllDayDate(20),
    childIds: [leoId],
  });
}
