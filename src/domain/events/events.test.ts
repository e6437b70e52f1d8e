import { buildEvent } from '../../../test/eventFactories';
import { createEventDraft, setStart, validateUntil } from './eventDraft';
import { listRepeats, shiftOccurrence } from './eventSeries';
import { getEventRange, groupEventsByDate } from './eventTimes';

const createZone = (name) => ({ name, fallbackOffsetMinutes: 0 });
const london = createZone('Europe/London');
const buildTimes = (date, time = '10:00') => ({ start: { date, time }, end: null, allDay: false });
const listStarts = (...values: Parameters<typeof listRepeats>) =>
  listRepeats(...values).map(({ start }) => start.slice(0, 16));

describe('event dates', () => {
  it.each(['Pacific/Auckland', 'America/Los_Angeles'])(
    'keeps the dates of an all-day event in %s',
    (name) => {
      const event = buildEvent({
        allDay: true,
        start: '2027-01-09T00:00:00.000Z',
        end: '2027-01-10T00:00:00.000Z',
      });
      expect(getEventRange(event, createZone(name))).toEqual({ from: '2027-01-09', to: '2027-01-10' });
    },
  );

  it.each([
    ['Pacific/Auckland', '2027-01-09T15:00:00.000Z', '2027-01-10'],
    ['America/Los_Angeles', '2027-01-09T03:00:00.000Z', '2027-01-08'],
  ])('puts a timed event on the family date in %s', (name, start, date) => {
    const eventsByDate = groupEventsByDate(
      [buildEvent({ start })],
      { from: date, to: date },
      createZone(name),
    );
    expect(eventsByDate.get(date)).toHaveLength(1);
  });

  it('lists an event on each of its days within the range', () => {
    const event = buildEvent({ end: '2027-01-12T10:00:00.000Z' });
    expect([...groupEventsByDate([event], { from: '2027-01-10', to: '2027-01-31' }, london).keys()]).toEqual([
      '2027-01-10',
      '2027-01-11',
      '2027-01-12',
    ]);
  });

  it('does not count an end at midnight as another day', () => {
    expect(getEventRange(buildEvent({ end: '2027-01-10T00:00:00.000Z' }), london).to).toBe('2027-01-09');
  });
});

describe('repeats', () => {
  it('keeps the wall-clock time across a clock change', () => {
    expect(listStarts(buildTimes('2027-03-20'), 'weekly', '2027-04-03', london)).toEqual([
      '2027-03-27T10:00',
      '2027-04-03T09:00',
    ]);
  });

  it('repeats every two weeks', () => {
    expect(listStarts(buildTimes('2027-01-09'), 'fortnightly', '2027-02-05', london)).toEqual([
      '2027-01-23T10:00',
    ]);
  });

  it('returns to the 31st after February', () => {
    expect(listStarts(buildTimes('2027-01-31'), 'monthly', '2027-03-31', london)).toEqual([
      '2027-02-28T10:00',
      '2027-03-31T09:00',
    ]);
  });

  it('moves a following occurrence by days and wall-clock time', () => {
    const [occurrence, before, after] = ['2027-04-03T09:00', '2027-03-20T10:00', '2027-03-21T14:00'].map(
      (start) => buildEvent({ start: `${start}:00.000Z` }),
    );
    expect(shiftOccurrence(occurrence, before, after, london).start).toBe('2027-04-04T13:00:00.000Z');
  });

  it.each([
    ['2027-01-15', /at least once/],
    ['2029-01-10', /two years/],
  ])('refuses a weekly repeat until %s', (until, expected) => {
    expect(
      validateUntil({
        ...createEventDraft({ date: '2027-01-09', time: '10:00' }),
        frequency: 'weekly',
        until,
      }),
    ).toMatch(expected);
  });
});

it('moves the end with the start', () => {
  const { times } = createEventDraft({ date: '2027-01-09', time: '10:00' });
  expect(setStart(times, { date: '2027-01-09', time: '23:30' }).end).toEqual({
    date: '2027-01-10',
    time: '00:30',
  });
});
