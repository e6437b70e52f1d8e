import { createTestServices } from '../../../test/createTestServices';
import { acknowledgeWrite, buildMessage } from '../../../test/eventFactories';
import { buildSyncPage, stubServer } from '../../../test/stubServer';
import { createApiClient } from '../../api/client';
import { FamilySession } from '../FamilySession';

// Opening a family loads child mode, whose PIN hashing is a native module.
jest.mock('../../services/pinHash', () => ({}));

const identity = { accountId: 'account', familyId: 'family', parentId: 'A', childId: null };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function openOutbox(services = createTestServices()) {
  const { scope, modules } = await FamilySession.open(
    services,
    createApiClient({ baseUrl: services.apiUrl }),
    identity,
  );
  const outbox = modules.messageOutbox;
  async function send(body) {
    outbox.updateDraft({ body });
    await outbox.sendDraft();
    await jest.advanceTimersByTimeAsync(0);
  }
  return { services, scope, outbox, send, listOutgoing: () => outbox.store.getState().outgoing };
}

it('keeps failed messages in order across a restart', async () => {
  stubServer({});
  const { services, send } = await openOutbox();
  for (const body of ['One', 'Two', 'Three']) await send(body);
  expect((await openOutbox(services)).listOutgoing()).toMatchObject(
    ['One', 'Two', 'Three'].map((body) => ({ body, status: 'failed' })),
  );
});

it('keeps the draft across a restart', async () => {
  stubServer({});
  const { services, outbox } = await openOutbox();
  outbox.updateDraft({ body: 'Half a thought' });
  await jest.advanceTimersByTimeAsync(0);
  expect((await openOutbox(services)).outbox.store.getState().draft.body).toBe('Half a thought');
});

it('keeps the draft when the message cannot be stored', async () => {
  stubServer({});
  const { services, outbox } = await openOutbox();
  outbox.updateDraft({ body: 'Hello' });
  await jest.advanceTimersByTimeAsync(0);
  jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('The disk is full'));
  await expect(outbox.sendDraft()).rejects.toThrow('The disk is full');
  expect(outbox.store.getState().draft.body).toBe('Hello');
});

it('retries with the same idempotency key', async () => {
  const responders = {};
  const requests = stubServer(responders);
  const { outbox, send, listOutgoing } = await openOutbox();
  await send('Hello');
  const [{ id }] = listOutgoing();
  responders['POST /messages'] = acknowledgeWrite;
  await outbox.retry(id);
  expect(
    requests
      .filter(({ route }) => route === 'POST /messages')
      .map(({ headers }) => headers['Idempotency-Key']),
  ).toEqual([id, id]);
});

it('settles a failed message that a pull shows to have arrived', async () => {
  const responders = {};
  stubServer(responders);
  const { scope, outbox, send, listOutgoing } = await openOutbox();
  await send('Hello');
  const page = buildSyncPage();
  page.records.messages = [buildMessage({ id: listOutgoing()[0].id, authorId: 'A' })];
  responders['GET /sync'] = () => ({ data: page });
  await scope.engine.pull();
  expect(outbox.countUnsent()).toBe(0);
});

it('keeps a refused message with the reason', async () => {
  stubServer({ 'POST /messages': () => ({ status: 409, data: { code: 'no_recipient' } }) });
  const { send, listOutgoing } = await openOutbox();
  await send('Hello');
  expect(listOutgoing()).toMatchObject([{ body: 'Hello', status: 'failed', refusalCode: 'no_recipient' }]);
});
