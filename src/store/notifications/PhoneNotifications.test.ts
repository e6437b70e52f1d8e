import { createTestServices } from '../../../test/createTestServices';
import { buildEvent, buildMessage, buildReminder } from '../../../test/eventFactories';
import { buildFamilyRecords, buildOverride, buildPattern, NOW, proposedBySam } from '../../../test/factories';
import { createTestNotificationService } from '../../../test/services/createTestNotificationService';
import { buildSyncPage, stubServer } from '../../../test/stubServer';
import { saveCredentials } from '../credentialStorage';
import { SessionController } from '../SessionController';
import { runBackgroundSync } from './runBackgroundSync';

// Opening a family loads child mode, whose PIN hashing is a native module.
jest.mock('../../services/pinHash', () => ({ isPinCorrect: async () => true }));

const parentIdentity = { accountId: 'account', familyId: 'family', parentId: 'A', childId: null };

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.clearAllTimers());

async function syncClosedApp(
  records,
  { notifications = createTestNotificationService(), identity = parentIdentity } = {},
) {
  const services = { ...createTestServices(), notifications };
  let page = buildSyncPage({ records: { ...buildFamilyRecords(), ...records } });
  const responders = {
    'GET /sync': () => ({ data: { ...page, serverTime: new Date().toISOString() } }),
    'PUT /notifications/device-token': () => ({ status: 204 }),
    'POST /auth/password/verify': () => ({ status: 204 }),
  };
  const requests = stubServer(responders);
  await saveCredentials(services, { token: 'token', identity });
  const session = new SessionController(services);
  await runBackgroundSync(session);

  async function syncAgain(changes = {}) {
    page = buildSyncPage({ isSnapshot: false, revision: page.revision + 1, records: {}, ...changes });
    await runBackgroundSync(session);
  }
  return {
    notifications,
    session,
    services,
    requests,
    responders,
    syncAgain,
    listScheduled: () => [...notifications.scheduled.values()],
  };
}

describe('scheduled notifications', () => {
  const event = buildEvent({ reminderOffsets: [60] });

  it('schedules an event at its offset', async () => {
    const { listScheduled } = await syncClosedApp({ events: [event] });
    expect(listScheduled()).toMatchObject([
      { title: 'Dentist', dueAt: '2027-01-09T14:00:00.000Z', target: { eventId: event.id } },
    ]);
  });

  it('counts back from 09:00 for an all-day event', async () => {
    const { listScheduled } = await syncClosedApp({
      events: [{ ...event, allDay: true, start: '2027-07-01T00:00:00.000Z' }],
    });
    expect(listScheduled()).toMatchObject([{ dueAt: '2027-07-01T07:00:00.000Z' }]);
  });

  it('schedules the evening before a handover', async () => {
    const { listScheduled } = await syncClosedApp({ patterns: [buildPattern('2027-01-04')] });
    expect(listScheduled()[0]).toMatchObject({
      dueAt: '2027-01-10T19:00:00.000Z',
      body: expect.stringContaining('Mia and Leo to Sam'),
    });
  });

  it('keeps the soonest 60', async () => {
    const reminders = Array.from({ length: 70 }, (_, index) =>
      buildReminder({
        text: String(index),
        dueAt: new Date(Date.parse(NOW) + (index + 1) * 60_000).toISOString(),
      }),
    );
    const { listScheduled } = await syncClosedApp({ reminders });
    expect(listScheduled().map(({ body }) => body)).toEqual(reminders.slice(0, 60).map(({ text }) => text));
  });

  it('cancels the notification of a deleted event', async () => {
    const { listScheduled, syncAgain } = await syncClosedApp({ events: [event] });
    await syncAgain({ tombstones: [{ type: 'events', id: event.id }] });
    expect(listScheduled()).toEqual([]);
  });

  it('schedules nothing again when nothing changed', async () => {
    const { notifications, syncAgain } = await syncClosedApp({ events: [event] });
    await syncAgain();
    expect(notifications.schedule).toHaveBeenCalledTimes(1);
  });

  it('leaves an alarm that the system is late to deliver', async () => {
    const { listScheduled, syncAgain } = await syncClosedApp({ events: [event] });
    jest.setSystemTime(new Date('2027-01-09T14:03:00Z'));
    await syncAgain();
    expect(listScheduled()).toHaveLength(1);
  });

  it.each([{ pushEnabled: false }, { mutedTopics: ['events'] }])(
    'schedules nothing with %j',
    async (settings) => {
      const [alex, sam] = buildFamilyRecords().parents;
      expect(
        (await syncClosedApp({ events: [event], parents: [{ ...alex, ...settings }, sam] })).listScheduled(),
      ).toEqual([]);
    },
  );

  it('schedules nothing without the permission', async () => {
    expect(
      (
        await syncClosedApp({ events: [event] }, { notifications: createTestNotificationService('denied') })
      ).listScheduled(),
    ).toEqual([]);
  });

  it("schedules nothing on a child's device", async () => {
    const identity = { ...parentIdentity, accountId: null, parentId: null, childId: 'mia' };
    expect((await syncClosedApp({ events: [event] }, { identity })).listScheduled()).toEqual([]);
  });

  it('cancels everything on sign-out', async () => {
    const { session, listScheduled } = await syncClosedApp({ events: [event] });
    await session.signOut();
    expect(listScheduled()).toEqual([]);
  });
});

describe('the permission', () => {
  // Android's first refusal leaves the permission undetermined.
  async function refusePrompt() {
    const notifications = { ...createTestNotificationService('undetermined'), requestPermission: jest.fn() };
    const { session } = await syncClosedApp({}, { notifications });
    const module = session.store.getState().family.modules.notifications;
    await module.requestPermission();
    return { module, notifications };
  }

  it('counts a refusal that could be asked again as denied', async () => {
    expect((await refusePrompt()).module.store.getState().permission).toBe('denied');
  });

  it('shows the prompt once', async () => {
    const { module, notifications } = await refusePrompt();
    await module.requestPermission();
    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('schedules on returning offline from granting it in system settings', async () => {
    const notifications = createTestNotificationService('denied');
    const { session, responders, listScheduled } = await syncClosedApp(
      { reminders: [buildReminder()] },
      { notifications },
    );
    await jest.advanceTimersByTimeAsync(1000);
    responders['GET /sync'] = undefined;
    await notifications.requestPermission();
    session.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(listScheduled()).toHaveLength(1);
  });
});

it.each([
  [0, 0],
  [1000, 1],
])('has, %i ms after a start from the cache, scheduled %i', async (elapsedMs, expectedCount) => {
  const { session, services, notifications, listScheduled } = await syncClosedApp({
    reminders: [buildReminder()],
  });
  await jest.advanceTimersByTimeAsync(1000);
  session.store.getState().family.stop();
  await notifications.clear();
  await new SessionController(services).restore();
  await jest.advanceTimersByTimeAsync(elapsedMs);
  expect(listScheduled()).toHaveLength(expectedCount);
});

it('cancels every notification when the server ends the session', async () => {
  const { responders, syncAgain, listScheduled } = await syncClosedApp({
    events: [buildEvent({ reminderOffsets: [60] })],
  });
  responders['GET /sync'] = () => ({ status: 401, data: { code: 'unauthenticated' } });
  await syncAgain();
  await jest.advanceTimersByTimeAsync(0);
  expect(listScheduled()).toEqual([]);
});

describe('in child mode', () => {
  const HIDDEN_TEXT = 'There is a reminder for a grown-up.';
  const reminder = buildReminder({ text: 'Call the solicitor', dueAt: '2027-02-01T09:00:00.000Z' });

  async function enterChildMode() {
    const app = await syncClosedApp({ reminders: [reminder] });
    const { childMode } = app.session.store.getState().family.modules;
    jest.spyOn(app.notifications, 'clear');
    await childMode.enter({ id: 'mia', pinHash: 'hash' }, '1234');
    await jest.advanceTimersByTimeAsync(0);
    return { ...app, childMode };
  }

  it("hides a reminder's text", async () => {
    expect((await enterChildMode()).listScheduled()).toMatchObject([{ body: HIDDEN_TEXT }]);
  });

  it('removes delivered notifications', async () => {
    expect((await enterChildMode()).notifications.clear).toHaveBeenCalled();
  });

  it('keeps the text hidden after a restart', async () => {
    const { services, listScheduled } = await enterChildMode();
    await runBackgroundSync(new SessionController(services));
    expect(listScheduled()).toMatchObject([{ body: HIDDEN_TEXT }]);
  });

  it('shows the text again after the exit', async () => {
    const { childMode, listScheduled } = await enterChildMode();
    await childMode.exitWithPassword('password');
    await jest.advanceTimersByTimeAsync(0);
    expect(listScheduled()).toMatchObject([{ body: reminder.text }]);
  });
});

describe('a background sync', () => {
  it('raises one notification, without text, for new messages', async () => {
    const { notifications, syncAgain } = await syncClosedApp({});
    await syncAgain({ records: { messages: [buildMessage(), buildMessage()] } });
    await syncAgain();
    expect(notifications.presented).toMatchObject([
      { title: 'New message', body: 'Open Twinporch to read it.' },
    ]);
  });

  it('raises a notification when a message that was read is edited', async () => {
    const message = buildMessage({ readBy: ['A'] });
    const { notifications, syncAgain } = await syncClosedApp({ messages: [message] });
    await syncAgain({ records: { messages: [{ ...message, body: 'At 5', readBy: [] }] } });
    expect(notifications.presented).toMatchObject([{ title: 'New message' }]);
  });

  it("raises a notification for the other parent's proposal", async () => {
    const { notifications, syncAgain } = await syncClosedApp({});
    const override = buildOverride('2027-01-22', '2027-01-23', 'B', proposedBySam);
    await syncAgain({ records: { overrides: [override] } });
    expect(notifications.presented).toMatchObject([
      { title: 'Schedule change proposed', target: { proposalId: override.id } },
    ]);
  });

  it("raises none for the parent's own message from another phone", async () => {
    const { notifications, syncAgain } = await syncClosedApp({});
    await syncAgain({ records: { messages: [buildMessage({ authorId: 'A' })] } });
    expect(notifications.presented).toEqual([]);
  });
});

it('registers the device token once', async () => {
  const token = { platform: 'ios', value: 'abc' };
  const { requests, syncAgain } = await syncClosedApp(
    {},
    { notifications: { ...createTestNotificationService(), getDeviceToken: async () => token } },
  );
  await syncAgain();
  expect(requests.filter(({ route }) => route.endsWith('device-token'))).toMatchObject([{ body: token }]);
});
