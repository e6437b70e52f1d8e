import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { createTextSchema, dateSchema, idParamsSchema, idSchema, weekdaySchema } from '../../http/fields.js';
import { defineListRoute, defineReadRoutes } from '../../sync/readRoutes.js';
import { deleteRecords } from '../../sync/records.js';
import { defineWriteRoute } from '../../sync/writeRoute.js';
import type { Feature } from '../feature.js';
import { routineCardType, routineCompletionType } from './recordTypes.js';
import { createCard, deleteCard, setStepDone, updateCard } from './service.js';
import { routineCards, routineCompletions, TIMES_OF_DAY } from './tables.js';

const hasNoDuplicates = (values: unknown[]): boolean => new Set(values).size === values.length;

const cardSchema = z.object({
  title: createTextSchema(1, 40),
  emoji: createTextSchema(1, 12),
  timeOfDay: z.enum(TIMES_OF_DAY),
  days: z.array(weekdaySchema).min(1).max(7).refine(hasNoDuplicates, 'must not repeat a weekday'),
  steps: z
    .array(z.object({ id: idSchema, text: createTextSchema(1, 60) }))
    .min(1)
    .max(12)
    .refine((steps) => hasNoDuplicates(steps.map(({ id }) => id)), 'must not repeat an id'),
});

export const routinesFeature: Feature = {
  recordTypes: [routineCardType, routineCompletionType],
  routes: [
    ...defineReadRoutes(routineCardType, {
      path: '/routine-cards',
      singularName: 'RoutineCard',
      access: 'parent',
    }),
    defineListRoute(routineCompletionType, {
      path: '/routine-completions',
      access: 'parent',
      sortField: 'date',
    }),
    defineWriteRoute({
      operationId: 'createRoutineCard',
      summary: 'Add a routine card for a child',
      method: 'post',
      path: '/routine-cards',
      access: 'parent',
      body: cardSchema.extend({ id: idSchema, childId: idSchema }),
      apply: (write, { body }) => createCard(write, body),
    }),
    defineWriteRoute({
      operationId: 'updateRoutineCard',
      summary: 'Change a routine card',
      method: 'patch',
      path: '/routine-cards/:id',
      access: 'parent',
      params: idParamsSchema,
      body: cardSchema.partial(),
      apply: (write, { params, body }) => updateCard(write, params.id, body),
    }),
    defineWriteRoute({
      operationId: 'deleteRoutineCard',
      summary: 'Delete a routine card and its completions',
      method: 'delete',
      path: '/routine-cards/:id',
      access: 'parent',
      params: idParamsSchema,
      apply: (write, { params }) => deleteCard(write, params.id),
    }),
    defineWriteRoute({
      operationId: 'setStepDone',
      summary: 'Tick or untick a routine step on a date',
      method: 'put',
      path: '/routine-cards/:cardId/steps/:stepId/done',
      access: 'member',
      params: z.object({ cardId: idSchema, stepId: idSchema }),
      body: z.object({
        id: idSchema.describe('The id of the completion, used if the step has none on that date.'),
        date: dateSchema,
        done: z.boolean(),
      }),
      apply: (write, { params, body }) => setStepDone(write, params, body),
    }),
  ],
  async purgeChild(write, childId) {
    await deleteRecords(write, routineCompletionType, eq(routineCompletions.childId, childId));
    await deleteRecords(write, routineCardType, eq(routineCards.childId, childId));
  },
};
