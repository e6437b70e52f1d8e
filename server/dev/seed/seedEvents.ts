import type { TestFamily } from '../factories.js';

export async function seedEvents(family: TestFamily, today: string): Promise<void> {
  void [family, today];
}
