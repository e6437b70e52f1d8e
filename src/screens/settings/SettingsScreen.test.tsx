import { screen } from '@testing-library/react-native';
import { buildFamilyRecords, NOW } from '../../../test/factories';
import { alexIdentity, fill, press, renderApp } from '../../../test/renderApp';

const {
  families: [family],
  parents: [alex, sam],
} = buildFamilyRecords();

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await press('Settings');
  return app;
}

it("disables the other parent's colour", async () => {
  await openSettings();
  await press(/^Your profile/);
  expect(screen.getByRole('radio', { name: 'Orange, your co-parent’s colour' })).toBeDisabled();
});

it('sends only the changed profile field', async () => {
  const { findRequest } = await openSettings();
  await press(/^Your profile/);
  await press('Teal', 'radio');
  await press('Save');
  expect(findRequest('PATCH /parents/A').body).toEqual({ color: '#0B7A75', updatedAt: expect.any(String) });
});

it('mutes a topic', async () => {
  const { findRequest } = await openSettings();
  await press(/^Notifications/);
  await press('Messages', 'switch');
  expect(findRequest('PATCH /parents/A').body.mutedTopics).toEqual(['messages']);
});

it('warns about unsent changes before signing out', async () => {
  await openSettings();
  await press(/^Your profile/);
  await fill('Your name', 'Alexandra');
  await press('Save');
  await press('Sign out');
  expect(screen.getByText(/^1 change hasn’t been sent yet and will be lost/)).toBeOnTheScreen();
});

it('shows a wrong current password under its field', async () => {
  await openSettings({
    responders: {
      'PUT /auth/password': () => ({
        status: 422,
        data: { code: 'wrong_password', field: 'currentPassword' },
      }),
    },
  });
  await press('Change password');
  await fill('Current password', 'not-the-password');
  await fill('New password', 'a-new-password');
  await press('Save password');
  expect(screen.getByLabelText('Current password')).toHaveProp(
    'accessibilityHint',
    'That password isn’t right.',
  );
});

it('stays signed in when "Sign out everywhere" cannot reach the server', async () => {
  await openSettings({
    responders: {
      'GET /auth/sessions': () => ({
        data: { records: [{ id: 'session', deviceName: 'Pixel', lastSeenAt: NOW, isCurrent: true }] },
      }),
    },
  });
  await press('Signed-in devices');
  await press('Sign out everywhere');
  await press('Sign out everywhere');
  expect(screen.getByText("Can't connect, try again")).toBeOnTheScreen();
});

it('says that the last parent to leave erases the family', async () => {
  await openSettings({ records: { parents: [alex, { ...sam, status: 'placeholder' }] } });
  await press(/^Leave family/);
  expect(screen.getByText(/the family is erased/)).toBeOnTheScreen();
});

it('requests deletion for an account with no family', async () => {
  await renderApp({
    identity: { ...alexIdentity, familyId: null, parentId: null },
    responders: { 'POST /deletion-requests': () => ({ data: {} }) },
  });
  await press('Delete my data');
  await fill('Your password', 'porch-light-on');
  await press('Delete my data');
  await press('Delete for good');
  expect(screen.getByText(/^Your account is closed/)).toBeOnTheScreen();
});

it('offers a proposed time zone on Home', async () => {
  const { findRequest } = await renderApp({
    records: { families: [{ ...family, proposedTimezone: 'Europe/Paris', timezoneProposedBy: 'B' }] },
  });
  await press('Accept the time zone');
  expect(findRequest('POST /family/timezone/accept').body.timezone).toBe('Europe/Paris');
});
