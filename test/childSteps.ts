import { screen } from '@testing-library/react-native';
import { buildChildRecords, childPins, miaIdentity } from './childFactories';
import { press, renderApp } from './renderApp';

export const PARENT_PIN = '9876';

export async function typePin(pin: string) {
  for (const digit of pin) await press(digit);
}

/** Alex's phone at the list of children, with a parent PIN set. */
export async function renderChildChooser({ records = {}, ...options } = {}) {
  const app = await renderApp({ ...options, records: { ...buildChildRecords(), ...records } });
  await press('Child mode');
  await typePin(PARENT_PIN + PARENT_PIN);
  return app;
}

/** Alex's phone in child mode as Mia. */
export async function renderChildMode(options = {}) {
  const app = await renderChildChooser(options);
  await press('Mia');
  await typePin(childPins.mia);
  return app;
}

/** A child's own device. The stub server filters nothing, so this also shows what a shared device's cache must not reveal. */
export function renderChildDevice({ records = {}, childId = 'mia', ...options } = {}) {
  const identity = { ...miaIdentity, childId };
  return renderApp({ ...options, identity, records: { ...buildChildRecords(), ...records } });
}

/** Closes the app and opens it again on the same storage. */
export function restartApp({ session, services }) {
  session.store.getState().family?.stop();
  screen.unmount();
  return renderApp({ services, identity: null, records: buildChildRecords() });
}
