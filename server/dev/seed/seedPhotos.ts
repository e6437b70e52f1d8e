import { addCalendarDays } from '../../src/time/familyTime.js';
import type { TestFamily } from '../factories.js';
import { addPhoto } from '../photoFactories.js';
import { albumScenes } from './illustrations/albumScenes.js';
import { renderJpeg } from './illustrations/shapes.js';

const DAYS_BETWEEN_PHOTOS = 19;

export async function seedPhotos({ alex, sam }: TestFamily, today: string): Promise<void> {
  const scenes = Object.entries(albumScenes);
  for (const [index, [caption, parts]] of scenes.entries()) {
    const takenOn = addCalendarDays(today, (index + 1 - scenes.length) * DAYS_BETWEEN_PHOTOS);
    const fields = { caption, takenAt: `${takenOn}T12:00:00Z` };
    await addPhoto(index % 2 === 0 ? alex : sam, fields, await renderJpeg(parts));
  }
}
