import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { ApiClient } from '../dev/apiClient.js';
import { createAccount, TEST_PASSWORD } from '../dev/factories.js';
import { MINUTE_MS, setUpServer } from './support/testServer.js';

const server = setUpServer();
const post = (path, body) => new ApiClient(server.url).request('POST', path, body);

async function waitForLink(email, pathname) {
  const mail = await vi.waitUntil(
    () => server.mails.find(({ to, text }) => to === email && text.includes(pathname)),
    { timeout: 10_000 },
  );
  return new URL(mail.text.match(/http\S+/)[0]);
}

async function requestLink(email) {
  await post('/auth/magic', { email });
  return waitForLink(email, '/auth/link');
}

const consumeLink = (link) => post('/auth/magic/consume', { token: link.searchParams.get('token') });

async function createConfirmedAccount() {
  const account = await createAccount(server.url);
  const link = await waitForLink(account.email, '/auth/confirm');
  await fetch(`${server.url}/auth/confirm`, { method: 'POST', body: link.searchParams });
  return account;
}

describe('sign-up and sign-in', () => {
  it('ignores the case and surrounding spaces of an e-mail address', async () => {
    const { email } = await createAccount(server.url);
    expect(
      (await post('/auth/login', { email: ` ${email.toUpperCase()} `, password: TEST_PASSWORD })).status,
    ).toBe(200);
  });

  it('rejects a second account for an address', async () => {
    const { email } = await createAccount(server.url);
    expect((await post('/auth/signup', { email, password: TEST_PASSWORD })).body).toMatchObject({
      code: 'email_taken',
      field: 'email',
    });
  });

  it.each([
    ['x'.repeat(7), 'too_short'],
    ['x'.repeat(129), 'too_long'],
  ])('rejects the password %s as %s', async (password, code) => {
    expect(
      (await post('/auth/signup', { email: `${randomUUID()}@example.com`, password })).body,
    ).toMatchObject({ code, field: 'password' });
  });

  it('gives the same 401 for a wrong password and an unknown address', async () => {
    const { email } = await createAccount(server.url);
    const wrongPassword = await post('/auth/login', { email, password: 'not-the-password' });
    expect(await post('/auth/login', { email: 'unknown@example.com', password: TEST_PASSWORD })).toEqual({
      ...wrongPassword,
      status: 401,
    });
  });

  it('refuses the 11th attempt on one account', async () => {
    const { email } = await createAccount(server.url);
    for (let attempt = 0; attempt < 10; attempt++)
      await post('/auth/login', { email, password: 'not-the-password' });
    expect((await post('/auth/login', { email, password: TEST_PASSWORD })).status).toBe(429);
  });

  it('stores an argon2id hash and no token', async () => {
    const { email, api } = await createAccount(server.url);
    const { rows } = await server.context.pool.query(
      'select * from accounts join sessions on sessions.account_id = accounts.id where email = $1',
      [email],
    );
    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(rows)).not.toContain(api.token);
  });

  it('rejects the token after sign-out', async () => {
    const { api } = await createAccount(server.url);
    await api.call('POST', '/auth/logout');
    expect((await api.request('GET', '/auth/identity')).status).toBe(401);
  });

  it('answers malformed JSON with 400', async () => {
    const response = await fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{"email":',
    });
    expect([response.status, (await response.json()).code]).toEqual([400, 'malformed_request']);
  });
});

describe('the limit per address', () => {
  const strictServer = setUpServer({ ATTEMPTS_PER_ADDRESS: '2' });

  it('counts attempts on different accounts together', async () => {
    const statuses = [];
    for (const name of ['a', 'b', 'c'])
      statuses.push(
        (
          await new ApiClient(strictServer.url).request('POST', '/auth/magic', {
            email: `${name}@example.com`,
          })
        ).status,
      );
    expect(statuses).toEqual([204, 204, 429]);
  });
});

describe('sign-in links', () => {
  it('answers an unknown address like a known one', async () => {
    const { email } = await createAccount(server.url);
    expect(await post('/auth/magic', { email: 'unknown@example.com' })).toEqual(
      await post('/auth/magic', { email }),
    );
  });

  it('is not consumed by a GET', async () => {
    const link = await requestLink((await createAccount(server.url)).email);
    await fetch(link);
    expect((await consumeLink(link)).status).toBe(200);
  });

  it('works once', async () => {
    const link = await requestLink((await createAccount(server.url)).email);
    const responses = await Promise.all([consumeLink(link), consumeLink(link)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  it('expires after 15 minutes', async () => {
    const link = await requestLink((await createAccount(server.url)).email);
    await server.advanceClock(15 * MINUTE_MS);
    expect((await consumeLink(link)).body.code).toBe('link_not_valid');
  });

  it('shows a token from the address as text', async () => {
    expect(await (await fetch(`${server.url}/auth/confirm?token="><script>`)).text()).not.toContain(
      '<script>',
    );
  });

  it('ends the other sessions of an unconfirmed address', async () => {
    const { email, api } = await createAccount(server.url);
    await consumeLink(await requestLink(email));
    expect((await api.request('GET', '/auth/identity')).status).toBe(401);
  });

  it('voids the password of an unconfirmed address', async () => {
    const { email } = await createAccount(server.url);
    await consumeLink(await requestLink(email));
    expect((await post('/auth/login', { email, password: TEST_PASSWORD })).status).toBe(401);
  });

  it('keeps the other sessions of a confirmed address', async () => {
    const { email, api } = await createConfirmedAccount();
    await consumeLink(await requestLink(email));
    expect((await api.request('GET', '/auth/identity')).status).toBe(200);
  });

  it('lets its session set a password without the current one', async () => {
    const { email } = await createConfirmedAccount();
    const { token } = (await consumeLink(await requestLink(email))).body;
    await new ApiClient(server.url, token).call('PUT', '/auth/password', { newPassword: 'a-new-password' });
    expect((await post('/auth/login', { email, password: 'a-new-password' })).status).toBe(200);
  });
});

it('requires the current password from a password session', async () => {
  const { api } = await createAccount(server.url);
  expect((await api.request('PUT', '/auth/password', { newPassword: 'a-new-password' })).body.code).toBe(
    'wrong_password',
  );
});
