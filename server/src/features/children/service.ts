import { addDays } from 'date-fns';
import { eq, isNull } from 'drizzle-orm';
import { ApiError, createFieldError } from '../../http/errors.js';
import { editRecord, findRecords, getRecord, insertRecord, updateRecord } from '../../sync/records.js';
import type { MemberWrite } from '../../sync/writeRoute.js';
import { getFamilyDate } from '../../time/familyTime.js';
import { revokeDevices } from '../childDevices/service.js';
import { childDevices } from '../childDevices/tables.js';
import { notifyOtherParent } from '../notifications/notifyParent.js';
import { childType, RESTORE_PERIOD_DAYS } from './recordType.js';
import { children, type ChildRow } from './tables.js';

const MAX_CHILD_COUNT = 6;

type Profile = Pick<ChildRow, 'name' | 'birthYear' | 'avatar' | 'pinHash'>;

function findActiveChildren(write: MemberWrite): Promise<ChildRow[]> {
  return findRecords(write, childType, isNull(children.archivedAt));
}

async function assertBelowChildLimit(write: MemberWrite): Promise<void> {
  if ((await findActiveChildren(write)).length >= MAX_CHILD_COUNT) {
    throw new ApiError(409, 'child_limit_reached', `The family already has ${MAX_CHILD_COUNT} children`);
  }
}

function assertBirthYear({ now, family }: MemberWrite, birthYear: number | undefined): void {
  const currentYear = Number(getFamilyDate(now, family.timezone).slice(0, 4));
  if (birthYear && birthYear > currentYear)
    throw createFieldError('birthYear', 'birth_year_in_future', `must be at most ${currentYear}`);
}

/** Refuses ids of archived children, of other families and, for a child session, of siblings. */
export async function assertChildIds(write: MemberWrite, field: string, childIds: string[]): Promise<void> {
  if (childIds.length === 0) return;
  const knownIds = (await findActiveChildren(write)).map((child) => child.id);
  const unknownId = childIds.find((id) => !knownIds.includes(id));
  if (unknownId)
    throw createFieldError(field, 'unknown_child', `holds ${unknownId}, which is not a child of this family`);
}

export async function createChild(write: MemberWrite, input: Profile & { id: string }): Promise<void> {
  assertBirthYear(write, input.birthYear);
  await assertBelowChildLimit(write);
  // Audiences hold parent and child ids alike, so a child must not take a parent's.
  if (write.parents.some((parent) => parent.id === input.id)) {
    throw new ApiError(409, 'duplicate_id', 'id already exists in parents', { field: 'id' });
  }
  await insertRecord(write, childType, input);
}

export async function updateChild(write: MemberWrite, id: string, fields: Partial<Profile>): Promise<void> {
  assertBirthYear(write, fields.birthYear);
  await editRecord(write, childType, await getRecord(write, childType, id), fields);
}

export async function archiveChild(write: MemberWrite, id: string): Promise<void> {
  const child = await getRecord(write, childType, id);
  if (child.archivedAt) return;
  await updateRecord(
    write,
    childType,
    child,
    { archivedAt: write.now, archivedBy: write.reader.id },
    'archived',
  );
  // The devices wipe themselves, so a restore must not list them as paired.
  await revokeDevices(write, eq(childDevices.childId, id));
  await notifyOtherParent(write, {
    topic: 'schedule',
    title: 'Your family has changed',
    body: `A child’s profile was deleted. You can restore it for ${RESTORE_PERIOD_DAYS} days.`,
  });
}

export async function restoreChild(write: MemberWrite, id: string): Promise<void> {
  const child = await getRecord(write, childType, id);
  if (!child.archivedAt) return;
  if (addDays(child.archivedAt, RESTORE_PERIOD_DAYS).toISOString() < write.now) {
    throw new ApiError(
      410,
      'restore_period_ended',
      `id ${id} was archived more than ${RESTORE_PERIOD_DAYS} days ago`,
    );
  }
  await assertBelowChildLimit(write);
  await updateRecord(write, childType, child, { archivedAt: null, archivedBy: null }, 'restored');
}
