import { buildPackingItem } from '../../../test/childFactories';
import { buildOverride, buildPattern, buildSchedule } from '../../../test/factories';
import { buildPackingLists, findPreviousItems } from './packingLists';

// To B on 11 and 25 January, and to A on 18 January.
const patterns = [buildPattern('2027-01-04')];

function getTextsByDate(items, overrides = []) {
  const lists = buildPackingLists(buildSchedule({ patterns, overrides }), items, 'mia');
  return Object.fromEntries(
    [...lists].map(([date, list]) => [date, list.entries.map(({ item }) => item.text)]),
  );
}

describe('buildPackingLists', () => {
  it("orders a list by position and leaves out a sibling's items", () => {
    const items = [
      buildPackingItem('Coat', { position: 10 }),
      buildPackingItem('Bunny', { position: 2 }),
      buildPackingItem('Guitar', { childId: 'leo' }),
    ];
    expect(getTextsByDate(items)).toEqual({ '2027-01-11': ['Bunny', 'Coat'] });
  });

  it('puts an item that must come back on the next list only', () => {
    const items = [buildPackingItem('Bunny', { mustComeBack: true }), buildPackingItem('Cake')];
    expect(getTextsByDate(items)).toEqual({ '2027-01-11': ['Bunny', 'Cake'], '2027-01-18': ['Bunny'] });
  });

  it('starts a returning item unpacked', () => {
    const items = [buildPackingItem('Bunny', { mustComeBack: true, packed: true })];
    const lists = buildPackingLists(buildSchedule({ patterns }), items, 'mia');
    expect(lists.get('2027-01-18').entries).toMatchObject([{ isReturn: true, isPacked: false }]);
  });

  it.each([
    ['later', buildOverride('2027-01-11', '2027-01-12', 'A'), '2027-01-13'],
    ['earlier', buildOverride('2027-01-09', '2027-01-10', 'B'), '2027-01-09'],
  ])('follows a transition that moves %s', (_name, override, expectedDate) => {
    expect(getTextsByDate([buildPackingItem('Bunny')], [override])).toEqual({ [expectedDate]: ['Bunny'] });
  });

  it('skips a handover to the other parent on the stored date', () => {
    const overrides = [
      buildOverride('2027-01-09', '2027-01-10', 'B'),
      buildOverride('2027-01-11', '2027-01-14', 'A'),
    ];
    expect(getTextsByDate([buildPackingItem('Bunny')], overrides)).toEqual({ '2027-01-09': ['Bunny'] });
  });

  it('keeps a list on its date when there is no schedule', () => {
    expect([...buildPackingLists(buildSchedule(), [buildPackingItem('Bunny')], 'mia').keys()]).toEqual([
      '2027-01-11',
    ]);
  });
});

it('prefers the previous list to the same parent', () => {
  const items = [
    buildPackingItem('Bunny'),
    buildPackingItem('Coat', { transitionDate: '2027-01-18', toParentId: 'A' }),
  ];
  const lists = buildPackingLists(buildSchedule({ patterns }), items, 'mia');
  expect(findPreviousItems(lists, { date: '2027-01-25', toParentId: 'B' })).toMatchObject([
    { text: 'Bunny' },
  ]);
});
