import { agreePattern } from '../../server/dev/factories';
import { expect, test } from '../support/fixtures';

test('shows "Waiting to sync" on an offline packing item, and delivers it to the other parent once online', async ({
  family,
  openPhone,
}) => {
  await agreePattern(family, '2027-01-04');
  const phones = await Promise.all([openPhone(family.alex), openPhone(family.sam)]);
  const [alexPhone, samPhone] = phones;
  for (const phone of phones) {
    await phone.press(/^Packing:/);
    await phone.press(/^Monday,? 11 January/);
  }

  await alexPhone.setOffline(true);
  await alexPhone.fill('New item', 'Recorder');
  await alexPhone.press('Add item');
  await expect(alexPhone.getText('Waiting to sync')).toBeVisible();
  await expect(samPhone.getByRole('checkbox', 'Recorder')).toBeHidden();

  await alexPhone.setOffline(false);
  await expect(samPhone.getByRole('checkbox', 'Recorder')).toBeVisible();
  await expect(alexPhone.getText('Waiting to sync')).toBeHidden();
});
