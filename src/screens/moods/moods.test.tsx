import { screen } from '@testing-library/react-native';
import { buildMood } from '../../../test/childFactories';
import { press, renderApp } from '../../../test/renderApp';

async function openHistory(moods) {
  await renderApp({ records: { moods } });
  await press(/^Today’s moods/);
}

it("shows only today's moods on Home", async () => {
  await renderApp({
    records: { moods: [buildMood({ mood: 5 }), buildMood({ childId: 'leo', date: '2027-01-08' })] },
  });
  expect(screen.getByRole('button', { name: 'Today’s moods: Mia Great' })).toBeOnTheScreen();
});

it('shows the 30th day back and not the 31st', async () => {
  await openHistory([
    buildMood({ date: '2026-12-11', note: 'Inside' }),
    buildMood({ date: '2026-12-10', note: 'Outside' }),
  ]);
  expect(screen.getByLabelText(/11 December 2026: Good$/)).toBeOnTheScreen();
  expect(screen.queryByText('Outside')).toBeNull();
});

it("shows the chosen child's notes", async () => {
  await openHistory([buildMood({ note: 'Sticker' }), buildMood({ childId: 'leo', note: 'Match day' })]);
  await press('Leo', 'radio');
  expect(screen.getAllByText(/Sticker|Match day/).map(({ props }) => props.children)).toEqual(['Match day']);
});

it('opens from Home on the child who checked in', async () => {
  await openHistory([buildMood({ childId: 'leo' })]);
  expect(screen.getByRole('radio', { name: 'Leo' })).toBeChecked();
});

it('leads to child mode when there are no check-ins', async () => {
  await openHistory([]);
  await press('Open child mode');
  expect(screen.getByText('Choose a parent PIN')).toBeOnTheScreen();
});
