import { checkIn, enterChildMode, exitChildMode, pairChildPhone } from '../support/childSteps';
import { expect, test } from '../support/fixtures';

const CHECKED_IN_TEXT = 'Already checked in today — see you tomorrow';

test("answers a second attempt with the already-checked-in message, and shows the first in the parent's history", async ({
  family,
  openPhone,
}) => {
  const [sharedPhone, miaPhone] = await Promise.all([openPhone(family.alex), openPhone()]);
  await Promise.all([enterChildMode(sharedPhone), pairChildPhone(miaPhone, family.alex, family.miaId)]);
  await miaPhone.press('Very sad');

  await checkIn(sharedPhone, 'Great', 'I swam a length');
  await expect(sharedPhone.getText(CHECKED_IN_TEXT)).toBeVisible();
  await expect(sharedPhone.getButton('Great')).toBeHidden();
  await expect(sharedPhone.getText('Waiting to sync')).toBeHidden();

  await miaPhone.press('Yes, that’s how I feel');
  await expect(miaPhone.getText(`${CHECKED_IN_TEXT}. Your first face was kept.`)).toBeVisible();

  await exitChildMode(sharedPhone);
  await sharedPhone.press('Today’s moods: Mia Great');
  await expect(sharedPhone.getByRole('img', /9 January: Great$/)).toBeVisible();
  await expect(sharedPhone.getText('I swam a length')).toBeVisible();
});
