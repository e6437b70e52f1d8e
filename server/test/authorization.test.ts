import { beforeAll, describe, expect, it } from 'vitest';
import { ApiClient } from '../dev/apiClient.js';
import { createFamily, type TestFamily } from '../dev/factories.js';
import { seedDemoFamily } from '../dev/seed/seedDemoFamily.js';
import { dumpTables } from './support/dumpTables.js';
import {
  buildInput,
  listPaths,
  loadIds,
  operations,
  replaceAt,
  sendInput,
} from './support/openApiRequests.js';
import { operationIdsByAccess } from './support/routePolicies.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer({ ATTEMPTS_PER_ACCOUNT: '100000' });
const listOperations = (...accessLevels) =>
  operations.filter(({ operationId }) =>
    accessLevels.some((access) => operationIdsByAccess[access].includes(operationId)),
  );
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

let victim: TestFamily;
let victimIds;

beforeAll(async () => {
  victim = await seedDemoFamily(server.url, server.context.clock.now());
  victimIds = await loadIds(victim);
}, 60_000);

const sendWithVictimIds = (api, operation) => sendInput(api, operation, buildInput(operation, victimIds));
const dumpFamily = async ({ id }) =>
  (await dumpTables(server)).filter((row) => row.startsWith('public.') && row.includes(id));

it.each(operations)('has the access level of its policy for $operationId', (operation) => {
  expect(operationIdsByAccess[operation['x-access']]).toContain(operation.operationId);
});

it.each(listOperations('session', 'account', 'member', 'parent'))(
  'refuses $operationId to nobody',
  async (operation) => {
    expect((await sendWithVictimIds(new ApiClient(server.url), operation)).status).toBe(401);
  },
);

describe('a parent who left', () => {
  let api: ApiClient;
  beforeAll(async () => {
    ({ api } = (await createFamily(server.url)).sam);
    await api.call('POST', '/family/leave');
  });

  it.each(listOperations('member', 'parent'))('is refused $operationId', async (operation) => {
    expect(await sendWithVictimIds(api, operation)).toMatchObject({
      status: 403,
      body: { code: 'access_revoked' },
    });
  });
});

describe('a child session', () => {
  let api: ApiClient;
  beforeAll(async () => {
    const { code } = await victim.alex.api.call('POST', '/pairing-codes', { childId: victim.miaId });
    api = new ApiClient(
      server.url,
      (await new ApiClient(server.url).call('POST', '/auth/pair', { code })).token,
    );
  });

  it.each(listOperations('account', 'parent'))('is refused $operationId', async (operation) => {
    expect(await sendWithVictimIds(api, operation)).toMatchObject({
      status: 403,
      body: { code: 'parent_required' },
    });
  });
});

describe("another family's parent", () => {
  // These take no id and would end the outsider's own access.
  const selfEndingIds = ['leaveFamily', 'undoJoin', 'endAllSessions'];
  const testedOperations = listOperations('account', 'member', 'parent').filter(
    ({ operationId }) => !selfEndingIds.includes(operationId),
  );
  const responses = [];
  let outsider: TestFamily;
  let victimRowsBefore: string[];

  /** Sends each route once for every id that it takes, with that id the victim's and the rest the outsider's own. */
  beforeAll(async () => {
    outsider = await seedDemoFamily(server.url, server.context.clock.now());
    const ownIds = await loadIds(outsider);
    victimRowsBefore = await dumpFamily(victim);
    for (const operation of testedOperations) {
      const victimInput = buildInput(operation, victimIds);
      const getValue = (path) => path.reduce((value, key) => value[key], victimInput);
      const idPaths = listPaths(victimInput).filter(
        (path) => typeof getValue(path) === 'string' && getValue(path).match(UUID_PATTERN),
      );
      for (const path of idPaths) {
        const response = await sendInput(
          outsider.alex.api,
          operation,
          replaceAt(buildInput(operation, ownIds), path, getValue(path)),
        );
        responses.push({
          ...response,
          name: `${operation.operationId} ${path.join('.')}`,
          method: operation.method,
          path,
        });
      }
      if (operation.method === 'GET')
        responses.push({
          ...(await sendInput(outsider.alex.api, operation, buildInput(operation, ownIds))),
          name: operation.operationId,
          path: [],
        });
    }
  }, 120_000);

  it("gets no record for the victim's id in a path", () => {
    const pathResponses = responses.filter(({ path, method }) => path[0] === 'params' && method === 'GET');
    expect(new Set(pathResponses.map(({ status }) => status))).toEqual(new Set([404]));
  });

  it("receives none of the victim's records", () => {
    expect(
      responses
        .filter(({ body }) => JSON.stringify(body).includes(`"familyId":"${victim.id}"`))
        .map(({ name }) => name),
    ).toEqual([]);
  });

  it("changes none of the victim's rows", async () => {
    expect(await dumpFamily(victim)).toEqual(victimRowsBefore);
  });

  it("stores no reference to the victim's children or parents", async () => {
    const memberIds = [victim.miaId, victim.alex.id];
    expect((await dumpFamily(outsider)).filter((row) => memberIds.some((id) => row.includes(id)))).toEqual(
      [],
    );
  });

  it("ends none of the victim's sessions", async () => {
    expect((await victim.sam.api.request('GET', '/sync')).status).toBe(200);
  });

  it("is refused the victim's family by Family-Id", async () => {
    expect(
      (await outsider.alex.api.request('GET', '/sync', undefined, { 'Family-Id': victim.id })).status,
    ).toBe(403);
  });
});
