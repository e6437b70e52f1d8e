import { and, asc, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/errors.js';
import { publishNotice } from '../../realtime/notices.js';
import type { Reader } from '../../sync/audience.js';
import { runFamilyWrite, type FamilyWrite } from '../../sync/familyWrite.js';
import { sessions } from '../accounts/tables.js';
import { children } from '../children/tables.js';
import { childDevices, pairingCodes } from './tables.js';

export const childDeviceSchema = z
  .object({
    id: z.string(),
    childId: z.string(),
    deviceName: z.string(),
    pairedBy: z.string(),
    createdAt: z.string(),
  })
  .meta({ id: 'ChildDevice' });

/** It leaves out when a device was last used, which would tell one parent about the other's home. */
export function listDevices(
  { db }: AppContext,
  familyId: string,
): Promise<z.infer<typeof childDeviceSchema>[]> {
  return db
    .select({
      id: sessions.id,
      childId: childDevices.childId,
      deviceName: sessions.deviceName,
      pairedBy: childDevices.pairedBy,
      createdAt: sessions.createdAt,
    })
    .from(childDevices)
    .innerJoin(sessions, eq(sessions.id, childDevices.sessionId))
    .innerJoin(children, eq(children.id, childDevices.childId))
    .where(and(eq(childDevices.familyId, familyId), isNull(children.archivedAt)))
    .orderBy(asc(sessions.createdAt));
}

/** Keeps the sessions, marked revoked, so that the devices get 403 access_revoked and wipe themselves. Returns the count. */
export async function revokeDevices({ db, family, now }: FamilyWrite, condition: SQL): Promise<number> {
  const devices = await db
    .delete(childDevices)
    .where(and(eq(childDevices.familyId, family.id), condition))
    .returning();
  const sessionIds = devices.map(({ sessionId }) => sessionId);
  await db.update(sessions).set({ revokedAt: now }).where(inArray(sessions.id, sessionIds));
  return sessionIds.length;
}

/** Also voids the parent's open codes. After commit, publish `access_changed` to close the devices' sockets. */
export async function revokeDevicesPairedBy(write: FamilyWrite, parentId: string): Promise<void> {
  await write.db
    .delete(pairingCodes)
    .where(and(eq(pairingCodes.familyId, write.family.id), eq(pairingCodes.createdBy, parentId)));
  await revokeDevices(write, eq(childDevices.pairedBy, parentId));
}

export async function revokeDevice(context: AppContext, reader: Reader, id: string): Promise<void> {
  const { familyId } = reader;
  await runFamilyWrite(context, { familyId, actorId: reader.id }, async (write) => {
    if ((await revokeDevices(write, eq(childDevices.sessionId, id))) === 0)
      throw new ApiError(404, 'not_found', `id ${id} matches no paired device`);
  });
  await publishNotice(context, { kind: 'access_changed', familyId });
}
