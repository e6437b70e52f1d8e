import { expect, MINUTE_MS, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const dentist = {
  title: 'Dentist',
  start: '2027-01-09T15:00:00Z',
  end: null,
  allDay: false,
  location: '',
  childIds: [],
  reminderOffsets: [],
};

async function renameOffline(phone: Phone, title: string) {
  await phone.press(/^Dentist/);
  await phone.setOffline(true);
  await phone.press('Edit event');
  await phone.fill('Title', title);
  await phone.press('Save');
  await expect(phone.getText('Waiting to sync')).toBeVisible();
}

for (const order of ['older edit first', 'newer edit first']) {
  test(`converges two offline edits and tells the parent who lost, ${order}`, async ({
    family,
    server,
    openPhone,
  }) => {
    await family.alex.api.create('/events', dentist);
    const phones = [await openPhone(family.alex), await openPhone(family.sam)];
    const [alexPhone, samPhone] = phones;
    await renameOffline(alexPhone, 'Braces');
    // Phones agree on the time only to within a second, so Sam edits a clear minute later.
    await server.advanceClock(MINUTE_MS);
    await Promise.all([samPhone.page.waitForResponse('**/sync*'), samPhone.resume()]);
    await renameOffline(samPhone, 'Check-up');

    for (const phone of order === 'older edit first' ? phones : [samPhone, alexPhone]) {
      await phone.setOffline(false);
      await expect(phone.getText('Waiting to sync')).toBeHidden();
    }

    for (const phone of phones) await expect(phone.getByRole('heading', 'Check-up')).toBeVisible();
    await expect(alexPhone.getText(/their version was kept/)).toBeVisible();
    await expect(samPhone.getText(/their version was kept/)).toBeHidden();
  });
}

test("removes a shared reminder from the other parent's phone once it is personal", async ({
  family,
  openPhone,
}) => {
  await family.alex.api.create('/reminders', {
    text: 'Call the school',
    dueAt: '2027-01-09T15:00:00Z',
    shared: true,
  });
  const [alexPhone, samPhone] = [await openPhone(family.alex), await openPhone(family.sam)];
  await expect(samPhone.getText('Call the school')).toBeVisible();

  await alexPhone.press(/^Call the school/);
  await alexPhone.getByRole('switch', 'Shared').click();
  await alexPhone.press('Save');

  await expect(samPhone.getText('Call the school')).toBeHidden();
  await expect
    .poll(() => samPhone.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Call the school');
});

test('closes a sheet when its title is dragged down', async ({ family, openPhone }) => {
  const phone = await openPhone(family.alex);
  await phone.press(/^No events yet/);
  const title = phone.getByRole('heading', 'New event');
  await title.hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(100, 300, { steps: 10 });
  await phone.page.mouse.up();
  await expect(title).toBeHidden();
});
