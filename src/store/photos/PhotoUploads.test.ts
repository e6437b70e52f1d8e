import { buildPhoto } from '../../../test/expenseFactories';
import { MemoryStorage } from '../../../test/MemoryStorage';
import { createTestPhotoService } from '../../../test/services/createTestPhotoService';
import { ApiError, createUnreachableError } from '../../api/ApiError';
import { ScopedStorage } from '../../sync/scopedStorage';
import { createSyncStore } from '../../sync/syncState';
import { PhotoUploads } from './PhotoUploads';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
const failAsOffline = () => Promise.reject(createUnreachableError('offline'));

/** `open` again simulates a restart: storage and files stay. */
function createDevice(respond: (operationId, options) => Promise<unknown> = async () => ({})) {
  const call = jest.fn(respond);
  const photos = createTestPhotoService();
  const memory = new MemoryStorage();
  const store = createSyncStore('family');
  async function open() {
    const uploads = new PhotoUploads({
      api: { call },
      services: { photos },
      storage: new ScopedStorage(memory, ''),
      engine: { store, pull: async () => undefined },
    });
    await uploads.start();
    return uploads;
  }
  async function receivePull(confirmed = {}) {
    store.update({ confirmed, cursor: { revision: 2, syncEpoch: 'epoch' } });
    await flushPromises();
  }
  return { call, photos, memory, open, receivePull };
}

async function addUpload(uploads, id, kind = 'album') {
  await uploads.add(`picked://${id}`, { id, kind, caption: `Caption ${id}` });
  await flushPromises();
}

const listUploads = (uploads) => uploads.store.getState().uploads;

describe('PhotoUploads', () => {
  it('leaves no entry or file after a successful upload', async () => {
    const { open, photos, memory } = createDevice();
    const uploads = await open();
    await addUpload(uploads, 'a');
    expect([listUploads(uploads).length, photos.files.size, memory.entries.size]).toEqual([0, 0, 0]);
  });

  it('sends one file at a time and reports its progress', async () => {
    const uploads = await createDevice((_operationId, { transfer }) => {
      transfer.onUploadProgress({ progress: 0.4 });
      return new Promise(() => undefined);
    }).open();
    await addUpload(uploads, 'a');
    await addUpload(uploads, 'b');
    expect(listUploads(uploads)).toMatchObject([
      { status: 'sending', sentFraction: 0.4 },
      { status: 'waiting' },
    ]);
  });

  it('continues with the next upload after a refusal', async () => {
    const { open, call } = createDevice();
    call.mockRejectedValueOnce(new ApiError(422, 'damaged_image', ''));
    const uploads = await open();
    await Promise.all([addUpload(uploads, 'a'), addUpload(uploads, 'b')]);
    expect(listUploads(uploads)).toMatchObject([{ id: 'a', status: 'failed', refusalCode: 'damaged_image' }]);
  });

  it('keeps failed uploads across a restart, in order', async () => {
    const { open } = createDevice(failAsOffline);
    const uploads = await open();
    for (const id of ['b', 'a']) await addUpload(uploads, id);
    expect(listUploads(await open())).toMatchObject([
      { id: 'b', status: 'failed', caption: 'Caption b' },
      { id: 'a', status: 'failed' },
    ]);
  });

  it('retries under the same idempotency key after a restart', async () => {
    const { open, call } = createDevice(failAsOffline);
    await addUpload(await open(), 'a');
    (await open()).retry('a');
    await flushPromises();
    expect(call.mock.calls.map(([, { idempotencyKey }]) => idempotencyKey)).toEqual(['a', 'a']);
  });

  it('drops a failed upload that a pull shows to be stored', async () => {
    const { open, receivePull } = createDevice(failAsOffline);
    const uploads = await open();
    await addUpload(uploads, 'a');
    await receivePull({ photos: { a: buildPhoto({ id: 'a' }) } });
    expect(uploads.countUnsent()).toBe(0);
  });

  it('resends a receipt, but not an album photo, when the server answers again', async () => {
    const { open, call, receivePull } = createDevice(failAsOffline);
    const uploads = await open();
    await addUpload(uploads, 'photo');
    await addUpload(uploads, 'receipt', 'receipt');
    call.mockResolvedValue({});
    await receivePull();
    expect(listUploads(uploads)).toMatchObject([{ id: 'photo' }]);
  });

  it('removes queued files on a wipe', async () => {
    const { open, photos } = createDevice(failAsOffline);
    const uploads = await open();
    await addUpload(uploads, 'a');
    await uploads.wipe();
    expect(photos.files.size).toBe(0);
  });

  it('clears cached images on a wipe', async () => {
    const { open, photos } = createDevice();
    await (await open()).wipe();
    expect(photos.clearCaches).toHaveBeenCalled();
  });
});
