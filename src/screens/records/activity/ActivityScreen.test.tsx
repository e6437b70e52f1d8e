import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../../test/eventFactories';
import { NOW } from '../../../../test/factories';
import { press, renderApp } from '../../../../test/renderApp';

const buildEntry = (id: number, title: string) => ({
  id,
  actorId: 'B',
  recordType: 'events',
  action: 'created',
  previous: null,
  current: buildEvent({ title }),
  createdAt: NOW,
});
const respondWith = (records, nextCursor = null) => ({ data: { records, nextCursor } });

async function openActivity(listActivity?) {
  const app = await renderApp({ responders: { 'GET /activity': listActivity } });
  await press('Settings');
  await press(/^Activity/);
  return app;
}

it('shows a changed value next to the earlier one', async () => {
  await openActivity(() =>
    respondWith([{ ...buildEntry(1, 'Optician'), action: 'updated', previous: buildEvent() }]),
  );
  expect(screen.getByText('Dentist → Optician')).toBeOnTheScreen();
});

it('adds older changes below the loaded ones', async () => {
  await openActivity(({ query }) =>
    query.cursor ? respondWith([buildEntry(1, 'Older')]) : respondWith([buildEntry(2, 'Newer')], 2),
  );
  await press('Show older changes');
  expect(screen.getAllByText(/^Sam added/).map(({ props }) => props.children)).toEqual([
    'Sam added the event “Newer”',
    'Sam added the event “Older”',
  ]);
});

it('shows the empty state for a topic without changes', async () => {
  await openActivity(({ query }) =>
    respondWith(query.recordTypes.includes('events') ? [buildEntry(1, 'Dentist')] : []),
  );
  await press('Children', 'radio');
  expect(screen.getByRole('button', { name: 'Show all activity' })).toBeOnTheScreen();
});

it('loads on retry after a failure', async () => {
  const { responders } = await openActivity();
  responders['GET /activity'] = () => respondWith([buildEntry(1, 'Dentist')]);
  await press('Try again');
  expect(screen.getByText('Sam added the event “Dentist”')).toBeOnTheScreen();
});
