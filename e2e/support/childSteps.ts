import { TEST_CHILD_PIN, type TestParent } from '../../server/dev/factories';
import type { Phone } from './Phone';

export const PARENT_PIN = '9876';

export async function typePin(phone: Phone, pin: string) {
  await phone.getByRole('img', '0 of 4 digits entered').waitFor();
  for (const digit of pin) await phone.press(digit);
}

/** From Home to the list of children, on a phone that has no parent PIN yet. */
export async function setParentPin(phone: Phone) {
  await phone.press('Child mode');
  await typePin(phone, PARENT_PIN);
  await phone.getText('Enter it once more').waitFor();
  await typePin(phone, PARENT_PIN);
  await phone.getText('Who’s using the phone?').waitFor();
}

/** From Home to the child's dashboard, on a phone that has no parent PIN yet. */
export async function enterChildMode(phone: Phone, childName = 'Mia') {
  await setParentPin(phone);
  await phone
    .getByRole('button', new RegExp(`^${childName}[^,’]*$`))
    .last()
    .click();
  await typePin(phone, TEST_CHILD_PIN);
  await phone.getButton('Exit child mode').waitFor();
}

export async function exitChildMode(phone: Phone) {
  await phone.press('Exit child mode');
  await typePin(phone, PARENT_PIN);
  await phone.getByRole('tab', /^Home/).waitFor();
}

/** From Welcome to the child's dashboard, with a new code from `parent`. Returns `phone`. */
export async function pairChildPhone(phone: Phone, parent: TestParent, childId: string) {
  const { code } = await parent.api.call('POST', '/pairing-codes', { childId });
  await phone.press('I’m a child');
  await phone.fill('Your code', code);
  await phone.press('Open my view');
  await phone.getByRole('heading', /^Hi /).waitFor();
  return phone;
}

export async function checkIn(phone: Phone, faceName: string, note = '') {
  await phone.press(faceName);
  await phone.fill('Add some words, if you like', note);
  await phone.press('Yes, that’s how I feel');
}
