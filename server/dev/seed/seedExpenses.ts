import type { TestFamily } from '../factories.js';

export async function seedExpenses(family: TestFamily, today: string): Promise<void> {
  void [family, today];
}
