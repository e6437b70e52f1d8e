import { TEST_PASSWORD } from '../../server/dev/factories';
import type { Scene } from './scene';

export const settingsScenes: Scene[] = [
  {
    name: 'settings',
    async run({ phone, capture }) {
      await phone.press('Settings');
      await capture('top');
      await phone.getButton('Sign out').scrollIntoViewIfNeeded();
      await capture('bottom');
      const screens = [
        [/^Your profile/, 'profile', 'Close'],
        [/^Family name/, 'family', 'Close'],
        [/^Notifications/, 'notifications', 'Back'],
        ['Change password', 'password', 'Close'],
        ['Signed-in devices', 'devices', 'Back'],
        [/^Leave family/, 'leave', 'Cancel'],
        [/^Delete my data/, 'delete', 'Back'],
      ] as const;
      for (const [opener, name, closer] of screens) {
        await phone.press(opener);
        await capture(name);
        await phone.press(closer);
      }
      await phone.setOffline(true);
      await phone.press('Signed-in devices');
      await capture('devices-error');
    },
  },
  {
    name: 'family-changes',
    user: 'newFamily',
    async run({ phone, family: { sam, leoId }, capture }) {
      await sam.api.call('DELETE', `/children/${leoId}`);
      await sam.api.call('POST', '/family/timezone', { timezone: 'Europe/Paris' });
      await phone.getButton('Accept the time zone').waitFor();
      await capture('notices');
      await sam.api.call('POST', '/deletion-requests', { password: TEST_PASSWORD });
      await phone.getButton('Save a copy first').waitFor();
      await phone.openTab('Family');
      await phone.getButton(/^Invite co-parent/).evaluate((row) => row.scrollIntoView());
      await capture('parents');
      await phone.press(/^Sam \(left\)/);
      await capture('co-parent-name');
    },
  },
  {
    name: 'page',
    user: 'nobody',
    async run({ server, phone, capture }) {
      for (const path of ['privacy', 'privacy/children', 'delete-account', 'auth/link?token=example']) {
        await phone.page.goto(`${server.url}/${path}`);
        await capture(path.replace(/\?.*/, '').replace('/', '-'));
      }
    },
  },
];
