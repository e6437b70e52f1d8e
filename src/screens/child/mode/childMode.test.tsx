import { act, screen } from '@testing-library/react-native';
import { buildChildRecords, childPins } from '../../../../test/childFactories';
import {
  PARENT_PIN,
  renderChildChooser,
  renderChildMode,
  restartApp,
  typePin,
} from '../../../../test/childSteps';
import { createTestServices } from '../../../../test/createTestServices';
import { advanceTime, alexIdentity, fill, press, renderApp } from '../../../../test/renderApp';

const LOCKOUT_TEXT = 'Too many tries. Try again in 1 minute.';
const isInChildMode = () => screen.queryByRole('button', { name: 'Exit child mode' }) !== null;

async function lockOutMia() {
  const app = await renderChildChooser();
  await press('Mia');
  await typePin('0000'.repeat(5));
  return app;
}

describe('the parent PIN', () => {
  beforeEach(async () => {
    await renderApp({ records: buildChildRecords() });
    await press('Child mode');
  });

  it("cannot be a child's PIN", async () => {
    await typePin(childPins.leo);
    expect(screen.getByText('That’s a child’s PIN. Choose another.')).toBeOnTheScreen();
  });

  it('starts again when its repeat differs', async () => {
    await typePin(`${PARENT_PIN}0000`);
    expect(screen.getByText('Choose a parent PIN')).toBeOnTheScreen();
  });
});

describe('the stored parent PIN', () => {
  it('is not trusted when the keychain outlived a reinstall', async () => {
    const app = await renderChildChooser();
    await restartApp({ ...app, services: { ...app.services, storage: createTestServices().storage } }).then(
      ({ session }) => act(() => session.signIn({ token: 'token', identity: alexIdentity })),
    );
    await advanceTime();
    await press('Child mode');
    expect(screen.getByText('Choose a parent PIN')).toBeOnTheScreen();
  });

  it('is removed at sign-out', async () => {
    const { session, services } = await renderChildChooser();
    expect(await services.secureStorage.get('parentPin.account')).not.toBeNull();
    await act(() => session.signOut());
    expect(await services.secureStorage.get('parentPin.account')).toBeNull();
  });
});

describe('entering', () => {
  it('replaces the tabs with the dashboard', async () => {
    await renderChildMode();
    expect(screen.getByText('Hi Mia!')).toBeOnTheScreen();
    expect(screen.queryByText(/Messages|Expenses/, { includeHiddenElements: true })).toBeNull();
  });

  it("rejects a sibling's PIN", async () => {
    await renderChildChooser();
    await press('Mia');
    await typePin(childPins.leo);
    expect(screen.getByText('That’s not it. 4 tries left.')).toBeOnTheScreen();
  });

  it('refuses the right PIN during a lockout', async () => {
    const { session } = await lockOutMia();
    const { childMode } = session.store.getState().family.modules;
    expect(await childMode.enter(buildChildRecords().children[0], childPins.mia)).toBe(false);
  });

  it('accepts the right PIN 1 minute after a lockout', async () => {
    await lockOutMia();
    await advanceTime(60_000);
    await typePin(childPins.mia);
    expect(isInChildMode()).toBe(true);
  });

  it('keeps the lockout across a restart', async () => {
    await restartApp(await lockOutMia());
    await press('Child mode');
    await press('Mia');
    expect(screen.getByText(LOCKOUT_TEXT)).toBeOnTheScreen();
  });
});

describe('in child mode', () => {
  it('stays across a restart', async () => {
    await restartApp(await renderChildMode());
    expect(isInChildMode()).toBe(true);
  });

  it('stays after a notification tap', async () => {
    const { services } = await renderChildMode();
    act(() => services.notifications.tap({ screen: 'Messages' }));
    await advanceTime();
    expect(isInChildMode()).toBe(true);
  });

  it('returns the parent to Home after a notification tap', async () => {
    const { services } = await renderChildMode();
    act(() => services.notifications.tap({ screen: 'Messages' }));
    await press('Exit child mode');
    await typePin(PARENT_PIN);
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('lets a sibling take over with their own PIN', async () => {
    await renderChildMode();
    await press('Switch child');
    await typePin(childPins.leo);
    expect(screen.getByText('Hi Leo')).toBeOnTheScreen();
  });

  it('stays locked when the child is deleted', async () => {
    const { session } = await renderChildMode();
    const { store } = session.store.getState().family.scope.engine;
    act(() => store.update({ confirmed: { ...store.getState().confirmed, children: {} } }));
    expect(screen.getByText('Please give the phone to a grown-up.')).toBeOnTheScreen();
    expect(isInChildMode()).toBe(true);
  });

  it('goes to Welcome when the session ends, and back to child mode after a sign-in', async () => {
    const { session } = await renderChildMode({
      responders: { 'GET /activity': () => ({ status: 401, data: { code: 'unauthenticated' } }) },
    });
    await act(() =>
      session.store
        .getState()
        .api.call('listActivity')
        .catch(() => undefined),
    );
    await advanceTime();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    await act(() => session.signIn({ token: 'token', identity: alexIdentity }));
    expect(isInChildMode()).toBe(true);
  });

  it("hides the text of a parent's refused edit", async () => {
    const { session } = await renderChildMode({
      responders: { 'PATCH /children/leo': () => ({ status: 409, data: { code: 'stale_write' } }) },
    });
    const { engine } = session.store.getState().family.scope;
    const edit = { params: { id: 'leo' }, effects: [], description: 'Private', typedText: 'Private' };
    await act(() => engine.enqueue({ ...edit, operationId: 'updateChild' }));
    await advanceTime();
    expect(engine.store.getState().refusals).toHaveLength(1);
    expect(screen.queryByText(/Private/)).toBeNull();
  });
});

describe('exiting', () => {
  it.each([
    ["the parent's", PARENT_PIN, false],
    ["the child's", childPins.mia, true],
  ])('with %s PIN %s leaves child mode on: %s', async (_name, pin, expected) => {
    await renderChildMode();
    await press('Exit child mode');
    await typePin(pin);
    expect(isInChildMode()).toBe(expected);
  });

  it('locks after 5 wrong PINs', async () => {
    await renderChildMode();
    await press('Exit child mode');
    await typePin('0000'.repeat(5));
    expect(screen.getByText(LOCKOUT_TEXT)).toBeOnTheScreen();
  });

  it.each([
    ['right', { status: 204 }, false],
    ['wrong', { status: 422, data: { code: 'wrong_password', field: 'password' } }, true],
  ])('with the %s password (%j) leaves child mode on: %s', async (_name, response, expected) => {
    await renderChildMode({ responders: { 'POST /auth/password/verify': () => response } });
    await press('Exit child mode');
    await press('Use password instead');
    await fill('Parent’s password', 'porch-light-on');
    await press('Leave child mode');
    expect(isInChildMode()).toBe(expected);
  });
});
