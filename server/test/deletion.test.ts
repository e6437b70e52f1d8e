import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { ApiClient } from '../dev/apiClient.js';
import { createAccount, createFamily, TEST_PASSWORD, type TestFamily } from '../dev/factories.js';
import { seedDemoFamily } from '../dev/seed/seedDemoFamily.js';
import { confirmEmail } from '../src/features/accounts/service.js';
import { hashToken } from '../src/features/accounts/tokens.js';
import { jobs } from '../src/features/index.js';
import { dumpTables } from './support/dumpTables.js';
import { DAY_MS, setUpServer } from './support/testServer.js';

const server = setUpServer();
const requestDeletion = ({ api }, password = TEST_PASSWORD) =>
  api.request('POST', '/deletion-requests', { password });
const runPurgeJob = () => jobs.find(({ name }) => name === 'purge_deleted_data').run(server.context, {});
const findRows = async (text) => (await dumpTables(server)).filter((row) => row.includes(text));
const listRecords = async (parent, path) => (await parent.api.call('GET', `${path}?limit=500`)).records;

describe('a deletion request', () => {
  it('needs the password', async () => {
    expect((await requestDeletion(await createAccount(server.url), 'not-the-password')).body.code).toBe(
      'wrong_password',
    );
  });

  it('tells the devices to wipe themselves', async () => {
    const { sam } = await createFamily(server.url);
    await requestDeletion(sam);
    expect((await sam.api.request('GET', '/auth/identity')).body.code).toBe('access_revoked');
  });

  it('ends sign-in at once', async () => {
    const account = await createAccount(server.url);
    await requestDeletion(account);
    expect(
      (
        await new ApiClient(server.url).request('POST', '/auth/login', {
          email: account.email,
          password: TEST_PASSWORD,
        })
      ).status,
    ).toBe(401);
  });

  it('tells the other parent the purge date', async () => {
    const { alex, sam } = await createFamily(server.url);
    const { purgeAt } = (await requestDeletion(sam)).body;
    expect((await alex.api.call('GET', `/parents/${sam.id}`)).purgeAt).toBe(purgeAt);
  });

  it('mails the purge date in words', async () => {
    const { alex, sam } = await createFamily(server.url);
    const findMail = (text) =>
      server.mails.find((mail) => mail.to === alex.email && mail.text.includes(text));
    const { text } = await vi.waitUntil(() => findMail('/auth/confirm'), { timeout: 10_000 });
    await confirmEmail(server.context, text.match(/token=(\S+)/)[1]);

    await requestDeletion(sam);

    const mail = await vi.waitUntil(() => findMail('will be removed'), { timeout: 10_000 });
    expect(mail.text).toMatch(/removed on \d+ [A-Z][a-z]+ \d{4}\./);
  });

  it('keeps the messages for 14 days', async () => {
    const { alex, sam } = await createFamily(server.url);
    await sam.api.create('/messages', { body: 'See you at 6.' });
    await requestDeletion(sam);
    await server.advanceClock(13 * DAY_MS);
    await runPurgeJob();
    expect(await listRecords(alex, '/messages')).toHaveLength(1);
  });

  it.each([
    [TEST_PASSWORD, 'Request received'],
    ['not-the-password', 'don’t match'],
  ])('is answered on the web page, for the password %s, with "%s"', async (password, text) => {
    const { email } = await createAccount(server.url);
    const response = await fetch(`${server.url}/delete-account`, {
      method: 'POST',
      body: new URLSearchParams({ email, password }),
    });
    expect(await response.text()).toContain(text);
  });
});

describe('the purge', () => {
  const privateTexts = [
    'Zebedee',
    'Papa-Z',
    'first wording',
    'second wording',
    'private reminder',
    'apns-device-token',
  ];
  let family: TestFamily;
  let before;

  beforeAll(async () => {
    family = await seedDemoFamily(server.url, server.context.clock.now());
    const { alex, sam } = family;
    await sam.api.call('PATCH', `/parents/${sam.id}`, { displayName: 'Zebedee', nameForChildren: 'Papa-Z' });
    await sam.api.call('PATCH', `/messages/${await sam.api.create('/messages', { body: 'first wording' })}`, {
      body: 'second wording',
    });
    await sam.api.create('/reminders', {
      text: 'private reminder',
      shared: false,
      dueAt: '2090-01-01T09:00:00Z',
    });
    await sam.api.call('PUT', '/notifications/device-token', { platform: 'ios', value: 'apns-device-token' });
    const { rows: photos } = await server.context.pool.query(
      'select id, storage_key from photos where uploader_id = $1',
      [sam.id],
    );
    before = {
      photos,
      cursor: await alex.api.call('GET', '/sync'),
      expenses: await listRecords(alex, '/expenses'),
    };

    const { id } = (await requestDeletion(sam)).body;
    await server.advanceClock(14 * DAY_MS + 1000);
    await vi.waitUntil(async () => (await findRows(id)).some((row) => row.includes('"done"')), {
      timeout: 20_000,
      interval: 200,
    });
  }, 60_000);

  it.each(privateTexts)('leaves "%s" in no table', async (text) => {
    expect(await findRows(text)).toEqual([]);
  });

  it('leaves the e-mail address and the session token in no table', async () => {
    expect([
      ...(await findRows(family.sam.email)),
      ...(await findRows(hashToken(family.sam.api.token))),
    ]).toEqual([]);
  });

  it("leaves none of the parent's files", async () => {
    expect(before.photos).not.toEqual([]);
    const listRemainingKeys = async () =>
      (await server.context.fileStore.listKeys()).filter((key) =>
        before.photos.some(({ storage_key }) => key.includes(storage_key)),
      );
    await expect.poll(listRemainingKeys).toEqual([]);
  });

  it("sends the other parent tombstones for the parent's messages and photos", async () => {
    const { tombstones } = await family.alex.api.call('GET', `/sync?since=${before.cursor.revision}`);
    const messages = before.cursor.records.messages.filter(({ authorId }) => authorId === family.sam.id);
    expect(tombstones.map(({ id }) => id)).toEqual(
      expect.arrayContaining([...messages, ...before.photos].map(({ id }) => id)),
    );
  });

  it('keeps every expense with its amount and status', async () => {
    const summarize = (expenses) =>
      expenses.map(({ id, payerId, owedMinor, status }) => ({ id, payerId, owedMinor, status }));
    expect(summarize(await listRecords(family.alex, '/expenses'))).toEqual(summarize(before.expenses));
  });

  it('names the parent "Former co-parent"', async () => {
    expect((await family.alex.api.call('GET', `/parents/${family.sam.id}`)).displayName).toBe(
      'Former co-parent',
    );
  });
});

describe("a deleted child's purge", () => {
  let family: TestFamily;
  let expenseCount: number;

  beforeAll(async () => {
    family = await seedDemoFamily(server.url, server.context.clock.now());
    expenseCount = (await listRecords(family.alex, '/expenses')).length;
    await family.alex.api.call('PATCH', `/children/${family.miaId}`, { name: 'Quintessa' });
    await family.alex.api.call('DELETE', `/children/${family.miaId}`);
    await server.advanceClock(30 * DAY_MS + 1000);
    await runPurgeJob();
  }, 60_000);

  it("leaves the child's name in no table", async () => {
    expect(await findRows('Quintessa')).toEqual([]);
  });

  it('leaves no record that refers to the child', async () => {
    expect((await findRows(family.miaId)).filter((row) => !/^public\.(changes|activity):/.test(row))).toEqual(
      [],
    );
  });

  it('keeps the expenses', async () => {
    expect(await listRecords(family.alex, '/expenses')).toHaveLength(expenseCount);
  });
});

describe('GET /archive', () => {
  async function downloadArchive({ api }) {
    const response = await fetch(`${server.url}/archive`, {
      headers: { Authorization: `Bearer ${api.token}` },
    });
    const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
    return { files, readText: (name) => Buffer.from(files[name]).toString() };
  }

  it('holds every message', async () => {
    const { alex } = await seedDemoFamily(server.url, server.context.clock.now());
    const { readText } = await downloadArchive(alex);
    expect(JSON.parse(readText('messages.json'))).toHaveLength((await listRecords(alex, '/messages')).length);
  });

  it("holds an album photo's file", async () => {
    const { alex } = await seedDemoFamily(server.url, server.context.clock.now());
    const { files } = await downloadArchive(alex);
    const [photo] = await listRecords(alex, '/photos');
    expect(Buffer.from(files[`photos/${photo.id}.jpg`])).toEqual(
      readFileSync(server.context.fileStore.getPath(photo.storageKey)),
    );
  });

  it("holds neither the other parent's address nor their personal reminder", async () => {
    const { alex, sam } = await createFamily(server.url);
    await sam.api.create('/reminders', {
      text: 'only for Sam',
      shared: false,
      dueAt: '2090-01-01T09:00:00Z',
    });
    const { files, readText } = await downloadArchive(alex);
    expect(Object.keys(files).map(readText).join()).not.toMatch(new RegExp(`only for Sam|${sam.email}`));
  });

  it('holds the account alone when it has no family', async () => {
    expect(Object.keys((await downloadArchive(await createAccount(server.url))).files)).toEqual([
      'account.json',
    ]);
  });
});
