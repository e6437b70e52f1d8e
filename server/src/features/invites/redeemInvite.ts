import { randomUUID } from 'node:crypto';
import { and, eq, ne } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/errors.js';
import { publishNotice } from '../../realtime/notices.js';
import { runFamilyWrite, type FamilyWrite } from '../../sync/familyWrite.js';
import { insertRecord, updateRecord } from '../../sync/records.js';
import { accounts } from '../accounts/tables.js';
import { endFutureNights } from '../custody/membership.js';
import { familyType } from '../families/recordType.js';
import { createAlreadyInFamilyError } from '../families/service.js';
import { families } from '../families/tables.js';
import { getPairedColor } from '../parents/colors.js';
import { parentType } from '../parents/recordType.js';
import { findActiveParent } from '../parents/service.js';
import { parents, type ParentRow } from '../parents/tables.js';
import { invites } from './tables.js';

interface Redemption {
  code: string;
  displayName: string;
  nameForChildren?: string;
  timezone?: string;
  discardCurrentFamily?: boolean;
}

function createInviteError(status: 404 | 410): ApiError {
  const reason = status === 404 ? 'is unknown' : 'is used or expired';
  return new ApiError(status, 'invite_not_valid', `code ${reason}`, { field: 'code' });
}

async function discardFamily({ db }: FamilyWrite, { id, familyId }: ParentRow): Promise<void> {
  await db.select().from(families).where(eq(families.id, familyId)).for('update');
  const otherParentCount = await db.$count(
    parents,
    and(eq(parents.familyId, familyId), eq(parents.status, 'active'), ne(parents.id, id)),
  );
  if (otherParentCount > 0) throw createAlreadyInFamilyError();
  await db.delete(families).where(eq(families.id, familyId));
}

/** A returning account regains its row; a first co-parent takes over the placeholder; anyone else gets a new row. */
async function addParent(
  write: FamilyWrite,
  inviter: ParentRow,
  accountId: string,
  input: Redemption,
): Promise<ParentRow> {
  const row =
    write.parents.find((parent) => parent.accountId === accountId) ??
    write.parents.find((parent) => parent.status === 'placeholder');
  const fields = {
    accountId,
    status: 'active' as const,
    displayName: input.displayName,
    nameForChildren: input.nameForChildren || input.displayName,
    timezone: input.timezone ?? write.family.timezone,
    color: row && row.color !== inviter.color ? row.color : getPairedColor(inviter.color),
    ...(!row?.joinedAt && { joinedAt: write.now, invitedBy: inviter.id }),
  };
  const parent = row
    ? await updateRecord(write, parentType, row, fields)
    : await insertRecord(write, parentType, { ...fields, id: randomUUID() });
  const replacedId = write.family.parentIds.find((id) => id !== inviter.id && id !== parent.id);
  if (replacedId) await endFutureNights(write, replacedId, inviter.id);
  await updateRecord(write, familyType, write.family, {
    parentIds: [inviter.id, parent.id],
    hasSecondParentJoined: true,
  });
  return parent;
}

export async function redeemInvite(context: AppContext, accountId: string, input: Redemption): Promise<void> {
  const hasCode = eq(invites.code, input.code);
  const [unlockedInvite] = await context.db.select().from(invites).where(hasCode);
  if (!unlockedInvite) throw createInviteError(404);

  const discardedFamilyId = await runFamilyWrite(
    context,
    { familyId: unlockedInvite.familyId, actorId: null },
    async (write) => {
      await write.db.select().from(accounts).where(eq(accounts.id, accountId)).for('no key update');
      const currentParent = await findActiveParent(write.db, accountId);

      // Read again under the family lock, which orders simultaneous redemptions.
      const [invite] = await write.db.select().from(invites).where(hasCode);
      const isRepeatedRequest = currentParent !== undefined && invite?.usedBy === currentParent.id;
      if (isRepeatedRequest) return undefined;

      const [inviter, secondParent] = write.parents.filter((parent) => parent.status === 'active');
      if (
        !invite ||
        invite.usedBy ||
        invite.expiresAt <= write.now ||
        inviter?.id !== invite.createdBy ||
        secondParent
      ) {
        throw createInviteError(410);
      }
      if (currentParent?.id === inviter.id)
        throw new ApiError(409, 'own_invite', 'code was created by this account', { field: 'code' });
      if (currentParent && !input.discardCurrentFamily) throw createAlreadyInFamilyError();
      if (currentParent) await discardFamily(write, currentParent);

      const parent = await addParent(write, inviter, accountId, input);
      await write.db.update(invites).set({ usedBy: parent.id, updatedAt: write.now }).where(hasCode);
      return currentParent?.familyId;
    },
  );
  if (discardedFamilyId)
    await publishNotice(context, { kind: 'access_changed', familyId: discardedFamilyId });
}
