import { agreePattern } from '../server/dev/factories';
import { expect, test } from './support/fixtures';
import { proposeOverride } from './support/steps';

test.beforeEach(({ family }) => agreePattern(family, '2027-01-04'));

test('opens on the cached calendar when restarted with the server down', async ({ family, openPhone }) => {
  const phone = await openPhone(family.alex);
  await expect(phone.getText('Mia and Leo are with you')).toBeVisible();
  await phone.setServerDown(true);
  await phone.restart();
  await phone.openTab('Calendar');

  await expect(phone.getText('Offline')).toBeVisible();
  await expect(phone.getDay('Monday 11 January')).toHaveAccessibleName(/with Sam/);
});

test('delivers a proposal that was queued before a restart', async ({ family, openPhone }) => {
  const [alexPhone, samPhone] = [await openPhone(family.alex), await openPhone(family.sam)];
  await samPhone.openTab('Calendar');
  await samPhone.setServerDown(true);
  await proposeOverride(samPhone, 'Friday 22 January', 'Saturday 23 January');
  await expect(samPhone.getText('Waiting to sync')).toBeVisible();
  await samPhone.restart();
  await expect(samPhone.getText('Waiting to sync')).toBeVisible();

  await samPhone.setServerDown(false);
  await samPhone.resume();

  await expect(alexPhone.getText('Sam asks for 22–23 Jan')).toBeVisible();
});

test("shows the other parent's change on reconnecting", async ({ family, openPhone }) => {
  const phone = await openPhone(family.alex);
  await expect(phone.getText('Mia and Leo are with you')).toBeVisible();
  await phone.setOffline(true);
  await family.sam.api.create('/overrides', {
    childIds: [family.miaId],
    from: '2027-01-22',
    to: '2027-01-23',
    parentId: family.sam.id,
  });

  await phone.setOffline(false);

  await expect(phone.getText('Sam asks for 22–23 Jan')).toBeVisible();
});
