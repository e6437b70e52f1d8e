import { screen } from '@testing-library/react-native';
import { buildFamilyRecords, buildOverride, buildPattern, proposedBySam } from '../../../test/factories';
import { advanceTime, press, renderApp } from '../../../test/renderApp';

const HOUR_MS = 3_600_000;
// Sam's nights start at 18:00 on the day of the test.
const patterns = [buildPattern('2027-01-02')];
const overrides = [buildOverride('2027-01-22', '2027-01-23', 'B', { ...proposedBySam, id: 'weekend' })];

async function jumpClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(60_000);
}

it('shows both homes before the handover', async () => {
  await renderApp({ records: { patterns } });
  expect(
    screen.getByRole('button', {
      name: /^Now with you\. Tonight: Mia and Leo are with Sam\. To Sam today, 6:00\spm$/,
    }),
  ).toBeOnTheScreen();
});

it('updates when the handover time passes', async () => {
  await renderApp({ records: { patterns } });
  await jumpClock(9 * HOUR_MS);
  expect(screen.queryByText('Now with you')).toBeNull();
});

it('updates the date at midnight', async () => {
  await renderApp({ records: { patterns } });
  await jumpClock(15 * HOUR_MS);
  expect(screen.getByText(/^Sunday,? 10 January$/)).toBeOnTheScreen();
});

it('shows each child when they are apart', async () => {
  await renderApp({
    records: { patterns, overrides: [buildOverride('2027-01-09', '2027-01-09', 'A', { childIds: ['leo'] })] },
  });
  expect(screen.getAllByText(/^(Mia is with Sam|Leo is with you)$/)).toHaveLength(2);
});

it('tells the inviter that the co-parent joined', async () => {
  const [alex, sam] = buildFamilyRecords().parents;
  await renderApp({
    records: { parents: [alex, { ...sam, invitedBy: 'A', joinedAt: '2027-01-09T08:00:00.000Z' }] },
  });
  expect(screen.getByRole('button', { name: 'That isn’t my co-parent' })).toBeOnTheScreen();
});

it('marks a queued decision "Waiting to sync" and leaves the proposal open', async () => {
  await renderApp({ records: { patterns, overrides } });
  await press('Accept');
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('Proposed')).toBeOnTheScreen();
});

it('shows why a decision was refused', async () => {
  await renderApp({
    records: { patterns, overrides },
    responders: {
      'POST /overrides/weekend/accept': () => ({ status: 409, data: { code: 'already_decided' } }),
    },
  });
  await press('Accept');
  expect(screen.getByText(/couldn’t be saved\. That proposal had already been answered/)).toBeOnTheScreen();
});

it('offers to discard an edit after repeated server errors', async () => {
  await renderApp({
    records: { patterns, overrides },
    responders: {
      'POST /overrides/weekend/accept': () => ({ status: 500, data: { code: 'internal_error' } }),
    },
  });
  await press('Accept');
  await advanceTime(5000);
  expect(screen.getByRole('button', { name: 'Discard it' })).toBeOnTheScreen();
});

it('offers a retry when the first sync fails', async () => {
  await renderApp({ responders: { 'GET /sync': undefined } });
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('shows the error screen when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp({ records: { parents: [] } });
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
