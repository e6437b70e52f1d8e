import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { saveCredentials } from '../src/store/credentialStorage';
import { SessionController } from '../src/store/SessionController';
import { createTestServices } from './createTestServices';
import { buildFamilyRecords } from './factories';
import { buildSyncPage, stubServer } from './stubServer';

export const alexIdentity = {
  accountId: 'account',
  email: 'alex@example.com',
  isEmailConfirmed: true,
  needsPassword: false,
  canResetPassword: false,
  familyId: 'family',
  parentId: 'A',
  childId: null,
};

const openSessions: SessionController[] = [];

beforeEach(() => jest.useFakeTimers());
afterEach(() =>
  act(() => openSessions.splice(0).forEach((session) => session.store.getState().family?.stop())),
);

/** Runs the pending promises and the timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app, signed in as Alex unless `identity` says otherwise. `records` replaces parts of the default family. */
export async function renderApp({
  identity = alexIdentity,
  records = {},
  responders = {},
  services = createTestServices(),
} = {}) {
  const page = buildSyncPage({ records: { ...buildFamilyRecords(), ...records } });
  jest.setSystemTime(new Date(page.serverTime));
  const pullChanges = ({ query }) => ({
    data: {
      ...page,
      ...(query.since && { isSnapshot: false, records: {} }),
      serverTime: new Date().toISOString(),
    },
  });
  const allResponders = { 'GET /sync': pullChanges, ...responders };
  const requests = stubServer(allResponders);
  if (identity) await saveCredentials(services, { token: 'token', identity });
  const session = new SessionController(services);
  openSessions.push(session);
  render(<App session={session} />);
  await advanceTime();
  return {
    requests,
    responders: allResponders,
    services,
    session,
    findRequest: (route: string) => requests.find((request) => request.route === route),
  };
}

/** Presses the last control with this role and name, which is the one in the topmost sheet. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
