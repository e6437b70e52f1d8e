import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { get } from 'node:https';
import { readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { ApiClient } from '../dev/apiClient.js';
import { createTemporaryDatabase, dropDatabase } from '../dev/database.js';
import { createAccount, createFamily, TEST_PASSWORD } from '../dev/factories.js';
import { startMailCapture } from '../dev/mailCapture.js';
import { parseProductionConfig } from '../src/config.js';
import { removeExpiredRowsJob } from '../src/features/operations/removeExpiredRows.js';
import { DAY_MS, setUpServer } from './support/testServer.js';

const validEnvironment = {
  DATABASE_URL: 'postgres://127.0.0.1/unused',
  PUBLIC_URL: 'https://twinporch.example',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'no-reply@twinporch.example',
  CONTACT_EMAIL: 'privacy@twinporch.example',
  FILE_DIRECTORY: 'unused',
  TRUST_PROXY: 'loopback',
  PORT: '0',
};
const proxyHeaders = { 'X-Forwarded-Proto': 'https' };

describe('configuration', () => {
  it.each([
    [{ DATABASE_URL: undefined }, 'DATABASE_URL'],
    [{ PUBLIC_URL: 'http://twinporch.example' }, 'must be an https address'],
    [{ TRUST_PROXY: undefined }, 'TLS is required'],
    [{ TLS_CERT_FILE: 'cert.pem' }, 'must be set together'],
  ])('rejects %j', (fields, message) => {
    expect(() => parseProductionConfig({ ...validEnvironment, ...fields })).toThrow(message);
  });
});

describe('the production process', () => {
  /** An empty database, a mail server and a directory, all removed when the test ends. */
  async function createEnvironment() {
    const [DATABASE_URL, FILE_DIRECTORY, mailCapture] = await Promise.all([
      createTemporaryDatabase(),
      mkdtemp(path.join(tmpdir(), 'twinporch-')),
      startMailCapture(),
    ]);
    onTestFinished(() =>
      Promise.all([dropDatabase(DATABASE_URL), rm(FILE_DIRECTORY, { recursive: true }), mailCapture.stop()]),
    );
    return { ...validEnvironment, DATABASE_URL, FILE_DIRECTORY, SMTP_URL: mailCapture.smtpUrl };
  }

  async function startProcess(environment) {
    const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], { env: environment });
    onTestFinished(() => void child.kill('SIGKILL'));
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
    const [, port] = await vi.waitUntil(() => output.match(/"port":(\d+)/), { timeout: 25_000 });
    return { child, port, api: new ApiClient(`http://127.0.0.1:${port}`), getOutput: () => output };
  }

  it('migrates an empty database when two processes start together', async () => {
    const environment = await createEnvironment();
    const processes = await Promise.all([startProcess(environment), startProcess(environment)]);
    expect(await Promise.all(processes.map(({ api }) => api.call('GET', '/ready')))).toEqual([
      { status: 'ok' },
      { status: 'ok' },
    ]);
  });

  it('serves HTTPS with a certificate', async () => {
    const environment = await createEnvironment();
    const [TLS_CERT_FILE, TLS_KEY_FILE] = ['cert.pem', 'key.pem'].map((name) =>
      path.join(environment.FILE_DIRECTORY, name),
    );
    const certificateOptions =
      'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(' ');
    execFileSync('openssl', [...certificateOptions, '-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE], {
      stdio: 'ignore',
    });
    const { port } = await startProcess({
      ...environment,
      TLS_CERT_FILE,
      TLS_KEY_FILE,
      TRUST_PROXY: undefined,
    });
    const [response] = await once(
      get(`https://127.0.0.1:${port}/privacy`, { ca: readFileSync(TLS_CERT_FILE) }),
      'response',
    );
    expect(response.statusCode).toBe(200);
  });

  it('refuses a request that did not arrive over TLS', async () => {
    const { api } = await startProcess(await createEnvironment());
    expect((await api.request('GET', '/privacy')).body.code).toBe('https_required');
  });

  it('logs JSON lines without tokens or personal text', async () => {
    const { api, getOutput } = await startProcess(await createEnvironment());
    const { body } = await api.request(
      'POST',
      '/auth/signup',
      { email: 'private@example.com', password: TEST_PASSWORD },
      proxyHeaders,
    );
    await new ApiClient(api.url, body.token).request(
      'GET',
      '/auth/link?token=link-token',
      undefined,
      proxyHeaders,
    );
    await expect.poll(getOutput).toContain('"route":"/auth/link"');
    expect(getOutput()).not.toMatch(new RegExp(`private@|link-token|${TEST_PASSWORD}|${body.token}`));
  });

  it('finishes a running request on SIGTERM and exits with 0', async () => {
    const environment = await createEnvironment();
    const { child, api } = await startProcess(environment);
    const lockHolder = new pg.Client(environment.DATABASE_URL);
    await lockHolder.connect();
    await lockHolder.query('begin; lock table accounts');
    const response = api.request(
      'POST',
      '/auth/signup',
      { email: 'alex@example.com', password: TEST_PASSWORD },
      proxyHeaders,
    );
    await vi.waitUntil(
      async () =>
        (await lockHolder.query(`select from pg_locks where relation = 'accounts'::regclass and not granted`))
          .rowCount,
      { timeout: 10_000 },
    );

    const exit = once(child, 'exit');
    child.kill('SIGTERM');
    await lockHolder.end();

    expect([(await response).status, (await exit)[0]]).toEqual([200, 0]);
  });

  it('delays mail while SMTP is down, and fails no request', async () => {
    const stoppedCapture = await startMailCapture();
    await stoppedCapture.stop();
    const { api, getOutput } = await startProcess({
      ...(await createEnvironment()),
      SMTP_URL: stoppedCapture.smtpUrl,
    });
    const { status } = await api.request(
      'POST',
      '/auth/signup',
      { email: 'alex@example.com', password: TEST_PASSWORD },
      proxyHeaders,
    );
    await expect.poll(getOutput).toContain('SMTP_URL refused the mail');

    const capture = await startMailCapture(undefined, Number(new URL(stoppedCapture.smtpUrl).port));
    onTestFinished(() => capture.stop());

    expect(status).toBe(200);
    await expect.poll(() => capture.mails, { timeout: 20_000 }).toHaveLength(1);
  });
});

describe('the request limit', () => {
  const server = setUpServer({ REQUESTS_PER_MINUTE: '2' });

  it('refuses the request after it', async () => {
    const api = new ApiClient(server.url);
    const responses = await Promise.all([1, 2, 3].map(() => api.request('GET', '/health')));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 429]);
  });
});

describe('cleanup', () => {
  const server = setUpServer();
  const countRows = async (table) => (await server.context.pool.query(`select from ${table}`)).rowCount;

  it('keeps a change that an old cursor still needs', async () => {
    const { alex, sam } = await createFamily(server.url);
    const { revision } = await sam.api.call('GET', '/sync');
    const id = randomUUID();
    await alex.api.call('POST', '/reminders', {
      id,
      text: 'Call school',
      dueAt: '2090-01-01T09:00:00Z',
      shared: true,
    });
    await alex.api.call('PATCH', `/reminders/${id}`, { shared: false });
    await alex.api.call('PATCH', `/reminders/${id}`, { text: 'Call the school' });
    await removeExpiredRowsJob.run(server.context, {});
    expect((await sam.api.call('GET', `/sync?since=${revision}`)).tombstones).toEqual([
      { type: 'reminders', id },
    ]);
  });

  it('removes expired tokens, invites and idempotency keys', async () => {
    await createFamily(server.url);
    const { email } = await createAccount(server.url);
    await vi.waitUntil(() => server.mails.some(({ to }) => to === email), { timeout: 10_000 });
    await server.advanceClock(181 * DAY_MS);
    await removeExpiredRowsJob.run(server.context, {});
    expect(await Promise.all(['email_tokens', 'invites', 'idempotency_keys'].map(countRows))).toEqual([
      0, 0, 0,
    ]);
  });
});
