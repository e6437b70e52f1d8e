import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

/** One device: a browser context at phone size. Every locator matches only what is on screen. */
export class Phone {
  constructor(readonly page: Page) {}

  /** A string matches the whole accessible name. */
  getByRole(role: Parameters<Page['getByRole']>[0], name?: Name, scope: Page | Locator = this.page) {
    return scope.getByRole(role, { name, exact: true });
  }

  getButton(name: Name) {
    return this.getByRole('button', name);
  }

  getText(text: Name) {
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  getField(label: string) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** The calendar cell of a date such as "Friday 22 January". */
  getDay(date: string) {
    return this.getButton(new RegExp(`^${date.replace(' ', ',? ')},`));
  }

  /** Where a sheet repeats a name of the screen behind it, the sheet's button is pressed. */
  async press(name: Name) {
    await this.getButton(name).last().click();
  }

  async choose(name: Name) {
    await this.getByRole('radio', name).last().click();
  }

  async fill(label: string, value: string) {
    await this.getField(label).last().fill(value);
  }

  async openTab(name: string) {
    await this.getByRole('tab', new RegExp(`^${name}`)).click();
  }

  /** Needs a context with `hasTouch`. */
  async swipeLeft(start: Locator) {
    const { x, y } = await start.boundingBox();
    const devTools = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= 10; step++) {
      const touchPoints = [{ x: x + 20 - 20 * step, y: y + 20 }];
      await devTools.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  /** Fails every API request while the app's own files still load, as when a phone restarts with the server down. */
  async setServerDown(isDown: boolean) {
    if (!isDown) return this.page.unrouteAll();
    await this.page.route('**/*', (route) =>
      ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
    );
  }

  async restart() {
    await this.page.reload();
  }

  /** Returns the app to the foreground, which makes it pull and so read the server's clock. */
  async resume() {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
}
