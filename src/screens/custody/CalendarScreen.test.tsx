import { screen } from '@testing-library/react-native';
import { buildOverride, buildPattern, proposedBySam } from '../../../test/factories';
import { fill, press, renderApp } from '../../../test/renderApp';

const patterns = [buildPattern('2027-01-04')];
const getDay = (date) => screen.getByRole('button', { name: new RegExp(`^${date.replace(' ', ',? ')}`) });

async function openCalendar(records = {}) {
  const app = await renderApp({ records: { patterns, ...records } });
  await press('Calendar', 'tab');
  return app;
}

describe('Calendar', () => {
  it("says everything about a day in its cell's label", async () => {
    await openCalendar({ overrides: [buildOverride('2027-01-18', '2027-01-19', 'B', proposedBySam)] });
    expect(getDay('Monday 18 January')).toHaveAccessibleName(
      /18 January, with Alex, handover 6:00 pm, change proposed$/,
    );
  });

  it('names both homes when the children are apart', async () => {
    await openCalendar({
      overrides: [buildOverride('2027-01-20', '2027-01-20', 'B', { childIds: ['leo'] })],
    });
    expect(getDay('Wednesday 20 January')).toHaveAccessibleName(/Mia with Alex, Leo with Sam/);
  });

  it('shows only the filtered child', async () => {
    await openCalendar({
      overrides: [buildOverride('2027-01-20', '2027-01-20', 'B', { childIds: ['leo'] })],
    });
    await press('Leo', 'radio');
    expect(getDay('Wednesday 20 January')).toHaveAccessibleName(/January, with Sam/);
  });

  it('steps by a week in the week view', async () => {
    await openCalendar();
    await press('Week', 'radio');
    await press('Next week');
    expect(screen.getByText('11–17 Jan')).toBeOnTheScreen();
  });

  it('shows "No schedule" for a day before the first pattern', async () => {
    await openCalendar();
    await press(/^Friday,? 1 January/);
    expect(screen.getByText('No pattern covers this night for Mia and Leo.')).toBeOnTheScreen();
  });

  it('names the rule behind a night and when it was agreed', async () => {
    await openCalendar({
      overrides: [
        buildOverride('2027-01-20', '2027-01-21', 'B', {
          name: 'Ski trip',
          decidedAt: '2027-01-02T10:00:00.000Z',
        }),
      ],
    });
    await press(/^Wednesday,? 20 January/);
    expect(
      screen.getByRole('button', { name: 'The override “Ski trip” (20–21 Jan), Agreed on 2 January 2027' }),
    ).toBeOnTheScreen();
  });

  it('lists a declined proposal in the history', async () => {
    await openCalendar({
      overrides: [buildOverride('2027-01-20', '2027-01-21', 'B', { status: 'declined' })],
    });
    await press('History');
    expect(screen.getByText('Declined')).toBeOnTheScreen();
  });
});

describe('Override', () => {
  it('names the agreed override that it would replace', async () => {
    await openCalendar({ overrides: [buildOverride('2027-01-20', '2027-01-21', 'B', { name: 'Ski trip' })] });
    await press('Override');
    await press(/^Thursday,? 21 January/);
    expect(
      screen.getByText('This replaces nights of the override “Ski trip” (20–21 Jan).'),
    ).toBeOnTheScreen();
  });

  it('asks for nights when none are selected', async () => {
    await openCalendar();
    await press('Override');
    await press('Send to Sam');
    expect(screen.getByText('Tap the nights that you want to change.')).toBeOnTheScreen();
  });

  it('asks before discarding a typed note', async () => {
    await openCalendar();
    await press('Override');
    await fill('Note (optional)', 'Wedding');
    await press('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Set pattern', () => {
  it('sends the sequence of the chosen preset', async () => {
    const { findRequest } = await openCalendar();
    await press('Set pattern');
    await press('2-2-3', 'radio');
    await press('Send to Sam');
    expect(findRequest('POST /patterns').body).toMatchObject({
      type: '2-2-3',
      startDate: '2027-01-11',
      sequence: [...'AABBAAABBAABBB'],
    });
  });

  it('sends the nights tapped in the custom editor', async () => {
    const { findRequest } = await openCalendar();
    await press('Set pattern');
    await press('Custom', 'radio');
    await press(/^Night 3,/);
    await press('Nights in the cycle: decrease');
    await press('Send to Sam');
    expect(findRequest('POST /patterns').body.sequence.join('')).toBe('AABAAAABBBBBB');
  });
});
