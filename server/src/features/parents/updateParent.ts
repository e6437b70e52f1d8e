import { ApiError } from '../../http/errors.js';
import { editRecord, getRecord } from '../../sync/records.js';
import type { MemberWrite } from '../../sync/writeRoute.js';
import { parentType } from './recordType.js';
import type { ParentRow } from './tables.js';

type ProfileChanges = Partial<
  Pick<
    ParentRow,
    'displayName' | 'nameForChildren' | 'color' | 'timezone' | 'pushEnabled' | 'emailEnabled' | 'mutedTopics'
  >
>;

/** Children still sleep at the home of a co-parent who has not joined or has left, so the other parent may name it. */
function assertCanEdit({ reader, family }: MemberWrite, parent: ParentRow, changes: ProfileChanges): void {
  if (parent.id === reader.id) return;
  const isAbsentCoParent = parent.status !== 'active' && family.parentIds.includes(parent.id);
  if (isAbsentCoParent && Object.keys(changes).every((field) => field === 'nameForChildren')) return;
  throw new ApiError(403, 'not_own_profile', `id ${parent.id} is another parent`);
}

export async function updateParent(write: MemberWrite, id: string, changes: ProfileChanges): Promise<void> {
  const parent = await getRecord(write, parentType, id);
  assertCanEdit(write, parent, changes);
  const otherParent = write.parents.find((row) => row.id !== id && write.family.parentIds.includes(row.id));
  if (changes.color && changes.color === otherParent?.color)
    throw new ApiError(409, 'color_taken', "color is the other parent's", { field: 'color' });
  const nameForChildren =
    changes.nameForChildren === '' ? (changes.displayName ?? parent.displayName) : changes.nameForChildren;
  await editRecord(write, parentType, parent, { ...changes, nameForChildren });
}
