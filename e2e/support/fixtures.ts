import { test as base, expect, type Browser, type BrowserContextOptions } from '@playwright/test';
import { ApiClient } from '../../server/dev/apiClient';
import { createFamily, TEST_PASSWORD, type TestAccount, type TestFamily } from '../../server/dev/factories';
import { Phone } from './Phone';
import { TestServer } from './TestServer';

/** Every test starts at this time: Saturday 9 January 2027, 09:00 in London. */
export const START_TIME = '2027-01-09T09:00:00Z';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Opens the app on a new device, signed in as `account` if one is given. */
export async function launchPhone(
  browser: Browser,
  server: TestServer,
  account?: TestAccount,
  options: BrowserContextOptions = {},
) {
  const session =
    account &&
    (await new ApiClient(server.url).call('POST', '/auth/login', {
      email: account.email,
      password: TEST_PASSWORD,
    }));
  const localStorage = session
    ? [
        { name: 'secure.sessionToken', value: session.token },
        { name: 'identity', value: JSON.stringify(session.identity) },
      ]
    : [];
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
    ...options,
  });
  const page = await context.newPage();
  await page.goto(server.url);
  return new Phone(page);
}

interface Fixtures {
  server: TestServer;
  /** Alex and Sam with Mia and Leo, and no schedule. */
  family: TestFamily;
  openPhone(account?: TestAccount, options?: BrowserContextOptions): Promise<Phone>;
}

export const test = base.extend<Fixtures, { workerServer: TestServer }>({
  workerServer: [
    async ({}, use) => {
      const server = await TestServer.start();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async server({ workerServer }, use) {
    await workerServer.setClock(START_TIME);
    await use(workerServer);
  },

  async family({ server }, use) {
    await use(await createFamily(server.url));
  },

  async openPhone({ browser, server }, use) {
    const phones: Phone[] = [];
    const pageErrors: Error[] = [];
    await use(async (account, options) => {
      const phone = await launchPhone(browser, server, account, options);
      phone.page.on('pageerror', (error) => pageErrors.push(error));
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
