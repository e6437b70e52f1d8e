import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../server/dev/factories';
import type { Phone } from './Phone';

export async function signUp(phone: Phone) {
  await phone.press('Create an account');
  await phone.getByRole('textbox', 'E-mail').fill(`${randomUUID()}@example.com`);
  await phone.fill('Password', TEST_PASSWORD);
  await phone.press('Create account');
}

export async function signIn(phone: Phone, email: string, password = TEST_PASSWORD) {
  await phone.fill('E-mail', email);
  await phone.fill('Password', password);
  await phone.press('Sign in');
}

/** Proposes the nights from `firstDate` to `lastDate` of the current month for the phone's own parent. */
export async function proposeOverride(phone: Phone, firstDate: string, lastDate: string) {
  await phone.openTab('Calendar');
  await phone.press('Override');
  await phone.getDay(firstDate).click();
  await phone.getDay(lastDate).click();
  await phone.press(/^Send to/);
}

/** The colour painted behind a calendar cell. */
export async function getDayTint(phone: Phone, date: string) {
  return phone.getDay(date).evaluate((cell) => {
    const { left, right } = cell.getBoundingClientRect();
    const centre = (left + right) / 2;
    const bands = [...cell.parentElement.firstElementChild.children];
    const band = bands.find(
      (element) =>
        element.getBoundingClientRect().left <= centre && centre <= element.getBoundingClientRect().right,
    );
    return getComputedStyle(band.firstElementChild).backgroundColor;
  });
}

export const BLUE_TINT = 'rgb(196, 218, 255)';
export const ORANGE_TINT = 'rgb(253, 204, 189)';
