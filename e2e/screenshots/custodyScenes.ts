import { signIn } from '../support/steps';
import type { Scene } from './scene';

export const custodyScenes: Scene[] = [
  {
    name: 'auth',
    user: 'nobody',
    async run({ phone, capture }) {
      await capture('welcome');
      await signIn(phone, 'nobody@example.com');
      await phone.getByRole('alert').waitFor();
      await capture('welcome-error');
      await phone.press('Create an account');
      await phone.press('Create account');
      await capture('sign-up-errors');
    },
  },
  {
    name: 'setup',
    user: 'newAccount',
    async run({ phone, capture }) {
      await capture('choice');
      await phone.press(/^Join with/);
      await capture('join');
      await phone.press('Back');
      await phone.press(/^Create a family/);
      await phone.fill('Family name', 'Oak Family');
      await phone.fill('Your name', 'Alex');
      await capture('family');
      await phone.press('Create family');
      await phone.fill('Name', 'Mia');
      await phone.fill('Birth year', '2017');
      await phone.fill('Child’s PIN', '1234');
      await capture('child');
      await phone.press('Add child');
      await capture('children');
      await phone.press('Continue');
      await capture('pattern');
      await phone.press('Save pattern');
      await capture('invite');
      await phone.press('Finish');
      await capture('home');
    },
  },
  {
    name: 'empty',
    user: 'empty',
    async run({ phone, capture }) {
      await capture('home');
      await phone.openTab('Calendar');
      await capture('calendar');
      await phone.openTab('Family');
      await capture('family');
    },
  },
  {
    name: 'calendar',
    async run({ phone, capture }) {
      await capture('home');
      await phone.openTab('Calendar');
      await capture('month');
      await phone.getDay('Friday 22 January').click();
      await capture('day');
      await phone.press(/^Sam.* asks for/);
      await capture('proposal');
      await phone.openTab('Calendar');
      await phone.choose('Week');
      await capture('week');
      await phone.press('History');
      await capture('history');
      await phone.press('Back');
      await phone.press(/^Overnight report/);
      await capture('report');
      await phone.press('Back');
      await phone.press(/^Holidays/);
      await capture('holidays');
      await phone.setOffline(true);
      await phone.openTab('Home');
      await capture('home-offline');
    },
  },
  {
    name: 'proposal',
    async run({ phone, capture }) {
      await phone.openTab('Calendar');
      await phone.press('Set pattern');
      await phone.choose('2-2-3');
      await capture('pattern');
      await phone.getButton(/^Send to/).scrollIntoViewIfNeeded();
      await capture('pattern-effects');
      await phone.choose('Custom');
      await capture('pattern-custom');
      await phone.press('More patterns');
      await phone.choose('Monthly weekends');
      await phone.getButton(/^Midweek/).scrollIntoViewIfNeeded();
      await capture('pattern-monthly');
      await phone.press('Close');
      await capture('discard');
      await phone.press('Discard');
      await phone.press('Override');
      await phone.getDay('Friday 15 January').click();
      await phone.getDay('Saturday 16 January').click();
      await capture('override');
      await phone.press('More options');
      await phone.getButton(/^Send to/).scrollIntoViewIfNeeded();
      await capture('override-options');
      await phone.press('Close');
      await phone.press('Discard');
      await phone.press('Add to the calendar');
      await capture('add-menu');
      await phone.press(/^Exchange/);
      await capture('exchange');
      await phone.press('Close');
      await phone.press('Add to the calendar');
      await phone.press(/^Holidays/);
      await capture('holiday-templates');
      await phone.press(/^Thanksgiving/);
      await capture('holiday');
    },
  },
  {
    name: 'family',
    async run({ phone, capture }) {
      await phone.openTab('Family');
      await capture('hub');
      await phone.press(/^Mia.*, Born/);
      await capture('edit-child');
      await phone.press('Delete child');
      await capture('delete-child');
    },
  },
];
