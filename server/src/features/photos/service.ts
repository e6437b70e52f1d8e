import { and, eq, sum, type SQL } from 'drizzle-orm';
import { ApiError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/job.js';
import type { FamilyWrite } from '../../sync/familyWrite.js';
import { deleteRecords, getRecord, insertRecord } from '../../sync/records.js';
import type { MemberWrite } from '../../sync/writeRoute.js';
import { expenses } from '../expenses/tables.js';
import { createStorageKey, removePhotoFilesJob, writePhotoFiles } from './photoFiles.js';
import type { ProcessedImage } from './processImage.js';
import { photoType } from './recordType.js';
import { photos, type PhotoRow } from './tables.js';

export const FAMILY_STORAGE_BYTES = 5 * 1024 ** 3;

type PhotoInput = Pick<PhotoRow, 'id' | 'kind' | 'caption'> & { takenAt?: string };

async function assertStorageAvailable({ db, family }: MemberWrite, byteCount: number): Promise<void> {
  const [usage] = await db
    .select({ byteCount: sum(photos.byteCount) })
    .from(photos)
    .where(eq(photos.familyId, family.id));
  if (Number(usage?.byteCount) + byteCount > FAMILY_STORAGE_BYTES)
    throw new ApiError(413, 'storage_full', `file would exceed the family's ${FAMILY_STORAGE_BYTES} bytes`);
}

/** An id that an expense already names is reserved for its payer's receipt, which only that expense's parents see. */
async function getReceiptParentIds(write: MemberWrite, { id, kind }: PhotoInput): Promise<string[] | null> {
  const [expense] = await write.db
    .select()
    .from(expenses)
    .where(and(eq(expenses.familyId, write.family.id), eq(expenses.receiptPhotoId, id)))
    .orderBy(expenses.createdAt)
    .limit(1);
  if (expense && (kind !== 'receipt' || expense.payerId !== write.reader.id))
    throw new ApiError(409, 'duplicate_id', "id is reserved for an expense's receipt", { field: 'id' });
  return kind === 'receipt' ? (expense?.audience ?? write.family.parentIds) : null;
}

export async function addPhoto(write: MemberWrite, input: PhotoInput, image: ProcessedImage): Promise<void> {
  const byteCount = image.content.length + image.thumbnail.length;
  await assertStorageAvailable(write, byteCount);
  const { storageKey } = await insertRecord(write, photoType, {
    ...input,
    uploaderId: write.reader.id,
    receiptParentIds: await getReceiptParentIds(write, input),
    storageKey: createStorageKey(),
    uploadedAt: write.now,
    width: image.width,
    height: image.height,
    byteCount,
  });
  // Written after every check and before the commit: a refusal leaves no file, and no record lacks one.
  await writePhotoFiles(write.fileStore, storageKey, image);
}

export async function removePhotos(write: FamilyWrite, condition: SQL | undefined): Promise<void> {
  const storageKeys = (await deleteRecords(write, photoType, condition)).map(({ storageKey }) => storageKey);
  if (storageKeys.length > 0) await enqueueJob(write, removePhotoFilesJob, { storageKeys });
}

export async function deletePhoto(write: MemberWrite, id: string): Promise<void> {
  const photo = await getRecord(write, photoType, id);
  if (photo.uploaderId !== write.reader.id)
    throw new ApiError(403, 'not_uploader', `id ${id} can be deleted only by its uploader`);
  if (photo.kind === 'receipt')
    throw new ApiError(
      409,
      'receipt_not_deletable',
      `id ${id} is a receipt; revise its expense to remove it`,
    );
  await removePhotos(write, eq(photos.id, id));
}
