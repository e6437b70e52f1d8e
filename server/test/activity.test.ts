import { expect, it } from 'vitest';
import { addAcceptedExpense } from '../dev/expenseFactories.js';
import { createFamily } from '../dev/factories.js';
import { routes } from '../src/features/index.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();

it('summarizes a settlement as one entry', async () => {
  const { alex, sam } = await createFamily(server.url);
  const expenseIds = [await addAcceptedExpense(alex, sam), await addAcceptedExpense(alex, sam)];
  await sam.api.call('POST', '/settlements', { expenseIds });
  const { records } = await alex.api.call('GET', '/activity?detail=summary&limit=2');
  expect(records).toMatchObject([
    { recordType: 'settlements', action: 'created' },
    { recordType: 'expenses', action: 'accepted' },
  ]);
});

it('has no route that changes an entry', () => {
  expect(routes.filter(({ path }) => path.startsWith('/activity')).map(({ method }) => method)).toEqual([
    'get',
  ]);
});
