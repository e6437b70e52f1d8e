import { addPackingItems } from '../../server/dev/childFactories';
import {
  addChild,
  agreePattern,
  buildPattern,
  createFamily,
  createSoleParent,
} from '../../server/dev/factories';
import { checkIn, enterChildMode, pairChildPhone, setParentPin, typePin } from '../support/childSteps';
import type { Phone } from '../support/Phone';
import type { Scene } from './scene';

function scrollToHeading(phone: Phone, name: string | RegExp) {
  return phone
    .getByRole('heading', name)
    .evaluate((heading) => heading.parentElement.parentElement.parentElement.scrollIntoView());
}

export const childScenes: Scene[] = [
  {
    name: 'child-mode',
    async run({ phone, capture }) {
      await enterChildMode(phone, 'Mia');
      await capture('dashboard');
      await scrollToHeading(phone, 'Good morning');
      await capture('routines');
      await scrollToHeading(phone, /^Pack for/);
      await capture('packing');
      await phone.press('A bit sad');
      await capture('mood');
      await phone.press('Pick another face');
      await phone.press('Exit child mode');
      await capture('exit');
      await phone.press('Use password instead');
      await capture('exit-password');
      await phone.press('Close');
      await phone.press('Our photos');
      await capture('album');
    },
  },
  {
    name: 'child-entry',
    async run({ phone, capture }) {
      await phone.press('Child mode');
      await capture('parent-pin');
      await phone.press('Close');
      await setParentPin(phone);
      await capture('chooser');
      await phone.press(/^Mia[^,’]*$/);
      for (let tryCount = 0; tryCount < 5; tryCount++) await typePin(phone, '0000');
      await capture('locked');
    },
  },
  {
    name: 'child-older',
    async run({ phone, capture }) {
      await enterChildMode(phone, 'Leo');
      await capture('dashboard');
      await scrollToHeading(phone, 'Evening');
      await capture('routines');
    },
  },
  {
    name: 'child-own-device',
    user: 'nobody',
    async run({ server, phone, capture }) {
      const family = await createFamily(server.url);
      await phone.press('I’m a child');
      await capture('code');
      await phone.press('Back');
      await pairChildPhone(phone, family.alex, family.miaId);
      await capture('no-schedule');
      await agreePattern(family, '2027-01-02');
      await addPackingItems(family.alex, { childId: family.miaId, date: '2027-01-09' }, ['Teddy']);
      await phone.getByRole('checkbox', 'Teddy').waitFor();
      await capture('transition-day');
      await phone.setOffline(true);
      await checkIn(phone, 'Very sad');
      await phone.getByRole('checkbox', 'Teddy').click();
      await phone.getText('All packed!').scrollIntoViewIfNeeded();
      await capture('offline');
    },
  },
  {
    name: 'child-long-names',
    user: 'nobody',
    async run({ server, phone, capture }) {
      const parent = await createSoleParent(server.url, undefined, {
        nameForChildren: 'Grandma Josephine',
        coParentNameForChildren: 'Papa',
        color: '#2F7D32',
      });
      const childId = await addChild(parent, { name: 'Maximiliana-Charlotte' });
      await parent.api.create(
        '/patterns',
        buildPattern(parent, [childId], '2027-01-08', 'A'.repeat(12) + 'B'.repeat(16)),
      );
      await pairChildPhone(phone, parent, childId);
      await capture('dashboard');
    },
  },
  {
    name: 'child-deleted',
    user: 'newFamily',
    async run({ phone, family, capture }) {
      await enterChildMode(phone, 'Mia');
      await family.sam.api.call('DELETE', `/children/${family.miaId}`);
      await phone.getText('Please give the phone to a grown-up.').waitFor();
      await capture('waiting');
    },
  },
  {
    name: 'child-packing',
    async run({ phone, capture }) {
      await phone.openTab('Family');
      await phone.press(/^Packing lists/);
      await capture('lists');
      await phone.press(/1 of 3 packed$/);
      await capture('list');
      await phone.press('Edit Bunny');
      await capture('item');
    },
  },
  {
    name: 'child-routines',
    async run({ phone, capture }) {
      await phone.getButton(/^Leo.*routines,/).scrollIntoViewIfNeeded();
      await capture('home');
      await phone.press(/^Mia.*routines,/);
      await capture('cards');
      await phone.press('Edit Good morning');
      await capture('editor');
    },
  },
  {
    name: 'child-moods',
    async run({ phone, capture }) {
      await phone.press(/^Today’s moods/);
      await capture('history');
    },
  },
  {
    name: 'child-devices',
    async run({ phone, capture }) {
      await phone.openTab('Family');
      await phone.press(/^Devices/);
      await phone.getButton('Pair a device').waitFor();
      await capture('empty');
      await phone.choose(/^Leo/);
      await phone.getButton(/^Unpair/).waitFor();
      await capture('list');
      await phone.press('Pair a device');
      await capture('code');
    },
  },
];
