import type { Page } from '@playwright/test';

/** Describes each visible control that lacks a role, a label or a target of 44 pt, including its `hitSlop`. */
export function listControlFaults(page: Page) {
  return page.evaluate(() => {
    const MIN_TARGET_SIZE = 44;
    const faults: string[] = [];
    for (const element of document.querySelectorAll<HTMLElement>(
      'button, input, textarea, [tabindex="0"], [role="radio"], [role="checkbox"], [role="switch"], [role="tab"]',
    )) {
      // react-native-web adds empty focus traps around a modal.
      const isFocusTrap = element.role === 'presentation';
      if (isFocusTrap || !element.checkVisibility() || element.closest('[aria-hidden="true"]')) continue;

      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))]?.return;
      let hitSlop = 0;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return)
        hitSlop = fiber.memoizedProps?.hitSlop ?? hitSlop;

      const label =
        element.ariaLabel || (element as HTMLInputElement).labels?.[0]?.textContent || element.textContent;
      const name = label || element.outerHTML.slice(0, 120);
      const { offsetWidth, offsetHeight } = element;
      if (!element.role && !element.matches('button, input, textarea')) faults.push(`No role: ${name}`);
      if (!label) faults.push(`No label: ${name}`);
      if (Math.min(offsetWidth, offsetHeight) + 2 * hitSlop < MIN_TARGET_SIZE)
        faults.push(`Target of ${offsetWidth}×${offsetHeight} pt: ${name}`);
    }
    return faults;
  });
}
