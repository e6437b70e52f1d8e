import { fireEvent, screen } from '@testing-library/react-native';
import { buildPattern } from '../../../test/factories';
import { press, renderApp } from '../../../test/renderApp';

// Alex has the weeks of 4 and 18 January, and Sam the week between.
const pattern = buildPattern('2026-12-21', undefined, { type: 'alt_week' });

async function openFromCalendar(linkName, records = {}) {
  const app = await renderApp({ records: { patterns: [pattern], ...records } });
  await press('Calendar', 'tab');
  await press(linkName);
  return app;
}

describe('Set pattern', () => {
  it('says how many nights move when the weeks are swapped', async () => {
    await openFromCalendar('Set pattern');
    expect(screen.getByText(/^731 nights change home, from Mon,? 11 Jan$/)).toBeOnTheScreen();
  });

  it('copies the current pattern in step', async () => {
    const { findRequest } = await openFromCalendar('Set pattern');
    await press('Copy current pattern');
    await press('Send to Sam');
    expect(findRequest('POST /patterns').body).toMatchObject({
      startDate: '2027-01-04',
      sequence: pattern.sequence,
    });
  });

  it('starts a child without a pattern in step with a sibling', async () => {
    const miaPattern = buildPattern('2026-12-28', 'BBAABBBAABBAAA', { type: '2-2-3', childIds: ['mia'] });
    const { findRequest } = await openFromCalendar('Set pattern', { patterns: [miaPattern] });
    await press('Send to Sam');
    expect(findRequest('POST /patterns').body).toMatchObject({
      childIds: ['leo'],
      startDate: '2026-12-28',
      sequence: miaPattern.sequence,
    });
  });
});

describe('Override', () => {
  it.each([
    ['Friday,? 15', 'A'],
    ['Friday,? 22', 'B'],
  ])('gives %s January to the parent who does not have it, %s', async (day, parentId) => {
    const { findRequest } = await openFromCalendar('Override');
    await press(new RegExp(`^${day} January`));
    await press('Send to Sam');
    expect(findRequest('POST /overrides').body.parentId).toBe(parentId);
  });

  it('keeps the chosen parent when the nights change', async () => {
    await openFromCalendar('Override');
    await press(/^Staying with/);
    await press('You', 'radio');
    await press(/^Friday,? 22 January/);
    expect(screen.getByRole('button', { name: 'Staying with, You' })).toBeOnTheScreen();
  });

  it('points to a field error from beside the button', async () => {
    await openFromCalendar('Override');
    await press('Send to Sam');
    expect(screen.getByText('Something above is missing or needs a change.')).toBeOnTheScreen();
  });
});

it('shows what a sole parent set as one step', async () => {
  await openFromCalendar('History', { patterns: [{ ...pattern, decidedBy: 'A' }] });
  await press(/^Alternate weeks pattern/);
  expect(screen.getAllByText(/ by you$/).map(({ props }) => props.children)).toEqual(['Set by you']);
});

it("reports each parent's nights for a month", async () => {
  await openFromCalendar(/^Overnight report/, { patterns: [buildPattern('2027-01-04')] });
  await press('Month', 'radio');
  expect(screen.getAllByText(/^(You|Sam): 14 nights$/)).toHaveLength(4);
});

it('refuses an exchange whose parts share a night', async () => {
  await openFromCalendar('Add to the calendar');
  await press(/^Exchange/);
  for (const cell of screen.getAllByRole('button', { name: /^Friday,? 15 January/ }).slice(-2))
    fireEvent.press(cell);
  await press('Send to Sam');
  expect(screen.getByText('The two parts of an exchange can’t share a night.')).toBeOnTheScreen();
});
