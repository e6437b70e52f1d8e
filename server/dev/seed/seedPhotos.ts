import type { TestFamily } from '../factories.js';

export async function seedPhotos(family: TestFamily, today: string): Promise<void> {
  void [family, today];
}
