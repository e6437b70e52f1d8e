import { agreePattern, TEST_PASSWORD } from '../server/dev/factories';
import { expect, test } from './support/fixtures';
import { proposeOverride, signIn } from './support/steps';

test('signs in through the mailed link and its landing page', async ({ server, family, openPhone }) => {
  const phone = await openPhone();
  await phone.fill('E-mail', family.alex.email);
  await phone.press('E-mail me a sign-in link');
  const findLink = async () =>
    (await server.listMails(family.alex.email))
      .map(({ text }) => text.match(/\S+auth\/link\S+/)?.[0])
      .find(Boolean);
  await expect.poll(findLink).toBeDefined();

  await phone.page.goto(await findLink());
  await phone.getByRole('link', 'Open Twinporch').click();
  await phone.fill('New password', 'a-new-password');
  await phone.press('Save password');

  await expect(phone.getByRole('heading', 'Good morning, Alex')).toBeVisible();
});

test('explains a sign-in link that is not valid', async ({ server, openPhone }) => {
  const phone = await openPhone();
  await phone.page.goto(`${server.url}/sign-in?token=unknown`);
  await expect(phone.getText('That sign-in link has expired or was already used')).toBeVisible();
});

test('leaves nothing on the device after sign-out', async ({ family, openPhone }) => {
  const phone = await openPhone(family.alex);
  await phone.press('Settings');
  await phone.press('Sign out');
  await phone.press('Sign out');
  await expect(phone.getButton('Sign in')).toBeVisible();
  expect(await phone.page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('sends a queued edit once the same account signs in after a 401', async ({ family, openPhone }) => {
  await agreePattern(family, '2027-01-04');
  const phone = await openPhone(family.sam);
  await phone.openTab('Calendar');
  await phone.setOffline(true);
  await proposeOverride(phone, 'Friday 22 January', 'Saturday 23 January');
  await family.sam.api.call('PUT', '/auth/password', {
    currentPassword: TEST_PASSWORD,
    newPassword: 'a-new-password',
  });

  await phone.setOffline(false);
  await expect(phone.getText('Please sign in again')).toBeVisible();
  await signIn(phone, family.sam.email, 'a-new-password');

  await expect.poll(async () => (await family.alex.api.call('GET', '/overrides')).records).toHaveLength(1);
});
