import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { seedDemoFamily } from '../dev/seed/seedDemoFamily.js';
import { routes } from '../src/features/index.js';
import {
  buildInput,
  listPaths,
  loadIds,
  operations,
  replaceAt,
  sendInput,
} from './support/openApiRequests.js';
import { setUpServer } from './support/testServer.js';
import { openSocket } from './support/testSocket.js';

const server = setUpServer({ ATTEMPTS_PER_ACCOUNT: '100000' });
let family;
let ids;

beforeAll(async () => {
  family = await seedDemoFamily(server.url, server.context.clock.now());
  ids = await loadIds(family);
});

const knownBadValues = [
  ...['\0', 'a\0b', '\ud800', '', ' ', '%', "'; --", '__proto__', 'x'.repeat(5000)],
  ...[
    '2027-02-30',
    '0000-00-00',
    '0001-01-01',
    '9999-12-31',
    '2199-12-31',
    '1970-01-01',
    '2027-13-01T25:61:00Z',
    '2199-12-31T23:59:59-23:59',
    '1970-01-01T00:00:00+23:59',
  ],
  ...[1e308, -1e308, 2 ** 31, 2 ** 53 - 1, -1, 0, 0.5, null, undefined, true, [], {}, [null], [[]]],
];
const badValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...knownBadValues) },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);
const hasInput = ({ parameters = [], requestBody }) =>
  requestBody || parameters.some((parameter) => parameter.in !== 'header');

// Deletions run last, so that the other routes still find their records.
const testedOperations = operations
  .filter(hasInput)
  .sort((first, second) => Number(first.method === 'DELETE') - Number(second.method === 'DELETE'));

it.each(testedOperations)(
  'answers malformed input to $operationId without a server error',
  async (operation) => {
    const paths = listPaths(buildInput(operation, ids)).filter(
      ([part]) => part !== 'body' || operation.requestBody,
    );
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...paths), badValue, async (path, value) => {
        const response = await sendInput(
          family.alex.api,
          operation,
          replaceAt(buildInput(operation, ids), path, value),
        );
        expect(response.status).toBeLessThan(500);
      }),
      { seed: 1, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 40), endOnFailure: true },
    );
  },
);

it.each(routes.filter(({ socketCommand }) => socketCommand))(
  'answers malformed $socketCommand.type frames without a server error',
  async (route) => {
    const { sendCommand } = await openSocket(family.alex.api);
    const buildBody = () =>
      buildInput(
        operations.find(({ operationId }) => operationId === route.operationId),
        ids,
      ).body;
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...listPaths(buildBody())), badValue, async (path, value) => {
        expect(
          (await sendCommand(route.socketCommand.type, replaceAt(buildBody(), path, value))).status,
        ).toBeLessThan(500);
      }),
      { seed: 2, numRuns: 80, endOnFailure: true },
    );
  },
);

it('refuses frames that are not commands, and keeps the socket open', async () => {
  const { socket, frames } = await openSocket(family.alex.api);
  const payloads = fc.sample(fc.oneof(fc.json(), fc.string({ unit: 'binary' }), fc.uint8Array()), {
    seed: 3,
    numRuns: 100,
  });
  for (const payload of payloads) socket.send(payload);
  await expect
    .poll(() => frames.filter(({ status }) => status >= 400 && status < 500))
    .toHaveLength(payloads.length);
});

it('closes a socket that sends a frame over 32 KiB', async () => {
  const { socket } = await openSocket(family.alex.api);
  socket.send('x'.repeat(32 * 1024 + 1));
  await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
});

it('closes a socket that sends more than 600 frames a minute', async () => {
  const { socket } = await openSocket(family.sam.api);
  for (let index = 0; index <= 600; index++) socket.send('{}');
  await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
});

it('refuses a JSON body over 100 kB', async () => {
  expect((await family.alex.api.request('POST', '/children', { name: 'x'.repeat(110_000) })).body.code).toBe(
    'body_too_large',
  );
});

it('refuses a path that is not valid percent-encoding', async () => {
  expect((await family.alex.api.request('GET', '/children/%E0%A4%A')).status).toBe(400);
});
