import { expect, test } from '../support/fixtures';
import { BLUE_TINT, getDayTint, ORANGE_TINT, signUp } from '../support/steps';

test("fills 7 days with the first parent's colour and the next 7 with the co-parent's", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await signUp(phone);
  await phone.press(/^Create a family/);
  await phone.fill('Family name', 'Oak Family');
  await phone.fill('Your name', 'Parent A');
  await phone.press('Create family');
  await phone.fill('Name', 'Mia');
  await phone.fill('Birth year', '2017');
  await phone.fill('Child’s PIN', '1234');
  await phone.press('Add child');
  await phone.press('Continue');
  await phone.choose('Alternate weeks');
  await phone.press(/^Starts/);
  await phone.getDay('Monday 11 January').click();
  await phone.press('Save pattern');
  await phone.press('Finish');
  await phone.openTab('Calendar');

  await expect(phone.getDay('Monday 11 January')).toHaveAccessibleName(/with Parent A/);
  const weekdays = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
  const tints = await Promise.all(
    [...weekdays, ...weekdays].map((weekday, index) => getDayTint(phone, `${weekday} ${11 + index} January`)),
  );
  expect(tints).toEqual([...Array(7).fill(BLUE_TINT), ...Array(7).fill(ORANGE_TINT)]);
  await expect(phone.getDay('Sunday 10 January')).toHaveAccessibleName(/no schedule/);
});
