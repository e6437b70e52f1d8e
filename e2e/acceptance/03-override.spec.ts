import { agreePattern } from '../../server/dev/factories';
import { expect, test } from '../support/fixtures';
import { BLUE_TINT, getDayTint, ORANGE_TINT, proposeOverride } from '../support/steps';

test('shows an override as proposed, then changes the tint on both devices once it is accepted', async ({
  family,
  openPhone,
}) => {
  await agreePattern(family, '2027-01-04');
  const phones = [await openPhone(family.alex), await openPhone(family.sam)];
  const [alexPhone, samPhone] = phones;
  await alexPhone.openTab('Calendar');

  await proposeOverride(samPhone, 'Friday 22 January', 'Saturday 23 January');
  for (const phone of phones) {
    await expect(phone.getDay('Friday 22 January')).toHaveAccessibleName(/with Alex, change proposed/);
    expect(await getDayTint(phone, 'Friday 22 January')).toBe(BLUE_TINT);
  }
  await expect(alexPhone.getText('Friday 6:00 pm to Sunday 6:00 pm, 2 nights')).toBeVisible();

  await alexPhone.press('Accept');
  for (const phone of phones) {
    await expect.poll(() => getDayTint(phone, 'Friday 22 January')).toBe(ORANGE_TINT);
    expect(await getDayTint(phone, 'Saturday 23 January')).toBe(ORANGE_TINT);
    expect(await getDayTint(phone, 'Sunday 24 January')).toBe(BLUE_TINT);
  }
});
