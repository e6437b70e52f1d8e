import { subDays } from 'date-fns';
import { and, eq, lt, notExists } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { Job } from '../../jobs/job.js';
import { runFamilyWrite } from '../../sync/familyWrite.js';
import { expenses } from '../expenses/tables.js';
import { getOwnerKey } from './photoFiles.js';
import { removePhotos } from './service.js';
import { photos } from './tables.js';

// A receipt can arrive while its expense is still queued on the phone.
const RECEIPT_GRACE_DAYS = 30;
// A file is written before its record commits.
const FILE_GRACE_DAYS = 1;

async function removeUnreferencedReceipts(context: AppContext): Promise<void> {
  const { db, clock } = context;
  const isUnreferenced = and(
    eq(photos.kind, 'receipt'),
    lt(photos.uploadedAt, subDays(clock.now(), RECEIPT_GRACE_DAYS).toISOString()),
    notExists(db.select({ id: expenses.id }).from(expenses).where(eq(expenses.receiptPhotoId, photos.id))),
  );
  const families = await db.selectDistinct({ familyId: photos.familyId }).from(photos).where(isUnreferenced);
  for (const { familyId } of families)
    await runFamilyWrite(context, { familyId, actorId: null }, (write) =>
      removePhotos(write, isUnreferenced),
    );
}

async function removeOrphanedFiles({ db, clock, fileStore }: AppContext): Promise<void> {
  const fileKeys = await fileStore.listKeys();
  const rows = await db.select({ storageKey: photos.storageKey }).from(photos);
  const storageKeys = new Set(rows.map(({ storageKey }) => storageKey));
  const cutoff = subDays(clock.now(), FILE_GRACE_DAYS);
  for (const fileKey of fileKeys) {
    const ownerKey = getOwnerKey(fileKey);
    const isOrphaned = ownerKey !== undefined && !storageKeys.has(ownerKey);
    if (isOrphaned && (await fileStore.getWriteTime(fileKey)) < cutoff) await fileStore.remove(fileKey);
  }
}

export const cleanUpPhotosJob: Job = {
  name: 'clean_up_photos',
  cron: '30 3 * * *',
  async run(context) {
    await removeOrphanedFiles(context);
    await removeUnreferencedReceipts(context);
  },
};
