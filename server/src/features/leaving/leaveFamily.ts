import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { publishNotice } from '../../realtime/notices.js';
import { runFamilyWrite, type FamilyWrite } from '../../sync/familyWrite.js';
import { updateRecord } from '../../sync/records.js';
import { revokeDevicesPairedBy } from '../childDevices/service.js';
import { withdrawOpenProposals } from '../custody/membership.js';
import { familyType } from '../families/recordType.js';
import { families } from '../families/tables.js';
import { NO_TIMEZONE_PROPOSAL } from '../families/timezone.js';
import { invites } from '../invites/tables.js';
import { notifyOtherParent } from '../notifications/notifyParent.js';
import { deviceTokens } from '../notifications/tables.js';
import { parentType } from '../parents/recordType.js';
import { findOtherParent } from '../parents/service.js';
import type { ParentRow } from '../parents/tables.js';
import { removePhotos } from '../photos/service.js';

/** Closes every route by which the parent, or a device that they paired, still reaches the family. */
export async function endAccess(write: FamilyWrite, parentId: string): Promise<void> {
  await revokeDevicesPairedBy(write, parentId);
  await write.db.delete(deviceTokens).where(eq(deviceTokens.parentId, parentId));
  await write.db.delete(invites).where(eq(invites.familyId, write.family.id));
  if (write.family.proposedTimezone)
    await updateRecord(write, familyType, write.family, NO_TIMEZONE_PROPOSAL);
}

async function purgeFamily(write: FamilyWrite): Promise<void> {
  await removePhotos(write, undefined);
  await write.db.delete(families).where(eq(families.id, write.family.id));
  // Nobody is left to sync these changes to.
  write.changes.length = 0;
}

/** The records stay for the other parent. Without one, the family is purged. */
export async function leaveFamily(
  context: AppContext,
  { id, familyId }: Pick<ParentRow, 'id' | 'familyId'>,
): Promise<void> {
  await runFamilyWrite(context, { familyId, actorId: id }, async (write) => {
    const parent = write.parents.find((row) => row.id === id);
    if (parent?.status !== 'active') return;
    await endAccess(write, id);
    if (!findOtherParent(write)) return purgeFamily(write);

    await updateRecord(write, parentType, parent, { status: 'left' });
    await withdrawOpenProposals(write, id);
    await notifyOtherParent(write, {
      topic: 'schedule',
      title: 'Your family has changed',
      body: 'Open Twinporch to see what this means.',
    });
  });
  await publishNotice(context, { kind: 'access_changed', familyId });
}
