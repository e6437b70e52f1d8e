import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../test/createTestServices';
import { advanceTime, renderApp } from '../../test/renderApp';
import { updateChild } from './childMutations';

/** Queues an edit, and has the server answer its retry with the given error. */
async function failQueuedEdit(status, code) {
  const app = await renderApp();
  const { engine } = app.session.store.getState().family.scope;
  void updateChild(engine, { id: 'mia', name: 'Mia' }, { name: 'Amelia' });
  await advanceTime();
  app.responders['PATCH /children/mia'] = () => ({ status, data: { code } });
  await advanceTime(2000);
  return [...app.services.storage.entries.keys()];
}

it('keeps the queue after a 401', async () => {
  expect(await failQueuedEdit(401, 'unauthenticated')).toContain('family:account:family:queue:0000000000');
});

it('returns to sign-in after a 401', async () => {
  await failQueuedEdit(401, 'unauthenticated');
  expect(screen.getByText(/^Please sign in again/)).toBeOnTheScreen();
});

it('wipes the cache and the queue after 403 access_revoked', async () => {
  expect(await failQueuedEdit(403, 'access_revoked')).toEqual(['identity']);
});

it('explains a wipe', async () => {
  await failQueuedEdit(403, 'access_revoked');
  expect(screen.getByText(/no longer has access to the family/)).toBeOnTheScreen();
});

it('clears a token that the keychain kept across a reinstall', async () => {
  const services = createTestServices();
  await services.secureStorage.set('sessionToken', 'leftover');
  await renderApp({ identity: null, services });
  expect(await services.secureStorage.get('sessionToken')).toBeNull();
});
