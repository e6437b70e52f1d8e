import type { Page } from '@playwright/test';

/** Reloads the app with a `useWindowDimensions` that reports the scale of `setFontScale` from the next resize on. */
export async function exposeFontScale(page: Page) {
  await page.context().route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', 'fontScale:window.fontScale??1,');
    await route.fulfill({ response, body });
  });
  await page.reload();
}

/**
 * Simulates the system font scale, which react-native-web ignores, for the text that is mounted now.
 * Each text's `allowFontScaling` and `maxFontSizeMultiplier` are read from its React fiber.
 */
export function setFontScale(page: Page, fontScale: number) {
  return page.evaluate((scale) => {
    document.getElementById('font-scale')?.remove();
    if (scale === 1) return;

    const textElements = [...document.querySelectorAll('#root *, [aria-modal] *')].filter(
      (element) =>
        element.matches('input, textarea') ||
        [...element.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE),
    );
    const rules = textElements.map((element, index) => {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      let maxScale: number | undefined;
      for (; fiber && maxScale === undefined; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        maxScale = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
      }
      const multiplier = Math.min(scale, maxScale ?? scale);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.setAttribute('data-text-index', String(index));
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${multiplier}) !important;
        line-height: calc(${lineHeight} * ${multiplier}) !important;
      }`;
    });
    document.head.append(
      Object.assign(document.createElement('style'), { id: 'font-scale', textContent: rules.join('\n') }),
    );
  }, fontScale);
}
