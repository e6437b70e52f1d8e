import type { Page } from '@playwright/test';
import { setFontScale } from './setFontScale';

export interface Variant {
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale: number;
  /** Whether the demo family has six children and long names. */
  hasLongNames: boolean;
}

const light: Variant = {
  colorScheme: 'light',
  viewport: { width: 390, height: 844 },
  fontScale: 1,
  hasLongNames: false,
};

export const variants = {
  light,
  dark: { ...light, colorScheme: 'dark' },
  narrow: { ...light, viewport: { width: 320, height: 640 } },
  // The viewport is taller than a phone, so an image holds about as much content as in the other variants.
  'large-text': { ...light, fontScale: 2, viewport: { width: 390, height: 1200 } },
  'long-names': { ...light, hasLongNames: true },
} satisfies Record<string, Variant>;

/** Resolves once React has rendered the pending updates and the browser has painted them. */
export function waitForPaint(page: Page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Changes the appearance of the open screen, which keeps its state. */
export async function applyVariant(page: Page, { colorScheme, viewport, fontScale }: Variant) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(`window.fontScale = ${fontScale}`);
  await page.setViewportSize(viewport);
  await waitForPaint(page);
  await setFontScale(page, fontScale);
  await waitForPaint(page);
}
