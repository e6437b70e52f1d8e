import type { TestFamily } from '../factories.js';

export async function seedMessages(family: TestFamily, today: string): Promise<void> {
  void [family, today];
}
