import type { Phone } from '../support/Phone';
import type { Scene } from './scene';

async function setNotificationPermission(phone: Phone, permission: string) {
  await phone.page.evaluate(
    (value) => localStorage.setItem('notifications.permission', JSON.stringify(value)),
    permission,
  );
  await phone.restart();
}

export const eventScenes: Scene[] = [
  {
    name: 'events',
    async run({ phone, capture }) {
      await setNotificationPermission(phone, 'undetermined');
      await phone.getButton('Not now').scrollIntoViewIfNeeded();
      await capture('home');
      await phone.press(/^Swimming lesson/);
      await capture('detail');
      await phone.press('Delete event');
      await capture('delete');
      await phone.press('Cancel');
      await phone.press('Edit event');
      await capture('edit');
      await phone.press(/^Starts,/);
      await capture('date-picker');
      await phone.press('Close');
      await phone.press(/^Children,/);
      await capture('children-picker');
      await phone.press('Done');
      await phone.press('Close');
      await phone.openTab('Calendar');
      await phone.getDay('Saturday 9 January').click();
      await phone.getButton('Add a reminder').scrollIntoViewIfNeeded();
      await capture('day');
    },
  },
  {
    name: 'events-conflict',
    user: 'newFamily',
    async run({ phone, family: { alex, sam }, capture }) {
      const id = await sam.api.create('/events', {
        title: 'Party',
        start: '2027-01-09T15:00:00Z',
        end: null,
        allDay: false,
        location: '',
        childIds: [],
        reminderOffsets: [],
      });
      const seenUpdatedAt = (await sam.api.call('GET', `/events/${id}`)).updatedAt;
      await alex.api.call('PATCH', `/events/${id}`, { title: 'Party at the farm' });
      await sam.api.call('PATCH', `/events/${id}`, { title: 'Party at the pool', seenUpdatedAt });
      await phone.getButton('See the event').waitFor();
      await capture('home');
      await phone.press('See the event');
      await capture('notice');
      await sam.api.call('DELETE', `/events/${id}`);
      await phone.getButton('Go back').waitFor();
      await capture('deleted');
    },
  },
  {
    name: 'events-empty',
    user: 'empty',
    async run({ phone, capture }) {
      await phone.press(/^No events yet/);
      await phone.fill('End time', '08:00');
      await phone.press('Add event');
      await capture('errors');
    },
  },
  {
    name: 'reminders',
    async run({ phone, capture }) {
      await phone.press('See all reminders');
      await capture('list');
      await phone.press(/^Wash the PE kits/);
      await capture('edit');
    },
  },
  {
    name: 'reminders-empty',
    user: 'empty',
    async run({ phone, capture }) {
      await setNotificationPermission(phone, 'denied');
      await phone.openTab('Family');
      await phone.press(/^Reminders/);
      await capture('denied');
    },
  },
];
