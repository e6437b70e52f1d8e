import { screen } from '@testing-library/react-native';
import { buildFamilyRecords, buildPattern, buildRecord } from '../../../test/factories';
import { press, renderApp } from '../../../test/renderApp';

const {
  families: [family],
  parents: [alex, sam],
} = buildFamilyRecords();

describe('UndoJoinCard', () => {
  async function openFamily(joinedAt) {
    await renderApp({ records: { parents: [alex, { ...sam, invitedBy: 'A', joinedAt }] } });
    await press('Family', 'tab');
  }

  it('offers to undo a join after 23 hours', async () => {
    await openFamily('2027-01-08T10:00:00.000Z');
    expect(screen.getByRole('button', { name: 'That isn’t my co-parent' })).toBeOnTheScreen();
  });

  it('is gone after 25 hours', async () => {
    await openFamily('2027-01-08T08:00:00.000Z');
    expect(screen.queryByRole('button', { name: 'That isn’t my co-parent' })).toBeNull();
  });
});

describe('FormerParentNotices', () => {
  it('names the purge date of a co-parent who asked for deletion', async () => {
    await renderApp({
      records: { parents: [alex, { ...sam, status: 'left', purgeAt: '2027-01-23T09:00:00.000Z' }] },
    });
    expect(screen.getByText(/will be removed on Saturday,? 23 January/)).toBeOnTheScreen();
  });

  it("asks for the children's word for a purged co-parent", async () => {
    const names = { displayName: 'Former co-parent', nameForChildren: 'Former co-parent' };
    await renderApp({ records: { parents: [alex, { ...sam, ...names, status: 'left' }] } });
    expect(screen.getByText('The children will read “Former co-parent’s house”.')).toBeOnTheScreen();
  });

  it('asks for a new pattern after a different account has joined', async () => {
    const parents = [
      alex,
      { ...sam, status: 'left' },
      buildRecord({ ...sam, id: 'C', displayName: 'Chris' }),
    ];
    await renderApp({
      records: {
        parents,
        families: [{ ...family, parentIds: ['A', 'C'] }],
        patterns: [buildPattern('2027-01-04')],
      },
    });
    expect(screen.getByRole('button', { name: 'Set a new pattern' })).toBeOnTheScreen();
  });
});
