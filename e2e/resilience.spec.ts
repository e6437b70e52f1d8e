import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createApiClient } from '../src/api/client';
import { submitProposal } from '../src/store/custodyMutations';
import { ApiClient } from '../server/dev/apiClient';
import { createTemporaryDatabase, dropDatabase } from '../server/dev/database';
import { createFamily } from '../server/dev/factories';
import { buildOverride } from '../test/factories';
import { expect, test } from './support/fixtures';
import { HeadlessDevice, indexRecords } from './support/HeadlessDevice';
import { TestServer } from './support/TestServer';

const runSql = (databaseUrl, statement) => execFileSync('psql', [databaseUrl, '--command', statement]);

async function queueOverride({ engine, parent }: HeadlessDevice, childId: string) {
  const id = randomUUID();
  const override = buildOverride('2090-03-05', '2090-03-06', parent.id, {
    id,
    childIds: [childId],
    status: 'proposed',
  });
  await submitProposal(engine, { kind: 'overrides', records: [override] }, '');
  return id;
}

async function expectConvergence(device: HeadlessDevice, url: string) {
  await expect(async () => {
    await device.engine.synchronize();
    expect({ queue: device.state.queue, refusals: device.state.refusals }).toEqual({
      queue: [],
      refusals: [],
    });
    expect(device.state.records).toEqual(
      indexRecords(await new ApiClient(url, device.parent.api.token).call('GET', '/sync')),
    );
  }).toPass({ timeout: 40_000 });
}

test('loses and duplicates no write when a process is killed and the database drops its connections', async () => {
  const survivor = await TestServer.start();
  const victim = await TestServer.start(survivor.databaseUrl);
  const families = await Promise.all([createFamily(survivor.url), createFamily(survivor.url)]);
  const devices = families.flatMap(({ alex, sam }) =>
    [alex, sam].map((parent) => {
      // A load balancer that alternates between the processes until one refuses connections.
      const clients = [survivor, victim].map(({ url }) =>
        createApiClient({ baseUrl: url, token: parent.api.token }),
      );
      let requestCount = 0;
      return new HeadlessDevice(parent, (api) => ({
        ...api,
        call: (...values) => clients[victim.hasExited ? 0 : requestCount++ % 2].call(...values),
      }));
    }),
  );

  try {
    const queuedIds = [];
    for (const [index, device] of devices.entries()) {
      await device.restart();
      for (let count = 0; count < 40; count++)
        queuedIds.push(await queueOverride(device, families[Math.floor(index / 2)].miaId));
    }
    await expect.poll(() => devices[0].state.queue.length, { intervals: [5] }).toBeLessThan(32);
    victim.kill();
    runSql(
      survivor.databaseUrl,
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    );

    for (const device of [...devices, ...devices]) await expectConvergence(device, survivor.url);
    const creations = await Promise.all(
      families.map(({ alex }) => alex.api.call('GET', '/activity?recordTypes=overrides&limit=200')),
    );
    expect(creations.flatMap(({ records }) => records.map(({ recordId }) => recordId)).sort()).toEqual(
      queuedIds.sort(),
    );
  } finally {
    for (const device of devices) device.stop();
    victim.kill();
    await survivor.stop();
  }
});

test('recovers a phone that was ahead of a restored backup, with its unsent edit', async ({
  server,
  family,
}, testInfo) => {
  const device = new HeadlessDevice(family.alex);
  const backupPath = testInfo.outputPath('twinporch.dump');
  await device.restart();
  const idInBackup = await queueOverride(device, family.miaId);
  await device.engine.synchronize();

  // These commands are the ones in docs/deployment.md.
  execFileSync('pg_dump', ['--format=custom', `--file=${backupPath}`, server.databaseUrl]);
  await queueOverride(device, family.miaId);
  await device.engine.synchronize();
  device.engine.stop();
  const unsentId = await queueOverride(device, family.miaId);
  const restoredUrl = await createTemporaryDatabase();
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${restoredUrl}`, backupPath]);
  runSql(restoredUrl, 'update families set sync_epoch = gen_random_uuid()');
  const restoredServer = await TestServer.start(restoredUrl);

  try {
    // The restored family overtakes the phone's cursor, so only the epoch reveals the restore.
    const samApi = new ApiClient(restoredServer.url, family.sam.api.token);
    await restoredServer.setClock((await server.getNow()).toISOString());
    for (const name of ['Amelia', 'Millie'])
      await samApi.call('PATCH', `/children/${family.miaId}`, { name });
    await device.restart(restoredServer.url);

    await expectConvergence(device, restoredServer.url);
    expect(Object.keys(device.state.records.overrides).sort()).toEqual([idInBackup, unsentId].sort());
  } finally {
    device.stop();
    await restoredServer.stop();
    await dropDatabase(restoredUrl);
  }
});
