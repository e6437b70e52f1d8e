import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/database.js';
import { createSoleParent } from '../dev/factories.js';
import { addPhoto } from '../dev/photoFactories.js';
import { startDevServer } from '../dev/startDevServer.js';
import { setUpServer } from './support/testServer.js';

// These commands are the ones in docs/deployment.md.
const BACKUP_SCRIPT = `
pg_dump --format=custom --file=twinporch.dump "$DATABASE_URL"
cp -a "$FILE_DIRECTORY" twinporch-files`;
const RESTORE_SCRIPT = `
pg_restore --no-owner --single-transaction --dbname="$DATABASE_URL" twinporch.dump
psql "$DATABASE_URL" --command "update families set sync_epoch = gen_random_uuid()"
cp -a twinporch-files "$FILE_DIRECTORY"`;

const server = setUpServer();

function runScript(script: string, cwd: string, { DATABASE_URL, FILE_DIRECTORY }) {
  return promisify(execFile)('sh', ['-ec', script], {
    cwd,
    env: { ...process.env, DATABASE_URL, FILE_DIRECTORY },
  });
}

/** Backs `server` up, and starts a second server from that backup alone. */
async function startRestoredServer() {
  const directory = await mkdtemp(path.join(tmpdir(), 'twinporch-'));
  const environment = {
    DATABASE_URL: await createTemporaryDatabase(),
    FILE_DIRECTORY: path.join(directory, 'restored-files'),
  };
  onTestFinished(() =>
    Promise.all([dropDatabase(environment.DATABASE_URL), rm(directory, { recursive: true })]),
  );
  await runScript(BACKUP_SCRIPT, directory, server.context.config);
  await runScript(RESTORE_SCRIPT, directory, environment);
  const restoredServer = await startDevServer({ environment });
  onTestFinished(() => restoredServer.stop());
  return restoredServer;
}

it('serves the same photos, receipts and thumbnails after a restore', async () => {
  const alex = await createSoleParent(server.url);
  const ids = [await addPhoto(alex), await addPhoto(alex, { kind: 'receipt' })];
  const paths = ids.flatMap((id) => [`/photos/${id}`, `/photos/${id}?size=thumbnail`]);
  async function downloadImage(url: string) {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${alex.api.token}` } });
    return { status: response.status, content: Buffer.from(await response.arrayBuffer()) };
  }
  const downloadImages = ({ url }) => Promise.all(paths.map((imagePath) => downloadImage(url + imagePath)));

  const restoredImages = await downloadImages(await startRestoredServer());

  expect(restoredImages).toEqual(
    (await downloadImages(server)).map(({ content }) => ({ status: 200, content })),
  );
});
