import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/errors.js';
import { accounts } from '../accounts/tables.js';
import { getPairedColor, type ParentColor } from '../parents/colors.js';
import { findActiveParent, PLACEHOLDER_NAME } from '../parents/service.js';
import { parents } from '../parents/tables.js';
import { FAMILY_AUDIENCE } from './recordType.js';
import { families } from './tables.js';

interface NewFamily {
  id: string;
  name: string;
  currency: string;
  timezone: string;
  displayName: string;
  nameForChildren?: string;
  coParentNameForChildren?: string;
  color: ParentColor;
}

export function createAlreadyInFamilyError(): ApiError {
  return new ApiError(409, 'already_in_family', 'The account is already a member of a family');
}

/** Creates the family with its first parent and a placeholder for the second. Repeating the same `id` changes nothing. */
export async function createFamily(
  { db, clock }: AppContext,
  accountId: string,
  input: NewFamily,
): Promise<void> {
  await db.transaction(async (transaction) => {
    await transaction.select().from(accounts).where(eq(accounts.id, accountId)).for('no key update');
    const existingParent = await findActiveParent(transaction, accountId);
    if (existingParent?.familyId === input.id) return;
    if (existingParent) throw createAlreadyInFamilyError();

    const { id, name, currency, timezone, displayName, color } = input;
    const now = clock.now().toISOString();
    const common = { audience: FAMILY_AUDIENCE, createdAt: now, updatedAt: now };
    const [parentId, placeholderId] = [randomUUID(), randomUUID()];
    const { rowCount } = await transaction
      .insert(families)
      .values({ ...common, id, name, currency, timezone, parentIds: [parentId, placeholderId] })
      .onConflictDoNothing();
    if (!rowCount) throw new ApiError(409, 'duplicate_id', 'id already exists in families', { field: 'id' });

    await transaction.insert(parents).values([
      {
        ...common,
        id: parentId,
        familyId: id,
        accountId,
        status: 'active',
        displayName,
        nameForChildren: input.nameForChildren || displayName,
        color,
        timezone,
        joinedAt: now,
      },
      {
        ...common,
        id: placeholderId,
        familyId: id,
        status: 'placeholder',
        displayName: PLACEHOLDER_NAME,
        nameForChildren: input.coParentNameForChildren || PLACEHOLDER_NAME,
        color: getPairedColor(color),
        timezone,
      },
    ]);
  });
}
