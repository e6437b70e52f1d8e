import { addChild, buildPattern, createAccount, createSoleParent } from '../../server/dev/factories';
import { expect, test } from '../support/fixtures';
import { getDayTint, ORANGE_TINT } from '../support/steps';

async function joinFamily(phone, code) {
  await phone.press(/^Join with an invite code/);
  await phone.fill('Invite code', code);
  await phone.fill('Your name', 'Sam');
  await phone.press('Join family');
}

test('admits a second parent with a distinct colour', async ({ server, openPhone }) => {
  const alex = await createSoleParent(server.url);
  await alex.api.create('/patterns', buildPattern(alex, [await addChild(alex)], '2027-01-04'));
  const alexPhone = await openPhone(alex);
  await alexPhone.press(/^Invite co-parent/);
  const codeLabel = await alexPhone.getByRole('img', /^Invite code/).getAttribute('aria-label');

  const samPhone = await openPhone(await createAccount(server.url));
  await joinFamily(samPhone, codeLabel.replace('Invite code', '').toLowerCase());

  await expect(alexPhone.getText('Sam has joined')).toBeVisible();
  await samPhone.openTab('Calendar');
  await expect(samPhone.getDay('Monday 11 January')).toHaveAccessibleName(/with Sam/);
  expect(await getDayTint(samPhone, 'Monday 11 January')).toBe(ORANGE_TINT);
});

test('shows "Invite not valid" for the second use of a code', async ({ server, openPhone }) => {
  const alex = await createSoleParent(server.url);
  const { code } = await alex.api.call('POST', '/invites');
  await (await createAccount(server.url)).api.call('POST', '/invites/redeem', { code, displayName: 'Sam' });

  const phone = await openPhone(await createAccount(server.url));
  await joinFamily(phone, code);

  await expect(phone.getByRole('alert')).toHaveText('Invite not valid');
  await expect(phone.getField('Invite code')).toHaveValue(code);
});
