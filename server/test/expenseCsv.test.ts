import { expect, it } from 'vitest';
import { addAcceptedExpense, addExpense } from '../dev/expenseFactories.js';
import { createFamily } from '../dev/factories.js';
import { replaceCoParent } from './support/replaceCoParent.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();

/** The file's records, split at CRLF. The byte order mark is kept. */
async function downloadLines({ api }, query = '') {
  const response = await fetch(`${server.url}/exports/expenses.csv${query}`, {
    headers: { Authorization: `Bearer ${api.token}` },
  });
  return Buffer.from(await response.arrayBuffer())
    .toString()
    .split('\r\n')
    .slice(0, -1);
}

it('starts with a byte order mark and the column names', async () => {
  const { alex } = await createFamily(server.url);
  expect(await downloadLines(alex)).toEqual([expect.stringMatching(/^\uFEFFDate,Description,.*,Balance$/)]);
});

it.each([
  ['GBP', '10.01,Alex,5.00,Sam,5.01'],
  ['JPY', '1001,Alex,500,Sam,501'],
  ['KWD', '1.001,Alex,0.500,Sam,0.501'],
])('lists the payer, both shares and the status in %s', async (currency, amounts) => {
  const { alex } = await createFamily(server.url);
  await addExpense(alex, { amountMinor: 1001, currency });
  expect((await downloadLines(alex))[1]).toContain(
    `2027-01-08,School trip,School,All children,${currency},${amounts},Pending`,
  );
});

it.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  ['-2+3', "'-2+3"],
  ['@cmd', "'@cmd"],
  ['<script>', '<script>'],
  ['Shoes, "red"', '"Shoes, ""red"""'],
  ['One\ntwo', '"One\ntwo"'],
  ['a;=1+1', '"a;=1+1"'],
  ['a\t=1+1', '"a\t=1+1"'],
])('keeps the description %j as text', async (description, cell) => {
  const { alex } = await createFamily(server.url);
  await addExpense(alex, { description });
  expect((await downloadLines(alex))[1]).toContain(`2027-01-08,${cell},School,`);
});

it('writes a decimal comma between semicolons when asked', async () => {
  const { alex } = await createFamily(server.url);
  await addExpense(alex, { amountMinor: 1001, currency: 'KWD' });
  expect((await downloadLines(alex, '?decimalSeparator=,'))[1]).toContain('KWD;"1,001";Alex;"0,500";Sam');
});

it('totals accepted expenses only, per currency', async () => {
  const { alex, sam } = await createFamily(server.url);
  await addAcceptedExpense(alex, sam);
  await addAcceptedExpense(sam, alex, { amountMinor: 1001 });
  await addAcceptedExpense(sam, alex, { amountMinor: 500, currency: 'JPY' });
  await addExpense(alex);
  expect((await downloadLines(alex)).slice(-2)).toEqual([
    ',Balance: Sam owes Alex,,,GBP,,,,,,,,,34.99',
    ',Balance: Alex owes Sam,,,JPY,,,,,,,,,250',
  ]);
});

it('gives a parent who joined later no earlier expense or balance', async () => {
  const family = await createFamily(server.url);
  await addAcceptedExpense(family.alex, family.sam);
  expect(await downloadLines(await replaceCoParent(server, family))).toHaveLength(1);
});
