import { getFamilyDate } from '../../src/time/familyTime.js';
import { createFamily, type TestFamily } from '../factories.js';
import { seedChildActivities } from './seedChildActivities.js';
import { seedCustody } from './seedCustody.js';
import { seedEvents } from './seedEvents.js';
import { seedExpenses } from './seedExpenses.js';
import { seedMessages } from './seedMessages.js';
import { seedPhotos } from './seedPhotos.js';
import { seedReminders } from './seedReminders.js';

export const DEMO_EMAILS = { alex: 'alex@example.com', sam: 'sam@example.com' };

/** A lived-in family, dated relative to `now`. */
export async function seedDemoFamily(
  url: string,
  now: Date,
  emails?: typeof DEMO_EMAILS,
): Promise<TestFamily> {
  const family = await createFamily(url, emails);
  const today = getFamilyDate(now, 'Europe/London');
  await seedCustody(family, today);
  await seedEvents(family, today);
  await seedReminders(family, today);
  await seedPhotos(family, today);
  await seedExpenses(family, today);
  await seedMessages(family, today);
  await seedChildActivities(family, today);
  return family;
}
