import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { ApiClient } from '../dev/apiClient.js';
import { addPackingItems, addRoutine, pairChildDevice, tickRoutineStep } from '../dev/childFactories.js';
import { createFamily } from '../dev/factories.js';
import { childDevicesFeature } from '../src/features/childDevices/index.js';
import { revokeDevicesPairedBy } from '../src/features/childDevices/service.js';
import { moodsFeature } from '../src/features/moods/index.js';
import { packingFeature } from '../src/features/packing/index.js';
import { routinesFeature } from '../src/features/routines/index.js';
import { runFamilyWrite } from '../src/sync/familyWrite.js';
import { getDateFromToday, MINUTE_MS, setUpServer } from './support/testServer.js';
import { openSocket } from './support/testSocket.js';

const server = setUpServer();

const redeemCode = (code, url = server.url) => new ApiClient(url).request('POST', '/auth/pair', { code });
const writeAsServer = (familyId, apply) => runFamilyWrite(server.context, { familyId, actorId: null }, apply);

async function createCode() {
  const family = await createFamily(server.url);
  return { ...family, ...(await family.alex.api.call('POST', '/pairing-codes', { childId: family.miaId })) };
}

describe('POST /auth/pair', () => {
  it('starts a child session from a code typed in lower case with a space', async () => {
    const { id, miaId, code } = await createCode();
    const { body } = await redeemCode(`${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase());
    expect(body.identity).toMatchObject({ accountId: null, parentId: null, childId: miaId, familyId: id });
  });

  it('admits 1 of 3 simultaneous uses of a code', async () => {
    const { code } = await createCode();
    const responses = await Promise.all([redeemCode(code), redeemCode(code), redeemCode(code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404, 404]);
  });

  it('rejects a code after 10 minutes', async () => {
    const { code } = await createCode();
    await server.advanceClock(10 * MINUTE_MS);
    expect(await redeemCode(code)).toMatchObject({ status: 410, body: { code: 'pairing_code_not_valid' } });
  });

  it('rejects a code that a newer one replaced', async () => {
    const { alex, miaId, code } = await createCode();
    await alex.api.call('POST', '/pairing-codes', { childId: miaId });
    expect((await redeemCode(code)).status).toBe(404);
  });

  it("rejects a deleted child's code", async () => {
    const { alex, miaId, code } = await createCode();
    await alex.api.call('DELETE', `/children/${miaId}`);
    expect((await redeemCode(code)).status).toBe(410);
  });

  describe('with a limit of 2 attempts per address', () => {
    const limitedServer = setUpServer({ ATTEMPTS_PER_ADDRESS: '2' });

    it('answers 429 to the third', async () => {
      for (const code of ['AAAAAAAA', 'CCCCCCCC']) await redeemCode(code, limitedServer.url);
      expect((await redeemCode('DDDDDDDD', limitedServer.url)).status).toBe(429);
    });
  });
});

describe('DELETE /child-devices/:id', () => {
  async function pairDevice() {
    const family = await createFamily(server.url);
    const mia = await pairChildDevice(family.alex, family.miaId);
    const [device] = (await family.sam.api.call('GET', '/child-devices')).records;
    return { ...family, mia, device, path: `/child-devices/${device.id}` };
  }

  it('lets the other parent revoke a device, which then gets access_revoked', async () => {
    const { alex, sam, mia, device, path } = await pairDevice();
    expect(device).toMatchObject({ pairedBy: alex.id, deviceName: 'Tablet' });
    await sam.api.call('DELETE', path);
    expect(await mia.request('GET', '/sync')).toMatchObject({
      status: 403,
      body: { code: 'access_revoked' },
    });
  });

  it("closes the device's socket", async () => {
    const { sam, mia, path } = await pairDevice();
    const closing = once((await openSocket(mia)).socket, 'close');
    await sam.api.call('DELETE', path);
    expect((await closing)[0]).toBe(4403);
  });

  it('answers 404 to another family', async () => {
    const { path } = await pairDevice();
    expect((await (await createFamily(server.url)).alex.api.request('DELETE', path)).status).toBe(404);
  });
});

it('lists no device for a child who was deleted and restored', async () => {
  const { alex, miaId } = await createFamily(server.url);
  await pairChildDevice(alex, miaId);
  await alex.api.call('DELETE', `/children/${miaId}`);
  await alex.api.call('POST', `/children/${miaId}/restore`);
  expect((await alex.api.call('GET', '/child-devices')).records).toEqual([]);
});

it("revokes only the given parent's devices and open codes", async () => {
  const { id, alex, sam, leoId, code } = await createCode();
  const devices = [await pairChildDevice(alex, leoId), await pairChildDevice(sam, leoId)];
  await writeAsServer(id, (write) => revokeDevicesPairedBy(write, alex.id));
  const responses = await Promise.all([
    ...devices.map((api) => api.request('GET', '/sync')),
    redeemCode(code),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([403, 200, 404]);
});

it("purges one child's lists, routines, moods and devices, and keeps the sibling's", async () => {
  const { id, alex, miaId, leoId } = await createFamily(server.url);
  const date = getDateFromToday(server);
  for (const childId of [miaId, leoId]) {
    await addPackingItems(alex, { childId, date }, ['Coat']);
    await tickRoutineStep(await pairChildDevice(alex, childId), await addRoutine(alex, childId), 0, date);
    await alex.api.create('/moods', { childId, date, mood: 3 });
  }
  await writeAsServer(id, async (write) => {
    for (const feature of [packingFeature, routinesFeature, moodsFeature, childDevicesFeature])
      await feature.purgeChild(write, miaId);
  });
  for (const path of ['/packing-items', '/routine-cards', '/routine-completions', '/moods', '/child-devices'])
    expect((await alex.api.call('GET', path)).records).toMatchObject([{ childId: leoId }]);
});
