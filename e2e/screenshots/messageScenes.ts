import type { Scene } from './scene';

export const messageScenes: Scene[] = [
  {
    name: 'messages',
    async run({ phone, capture }) {
      await phone.openTab('Messages');
      await capture('thread');
      await phone.press(/: Done\. The receipt/);
      await capture('actions');
      await phone.press('Close');
      await phone.press(/^edited/);
      await capture('versions');
      await phone.press('Back');
      await phone.press('Search messages');
      await phone.fill('Words to find', 'the');
      await phone.getByRole('progressbar').waitFor({ state: 'hidden' });
      await capture('search');
      await phone.press(/: Done\. The receipt/);
      await capture('day');
      await phone.press('Back');
      await phone.press('Back');

      await phone.setOffline(true);
      const composer = phone.getByRole('textbox', /^Message /);
      await composer.fill('See you at 6.');
      await phone.press('Send');
      await capture('not-sent');
      await phone.press('Options for the unsent message');
      await capture('not-sent-options');
      await phone.press('Close');
      await phone.press('Attach an event or expense');
      await capture('picker');
      await phone.press(/^Dentist/);
      await composer.fill('Could you ask whether he needs a brace, and when the next check-up is due?');
      await capture('draft');
    },
  },
  {
    name: 'messages-empty',
    user: 'empty',
    async run({ phone, capture }) {
      await phone.openTab('Messages');
      await capture('invite');
      await phone.press('Invite co-parent');
      await phone.getByRole('img', /^Invite code/).waitFor();
      await capture('code');
    },
  },
];
