import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../http/errors.js';
import { deleteRecords, editRecord, findRecords, getRecord, insertRecord } from '../../sync/records.js';
import type { MemberWrite } from '../../sync/writeRoute.js';
import { assertDateNotInFuture } from '../children/childRecords.js';
import { assertChildIds } from '../children/service.js';
import { routineCardType, routineCompletionType } from './recordTypes.js';
import { routineCards, routineCompletions, type RoutineCardRow } from './tables.js';

const MAX_CARD_COUNT = 20;

type CardFields = Pick<RoutineCardRow, 'title' | 'emoji' | 'timeOfDay' | 'days' | 'steps'>;

export async function createCard(
  write: MemberWrite,
  input: CardFields & { id: string; childId: string },
): Promise<void> {
  await assertChildIds(write, 'childId', [input.childId]);
  if ((await write.db.$count(routineCards, eq(routineCards.childId, input.childId))) >= MAX_CARD_COUNT)
    throw new ApiError(409, 'routine_limit_reached', `childId already has ${MAX_CARD_COUNT} routine cards`);
  await insertRecord(write, routineCardType, input);
}

export async function updateCard(write: MemberWrite, id: string, fields: Partial<CardFields>): Promise<void> {
  await editRecord(write, routineCardType, await getRecord(write, routineCardType, id), fields);
}

/** Its completions go by cascade. Years of them need no tombstones: a cached one is never shown without its card. */
export async function deleteCard(write: MemberWrite, id: string): Promise<void> {
  await deleteRecords(write, routineCardType, eq(routineCards.id, id));
}

export async function setStepDone(
  write: MemberWrite,
  { cardId, stepId }: { cardId: string; stepId: string },
  { id, date, done }: { id: string; date: string; done: boolean },
): Promise<void> {
  const { childId, steps } = await getRecord(write, routineCardType, cardId);
  if (!steps.some((step) => step.id === stepId))
    throw new ApiError(404, 'not_found', `stepId ${stepId} matches no step of the card`);
  assertDateNotInFuture(write, date);

  const [completion] = await findRecords(
    write,
    routineCompletionType,
    and(
      eq(routineCompletions.cardId, cardId),
      eq(routineCompletions.stepId, stepId),
      eq(routineCompletions.date, date),
    ),
  );
  if (!completion) {
    await insertRecord(write, routineCompletionType, { id, childId, cardId, stepId, date, done });
    return;
  }
  const isEarlierDuplicate = completion.done === done && write.editedAt < completion.updatedAt;
  if (!isEarlierDuplicate) await editRecord(write, routineCompletionType, completion, { done });
}
