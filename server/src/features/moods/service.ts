import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../http/errors.js';
import { insertRecord } from '../../sync/records.js';
import type { MemberWrite } from '../../sync/writeRoute.js';
import { assertDateNotInFuture } from '../children/childRecords.js';
import { assertChildIds } from '../children/service.js';
import { moodType } from './recordType.js';
import { moods, type MoodRow } from './tables.js';

/** The first entry to arrive for a child and date wins. The family lock orders simultaneous ones. */
export async function createMood(
  write: MemberWrite,
  input: Pick<MoodRow, 'id' | 'childId' | 'date' | 'mood' | 'note'>,
): Promise<void> {
  const { childId, date } = input;
  await assertChildIds(write, 'childId', [childId]);
  assertDateNotInFuture(write, date);
  if ((await write.db.$count(moods, and(eq(moods.childId, childId), eq(moods.date, date)))) > 0)
    throw new ApiError(409, 'already_checked_in', `childId ${childId} already has a mood on ${date}`);
  await insertRecord(write, moodType, input);
}
