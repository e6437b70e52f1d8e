import { buildPattern } from '../test/factories';
import { advanceTime, press, renderApp } from '../test/renderApp';
import * as dayCell from './components/calendar/DayCell';
import * as handoverRow from './screens/custody/HandoverRow';
import * as homeScreenHeader from './screens/home/HomeHeader';

const renderSpies = {
  dayCell: jest.spyOn(dayCell, 'DayCell'),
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

it('renders only the days of the month after next for a step forward', async () => {
  expect(await countRenders(() => press('Next month'))).toEqual({
    dayCell: 35,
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
