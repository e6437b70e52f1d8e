import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { alexIdentity, fill, press, renderApp } from '../../../test/renderApp';

async function signIn(responder) {
  const app = await renderApp({ identity: null, responders: { 'POST /auth/login': responder } });
  await fill('E-mail', 'alex@example.com');
  await fill('Password', 'porch-light-on');
  await press('Sign in');
  return app;
}

it('shows the reason for a 401', async () => {
  await signIn(() => ({ status: 401, data: { code: 'wrong_credentials' } }));
  expect(screen.getByText(/That e-mail and password don’t match/)).toBeOnTheScreen();
});

it('shows "Can\'t connect, try again" without a server', async () => {
  await signIn(undefined);
  expect(screen.getByText("Can't connect, try again")).toBeOnTheScreen();
});

it('keeps the token in secure storage only', async () => {
  const { services } = await signIn(() => ({ data: { token: 'secret-token', identity: alexIdentity } }));
  expect(await services.secureStorage.get('sessionToken')).toBe('secret-token');
  expect(JSON.stringify([...services.storage.entries])).not.toContain('secret-token');
});

it('leads to family set-up for an account with no family', async () => {
  await signIn(() => ({
    data: { token: 'token', identity: { ...alexIdentity, familyId: null, parentId: null } },
  }));
  expect(screen.getByText('Set up your family')).toBeOnTheScreen();
});

it('asks for an e-mail address before requesting a link', async () => {
  await renderApp({ identity: null });
  await press('E-mail me a sign-in link');
  expect(screen.getByText('Enter an e-mail address like you@example.com.')).toBeOnTheScreen();
});

it('keeps what was typed when sign-up is refused', async () => {
  await renderApp({
    identity: null,
    responders: {
      'POST /auth/signup': () => ({ status: 409, data: { code: 'email_taken', field: 'email' } }),
    },
  });
  await press('Create an account');
  await fill('E-mail', 'alex@example.com');
  await fill('Password', 'porch-light-on');
  await press('Create account');
  expect(screen.getByLabelText('E-mail')).toHaveProp(
    'accessibilityHint',
    'This e-mail already has an account. Sign in instead.',
  );
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('alex@example.com');
});

it('opens the privacy policy before sign-up', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ identity: null });
  await press('Create an account');
  await press('Privacy policy');
  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/\/privacy$/));
});
