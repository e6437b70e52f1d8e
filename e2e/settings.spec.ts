import { TEST_PASSWORD } from '../server/dev/factories';
import { expect, HOUR_MS, test } from './support/fixtures';

test("changes the time zone on the other parent's acceptance", async ({ family, openPhone }) => {
  const [alexPhone, samPhone] = [await openPhone(family.alex), await openPhone(family.sam)];
  await alexPhone.press('Settings');
  await alexPhone.press(/^Family name/);
  await alexPhone.press(/^Family time zone/);
  await alexPhone.fill('Search', 'new york');
  await alexPhone.choose('New York');
  await alexPhone.press('Save');

  await samPhone.press('Accept the time zone');

  await expect(alexPhone.getText('GBP · New York time')).toBeVisible();
});

test("wipes the parent's other phone when they leave", async ({ family, openPhone }) => {
  const [phone, otherPhone] = [await openPhone(family.sam), await openPhone(family.sam)];
  await otherPhone.getByRole('tab', 'Home').waitFor();
  await phone.press('Settings');
  await phone.press(/^Leave family/);
  await phone.press('Leave family');

  await expect(otherPhone.getText('no longer has access to the family')).toBeVisible();
  expect(await otherPhone.page.evaluate(() => Object.keys(localStorage).sort())).toEqual([
    'identity',
    'secure.sessionToken',
  ]);
});

test("drops a purged parent's messages and keeps the balance on the other phone", async ({
  server,
  family,
  openPhone,
}) => {
  const { alex, sam } = family;
  await sam.api.create('/messages', { body: 'A message that will be erased' });
  const expenseId = await sam.api.create('/expenses', {
    description: 'Shoes',
    amountMinor: 8000,
    currency: 'GBP',
    category: 'clothing',
    childId: null,
    date: '2027-01-08',
    splitPayerPct: 50,
  });
  await alex.api.call('POST', `/expenses/${expenseId}/accept`, { version: 1 });
  const [alexPhone, samPhone] = [await openPhone(alex), await openPhone(sam)];
  const readCache = () => alexPhone.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readCache).toContain('will be erased');

  await samPhone.press('Settings');
  await samPhone.press(/^Delete my data/);
  await samPhone.fill('Your password', TEST_PASSWORD);
  await samPhone.press('Delete my data');
  await samPhone.press('Delete for good');
  await expect(samPhone.getText('Your account is closed')).toBeVisible();
  await expect(alexPhone.getText(/will be removed on Saturday,? 23 January/)).toBeVisible();
  await server.advanceClock(15 * 24 * HOUR_MS);

  await alexPhone.openTab('Expenses');
  await expect(alexPhone.getText('Alex owes Former co-parent')).toBeVisible();
  await expect(alexPhone.getText('£40.00').first()).toBeVisible();
  await expect.poll(readCache).not.toMatch(/will be erased|"Sam"/);
});

test('downloads the archive', async ({ family, openPhone }) => {
  const phone = await openPhone(family.alex);
  await phone.press('Settings');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.press(/^Download my data/),
  ]);
  expect(download.suggestedFilename()).toBe('twinporch-data.zip');
});

test('contacts no other host', async ({ server, family, openPhone }) => {
  const phone = await openPhone(family.alex);
  const hosts = new Set();
  phone.page.on('request', (request) => hosts.add(new URL(request.url()).host));
  await phone.restart();
  for (const tab of ['Calendar', 'Messages', 'Expenses', 'Family']) await phone.openTab(tab);
  expect(hosts).toEqual(new Set([new URL(server.url).host]));
});
