import { screen } from '@testing-library/react-native';
import {
  buildChildEvent,
  buildCompletion,
  buildMood,
  buildPackingItem,
  buildRoutineCard,
} from '../../../../test/childFactories';
import { renderChildDevice } from '../../../../test/childSteps';
import {
  buildFamilyRecords,
  buildOverride,
  buildPattern,
  NOW,
  proposedBySam,
} from '../../../../test/factories';
import { advanceTime, fill, press } from '../../../../test/renderApp';

const CHECKED_IN_TEXT = 'Already checked in today — see you tomorrow';
const CONFIRM_TITLE = 'Yes, that’s how I feel';

describe('the tonight card', () => {
  it('names the house and shows a moon for each sleep', async () => {
    await renderChildDevice();
    expect(screen.getByText('Tonight you’re at Mum’s house')).toBeOnTheScreen();
    expect(screen.getByText('in 2 sleeps')).toBeOnTheScreen();
    expect(screen.getByTestId('sleep-moons', { includeHiddenElements: true }).children).toHaveLength(2);
  });

  it('names both homes before the handover on a transition day', async () => {
    await renderChildDevice({ records: { patterns: [buildPattern('2027-01-02')] } });
    expect(screen.getByText('Now at Mum’s.')).toBeOnTheScreen();
    expect(screen.getByText('Tonight you’re at Dad’s house')).toBeOnTheScreen();
  });

  it('says "No schedule" without a pattern', async () => {
    await renderChildDevice({ records: { patterns: [] } });
    expect(screen.getByText('No schedule')).toBeOnTheScreen();
  });

  it('ignores a proposal', async () => {
    const overrides = [buildOverride('2027-01-09', '2027-01-10', 'B', { ...proposedBySam, note: 'Private' })];
    await renderChildDevice({ records: { overrides } });
    expect(screen.getByLabelText('Sunday, Mum’s house')).toBeOnTheScreen();
    expect(screen.queryByText(/Private|propos/i)).toBeNull();
  });

  it("reads the day aloud, with today's events", async () => {
    const events = [buildChildEvent('Zoo', '2027-01-09T00:00:00.000Z', { allDay: true })];
    const { services } = await renderChildDevice({ records: { events } });
    await press('Read my day aloud');
    expect(services.speech.speak).toHaveBeenCalledWith(
      'Hi Mia! Tonight you’re at Mum’s house. You go to Dad’s house in 2 sleeps. Today: Zoo.',
    );
  });

  it('stops reading on a second press', async () => {
    await renderChildDevice();
    await press('Read my day aloud');
    await press('Stop reading');
    expect(screen.getByRole('button', { name: 'Read my day aloud' })).toBeOnTheScreen();
  });
});

it.each([
  [2018, 7],
  [2017, 14],
])('shows a child born in %i the next %i nights', async (birthYear, nightCount) => {
  await renderChildDevice({ records: { children: [{ ...buildFamilyRecords().children[0], birthYear }] } });
  expect(screen.getAllByLabelText(/, (Mum|Dad)’s house/)).toHaveLength(nightCount);
});

it('gives an older child the date and time of the handover', async () => {
  await renderChildDevice({ childId: 'leo' });
  expect(screen.getByText(/^Monday,? 11 January, 6:00\spm$/)).toBeOnTheScreen();
});

it("shows nothing of a sibling's", async () => {
  const records = {
    events: [buildChildEvent('Sibling event', '2027-01-09T15:00:00.000Z', { childIds: ['leo'] })],
    packingItems: [buildPackingItem('Sibling item', { childId: 'leo' })],
    routineCards: [buildRoutineCard({ childId: 'leo', title: 'Sibling routine' })],
    moods: [buildMood({ childId: 'leo' })],
  };
  await renderChildDevice({ records });
  expect(screen.queryByText(/Sibling|Already checked in/)).toBeNull();
});

describe('ticks', () => {
  it('celebrates the last step of a routine', async () => {
    const records = {
      routineCards: [buildRoutineCard()],
      routineCompletions: [buildCompletion('Get dressed')],
    };
    await renderChildDevice({ records });
    await press('Brush teeth', 'checkbox');
    expect(screen.getByText('All done!')).toBeOnTheScreen();
  });

  it('unticks a step that is still waiting to sync', async () => {
    await renderChildDevice({ records: { routineCards: [buildRoutineCard()] } });
    await press('Brush teeth', 'checkbox');
    await press('Brush teeth', 'checkbox');
    expect(screen.getByRole('checkbox', { name: 'Brush teeth' })).not.toBeChecked();
  });

  it('sends the tick of a returning item as such', async () => {
    const packingItems = [
      buildPackingItem('Bunny', { transitionDate: '2027-01-04', toParentId: 'A', mustComeBack: true }),
    ];
    const { findRequest } = await renderChildDevice({ records: { packingItems } });
    await press('Bunny', 'checkbox');
    expect(findRequest('PUT /packing-items/Bunny/packed').body).toMatchObject({
      packed: true,
      isReturn: true,
    });
  });
});

describe('the mood check-in', () => {
  it('says who can see it, and sends nothing before the face is confirmed', async () => {
    const { findRequest } = await renderChildDevice();
    expect(screen.getByText('Mum and Dad can both see this.')).toBeOnTheScreen();
    await press('Great');
    expect(findRequest('POST /moods')).toBeUndefined();
  });

  it('answers a sad face kindly', async () => {
    await renderChildDevice();
    await press('Very sad');
    await press(CONFIRM_TITLE);
    expect(screen.getByText(/Talking to a grown-up you trust/)).toBeOnTheScreen();
  });

  it('keeps the typed words when another face is picked', async () => {
    await renderChildDevice();
    await press('Good');
    await fill('Add some words, if you like', 'We made pancakes');
    await press('Pick another face');
    await press('Great');
    expect(screen.getByDisplayValue('We made pancakes')).toBeOnTheScreen();
  });

  it("sends the next day's check-in without the previous words", async () => {
    const responders = { 'POST /moods': () => ({ data: { revision: 2, serverTime: NOW } }) };
    const { requests } = await renderChildDevice({ responders });
    await press('Good');
    await fill('Add some words, if you like', 'We made pancakes');
    await press(CONFIRM_TITLE);
    jest.setSystemTime(new Date('2027-01-10T09:00:00Z'));
    await advanceTime(60_000);
    await press('Great');
    await press(CONFIRM_TITLE);
    expect(requests.findLast(({ route }) => route === 'POST /moods').body).toMatchObject({
      date: '2027-01-10',
      note: '',
    });
  });

  it('refuses 141 characters', async () => {
    await renderChildDevice();
    await press('Good');
    await fill('Add some words, if you like', 'x'.repeat(141));
    await press(CONFIRM_TITLE);
    expect(screen.getByText('Use 140 characters or fewer. This has 141.')).toBeOnTheScreen();
  });

  it("explains that another device's check-in came first", async () => {
    const responders = { 'POST /moods': () => ({ status: 409, data: { code: 'already_checked_in' } }) };
    await renderChildDevice({ responders });
    await press('Good');
    await press(CONFIRM_TITLE);
    expect(screen.getByText(`${CHECKED_IN_TEXT}. Your first face was kept.`)).toBeOnTheScreen();
  });

  it("asks again at midnight in the family's time zone, not the device's", async () => {
    const families = [{ ...buildFamilyRecords().families[0], timezone: 'Pacific/Auckland' }];
    await renderChildDevice({ records: { families, moods: [buildMood()] } });
    jest.setSystemTime(new Date('2027-01-09T10:58:00Z'));
    await advanceTime(60_000);
    expect(screen.getByText(CHECKED_IN_TEXT)).toBeOnTheScreen();
    await advanceTime(60_000);
    expect(screen.getByText('How do you feel today?')).toBeOnTheScreen();
  });
});

it("has no exit on a child's own device", async () => {
  await renderChildDevice();
  expect(screen.queryByRole('button', { name: 'Exit child mode' })).toBeNull();
});
