import { describe, expect, it } from 'vitest';
import { ApiClient } from '../dev/apiClient.js';
import { addCoParent, createFamily, createSoleParent, TEST_PASSWORD } from '../dev/factories.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();

describe('PATCH /parents/:id', () => {
  it("rejects the other parent's colour", async () => {
    const { alex } = await createFamily(server.url);
    expect((await alex.api.request('PATCH', `/parents/${alex.id}`, { color: '#C2410C' })).body.code).toBe(
      'color_taken',
    );
  });

  it("rejects a change to the other parent's profile", async () => {
    const { alex, sam } = await createFamily(server.url);
    expect((await alex.api.request('PATCH', `/parents/${sam.id}`, { displayName: 'Someone' })).status).toBe(
      403,
    );
  });

  it('uses the display name for an empty nameForChildren', async () => {
    const alex = await createSoleParent(server.url);
    await alex.api.call('PATCH', `/parents/${alex.id}`, { nameForChildren: ' ' });
    expect((await alex.api.call('GET', `/parents/${alex.id}`)).nameForChildren).toBe('Alex');
  });
});

describe("the co-parent's nameForChildren", () => {
  const getName = async (parent, id) => (await parent.api.call('GET', `/parents/${id}`)).nameForChildren;

  it('is set with the family', async () => {
    const alex = await createSoleParent(server.url, undefined, { coParentNameForChildren: 'Papa' });
    expect(await getName(alex, alex.coParentId)).toBe('Papa');
  });

  it('can be changed before the co-parent joins', async () => {
    const alex = await createSoleParent(server.url);
    await alex.api.call('PATCH', `/parents/${alex.coParentId}`, { nameForChildren: 'Papa' });
    expect(await getName(alex, alex.coParentId)).toBe('Papa');
  });

  it('is the only field of the placeholder that can be changed', async () => {
    const alex = await createSoleParent(server.url);
    const changes = { nameForChildren: 'Papa', displayName: 'Someone' };
    expect((await alex.api.request('PATCH', `/parents/${alex.coParentId}`, changes)).status).toBe(403);
  });

  it("is replaced by the joiner's own choice", async () => {
    const alex = await createSoleParent(server.url, undefined, { coParentNameForChildren: 'Papa' });
    const sam = await addCoParent(alex);
    expect(await getName(alex, sam.id)).toBe('Dad');
  });

  it('cannot be changed while the co-parent is a member', async () => {
    const { alex, sam } = await createFamily(server.url);
    expect((await alex.api.request('PATCH', `/parents/${sam.id}`, { nameForChildren: 'Papa' })).status).toBe(
      403,
    );
  });

  it('can be changed after the co-parent has left', async () => {
    const { alex, sam } = await createFamily(server.url);
    await sam.api.call('POST', '/family/leave');
    await alex.api.call('PATCH', `/parents/${sam.id}`, { nameForChildren: 'Papa' });
    expect(await getName(alex, sam.id)).toBe('Papa');
  });
});

describe('the family time zone', () => {
  const paris = { timezone: 'Europe/Paris' };
  const getTimezone = async (parent) =>
    (await parent.api.call('GET', `/families/${parent.familyId}`)).timezone;

  async function proposeParis() {
    const family = await createFamily(server.url);
    await family.alex.api.call('POST', '/family/timezone', paris);
    return family;
  }

  it('changes at once with one parent', async () => {
    const alex = await createSoleParent(server.url);
    await alex.api.call('POST', '/family/timezone', paris);
    expect(await getTimezone(alex)).toBe('Europe/Paris');
  });

  it('cannot be written as a field', async () => {
    const { id, alex } = await createFamily(server.url);
    await alex.api.call('PATCH', `/families/${id}`, paris);
    expect(await getTimezone(alex)).toBe('Europe/London');
  });

  it('stays until the other parent accepts', async () => {
    const { alex, sam } = await proposeParis();
    expect(await getTimezone(alex)).toBe('Europe/London');
    await sam.api.call('POST', '/family/timezone/accept', paris);
    expect(await getTimezone(alex)).toBe('Europe/Paris');
  });

  it('cannot be accepted by its proposer', async () => {
    const { alex } = await proposeParis();
    expect((await alex.api.request('POST', '/family/timezone/accept', paris)).body.code).toBe('own_proposal');
  });

  it('rejects the acceptance of a proposal that was replaced', async () => {
    const { alex, sam } = await proposeParis();
    await alex.api.call('POST', '/family/timezone', { timezone: 'Asia/Tokyo' });
    expect((await sam.api.request('POST', '/family/timezone/accept', paris)).body.code).toBe(
      'already_decided',
    );
  });
});

describe('signed-in devices', () => {
  async function signInTwice() {
    const alex = await createSoleParent(server.url);
    const { token } = await new ApiClient(server.url).call('POST', '/auth/login', {
      email: alex.email,
      password: TEST_PASSWORD,
      deviceName: 'Tablet',
    });
    const tablet = new ApiClient(server.url, token);
    return {
      phone: alex.api,
      getStatuses: () =>
        Promise.all([alex.api, tablet].map(async (api) => (await api.request('GET', '/sync')).status)),
    };
  }

  it('ends only the chosen session', async () => {
    const { phone, getStatuses } = await signInTwice();
    const { records } = await phone.call('GET', '/auth/sessions');
    await phone.call('DELETE', `/auth/sessions/${records.find(({ isCurrent }) => !isCurrent).id}`);
    expect(await getStatuses()).toEqual([200, 401]);
  });

  it('ends every session for "Sign out everywhere"', async () => {
    const { phone, getStatuses } = await signInTwice();
    await phone.call('DELETE', '/auth/sessions');
    expect(await getStatuses()).toEqual([401, 401]);
  });

  it('ends the other sessions when the password changes', async () => {
    const { phone, getStatuses } = await signInTwice();
    await phone.call('PUT', '/auth/password', {
      currentPassword: TEST_PASSWORD,
      newPassword: 'a-new-password',
    });
    expect(await getStatuses()).toEqual([200, 401]);
  });
});
