import { addCalendarDays } from '../../src/time/familyTime.js';
import type { TestFamily } from '../factories.js';
import { toLondonInstant } from './toLondonInstant.js';

export async function seedReminders({ alex, sam }: TestFamily, today: string): Promise<void> {
  const getInstant = (dayCount: number, time: string): string =>
    toLondonInstant(addCalendarDays(today, dayCount), time);

  await sam.api.create('/reminders', {
    text: 'Sign the school trip form',
    dueAt: getInstant(-1, '17:00'),
    shared: true,
  });
  await alex.api.create('/reminders', {
    text: 'Wash the PE kits',
    dueAt: getInstant(0, '19:00'),
    shared: false,
  });
  await alex.api.create('/reminders', {
    text: 'Renew Leo’s passport',
    dueAt: getInstant(10, '09:00'),
    shared: true,
  });
  const doneId = await alex.api.create('/reminders', {
    text: 'Book the dentist',
    dueAt: getInstant(-3, '12:00'),
    shared: true,
  });
  await sam.api.call('PATCH', `/reminders/${doneId}`, { done: true });
}
