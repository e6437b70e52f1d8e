import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { buildEvent, buildMessage } from '../../../test/eventFactories';
import { buildFamilyRecords, NOW } from '../../../test/factories';
import { advanceTime, fill, press, renderApp } from '../../../test/renderApp';
import { buildSyncPage } from '../../../test/stubServer';

const getMinutesAgo = (minuteCount) => new Date(Date.parse(NOW) - minuteCount * 60_000).toISOString();

async function openThread(messages = [], { records = {}, responders = {} } = {}) {
  const app = await renderApp({ records: { messages, ...records }, responders });
  await press(/^Messages/, 'tab');
  return app;
}

async function scrollToOldest() {
  fireEvent(screen.getByTestId('thread'), 'endReached');
  await advanceTime();
}

describe('unread messages', () => {
  const records = { messages: [buildMessage(), buildMessage(), buildMessage({ authorId: 'A' })] };

  it('are counted on the tab and on Home', async () => {
    await renderApp({ records });
    expect(screen.getByRole('tab', { name: 'Messages, 2 unread' })).toBeOnTheScreen();
    expect(screen.getByText('2 unread')).toBeOnTheScreen();
  });

  it('stay unread while Home is on screen', async () => {
    const { findRequest } = await renderApp({ records });
    expect(findRequest('POST /messages/read')).toBeUndefined();
  });

  it('open from Home even if the tab was left on the search', async () => {
    await openThread();
    await press('Search messages');
    await press(/^Home/, 'tab');
    await press(/unread, Messages$/);
    expect(screen.queryByLabelText('Words to find')).toBeNull();
  });

  it('are marked read when the thread is on screen', async () => {
    const message = buildMessage();
    const { findRequest } = await openThread([message]);
    expect(findRequest('POST /messages/read').body).toEqual({ lastMessageId: message.id });
  });
});

describe('thread', () => {
  it('offers the invite before the co-parent joins', async () => {
    const [alex, sam] = buildFamilyRecords().parents;
    await openThread([], { records: { parents: [alex, { ...sam, status: 'placeholder' }] } });
    expect(screen.getByRole('button', { name: 'Invite co-parent' })).toBeOnTheScreen();
  });

  it('starts each day with one separator', async () => {
    await openThread([1, 2, 1440].map((minuteCount) => buildMessage({ sentAt: getMinutesAgo(minuteCount) })));
    expect(screen.getAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
  });

  it('keeps the title of a card whose event is gone', async () => {
    await openThread([buildMessage({ attachment: { type: 'event', refId: 'gone', title: 'Dentist' } })]);
    expect(screen.getByRole('button', { name: 'Attached event: Dentist' })).toBeOnTheScreen();
  });

  it('adds an older page at the end of the list', async () => {
    const page = {
      records: [buildMessage({ body: 'Long ago', sentAt: getMinutesAgo(9000) })],
      nextCursor: null,
    };
    await openThread([buildMessage()], { responders: { 'GET /messages': () => ({ data: page }) } });
    await scrollToOldest();
    expect(screen.getByText('Long ago')).toBeOnTheScreen();
  });

  it('loads older pages again after a restore from backup', async () => {
    const page = {
      records: [buildMessage({ body: 'Long ago', sentAt: getMinutesAgo(9000) })],
      nextCursor: null,
    };
    const messages = [buildMessage()];
    const { responders, session } = await openThread(messages, {
      responders: { 'GET /messages': () => ({ data: page }) },
    });
    await scrollToOldest();
    const snapshot = buildSyncPage({ syncEpoch: 'restored', records: { ...buildFamilyRecords(), messages } });
    responders['GET /sync'] = () => ({ data: snapshot });
    await act(() => session.store.getState().family.scope.engine.pull());
    await scrollToOldest();
    expect(screen.getByText('Long ago')).toBeOnTheScreen();
  });

  it('copies a message', async () => {
    await openThread([buildMessage()]);
    await press('Sam: See you at 6');
    await press('Copy text');
    expect(setStringAsync).toHaveBeenCalledWith('See you at 6');
  });

  it('offers no edit after 6 minutes', async () => {
    await openThread([buildMessage({ authorId: 'A', sentAt: getMinutesAgo(6) })]);
    await press('You: See you at 6');
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('sends an edit after 2 minutes', async () => {
    const message = buildMessage({ authorId: 'A', sentAt: getMinutesAgo(2) });
    const { findRequest } = await openThread([message]);
    await press('You: See you at 6');
    await press('Edit');
    await fill('Message', 'See you at 7');
    await press('Save');
    expect(findRequest(`PATCH /messages/${message.id}`).body.body).toBe('See you at 7');
  });

  it('opens the earlier versions from "edited"', async () => {
    const current = buildMessage({ editedAt: NOW });
    const page = {
      records: [{ previous: { ...current, body: 'See you at 5', editedAt: null }, current }],
      nextCursor: null,
    };
    await openThread([current], { responders: { 'GET /activity': () => ({ data: page }) } });
    await press(/^edited/);
    expect(screen.getByText('See you at 5')).toBeOnTheScreen();
  });
});

describe('composer', () => {
  it('allows 2,000 emoji', async () => {
    await openThread();
    await fill('Message Sam', '🦊'.repeat(2000));
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it('blocks 2,001 characters with an error', async () => {
    await openThread();
    await fill('Message Sam', '🦊'.repeat(2001));
    expect(screen.getByText('Use 2000 characters or fewer. This has 2001.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('sends the chosen event card', async () => {
    const event = buildEvent();
    const { findRequest } = await openThread([], { records: { events: [event] } });
    await press('Attach an event or expense');
    await press(/^Dentist/);
    await fill('Message Sam', 'Can you go?');
    await press('Send');
    expect(findRequest('POST /messages').body.attachment).toMatchObject({ type: 'event', refId: event.id });
  });

  it("lists an event of the family's today as coming, although it is yesterday in UTC", async () => {
    const [family] = buildFamilyRecords().families;
    const events = [
      buildEvent({ title: 'Event today', start: '2027-01-08T20:00:00.000Z', end: null }),
      buildEvent({ title: 'Event later', start: '2027-01-20T20:00:00.000Z', end: null }),
    ];
    await openThread([], { records: { events, families: [{ ...family, timezone: 'Pacific/Auckland' }] } });
    await press('Attach an event or expense');
    expect(screen.getAllByText(/^Event \w+$/).at(-1)).toHaveTextContent('Event later');
  });

  it('discards a message that was not sent', async () => {
    await openThread();
    await fill('Message Sam', 'Hello');
    await press('Send');
    await press('Options for the unsent message');
    await press('Discard without sending');
    expect(screen.queryByText('Hello')).toBeNull();
  });
});

describe('search', () => {
  async function search(responders) {
    await openThread([buildMessage({ body: 'New shoes' })], { responders });
    await press('Search messages');
    await fill('Words to find', 'SHOES');
    await advanceTime(500);
  }

  it("shows the server's matches", async () => {
    await search({
      'GET /messages': () => ({ data: { records: [buildMessage({ body: 'Old shoes' })], nextCursor: null } }),
    });
    expect(screen.getByText('Old shoes')).toBeOnTheScreen();
  });

  it('opens a match among the other messages of its day', async () => {
    const sentAt = '2025-03-01T10:00:00.000Z';
    const match = buildMessage({ body: 'Old shoes', sentAt });
    const reply = buildMessage({ body: 'Size 3', sentAt });
    await search({
      'GET /messages': ({ query }) => ({
        data: { records: query.search ? [match] : query.from ? [reply, match] : [], nextCursor: null },
      }),
    });
    await press(/Old shoes$/);
    expect(await screen.findByText('Size 3')).toBeOnTheScreen();
  });

  it('adds the next page of matches', async () => {
    await search({
      'GET /messages': ({ query }) => ({
        data: query.cursor
          ? { records: [buildMessage({ body: 'Oldest shoes' })], nextCursor: null }
          : { records: [buildMessage({ body: 'Old shoes' })], nextCursor: 'next' },
      }),
    });
    await press('Show older matches');
    expect(screen.getByText('Oldest shoes')).toBeOnTheScreen();
  });

  it('falls back to the cache while offline, and says so', async () => {
    await search({});
    expect(screen.getByText('New shoes')).toBeOnTheScreen();
    expect(screen.getByText(/only recent messages were searched/)).toBeOnTheScreen();
  });
});
