import { randomUUID } from 'node:crypto';
import { enterChildMode, pairChildPhone } from '../support/childSteps';
import { expect, test } from '../support/fixtures';

test("shows 3 photos with no delete action to a child, on the uploader's phone and on their own", async ({
  family,
  openPhone,
}) => {
  const phones = await Promise.all([openPhone(family.alex), openPhone()]);
  const [sharedPhone, miaPhone] = phones;
  await Promise.all([enterChildMode(sharedPhone), pairChildPhone(miaPhone, family.alex, family.miaId)]);

  const image = new Blob([await miaPhone.page.screenshot({ type: 'jpeg' })], { type: 'image/jpeg' });
  for (const caption of ['Beach', 'Park', 'Zoo']) {
    const form = new FormData();
    for (const [name, value] of Object.entries({ id: randomUUID(), kind: 'album', caption, file: image }))
      form.set(name, value);
    await family.alex.api.call('POST', '/photos', form);
  }

  for (const phone of phones) {
    await phone.press('Our photos');
    await expect(phone.getButton(/^Photo, /)).toHaveCount(3);
    await expect(
      phone
        .getButton(/^Photo, Zoo/)
        .locator('img')
        .first(),
    ).not.toHaveJSProperty('naturalWidth', 0);
    await phone.press(/^Photo, Zoo/);
    await expect(phone.getText('Added by Mum')).toBeVisible();
    await expect(phone.getButton(/Delete|Add/)).toHaveCount(0);
  }
});
