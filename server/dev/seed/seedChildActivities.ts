import type { TestFamily } from '../factories.js';

export async function seedChildActivities(family: TestFamily, today: string): Promise<void> {
  void [family, today];
}
