import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/createTestServices';
import { buildEvent } from '../../../../test/eventFactories';
import { buildOverride, buildPattern } from '../../../../test/factories';
import { alexIdentity, press, renderApp } from '../../../../test/renderApp';
import { buildSyncPage } from '../../../../test/stubServer';
import { runBackgroundSync } from '../../../store/notifications/runBackgroundSync';

const records = { patterns: [buildPattern('2027-01-04')], events: [buildEvent()] };

async function openPhoneCalendar() {
  const app = await renderApp({ records });
  await press('Settings');
  await press(/^Phone calendar/);
  return { ...app, calendar: app.services.calendar };
}

async function turnOnCalendar() {
  const app = await openPhoneCalendar();
  await press('Show in my calendar', 'switch');
  return app;
}

/** The entries that start before 12 January, as "title, first day to last day". */
function listFirstEntries({ calendars }) {
  return [...calendars.values()]
    .flatMap((entries) => [...entries])
    .filter(({ start }) => start < '2027-01-12')
    .map(({ title, start, end }) => `${title}, ${start.slice(8, 10)} to ${end.slice(8, 10)}`)
    .sort();
}

it('asks for no permission and creates no calendar until it is turned on', async () => {
  const { calendar } = await openPhoneCalendar();
  expect([calendar.requestPermission.mock.calls.length, calendar.calendars.size]).toEqual([0, 0]);
});

it('writes custody blocks and events', async () => {
  const { calendar } = await turnOnCalendar();
  expect(listFirstEntries(calendar)).toEqual([
    'Dentist, 09 to 09',
    'Mia and Leo with Alex, 04 to 11',
    'Mia and Leo with Sam, 11 to 18',
  ]);
});

it('replaces the old blocks when a background sync brings an accepted override', async () => {
  const { calendar, responders, session } = await turnOnCalendar();
  const overrides = [buildOverride('2027-01-10', '2027-01-10', 'B')];
  responders['GET /sync'] = () => ({
    data: buildSyncPage({ revision: 2, isSnapshot: false, records: { overrides } }),
  });
  await act(() => runBackgroundSync(session));
  expect(listFirstEntries(calendar)).toEqual([
    'Dentist, 09 to 09',
    'Mia and Leo with Alex, 04 to 10',
    'Mia and Leo with Sam, 10 to 18',
  ]);
});

it('rewrites nothing after a sync without changes', async () => {
  const { calendar, session } = await turnOnCalendar();
  calendar.addEntry.mockClear();
  await act(() => runBackgroundSync(session));
  expect(calendar.addEntry).not.toHaveBeenCalled();
});

it('restores a calendar that was deleted on the phone', async () => {
  const { calendar, session } = await turnOnCalendar();
  calendar.calendars.clear();
  await act(() => runBackgroundSync(session));
  expect(listFirstEntries(calendar)).toHaveLength(3);
});

it('removes the calendar when it is turned off', async () => {
  const { calendar } = await turnOnCalendar();
  await press('Show in my calendar', 'switch');
  expect(calendar.calendars.size).toBe(0);
});

it('removes the calendar at sign-out', async () => {
  const { calendar, session } = await turnOnCalendar();
  await act(() => session.signOut());
  expect(calendar.calendars.size).toBe(0);
});

it("removes a calendar that another account's session left behind", async () => {
  const services = createTestServices();
  await services.storage.multiSet([
    ['deviceCalendarId', await services.calendar.createCalendar('Twinporch')],
  ]);
  await renderApp({ services, identity: { ...alexIdentity, accountId: 'other' } });
  expect(services.calendar.calendars.size).toBe(0);
});

it('links to the system settings when access is denied', async () => {
  const { calendar, services } = await openPhoneCalendar();
  calendar.requestPermission.mockResolvedValue(false);
  await press('Show in my calendar', 'switch');
  await press('Open phone settings');
  expect(services.openSystemSettings).toHaveBeenCalled();
});

it('completes a failed update on retry', async () => {
  const { calendar } = await openPhoneCalendar();
  calendar.addEntry.mockRejectedValueOnce(new Error('Event could not be created'));
  await press('Show in my calendar', 'switch');
  await press('Try again');
  expect(screen.getByText(/^Up to date/)).toBeOnTheScreen();
});

it('shares an .ics file of the chosen dates', async () => {
  const { services } = await openPhoneCalendar();
  await press('1 month', 'radio');
  await press('Share .ics file');
  expect(services.files.shareContent).toHaveBeenCalledWith(
    expect.stringContaining('SUMMARY:Mia and Leo with Sam'),
    { name: 'twinporch-2027-01-09-to-2027-02-08.ics', mimeType: 'text/calendar' },
  );
});
