import type { RequestBody } from '../../api/types';
import type { RoutineCard, RoutineProgress, StepProgress } from '../../domain/child/routines';
import type { SyncEngine } from '../../sync/SyncEngine';
import type { FamilyScope } from '../FamilySession';

function getTypedText({ title, steps = [] }: RequestBody<'updateRoutineCard'>): string {
  return [title, ...steps.map(({ text }) => text)].filter(Boolean).join('\n');
}

export function createRoutineCard(engine: SyncEngine, body: RequestBody<'createRoutineCard'>): Promise<void> {
  return engine.enqueue({
    operationId: 'createRoutineCard',
    body,
    effects: [{ action: 'create', type: 'routineCards', id: body.id, record: body }],
    description: `Adding “${body.title}”`,
    typedText: getTypedText(body),
  });
}

export function updateRoutineCard(
  engine: SyncEngine,
  { id, title }: RoutineCard,
  body: RequestBody<'updateRoutineCard'>,
): Promise<void> {
  return engine.enqueue({
    operationId: 'updateRoutineCard',
    params: { id },
    body,
    effects: [{ action: 'update', type: 'routineCards', id, fields: body }],
    description: `Your change to “${title}”`,
    typedText: getTypedText(body),
  });
}

export function deleteRoutineCard(engine: SyncEngine, { id, title }: RoutineCard): Promise<void> {
  return engine.enqueue({
    operationId: 'deleteRoutineCard',
    params: { id },
    effects: [{ action: 'delete', type: 'routineCards', id }],
    description: `Deleting “${title}”`,
  });
}

export function setStepDone(
  { engine, services }: FamilyScope,
  { card, date }: RoutineProgress,
  step: StepProgress,
  done: boolean,
): Promise<void> {
  const id = step.completion?.id ?? services.createId();
  const params = { cardId: card.id, stepId: step.id };
  const record = { ...params, id, childId: card.childId, date, done };
  return engine.enqueue({
    operationId: 'setStepDone',
    params,
    body: { id, date, done },
    // The server may have merged an earlier tick into another device's completion, so `id` need not exist.
    effects: [
      { action: 'create', type: 'routineCompletions', id, record },
      { action: 'update', type: 'routineCompletions', id, fields: { done } },
    ],
    description: `The tick for “${step.text}”`,
  });
}
