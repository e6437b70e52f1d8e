import { expect, MINUTE_MS, test } from '../support/fixtures';
import { listScheduledNotifications, tapNotification } from '../support/notifications';

test('notifies both parents 1 h before an event, by push and on each phone', async ({
  family,
  server,
  openPhone,
}) => {
  const phones = [await openPhone(family.alex), await openPhone(family.sam)];
  const [alexPhone, samPhone] = phones;

  await alexPhone.press(/^No events yet/);
  await alexPhone.fill('Title', 'Swimming lesson');
  await alexPhone.fill('Start time', '15:00');
  await alexPhone.getByRole('checkbox', '1 h').click();
  await alexPhone.press('Add event');

  for (const phone of phones) {
    await expect
      .poll(() => listScheduledNotifications(phone))
      .toMatchObject([{ title: 'Swimming lesson', dueAt: '2027-01-09T14:00:00.000Z' }]);
  }
  await tapNotification(samPhone, (await listScheduledNotifications(samPhone))[0]);
  await expect(samPhone.getText('1 h before')).toBeVisible();

  await server.setClock('2027-01-09T13:59:00Z');
  expect(await server.listPushes(family.sam.id)).toEqual([]);
  await server.advanceClock(MINUTE_MS);
  for (const { id } of [family.alex, family.sam]) {
    await expect
      .poll(() => server.listPushes(id))
      .toEqual([{ parentId: id, title: 'Swimming lesson', body: 'Starts in 1 hour' }]);
  }
});
