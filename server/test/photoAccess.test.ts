import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { pairChildDevice } from '../dev/childFactories.js';
import { cloneRecord } from '../dev/cloneRecord.js';
import { addExpense } from '../dev/expenseFactories.js';
import { createFamily, createSoleParent, type TestFamily, type TestParent } from '../dev/factories.js';
import { addPhoto, buildUpload, createImage } from '../dev/photoFactories.js';
import { cleanUpPhotosJob } from '../src/features/photos/cleanUpJob.js';
import { photosFeature } from '../src/features/photos/index.js';
import { runFamilyWrite } from '../src/sync/familyWrite.js';
import { replaceCoParent } from './support/replaceCoParent.js';
import { DAY_MS, setUpServer } from './support/testServer.js';
import { openSocket } from './support/testSocket.js';

const server = setUpServer();
let family: TestFamily;
let alex: TestParent;
let sam: TestParent;

beforeEach(async () => {
  family = await createFamily(server.url);
  ({ alex, sam } = family);
});

const getDownloadStatus = async (api, id) => (await api.request('GET', `/photos/${id}`)).status;
const uploadPhoto = async (parent, fields = {}) =>
  parent.api.call('POST', '/photos', buildUpload(await createImage(), fields));
const listFilesOf = async (storageKey) =>
  (await server.context.fileStore.listKeys()).filter((key) => key.endsWith(storageKey));

describe('an album photo', () => {
  it('downloads as a privately cached JPEG', async () => {
    const { headers } = await fetch(`${server.url}/photos/${await addPhoto(alex)}`, {
      headers: { Authorization: `Bearer ${sam.api.token}` },
    });
    expect([headers.get('Content-Type'), headers.get('Cache-Control')]).toEqual([
      'image/jpeg',
      'private, max-age=31536000, immutable',
    ]);
  });

  it('is hidden from another family', async () => {
    const id = await addPhoto(alex);
    expect(await getDownloadStatus((await createSoleParent(server.url)).api, id)).toBe(404);
  });

  it('is refused to a request without a session', async () => {
    expect((await fetch(`${server.url}/photos/${await addPhoto(alex)}`)).status).toBe(401);
  });

  it('can be viewed on a child session', async () => {
    const tablet = await pairChildDevice(alex, family.miaId);
    expect(await getDownloadStatus(tablet, await addPhoto(alex))).toBe(200);
  });

  it('cannot be deleted on a child session', async () => {
    const tablet = await pairChildDevice(alex, family.miaId);
    expect((await tablet.request('DELETE', `/photos/${await addPhoto(alex)}`)).status).toBe(403);
  });

  it('emits photo.added', async () => {
    const { frames } = await openSocket(sam.api);
    await addPhoto(alex);
    await expect.poll(() => frames.map(({ type }) => type)).toContain('photo.added');
  });

  it('cannot be deleted by the other parent', async () => {
    expect((await sam.api.request('DELETE', `/photos/${await addPhoto(alex)}`)).body.code).toBe(
      'not_uploader',
    );
  });

  it('loses its files when its uploader deletes it', async () => {
    const { id, storageKey } = await uploadPhoto(alex);
    await alex.api.call('DELETE', `/photos/${id}`);
    await expect.poll(() => listFilesOf(storageKey)).toEqual([]);
  });

  it('answers 404 when its file is missing', async () => {
    const { id, storageKey } = await uploadPhoto(alex);
    await server.context.fileStore.remove(storageKey);
    expect((await alex.api.request('GET', `/photos/${id}`)).body.code).toBe('not_found');
  });

  it('is in the snapshot only among the latest 300', async () => {
    const id = await addPhoto(alex);
    await cloneRecord(server.context.config.DATABASE_URL, { table: 'photos', id }, 400, {
      storage_key: 'original.storage_key || n',
      uploaded_at: "original.uploaded_at - n * interval '1 hour'",
    });
    const ids = (await sam.api.call('GET', '/sync')).records.photos.map((photo) => photo.id);
    expect([ids.length, ids.includes(id)]).toEqual([300, true]);
  });
});

describe('a receipt', () => {
  it('reaches the other parent', async () => {
    expect(await getDownloadStatus(sam.api, await addPhoto(alex, { kind: 'receipt' }))).toBe(200);
  });

  it('is not in the album', async () => {
    await addPhoto(alex, { kind: 'receipt' });
    expect((await sam.api.call('GET', '/photos')).records).toEqual([]);
  });

  it('reaches a child by no route', async () => {
    const tablet = await pairChildDevice(alex, family.miaId);
    const { revision } = await tablet.call('GET', '/sync');
    const id = await addPhoto(alex, { kind: 'receipt' });
    expect(await getDownloadStatus(tablet, id)).toBe(404);
    for (const path of ['/photos?kind=receipt', '/sync', `/sync?since=${revision}`])
      expect(JSON.stringify(await tablet.call('GET', path))).not.toContain(id);
  });

  it('is hidden from a different account that joins, even if it arrives after that', async () => {
    const id = randomUUID();
    await addExpense(alex, { receiptPhotoId: id });
    const newcomer = await replaceCoParent(server, family);
    await addPhoto(alex, { id, kind: 'receipt' });
    expect(await getDownloadStatus(newcomer.api, id)).toBe(404);
  });

  it("cannot be supplied by the other parent for the payer's expense", async () => {
    const id = randomUUID();
    await addExpense(alex, { receiptPhotoId: id });
    expect(
      (await sam.api.request('POST', '/photos', buildUpload(await createImage(), { id, kind: 'receipt' })))
        .status,
    ).toBe(409);
  });

  it('cannot be deleted by its uploader', async () => {
    expect(
      (await alex.api.request('DELETE', `/photos/${await addPhoto(alex, { kind: 'receipt' })}`)).body.code,
    ).toBe('receipt_not_deletable');
  });
});

describe('purgeParent', () => {
  const purgeSam = (write) => photosFeature.purgeParent(write, sam.id);

  it("removes only that parent's photos and receipts, with their files", async () => {
    const [kept, photo, receipt] = [
      await uploadPhoto(alex),
      await uploadPhoto(sam),
      await uploadPhoto(sam, { kind: 'receipt' }),
    ];
    await runFamilyWrite(server.context, { familyId: family.id, actorId: null }, purgeSam);
    for (const { storageKey } of [photo, receipt])
      await expect.poll(() => listFilesOf(storageKey)).toEqual([]);
    expect((await alex.api.call('GET', '/photos')).records).toMatchObject([{ id: kept.id }]);
  });

  it('keeps the files when the purge rolls back', async () => {
    const id = await addPhoto(sam);
    const failedPurge = runFamilyWrite(
      server.context,
      { familyId: family.id, actorId: null },
      async (write) => {
        await purgeSam(write);
        throw new Error('rolled back');
      },
    );
    await expect(failedPurge).rejects.toThrow('rolled back');
    expect(await getDownloadStatus(alex.api, id)).toBe(200);
  });
});

describe('the clean-up job', () => {
  function cleanUpAfter(dayCount) {
    const clock = { now: () => new Date(Date.now() + dayCount * DAY_MS) };
    return cleanUpPhotosJob.run({ ...server.context, clock }, undefined as never);
  }

  it.each([
    [29, 200],
    [31, 404],
  ])('after %i days leaves an unreferenced receipt at status %i', async (dayCount, status) => {
    const id = await addPhoto(alex, { kind: 'receipt' });
    await cleanUpAfter(dayCount);
    expect(await getDownloadStatus(alex.api, id)).toBe(status);
  });

  it('keeps album photos and referenced receipts', async () => {
    const ids = [await addPhoto(alex), await addPhoto(alex, { kind: 'receipt' })];
    await addExpense(alex, { receiptPhotoId: ids[1] });
    await cleanUpAfter(31);
    for (const id of ids) expect(await getDownloadStatus(alex.api, id)).toBe(200);
  });

  it.each([
    [`${randomUUID()}.jpg`, 0, 1],
    [`${randomUUID()}.jpg`, 2, 0],
    ['notes.txt', 2, 1],
  ])('given the unowned file %s after %i days leaves %i of it', async (fileKey, dayCount, fileCount) => {
    await server.context.fileStore.write(fileKey, Buffer.from('content'));
    await cleanUpAfter(dayCount);
    expect(await listFilesOf(fileKey)).toHaveLength(fileCount);
  });
});
