import { differenceInCalendarDays, parseISO } from 'date-fns';
import { addCalendarDays } from '../../src/time/familyTime.js';
import { addPackingItems, addRoutine, pairChildDevice, tickRoutineStep } from '../childFactories.js';
import type { TestFamily } from '../factories.js';

// One digit a day, going back from today. 0 is a day with no check-in; Mia has today's still to do.
const MIA_MOODS = '054530445254405534045543054450';
const LEO_MOODS = '440343004434020344400343440043';
const notesByDaysAgo: Record<string, Record<number, string>> = {
  mia: { 1: 'I got a sticker for reading!', 9: 'I missed Bunny at bedtime', 14: 'We made pancakes' },
  leo: { 0: 'Match day', 13: 'Too much homework' },
};

async function findNextTransition(
  { alex }: TestFamily,
  today: string,
): Promise<{ date: string; toParentId: string }> {
  const { records } = await alex.api.call('GET', '/patterns');
  const { startDate, sequence } = records[0];
  const getOwner = (date: string): string =>
    sequence[differenceInCalendarDays(parseISO(date), parseISO(startDate)) % sequence.length];
  let date = addCalendarDays(today, 1);
  while (getOwner(date) === getOwner(today)) date = addCalendarDays(date, 1);
  return { date, toParentId: getOwner(date) };
}

async function seedPacking(family: TestFamily, today: string): Promise<void> {
  const { alex, miaId } = family;
  const [bookId] = await addPackingItems(
    alex,
    { ...(await findNextTransition(family, today)), childId: miaId },
    ['Reading book', { text: 'Recorder', mustComeBack: true }, { text: 'Bunny', mustComeBack: true }],
  );
  await alex.api.call('PUT', `/packing-items/${bookId}/packed`, { packed: true });
}

async function seedRoutines({ alex, sam, miaId, leoId }: TestFamily, today: string): Promise<void> {
  const morning = await addRoutine(alex, miaId);
  for (const stepIndex of [0, 1]) await tickRoutineStep(alex.api, morning, stepIndex, today);
  const evening = { emoji: '🌙', timeOfDay: 'evening' };
  await addRoutine(sam, miaId, ['Put on pyjamas', 'Brush teeth', 'Read a story'], {
    ...evening,
    title: 'Bedtime',
  });
  await addRoutine(sam, leoId, ['Finish homework', 'Guitar practice', 'Charge phone'], {
    ...evening,
    title: 'Evening',
  });
}

async function seedMoods({ alex, miaId, leoId }: TestFamily, today: string): Promise<void> {
  for (const [name, childId, digits] of [
    ['mia', miaId, MIA_MOODS],
    ['leo', leoId, LEO_MOODS],
  ] as const) {
    for (const [daysAgo, mood] of [...digits].map(Number).entries()) {
      const entry = {
        childId,
        mood,
        date: addCalendarDays(today, -daysAgo),
        note: notesByDaysAgo[name]?.[daysAgo],
      };
      if (mood > 0) await alex.api.create('/moods', entry);
    }
  }
}

export async function seedChildActivities(family: TestFamily, today: string): Promise<void> {
  await seedPacking(family, today);
  await seedRoutines(family, today);
  await seedMoods(family, today);
  await pairChildDevice(family.sam, family.leoId, 'Pixel 7a');
}
