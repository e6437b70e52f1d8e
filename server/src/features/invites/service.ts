import { addHours } from 'date-fns';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/errors.js';
import type { Reader } from '../../sync/audience.js';
import { runFamilyWrite } from '../../sync/familyWrite.js';
import { createTypedCode } from '../accounts/tokens.js';
import { findOtherParent } from '../parents/service.js';
import { invites, type InviteRow } from './tables.js';

const CODE_LENGTH = 6;
const LIFETIME_HOURS = 48;

export async function listOpenInvites({ db, clock }: AppContext, familyId: string): Promise<InviteRow[]> {
  return db
    .select()
    .from(invites)
    .where(
      and(
        eq(invites.familyId, familyId),
        isNull(invites.usedBy),
        gt(invites.expiresAt, clock.now().toISOString()),
      ),
    );
}

/** Revokes the family's unused code and creates another. */
export function createInvite(context: AppContext, { familyId, id: parentId }: Reader): Promise<InviteRow> {
  return runFamilyWrite(context, { familyId, actorId: parentId }, async (write) => {
    if (findOtherParent(write)) throw new ApiError(409, 'family_full', 'The family already has 2 parents');
    await write.db.delete(invites).where(and(eq(invites.familyId, familyId), isNull(invites.usedBy)));

    const fields = {
      familyId,
      createdBy: parentId,
      expiresAt: addHours(write.now, LIFETIME_HOURS).toISOString(),
      updatedAt: write.now,
    };
    let invite: InviteRow | undefined;
    while (!invite) {
      [invite] = await write.db
        .insert(invites)
        .values({ ...fields, code: createTypedCode(CODE_LENGTH) })
        .onConflictDoNothing()
        .returning();
    }
    return invite;
  });
}
