import { screen } from '@testing-library/react-native';
import { buildCompletion, buildRoutineCard } from '../../../test/childFactories';
import { fill, press, renderApp } from '../../../test/renderApp';

const cardRecords = {
  routineCards: [buildRoutineCard()],
  routineCompletions: [buildCompletion('Get dressed')],
};

async function openRoutines(records = {}) {
  const app = await renderApp({ records });
  await press(/^Family/, 'tab');
  await press(/^Routines,/);
  return app;
}

it("shows today's progress on Home", async () => {
  await renderApp({ records: cardRecords });
  expect(screen.getByRole('button', { name: 'Mia’s routines, 1 of 2 done' })).toBeOnTheScreen();
});

it('creates a card from the bedtime starter for the chosen child', async () => {
  const { findRequest } = await openRoutines();
  await press('Leo', 'radio');
  await press(/^Bedtime,/);
  await press('Save routine');
  expect(findRequest('POST /routine-cards').body).toMatchObject({
    childId: 'leo',
    title: 'Bedtime',
    timeOfDay: 'evening',
  });
});

it('creates a card from typed values', async () => {
  const { findRequest } = await openRoutines();
  await press('Add a routine');
  await fill('Title', 'After school');
  await press('Books', 'radio');
  await press('Afternoon', 'radio');
  for (const day of ['Sat', 'Sun']) await press(day, 'checkbox');
  await fill('Step 1', 'Snack');
  await press('Add a step');
  await fill('Step 2', 'Homework');
  await press('Save routine');
  expect(findRequest('POST /routine-cards').body).toMatchObject({
    title: 'After school',
    emoji: '📚',
    timeOfDay: 'afternoon',
    days: [1, 2, 3, 4, 5],
    steps: [{ text: 'Snack' }, { text: 'Homework' }],
  });
});

it('refuses a card with no days', async () => {
  await openRoutines({ routineCards: [buildRoutineCard({ days: [1] })] });
  await press('Edit Good morning');
  await press('Mon', 'checkbox');
  await press('Save routine');
  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
});

it("keeps today's tick on its step after a reorder", async () => {
  await openRoutines(cardRecords);
  await press('Edit Good morning');
  await press('Move step 2 up');
  await press('Save routine');
  const steps = screen.getAllByText(/^(Get dressed|Brush teeth)$/);
  expect(steps.map(({ props }) => props.accessibilityLabel ?? props.children)).toEqual([
    'Brush teeth',
    'Get dressed, done',
  ]);
});

it('deletes a card after a confirmation', async () => {
  await openRoutines(cardRecords);
  await press('Edit Good morning');
  await press('Delete routine');
  await press('Delete');
  expect(screen.getByText('No routines yet — add the first one')).toBeOnTheScreen();
});
