import { describe, expect, it } from 'vitest';
import { ApiClient } from '../dev/apiClient.js';
import { addAcceptedExpense, addExpense } from '../dev/expenseFactories.js';
import { agreePattern, createFamily } from '../dev/factories.js';
import { insertMessageHistory } from '../dev/insertMessageHistory.js';
import { seedDemoFamily } from '../dev/seed/seedDemoFamily.js';
import { MAX_EXPORT_BYTES } from '../src/features/records/createExport.js';
import { replaceCoParent } from './support/replaceCoParent.js';
import { getDateFromToday, setUpServer } from './support/testServer.js';

const server = setUpServer();
const EVERYTHING = { from: '2000-01-01', to: '2100-01-01', sections: ['messages', 'schedule', 'expenses'] };

const createExport = (parent, fields = {}): Promise<string> =>
  parent.api.call('POST', '/exports', { ...EVERYTHING, ...fields });
const sendMessage = (parent, body: string) => parent.api.create('/messages', { body });
const getText = (markup: string) =>
  markup
    .replace(/<\/?(bdi|time)[^>]*>/g, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
const runQuery = (text: string, ...values) => server.context.pool.query(text, values);

function verifyFile(content: string | Buffer, url = server.url) {
  const form = new FormData();
  form.set('file', new Blob([content]), 'record.html');
  return new ApiClient(url).request('POST', '/verify', form);
}

describe('the document', () => {
  it('holds 5,000 messages, each once and in order', async () => {
    const family = await createFamily(server.url);
    await insertMessageHistory(server.context.config.DATABASE_URL, family, 5000);
    const numbers = [...(await createExport(family.alex)).matchAll(/>Message (\d+)</g)].map((match) =>
      Number(match[1]),
    );
    expect(numbers).toEqual(Array.from({ length: 5000 }, (_, index) => index + 1));
  });

  it('answers a write during a large export, and keeps it out of the snapshot', async () => {
    const family = await createFamily(server.url);
    await insertMessageHistory(server.context.config.DATABASE_URL, family, 5000);
    // The lock holds the export after it has counted the messages and before it reads them.
    const lockHolder = await server.context.pool.connect();
    await lockHolder.query('begin; lock table settlements');
    const pendingExport = createExport(family.alex);
    await expect
      .poll(
        async () =>
          (await runQuery("select from pg_locks where not granted and relation = 'settlements'::regclass"))
            .rowCount,
      )
      .toBe(1);
    await sendMessage(family.sam, 'Sent meanwhile');
    await lockHolder.query('commit').finally(() => lockHolder.release());
    expect(await pendingExport).not.toContain('Sent meanwhile');
  });

  it('names the requester, period, time zone and counts on the cover', async () => {
    const { alex, sam } = await createFamily(server.url);
    await sendMessage(alex, 'Hello');
    expect(getText(await createExport(sam, { sections: ['messages'] }))).toMatch(
      /Requested by Sam Period 1 January 2000 to 1 January 2100 .* Time zone Europe\/London Contents Messages 1 Not requested Schedule, Expenses/,
    );
  });

  it('follows an edited message with its earlier version', async () => {
    const { alex } = await createFamily(server.url);
    const id = await sendMessage(alex, 'At five');
    await alex.api.call('PATCH', `/messages/${id}`, {
      body: 'At six',
      updatedAt: server.context.clock.now(),
    });
    expect(getText(await createExport(alex))).toMatch(/Edited At six Version 1, replaced .* At five/);
  });

  it('selects messages by their date in family time', async () => {
    const { alex } = await createFamily(server.url);
    const sentAtByBody = {
      Before: '2026-06-30T22:59:59Z',
      First: '2026-06-30T23:00:00Z',
      Last: '2026-07-01T22:59:59Z',
      After: '2026-07-01T23:00:00Z',
    };
    for (const [body, sentAt] of Object.entries(sentAtByBody))
      await runQuery(
        'update messages set sent_at = $1 where id = $2',
        sentAt,
        await sendMessage(alex, `#${body}#`),
      );
    expect((await createExport(alex, { from: '2026-07-01', to: '2026-07-01' })).match(/#\w+#/g)).toEqual([
      '#First#',
      '#Last#',
    ]);
  });

  it('shows a proposal with its terms and outcome', async () => {
    const family = await createFamily(server.url);
    await agreePattern(family, getDateFromToday(server));
    expect(getText(await createExport(family.alex))).toMatch(
      /7 nights with Alex, then 7 nights with Sam .* Proposed by Alex .* Accepted by Sam/,
    );
  });

  it('shows each step of an expense, and its settlement', async () => {
    const { alex, sam } = await createFamily(server.url);
    const id = await addExpense(alex);
    await sam.api.call('POST', `/expenses/${id}/dispute`, { version: 1, note: 'It was 70' });
    await alex.api.call('PATCH', `/expenses/${id}`, {
      amountMinor: 7000,
      updatedAt: server.context.clock.now(),
    });
    await sam.api.call('POST', `/expenses/${id}/accept`, { version: 2 });
    await sam.api.call('POST', '/settlements', { expenseIds: [id] });
    expect(getText(await createExport(alex))).toMatch(
      /Disputed by Sam It was 70 .* Amount: GBP 80.00 → GBP 70.00 .* Accepted by Sam .* Settlements .* GBP 35.00 Settled From Sam To Alex/,
    );
  });

  it("keeps users' markup, quotes and line breaks as text", async () => {
    const { alex } = await createFamily(server.url);
    await sendMessage(alex, '<script>"a",\n=SUM(A1)</script>');
    await addExpense(alex, { description: '<script>' });
    const document = await createExport(alex);
    expect(document).toContain('>&#60;script&#62;&#34;a&#34;,\n=SUM(A1)&#60;/script&#62;<');
    expect(document).not.toContain('<script');
  });

  it('holds no moods, reminders or e-mail addresses', async () => {
    const { id, alex, sam } = await seedDemoFamily(server.url, server.context.clock.now());
    const { rows } = await runQuery(
      "select note from moods where family_id = $1 and note <> '' union select text from reminders where family_id = $1",
      id,
    );
    const document = await createExport(alex);
    expect(rows.length).toBeGreaterThan(1);
    expect(
      [...rows.map(({ note }) => note), alex.email, sam.email].filter((text) => document.includes(text)),
    ).toEqual([]);
  });

  it('gives a parent who joined later nothing from before', async () => {
    const family = await createFamily(server.url);
    await sendMessage(family.alex, 'Earlier thread');
    await addAcceptedExpense(family.alex, family.sam);
    await agreePattern(family, getDateFromToday(server));
    const newParent = await replaceCoParent(server, family);
    expect(await createExport(newParent)).not.toMatch(/Earlier thread|<article/);
  });

  it('tells apart two parents with one name', async () => {
    const { alex, sam } = await createFamily(server.url);
    await runQuery("update parents set display_name = 'Alex' where id = $1", sam.id);
    await sendMessage(sam, 'Hello');
    expect(getText(await createExport(alex))).toMatch(
      /Requested by Alex \(parent 1\).* Alex \(parent 2\) .* Hello/,
    );
  });

  it('refuses a range that ends before it starts', async () => {
    const { alex } = await createFamily(server.url);
    expect((await alex.api.request('POST', '/exports', { ...EVERYTHING, to: '1999-01-01' })).body.code).toBe(
      'end_before_start',
    );
  });

  it('refuses to create a file too large to verify', async () => {
    const family = await createFamily(server.url);
    await insertMessageHistory(server.context.config.DATABASE_URL, family, 2700);
    await runQuery("update messages set body = repeat('🙂', 2000) where family_id = $1", family.id);
    expect((await family.alex.api.request('POST', '/exports', EVERYTHING)).body.code).toBe(
      'export_too_large',
    );
  });

  it('counts the items of a range before the export', async () => {
    const { alex } = await createFamily(server.url);
    await sendMessage(alex, 'Hello');
    await addExpense(alex, { date: '1999-01-01' });
    expect(await alex.api.call('GET', '/exports/counts?from=2000-01-01&to=2100-01-01')).toEqual({
      messages: 1,
      schedule: 0,
      expenses: 0,
    });
  });
});

describe('verification', () => {
  async function createSampleExport() {
    const { alex } = await createFamily(server.url);
    await sendMessage(alex, 'Zażółć مرحبا 你好 🙂\r\nat 6');
    return createExport(alex);
  }

  it('confirms an original, with its period', async () => {
    expect(getText((await verifyFile(await createSampleExport())).body)).toMatch(
      /is unaltered .* Created .* UTC .* 1 January 2000 to 1 January 2100/,
    );
  });

  it('rejects a file with one character changed', async () => {
    expect((await verifyFile((await createSampleExport()).replace('at 6', 'at 7'))).body).toContain(
      'does not match',
    );
  });

  it('reveals nothing of the family or the content', async () => {
    expect((await verifyFile(await createSampleExport())).body).not.toMatch(/Alex|Sam|Oak|Zażółć/);
  });

  it('stores only the digest, time and range', async () => {
    const { fields } = await runQuery('select * from export_digests');
    expect(fields.map(({ name }) => name)).toEqual(['digest', 'created_at', 'from', 'to']);
  });

  it.each([2, 1_000_000])('refuses a file %i bytes over the limit', async (excessByteCount) => {
    expect((await verifyFile(Buffer.alloc(MAX_EXPORT_BYTES + excessByteCount))).status).toBe(413);
  });

  it('asks for a file when the form has none', async () => {
    expect(await new ApiClient(server.url).request('POST', '/verify', new FormData())).toMatchObject({
      status: 422,
      body: expect.stringContaining('Choose one file'),
    });
  });
});

describe('with one attempt per address', () => {
  const strictServer = setUpServer({ ATTEMPTS_PER_ADDRESS: '1' });

  it('refuses a second verification', async () => {
    await verifyFile('first', strictServer.url);
    expect(await verifyFile('second', strictServer.url)).toMatchObject({
      status: 429,
      body: expect.stringContaining('Too many tries'),
    });
  });
});
