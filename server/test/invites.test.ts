import { expect, it } from 'vitest';
import { addCoParent, createAccount, createFamily, createSoleParent } from '../dev/factories.js';
import { HOUR_MS, setUpServer } from './support/testServer.js';

const server = setUpServer();

async function createInvite(familyFields?) {
  const alex = await createSoleParent(server.url, undefined, familyFields);
  return { alex, code: (await alex.api.call('POST', '/invites')).code };
}

async function redeem(code, account?, fields = {}) {
  return (account ?? (await createAccount(server.url))).api.request('POST', '/invites/redeem', {
    code,
    displayName: 'Sam',
    ...fields,
  });
}

it('binds the joining account to the placeholder', async () => {
  const { alex, code } = await createInvite();
  expect((await redeem(code)).body.parentId).toBe(alex.coParentId);
});

it('gives the second parent the paired colour', async () => {
  const { alex } = await createInvite({ color: '#2F7D32' });
  const sam = await addCoParent(alex);
  expect((await alex.api.call('GET', `/parents/${sam.id}`)).color).toBe('#93329E');
});

it("replaces the inviter's word with the display name when the joiner gives no nameForChildren", async () => {
  const { alex, code } = await createInvite({ coParentNameForChildren: 'Papa' });
  await redeem(code);
  expect((await alex.api.call('GET', `/parents/${alex.coParentId}`)).nameForChildren).toBe('Sam');
});

it('ignores case, spaces and hyphens in a code', async () => {
  const { code } = await createInvite();
  expect((await redeem(` ${code.slice(0, 3).toLowerCase()} – ${code.slice(3)} `)).status).toBe(200);
});

it('admits one of two simultaneous redemptions', async () => {
  const { code } = await createInvite();
  const accounts = [await createAccount(server.url), await createAccount(server.url)];
  const responses = await Promise.all(accounts.map((account) => redeem(code, account)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
});

it('answers a repeated request of the same account like the first', async () => {
  const { code } = await createInvite();
  const account = await createAccount(server.url);
  const firstResponse = await redeem(code, account);
  expect(await redeem(code, account)).toEqual(firstResponse);
});

it('revokes a code when it is regenerated', async () => {
  const { alex, code } = await createInvite();
  await alex.api.call('POST', '/invites');
  expect(await redeem(code)).toMatchObject({ status: 404, body: { code: 'invite_not_valid' } });
});

it('rejects a code after 48 hours', async () => {
  const { code } = await createInvite();
  await server.advanceClock(48 * HOUR_MS);
  expect((await redeem(code)).body.code).toBe('invite_not_valid');
});

it('creates no invite in a family with two parents', async () => {
  const { alex } = await createFamily(server.url);
  expect((await alex.api.request('POST', '/invites')).body.code).toBe('family_full');
});

it("rejects the inviter's own code and keeps their family", async () => {
  const { alex, code } = await createInvite();
  expect((await redeem(code, alex, { discardCurrentFamily: true })).body.code).toBe('own_invite');
});

it('lets a parent who is alone discard their family to join', async () => {
  const { alex, code } = await createInvite();
  const soleParent = await createSoleParent(server.url);
  expect((await redeem(code, soleParent, { discardCurrentFamily: true })).body.familyId).toBe(alex.familyId);
});

it('discards no family that has a second parent', async () => {
  const { code } = await createInvite();
  const { sam } = await createFamily(server.url);
  expect((await redeem(code, sam, { discardCurrentFamily: true })).body.code).toBe('already_in_family');
});

it('refuses a request meant for the discarded family', async () => {
  const { code } = await createInvite();
  const soleParent = await createSoleParent(server.url);
  await redeem(code, soleParent, { discardCurrentFamily: true });
  expect(
    (await soleParent.api.request('GET', '/sync', undefined, { 'Family-Id': soleParent.familyId })).body.code,
  ).toBe('access_revoked');
});
