// The server of one end-to-end worker: a temporary database, the exported preview, and control routes under /dev.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express, { type Express } from 'express';
import { addHistory } from './bench/addHistory.js';
import { createTemporaryDatabase, dropDatabase } from './database.js';
import { backdateJoin } from './seed/backdateJoin.js';
import { startDevServer } from './startDevServer.js';

const previewDirectory = path.resolve(process.argv[2] as string);
const sharedDatabaseUrl = process.argv[3];
const databaseUrl = sharedDatabaseUrl || (await createTemporaryDatabase());
const fileDirectory = await mkdtemp(path.join(tmpdir(), 'twinporch-'));

function extendApp(app: Express): void {
  app.use(express.static(previewDirectory));
  app.get('/sign-in', (_request, response) => response.sendFile('index.html', { root: previewDirectory }));
  app.get('/dev/mails', (_request, response) => response.json(server.mails));
  app.get('/dev/pushes', (_request, response) => response.json(server.pushSender.sends));
  app.get('/dev/clock', (_request, response) => response.json({ now: server.context.clock.now() }));
  app.post('/dev/history', express.json(), async (request, response) => {
    await addHistory(server.context, request.body.familyId, request.body.dayCount, request.body.seed);
    response.end();
  });
  app.post('/dev/backdated-join', express.json(), async (request, response) => {
    await backdateJoin(server.context.db, request.body.familyId);
    response.end();
  });
  app.post('/dev/clock', express.json(), async (request, response) => {
    await server.advanceClock(request.body.durationMs);
    response.end();
  });
}

const server = await startDevServer({
  environment: {
    DATABASE_URL: databaseUrl,
    FILE_DIRECTORY: fileDirectory,
    APP_LINK_URL: '/',
    ATTEMPTS_PER_ACCOUNT: '1000',
  },
  extendApp,
});

process.send?.({ url: server.url, databaseUrl });
process.once('disconnect', async () => {
  await server.stop();
  await rm(fileDirectory, { recursive: true });
  if (!sharedDatabaseUrl) await dropDatabase(databaseUrl);
  process.exit();
});
