import { agreePattern } from '../server/dev/factories';
import { expect, test } from './support/fixtures';

test.beforeEach(({ family }) => agreePattern(family, '2027-01-04'));

test('changes the month on a swipe', async ({ family, openPhone }) => {
  const phone = await openPhone(family.alex, { hasTouch: true });
  await phone.openTab('Calendar');
  await phone.swipeLeft(phone.getDay('Saturday 16 January'));
  await expect(phone.getByRole('heading', 'February 2027')).toBeVisible();
});

test("shows the family's date and both times to a parent in another zone", async ({ family, openPhone }) => {
  const phone = await openPhone(family.alex, { timezoneId: 'Pacific/Honolulu' });
  await expect(phone.getText(/^Saturday,? 9 January$/)).toBeVisible();
  await expect(phone.getText('To Sam on Monday, 6:00 pm (8:00 am your time)')).toBeVisible();
});

test('applies both parts of an accepted exchange', async ({ family, openPhone }) => {
  const [alexPhone, samPhone] = [await openPhone(family.alex), await openPhone(family.sam)];
  await alexPhone.openTab('Calendar');
  await alexPhone.press('Add to the calendar');
  await alexPhone.press(/^Exchange/);
  for (const [groupName, days] of [
    ['You take', [15, 16]],
    ['Sam takes', [22, 23]],
  ] as const) {
    for (const day of days)
      await alexPhone
        .getByRole('button', new RegExp(` ${day} January`), alexPhone.getByRole('group', groupName))
        .click();
  }
  await alexPhone.press('Send to Sam');

  await expect(samPhone.getText('No change to anyone’s number of nights')).toBeVisible();
  await samPhone.press('Accept');

  await expect(alexPhone.getDay('Saturday 16 January')).toHaveAccessibleName(/with Alex$/);
  await expect(alexPhone.getDay('Saturday 23 January')).toHaveAccessibleName(/with Sam$/);
});
