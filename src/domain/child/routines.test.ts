import { buildCompletion, buildRoutineCard } from '../../../test/childFactories';
import { listTodayRoutines, TIMES_OF_DAY } from './routines';

const saturday = { date: '2027-01-09', time: '09:00' };

it.each([
  ['11:59', ['morning', 'afternoon', 'evening']],
  ['12:00', ['afternoon', 'evening', 'morning']],
  ['17:00', ['evening', 'morning', 'afternoon']],
])('at %s orders the cards %j', (time, expected) => {
  const cards = TIMES_OF_DAY.map((timeOfDay) => buildRoutineCard({ timeOfDay }));
  expect(listTodayRoutines(cards, [], { ...saturday, time }).map(({ card }) => card.timeOfDay)).toEqual(
    expected,
  );
});

it('leaves out a card for other weekdays', () => {
  expect(listTodayRoutines([buildRoutineCard({ days: [1, 2, 3, 4, 5] })], [], saturday)).toEqual([]);
});

it('keeps a tick on its step after a reorder', () => {
  const card = buildRoutineCard({}, ['Brush teeth', 'Get dressed']);
  const [{ steps }] = listTodayRoutines([card], [buildCompletion('Get dressed')], saturday);
  expect(steps.map(({ isDone }) => isDone)).toEqual([false, true]);
});

it.each([
  ["yesterday's tick", buildCompletion('Get dressed', { date: '2027-01-08' })],
  ['an untick', buildCompletion('Get dressed', { done: false })],
  ["a removed step's tick", buildCompletion('Feed the cat')],
])('does not count %s', (_name, completion) => {
  expect(listTodayRoutines([buildRoutineCard()], [completion], saturday)[0].doneCount).toBe(0);
});
