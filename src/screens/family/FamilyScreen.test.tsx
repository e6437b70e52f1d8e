import { screen } from '@testing-library/react-native';
import { PARENT_PIN, renderChildChooser } from '../../../test/childSteps';
import { buildFamilyRecords, buildRecord, NOW } from '../../../test/factories';
import { fill, press, renderApp } from '../../../test/renderApp';

const { children, parents } = buildFamilyRecords();

async function openFamily(options = {}) {
  const app = await renderApp(options);
  await press('Family', 'tab');
  return app;
}

it('sends only the changed field of a child', async () => {
  const { findRequest } = await openFamily();
  await press(/^Mia, Born/);
  await fill('Name', ' Amelia ');
  await press('Save');
  expect(findRequest('PATCH /children/mia').body).toEqual({ name: 'Amelia', updatedAt: expect.any(String) });
});

it('sends a salted hash and not the PIN', async () => {
  const { findRequest } = await openFamily();
  await press('Add a child');
  await fill('Name', 'Ava');
  await fill('Birth year', '2021');
  await fill('Child’s PIN', '1234');
  await press('Add child');
  expect(findRequest('POST /children').body.pinHash).toMatch(/^[0-9a-f]{32}:[0-9a-f]{64}$/);
});

it('names the cause of a two-digit birth year', async () => {
  await openFamily();
  await press('Add a child');
  await fill('Birth year', '17');
  await press('Add child');
  expect(screen.getByText('Enter the year with 4 digits, like 2019.')).toBeOnTheScreen();
});

it('deletes a child only after confirmation', async () => {
  const { findRequest } = await openFamily();
  await press(/^Mia, Born/);
  await press('Delete child');
  expect(findRequest('DELETE /children/mia')).toBeUndefined();
  await press('Delete Mia');
  expect(findRequest('DELETE /children/mia')).toBeDefined();
});

it('offers no seventh child', async () => {
  await openFamily({
    records: {
      children: Array.from({ length: 6 }, (_, index) =>
        buildRecord({ ...children[0], id: `child-${index}` }),
      ),
    },
  });
  expect(screen.queryByRole('button', { name: 'Add a child' })).toBeNull();
});

it('tells a parent on Home that the other one deleted a child', async () => {
  await renderApp({
    records: { children: [{ ...children[0], archivedAt: NOW, archivedBy: 'B' }, children[1]] },
  });
  expect(
    screen.getByText(/^Sam deleted Mia\. The profile can be restored until Sunday,? 7 February/),
  ).toBeOnTheScreen();
});

describe('before the co-parent joins', () => {
  const placeholder = {
    ...parents[1],
    status: 'placeholder',
    displayName: 'Co-parent',
    nameForChildren: 'Co-parent',
  };

  it('saves what the children call them', async () => {
    const { findRequest } = await openFamily({ records: { parents: [parents[0], placeholder] } });
    await press(/^Co-parent \(not joined yet\)/);
    await fill('What the children call your co-parent', 'Papa');
    await press('Save');
    expect(findRequest('PATCH /parents/B').body.nameForChildren).toBe('Papa');
  });

  it("asks for the children's word on entering child mode", async () => {
    await renderChildChooser({ records: { parents: [parents[0], placeholder] } });
    expect(screen.getByText('The children will read “Co-parent’s house”.')).toBeOnTheScreen();
  });

  it("does not ask once the children's word is known", async () => {
    await renderChildChooser({
      records: { parents: [parents[0], { ...placeholder, nameForChildren: 'Papa' }] },
    });
    expect(screen.queryByText(/^The children will read/)).toBeNull();
  });
});

it("refuses this phone's parent PIN as a child's PIN", async () => {
  await renderChildChooser();
  await press('Close');
  await press('Family', 'tab');
  await press(/^Mia, Born/);
  await fill('New PIN (optional)', PARENT_PIN);
  await press('Save');
  expect(screen.getByText('That’s your parent PIN. Choose another.')).toBeOnTheScreen();
});

it('shares the invite code', async () => {
  const { services } = await openFamily({
    records: { parents: [parents[0], { ...parents[1], status: 'placeholder' }] },
    responders: {
      'GET /invites': () => ({
        data: { records: [{ code: 'K7M4PQ', expiresAt: '2027-01-11T09:00:00.000Z' }] },
      }),
    },
  });
  await press(/^Invite co-parent/);
  await press('Share code');
  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('K7M4PQ'));
});
