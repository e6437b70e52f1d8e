import { describe, expect, inject, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/database.js';
import { buildPattern, createFamily } from '../dev/factories.js';
import { startDevServer } from '../dev/startDevServer.js';
import { getInstantAfter, listPushes, runJobsAfter } from './support/jobs.js';
import { getDateFromToday, HOUR_MS, MINUTE_MS, setUpServer } from './support/testServer.js';

const server = setUpServer();
const runQuery = (text, values) => server.context.pool.query(text, values);
const listFollowUps = ({ email }) =>
  server.mails.filter(({ to, subject }) => to === email && subject.includes('waiting'));
const propose = ({ alex, miaId }) =>
  alex.api.create('/patterns', buildPattern(alex, [miaId], getDateFromToday(server, 7)));

async function createConfirmedFamily() {
  const family = await createFamily(server.url);
  await runQuery('update accounts set email_confirmed_at = now() where email = $1', [family.sam.email]);
  return family;
}

describe('device tokens', () => {
  const register = (parent, value) =>
    parent.api.call('PUT', '/notifications/device-token', { platform: 'ios', value });
  const listOwners = async (value) =>
    (await runQuery('select parent_id from device_tokens where value = $1', [value])).rows.map(
      (row) => row.parent_id,
    );

  it('passes a token to the sender', async () => {
    const { alex } = await createFamily(server.url);
    await register(alex, 'first');
    expect(server.pushSender.tokens).toContainEqual({ parentId: alex.id, platform: 'ios', value: 'first' });
  });

  it('deletes the token on sign-out', async () => {
    const { alex } = await createFamily(server.url);
    await register(alex, 'second');
    await alex.api.call('POST', '/auth/logout');
    expect(await listOwners('second')).toEqual([]);
  });

  it('moves a token to the account that registered it last', async () => {
    const { alex, sam } = await createFamily(server.url);
    await register(alex, 'third');
    await register(sam, 'third');
    expect(await listOwners('third')).toEqual([sam.id]);
  });
});

describe('pushes', () => {
  it.each(['push_enabled = false', "muted_topics = '{messages}'"])(
    'are not sent with %s',
    async (setting) => {
      const { alex, sam } = await createFamily(server.url);
      await runQuery(`update parents set ${setting} where id = $1`, [sam.id]);
      await alex.api.create('/messages', { body: 'Hello' });
      await runJobsAfter(server);
      expect(listPushes(server, sam.id)).toEqual([]);
    },
  );

  it('survive a restart', { timeout: 30_000 }, async () => {
    const environment = {
      DATABASE_URL: await createTemporaryDatabase(inject('templateUrl')),
      FILE_DIRECTORY: server.context.config.FILE_DIRECTORY,
    };
    const firstServer = await startDevServer({ environment });
    const { alex } = await createFamily(firstServer.url);
    await alex.api.create('/reminders', {
      text: 'Call',
      dueAt: getInstantAfter(firstServer, HOUR_MS),
      shared: false,
    });
    await firstServer.stop();

    const secondServer = await startDevServer({ environment });
    onTestFinished(() => secondServer.stop().then(() => dropDatabase(environment.DATABASE_URL)));
    await runJobsAfter(secondServer, HOUR_MS);
    expect(listPushes(secondServer, alex.id)).toHaveLength(1);
  });
});

describe('the follow-up e-mail', () => {
  it('is sent once, without content, for several unseen items', async () => {
    const family = await createConfirmedFamily();
    await family.alex.api.create('/messages', { body: 'Secret one' });
    await family.alex.api.create('/messages', { body: 'Secret two' });
    await propose(family);
    await runJobsAfter(server, 3 * HOUR_MS);
    expect(listFollowUps(family.sam)).toHaveLength(1);
    expect(JSON.stringify(listFollowUps(family.sam))).not.toMatch(/Secret|Alex/);
  });

  it('is sent for a proposal after an hour and not before', async () => {
    const family = await createConfirmedFamily();
    await propose(family);
    await runJobsAfter(server, 59 * MINUTE_MS);
    expect(listFollowUps(family.sam)).toHaveLength(0);
    await runJobsAfter(server, MINUTE_MS);
    expect(listFollowUps(family.sam)).toHaveLength(1);
  });

  it('is sent without a PushSender', async () => {
    const { alex, sam } = await createConfirmedFamily();
    server.context.pushSender = undefined;
    onTestFinished(() => void (server.context.pushSender = server.pushSender));
    await alex.api.create('/messages', { body: 'Hello' });
    await runJobsAfter(server, HOUR_MS);
    expect(listFollowUps(sam)).toHaveLength(1);
  });

  it('is not sent for a message that was read', async () => {
    const { alex, sam } = await createConfirmedFamily();
    await sam.api.call('POST', '/messages/read', {
      lastMessageId: await alex.api.create('/messages', { body: 'Hello' }),
    });
    await runJobsAfter(server, HOUR_MS);
    expect(listFollowUps(sam)).toEqual([]);
  });

  async function proposeAndMarkSeen() {
    const family = await createConfirmedFamily();
    const { createdAt } = await family.sam.api.call('GET', `/patterns/${await propose(family)}`);
    const { revision } = await family.alex.api.call('GET', '/sync');
    await family.sam.api.call('PUT', '/notifications/proposals-seen', { until: createdAt });
    await runJobsAfter(server, HOUR_MS);
    return { ...family, revision };
  }

  it('is not sent for a proposal that was seen', async () => {
    expect(listFollowUps((await proposeAndMarkSeen()).sam)).toEqual([]);
  });

  it('is cancelled without a change that the proposer could sync', async () => {
    const { alex, revision } = await proposeAndMarkSeen();
    expect((await alex.api.call('GET', '/sync')).revision).toBe(revision);
  });

  it('is not sent to an unconfirmed address', async () => {
    const { alex, sam } = await createFamily(server.url);
    await alex.api.create('/messages', { body: 'Hello' });
    await runJobsAfter(server, HOUR_MS);
    expect(listFollowUps(sam)).toEqual([]);
  });

  it.each(['email_enabled = false', "muted_topics = '{messages}'"])(
    'is not sent with %s',
    async (setting) => {
      const { alex, sam } = await createConfirmedFamily();
      await runQuery(`update parents set ${setting} where id = $1`, [sam.id]);
      await alex.api.create('/messages', { body: 'Hello' });
      await runJobsAfter(server, HOUR_MS);
      expect(listFollowUps(sam)).toEqual([]);
    },
  );
});
