import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema } from '../../http/fields.js';
import { defineReadRoutes } from '../../sync/readRoutes.js';
import { deleteRecords } from '../../sync/records.js';
import { defineWriteRoute } from '../../sync/writeRoute.js';
import type { Feature } from '../feature.js';
import { moodType } from './recordType.js';
import { createMood } from './service.js';
import { moods } from './tables.js';

export const moodsFeature: Feature = {
  recordTypes: [moodType],
  routes: [
    ...defineReadRoutes(moodType, {
      path: '/moods',
      singularName: 'Mood',
      access: 'parent',
      sortField: 'date',
    }),
    defineWriteRoute({
      operationId: 'createMood',
      summary: "Record a child's mood, once per family date",
      method: 'post',
      path: '/moods',
      access: 'member',
      body: z.object({
        id: idSchema,
        childId: idSchema,
        date: dateSchema.describe(
          'The family date on which the child checked in, which may have been offline.',
        ),
        mood: z.int().min(1).max(5),
        note: createTextSchema(0, 140).default(''),
      }),
      apply: (write, { body }) => createMood(write, body),
    }),
  ],
  async purgeChild(write, childId) {
    await deleteRecords(write, moodType, eq(moods.childId, childId));
  },
};
