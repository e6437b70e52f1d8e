import type { TestFamily } from '../factories.js';

export async function seedReminders(family: TestFamily, today: string): Promise<void> {
  void [family, today];
}
