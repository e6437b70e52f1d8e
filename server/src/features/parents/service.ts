import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { createFieldError } from '../../http/errors.js';
import type { FamilyWrite } from '../../sync/familyWrite.js';
import { parents, type ParentRow } from './tables.js';

export const PLACEHOLDER_NAME = 'Co-parent';

export async function findActiveParent(db: Database, accountId: string): Promise<ParentRow | undefined> {
  return (
    await db
      .select()
      .from(parents)
      .where(and(eq(parents.accountId, accountId), eq(parents.status, 'active')))
  )[0];
}

/** The signed-up parent other than the writer, if the family has one. */
export function findOtherParent(write: FamilyWrite): ParentRow | undefined {
  return write.parents.find((parent) => parent.status === 'active' && parent.id !== write.actorId);
}

export function assertParentIds(write: FamilyWrite, field: string, parentIds: string[]): void {
  const unknownId = parentIds.find((id) => !write.family.parentIds.includes(id));
  if (unknownId)
    throw createFieldError(
      field,
      'unknown_parent',
      `holds ${unknownId}, which is not a parent of this family`,
    );
}
