import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { buildReminder } from '../../../test/eventFactories';
import { buildOverride, proposedBySam } from '../../../test/factories';
import { fill, press, renderApp } from '../../../test/renderApp';
import { createTestNotificationService } from '../../../test/services/createTestNotificationService';

const createServices = (permission) => ({
  ...createTestServices(),
  notifications: createTestNotificationService(permission),
});

async function openReminders(reminders = [], services = createTestServices()) {
  const app = await renderApp({ records: { reminders }, services });
  await press('Family', 'tab');
  await press(/^Reminders/);
  return app;
}

describe('reminders', () => {
  it.each([
    ['2027-01-09T08:00:00.000Z', 'Overdue'],
    ['2027-01-09T23:30:00.000Z', 'Today'],
    ['2027-01-10T00:00:00.000Z', 'Later'],
  ])('lists one due at %s under %s', async (dueAt, name) => {
    await openReminders([buildReminder({ dueAt })]);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('adds a personal reminder by default', async () => {
    const { findRequest } = await openReminders();
    await press('Add a reminder');
    await fill('Reminder', 'Call the school');
    await press('Add reminder');
    expect(findRequest('POST /reminders').body).toMatchObject({
      text: 'Call the school',
      shared: false,
      dueAt: '2027-01-09T10:00:00.000Z',
    });
  });

  it('shows a tick as waiting while offline', async () => {
    await openReminders([buildReminder()]);
    await press('Done: Sign the form', 'checkbox');
    expect(screen.getByRole('checkbox', { name: 'Done: Sign the form' })).toBeChecked();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });

  it('keeps a reminder on Home after it is ticked there', async () => {
    await renderApp({ records: { reminders: [buildReminder()] } });
    await press('Done: Sign the form', 'checkbox');
    expect(screen.getByRole('checkbox', { name: 'Done: Sign the form' })).toBeChecked();
  });

  it("cannot make the other parent's reminder personal", async () => {
    await openReminders([buildReminder({ ownerId: 'B', shared: true })]);
    await press(/^Sign the form/);
    expect(screen.getByRole('switch', { name: 'Shared' })).toBeDisabled();
  });

  it('loads a finished reminder that is older than the cache into its day', async () => {
    const reminder = buildReminder({ done: true, dueAt: '2026-10-15T09:00:00.000Z' });
    await renderApp({
      responders: { 'GET /reminders': () => ({ data: { records: [reminder], nextCursor: null } }) },
    });
    await press('Calendar', 'tab');
    for (let monthCount = 0; monthCount < 3; monthCount++) await press('Previous month');
    await press(/^Thursday,? 15 October/);
    expect(await screen.findByText('Sign the form')).toBeOnTheScreen();
  });

  it('deletes after a confirmation', async () => {
    await openReminders([buildReminder()]);
    await press(/^Sign the form/);
    await press('Delete reminder');
    await press('Delete');
    expect(screen.getByText('No reminders yet — add the first one')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  it('links to system settings when the permission is denied', async () => {
    const { services } = await openReminders([], createServices('denied'));
    await press('Open phone settings');
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it('schedules once the offer on Home is accepted', async () => {
    const { services } = await renderApp({
      records: { reminders: [buildReminder()] },
      services: createServices('undetermined'),
    });
    await press('Turn on');
    expect(services.notifications.scheduled.size).toBe(1);
  });

  it('reports a proposal shown on Home as seen', async () => {
    const override = buildOverride('2027-01-22', '2027-01-23', 'B', proposedBySam);
    const { findRequest } = await renderApp({ records: { overrides: [override] } });
    expect(findRequest('PUT /notifications/proposals-seen').body).toEqual({ until: override.createdAt });
  });
});
