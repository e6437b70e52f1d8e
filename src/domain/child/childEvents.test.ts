import { buildChildEvent } from '../../../test/childFactories';
import { britishLocale } from '../../../test/factories';
import { Formatter } from '../formatter';
import { listChildEvents } from './childEvents';

const zone = { name: 'Europe/London', fallbackOffsetMinutes: 0 };
const formatter = new Formatter({ ...britishLocale, uses24HourClock: true }, zone, '2027-01-09');
const describeEvents = (events) =>
  listChildEvents(events, 'mia', formatter).map(({ event, whenText }) => `${event.title}: ${whenText}`);

it("lists the child's and the family's events, and no sibling's", () => {
  const events = [
    buildChildEvent('Picnic', '2027-01-10T12:00:00.000Z'),
    buildChildEvent('Swimming', '2027-01-09T10:30:00.000Z', { childIds: ['mia'] }),
    buildChildEvent('Dentist', '2027-01-09T15:00:00.000Z', { childIds: ['leo'] }),
  ];
  expect(describeEvents(events)).toEqual(['Swimming: This morning, 10:30', 'Picnic: Tomorrow, 12:00']);
});

it('lists an event in progress once, as today', () => {
  const camp = buildChildEvent('Camp', '2027-01-08T00:00:00.000Z', {
    allDay: true,
    end: '2027-01-12T00:00:00.000Z',
  });
  expect(describeEvents([camp])).toEqual(['Camp: Today']);
});

it('lists 3 upcoming events at most', () => {
  const events = [10, 11, 12, 13].map((day) => buildChildEvent('Club', `2027-01-${day}T12:00:00.000Z`));
  expect(describeEvents(events)).toHaveLength(3);
});
