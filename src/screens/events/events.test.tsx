import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { buildEvent } from '../../../test/eventFactories';
import { britishLocale, buildPattern, buildRecord } from '../../../test/factories';
import { advanceTime, fill, press, renderApp } from '../../../test/renderApp';
import { createTestNotificationService } from '../../../test/services/createTestNotificationService';

const series = ['09', '16', '23'].map((day) =>
  buildEvent({ seriesId: 'series', start: `2027-01-${day}T15:00:00.000Z` }),
);

async function openNewEvent(options = {}) {
  const app = await renderApp(options);
  await press(/^No events yet — add the first one/);
  return app;
}

describe('event editor', () => {
  it('shows an error for an empty title', async () => {
    await openNewEvent();
    await press('Add event');
    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
  });

  it('does not save an end before the start', async () => {
    const { findRequest } = await openNewEvent();
    await fill('Title', 'Party');
    await press(/^Ends/);
    await press(/^Friday,? 8 January/);
    await press('Add event');
    expect(screen.getByText('The end can’t be before the start.')).toBeOnTheScreen();
    expect(findRequest('POST /events')).toBeUndefined();
  });

  it("names the family's time zone to a parent who is elsewhere", async () => {
    const getLocale = () => ({ ...britishLocale, timeZone: 'America/New_York' });
    await openNewEvent({ services: { ...createTestServices(), getLocale } });
    expect(screen.getByText('Times are in London time.')).toBeOnTheScreen();
  });

  it('sends the occurrences of a repeat', async () => {
    const { findRequest } = await openNewEvent();
    await fill('Title', 'Party');
    await press(/^Repeats/);
    await press('Monthly', 'radio');
    await press('Add event');
    expect(findRequest('POST /events').body.repeats.map(({ start }) => start.slice(0, 13))).toEqual([
      '2027-02-09T10',
      '2027-03-09T10',
      '2027-04-09T09',
    ]);
  });

  it('asks for the notification permission on saving a reminder offset', async () => {
    const notifications = createTestNotificationService('undetermined');
    await openNewEvent({ services: { ...createTestServices(), notifications } });
    await fill('Title', 'Party');
    await press('15 min', 'checkbox');
    expect(notifications.requestPermission).not.toHaveBeenCalled();
    await press('Add event');
    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('sends only the changed field, for this and following', async () => {
    const { findRequest } = await renderApp({ records: { events: series } });
    await press(/^Dentist/);
    await press('Edit event');
    await press('This and following', 'radio');
    await fill('Title', 'Braces');
    await press('Save');
    expect(findRequest(`PATCH /events/${series[0].id}`).body).toEqual({
      title: 'Braces',
      following: series.slice(1).map(({ id, updatedAt }) => ({ id, seenUpdatedAt: updatedAt })),
      seenUpdatedAt: series[0].updatedAt,
      updatedAt: expect.any(String),
    });
  });
});

describe('event screen', () => {
  it('names who has the children before the handover', async () => {
    await renderApp({ records: { patterns: [buildPattern('2027-01-02')], events: [buildEvent()] } });
    await press(/^Dentist/);
    expect(screen.getByText('With you at that time')).toBeOnTheScreen();
  });

  it('names who last changed the event', async () => {
    await renderApp({ records: { events: [buildEvent()] } });
    await press(/^Dentist/);
    expect(screen.getByText(/^Last changed by Sam/)).toBeOnTheScreen();
  });

  it.each([
    ['Delete this event', 0],
    ['Delete this and following', 2],
  ])('"%s" takes %i other events', async (title, count) => {
    const { findRequest } = await renderApp({ records: { events: series } });
    await press(/^Dentist/);
    await press('Delete event');
    await press(title);
    expect(findRequest(`DELETE /events/${series[0].id}`).body.followingIds).toHaveLength(count);
  });

  it('opens from a notification tap', async () => {
    const { services } = await renderApp({ records: { events: series } });
    act(() => services.notifications.tap({ screen: 'Event', eventId: series[1].id }));
    await advanceTime();
    expect(screen.getByText('Repeats 1 more time')).toBeOnTheScreen();
  });

  it('opens from the tap that launched the app', async () => {
    const subscribeToTaps = (listener) => {
      listener({ screen: 'Event', eventId: series[1].id });
      return jest.fn();
    };
    const notifications = { ...createTestNotificationService(), subscribeToTaps };
    await renderApp({ records: { events: series }, services: { ...createTestServices(), notifications } });
    expect(screen.getByText('Repeats 1 more time')).toBeOnTheScreen();
  });

  it('says when the event has been deleted', async () => {
    const { services } = await renderApp({
      responders: { 'GET /events/gone': () => ({ status: 404, data: { code: 'not_found' } }) },
    });
    act(() => services.notifications.tap({ screen: 'Event', eventId: 'gone' }));
    await advanceTime();
    expect(screen.getByText('This event has been deleted.')).toBeOnTheScreen();
  });
});

describe('calendar', () => {
  it('marks each day of an event of several days', async () => {
    await renderApp({ records: { events: [buildEvent({ end: '2027-01-11T10:00:00.000Z' })] } });
    await press('Calendar', 'tab');
    expect(screen.getAllByRole('button', { name: /1 event$/ })).toHaveLength(3);
  });

  it('loads the events of a month before the cached window', async () => {
    const page = { records: [buildEvent({ start: '2026-10-15T10:00:00.000Z' })], nextCursor: null };
    await renderApp({ responders: { 'GET /events': () => ({ data: page }) } });
    await press('Calendar', 'tab');
    for (let step = 0; step < 3; step++) await press('Previous month');
    expect(screen.getByRole('button', { name: /15 October.*1 event$/ })).toBeOnTheScreen();
  });
});

it('tells a parent on Home that their edit was replaced', async () => {
  await renderApp({ records: { eventConflicts: [buildRecord({ eventId: 'event', lostText: 'Braces' })] } });
  expect(
    screen.getByText('Sam changed “Braces” after you did, so their version was kept.'),
  ).toBeOnTheScreen();
});
