import { getFamilyDate } from '../../src/time/familyTime.js';
import { createFamily, type TestFamily } from '../factories.js';
import { seedCustody } from './seedCustody.js';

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
  return family;
}
