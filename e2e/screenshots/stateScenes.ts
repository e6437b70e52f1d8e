import { expect } from '@playwright/test';
import { agreePattern, createAccount } from '../../server/dev/factories';
import { signIn } from '../support/steps';
import type { Scene } from './scene';

export const stateScenes: Scene[] = [
  {
    name: 'first-sync',
    user: 'nobody',
    async run({ phone, family, capture }) {
      const snapshotRoute = new Promise<{ abort(): Promise<void> }>(
        (resolve) => void phone.page.route('**/sync*', resolve, { times: 1 }),
      );
      await signIn(phone, family.alex.email);
      await phone.getByRole('progressbar').waitFor();
      await capture('loading');
      await phone.setOffline(true);
      await (await snapshotRoute).abort();
      await phone.getButton('Try again').waitFor();
      await capture('error');
    },
  },
  {
    name: 'link',
    user: 'nobody',
    async run({ server, phone, capture }) {
      const email = `${crypto.randomUUID()}@example.com`;
      await createAccount(server.url, email);
      await phone.fill('E-mail', email);
      await phone.press('E-mail me a sign-in link');
      await capture('sent');
      const findToken = async () =>
        (await server.listMails(email))
          .map(({ text }) => text.match(/auth\/link\?token=(\S+)/)?.[1])
          .find(Boolean);
      await expect.poll(findToken).toBeDefined();
      await phone.page.goto(`${server.url}/sign-in?token=unknown`);
      await phone.getText('That sign-in link has expired').waitFor();
      await capture('expired');
      await phone.page.goto(`${server.url}/sign-in?token=${await findToken()}`);
      await phone.getField('New password').waitFor();
      await capture('new-password');
    },
  },
  {
    name: 'new-family',
    user: 'newFamily',
    async run({ phone, capture }) {
      await capture('home');
      await phone.openTab('Family');
      await phone.press(/^Packing lists/);
      await capture('packing');
      await phone.press('Back');
      await phone.press(/^Routine/);
      await capture('routines');
      await phone.press('Back');
      await phone.press(/^Mood/);
      await capture('moods');
      await phone.openTab('Messages');
      await capture('messages');
      await phone.fill('Message Sam', 'See you at 6');
      await phone.press('Send');
      await phone.getText(/· Sent$/).waitFor();
      await phone.press('You: See you at 6');
      await phone.press('Edit');
      await capture('edit-message');
    },
  },
  {
    name: 'two-homes',
    user: 'newFamily',
    async run({ phone, family, capture }) {
      const { alex, sam, leoId } = family;
      await agreePattern(family, '2027-01-04');
      const override = { childIds: [leoId], parentId: sam.id };
      const agreedId = await sam.api.create('/overrides', {
        ...override,
        from: '2027-01-08',
        to: '2027-01-10',
      });
      await alex.api.call('POST', `/overrides/${agreedId}/accept`);
      await phone.getText('Leo is with Sam').waitFor();
      await capture('home');
      await phone.openTab('Calendar');
      await capture('month');
      await phone.getDay('Saturday 9 January').click();
      await capture('day');

      const withdrawnId = await sam.api.create('/overrides', {
        ...override,
        from: '2027-01-22',
        to: '2027-01-23',
      });
      await phone.openTab('Home');
      await phone.getButton('Accept').waitFor();
      await phone.setOffline(true);
      await phone.press('Accept');
      await sam.api.call('POST', `/overrides/${withdrawnId}/withdraw`);
      await capture('queued');
      await phone.setOffline(false);
      await phone.getButton('Dismiss').waitFor();
      await capture('refused');
    },
  },
];
