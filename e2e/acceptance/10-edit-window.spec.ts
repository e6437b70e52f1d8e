import { expect, MINUTE_MS, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function sendAndStartEditing(phone: Phone) {
  await phone.openTab('Messages');
  await phone.fill('Message Sam', 'See you at 6');
  await phone.press('Send');
  await expect(phone.getText(/· Sent$/)).toBeVisible();
  await phone.press('You: See you at 6');
  await phone.press('Edit');
  await phone.fill('Message', 'See you at 7');
}

test('shows an edit made at 2 minutes as edited, with the earlier version', async ({
  family,
  server,
  openPhone,
}) => {
  const [alexPhone, samPhone] = [await openPhone(family.alex), await openPhone(family.sam)];
  await sendAndStartEditing(alexPhone);
  await server.advanceClock(2 * MINUTE_MS);
  await alexPhone.press('Save');

  await samPhone.openTab('Messages');
  for (const phone of [alexPhone, samPhone]) {
    await expect(phone.getButton(/: See you at 7$/)).toBeVisible();
    await expect(phone.getText('edited')).toBeVisible();
  }
  await samPhone.press(/^edited/);
  await expect(samPhone.getText('See you at 6')).toBeVisible();
});

test('refuses an edit after 6 minutes', async ({ family, server, openPhone }) => {
  const phone = await openPhone(family.alex);
  await sendAndStartEditing(phone);
  await server.advanceClock(6 * MINUTE_MS);
  await phone.press('Save');

  await expect(phone.getText(/can only be edited for 5 minutes/)).toBeVisible();
  await expect(phone.getButton('You: See you at 6')).toBeVisible();
});
