import { buildEvent } from '../test/eventFactories';
import { buildPattern } from '../test/factories';
import { advanceTime, press, renderApp } from '../test/renderApp';
import { buildSyncPage } from '../test/stubServer';
import { DayCell } from './components/calendar/DayCell';
import * as handoverRow from './screens/custody/HandoverRow';
import * as homeScreenHeader from './screens/home/HomeHeader';

const renderSpies = {
  dayCell: jest.spyOn(DayCell, 'type'),
  handoverRow: jest.spyOn(handoverRow, 'HandoverRow'),
  homeHeader: jest.spyOn(homeScreenHeader, 'HomeHeader'),
};

async function countRenders(interact: (app) => Promise<unknown>) {
  const app = await renderApp({ records: { patterns: [buildPattern('2027-01-04')] } });
  await press('Calendar', 'tab');
  jest.clearAllMocks();
  await interact(app);
  return Object.fromEntries(Object.entries(renderSpies).map(([name, spy]) => [name, spy.mock.calls.length]));
}

// March is mounted, and January and February swap which of them is focusable.
it('renders each day of three months once for a step forward', async () => {
  expect(await countRenders(() => press('Next month'))).toEqual({
    dayCell: 35 + 35 + 28,
    handoverRow: 0,
    homeHeader: 0,
  });
});

it('renders nothing for a sync with no changes', async () => {
  const counts = await countRenders(({ session }) =>
    Promise.all([session.store.getState().family.scope.engine.pull(), advanceTime()]),
  );
  expect(counts).toEqual({ dayCell: 0, handoverRow: 0, homeHeader: 0 });
});

it('renders no day when a minute passes', async () => {
  expect((await countRenders(() => advanceTime(60_000))).dayCell).toBe(0);
});

it('renders only the changed day for a new event', async () => {
  const counts = await countRenders(({ responders, session }) => {
    const records = { events: [buildEvent({ start: '2027-01-20T10:00:00.000Z', end: null })] };
    responders['GET /sync'] = () => ({ data: buildSyncPage({ isSnapshot: false, revision: 99, records }) });
    return Promise.all([session.store.getState().family.scope.engine.pull(), advanceTime()]);
  });
  expect(counts.dayCell).toBe(1);
});
