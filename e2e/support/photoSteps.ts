import type { Locator } from '@playwright/test';
import type { Phone } from './Phone';

export async function openAlbum(phone: Phone) {
  await phone.openTab('Family');
  await phone.press(/^Photos/);
}

/** Presses Library and answers the file chooser. Every file claims to be a JPEG. */
export async function pickFiles(phone: Phone, contentsByName: Record<string, Buffer>) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.press('Library');
  const files = Object.entries(contentsByName).map(([name, buffer]) => ({
    name,
    buffer,
    mimeType: 'image/jpeg',
  }));
  await (await chooser).setFiles(files);
}

export const getAlbumPhotos = (phone: Phone) => phone.getButton(/^Photo,/);

/** The width in pixels of the first decoded image inside `container`. */
export function getImageWidth(container: Locator) {
  return container
    .locator('img')
    .first()
    .evaluate((image: HTMLImageElement) => image.naturalWidth);
}
