import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createPinHash } from '../dev/apiClient.js';
import { addChild, createFamily, createSoleParent } from '../dev/factories.js';
import { DAY_MS, setUpServer } from './support/testServer.js';

const server = setUpServer();
const buildChild = (fields = {}) => ({
  id: randomUUID(),
  name: 'Mia',
  birthYear: 2017,
  avatar: '🦊',
  pinHash: createPinHash('1234'),
  ...fields,
});

describe('POST /children', () => {
  it('admits 6 of 8 simultaneous children', async () => {
    const alex = await createSoleParent(server.url);
    const responses = await Promise.all(
      Array.from({ length: 8 }, () => alex.api.request('POST', '/children', buildChild())),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 200, 409, 409]);
  });

  it.each([
    ['name', '   ', 'required'],
    ['name', 'x'.repeat(41), 'too_long'],
    ['name', 'Mi\0a', 'invalid_characters'],
    ['name', '\ud83e', 'invalid_characters'],
    ['birthYear', 2150, 'birth_year_in_future'],
    ['birthYear', '2017', 'invalid_value'],
    ['pinHash', undefined, 'required'],
  ])('rejects %s %j with %s', async (field, value, code) => {
    const alex = await createSoleParent(server.url);
    const response = await alex.api.request('POST', '/children', buildChild({ [field]: value }));
    expect(response).toEqual({ status: 422, body: { code, field, message: expect.stringContaining(field) } });
  });

  it('counts an emoji as 1 character', async () => {
    const alex = await createSoleParent(server.url);
    expect((await alex.api.request('POST', '/children', buildChild({ name: '🦊'.repeat(40) }))).status).toBe(
      200,
    );
  });

  it("rejects a parent's id as the child's id", async () => {
    const alex = await createSoleParent(server.url);
    expect((await alex.api.request('POST', '/children', buildChild({ id: alex.coParentId }))).body.code).toBe(
      'duplicate_id',
    );
  });
});

describe('DELETE /children/:id', () => {
  it('notifies the other parent', async () => {
    const { alex, sam, miaId } = await createFamily(server.url);
    await alex.api.call('DELETE', `/children/${miaId}`);
    await expect
      .poll(() => server.pushSender.sends.filter(({ parentId }) => parentId === sam.id))
      .toHaveLength(1);
  });

  it('lets the other parent restore the child', async () => {
    const { alex, sam, miaId } = await createFamily(server.url);
    await alex.api.call('DELETE', `/children/${miaId}`);
    await sam.api.call('POST', `/children/${miaId}/restore`);
    expect((await alex.api.call('GET', `/children/${miaId}`)).archivedAt).toBeNull();
  });

  it('rejects a restore after 31 days', async () => {
    const alex = await createSoleParent(server.url);
    const childId = await addChild(alex);
    await alex.api.call('DELETE', `/children/${childId}`);
    await server.advanceClock(31 * DAY_MS);
    expect((await alex.api.request('POST', `/children/${childId}/restore`)).body.code).toBe(
      'restore_period_ended',
    );
  });
});
