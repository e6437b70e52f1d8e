import { z } from 'zod';
import { defineRecordType, recordFields } from '../../sync/recordType.js';
import { createRecentDateFilter, getChildRecordAudience } from '../children/childRecords.js';
import { routineCards, routineCompletions, TIMES_OF_DAY } from './tables.js';

// The app shows today's ticks only. The margin covers every time zone.
const SNAPSHOT_DAY_COUNT = 2;

export const routineCardType = defineRecordType({
  name: 'routineCards',
  table: routineCards,
  schema: z
    .object({
      ...recordFields,
      childId: z.string(),
      title: z.string(),
      emoji: z.string(),
      timeOfDay: z.enum(TIMES_OF_DAY),
      days: z.array(z.int()).describe('0 is Sunday.'),
      steps: z.array(z.object({ id: z.string(), text: z.string() })),
    })
    .meta({ id: 'RoutineCard' }),
  getAudience: getChildRecordAudience,
});

export const routineCompletionType = defineRecordType({
  name: 'routineCompletions',
  table: routineCompletions,
  schema: z
    .object({
      ...recordFields,
      childId: z.string(),
      cardId: z.string(),
      stepId: z.string(),
      date: z.string(),
      done: z.boolean(),
    })
    .meta({ id: 'RoutineCompletion' }),
  getAudience: getChildRecordAudience,
  getSnapshotFilter: createRecentDateFilter(routineCompletions.date, SNAPSHOT_DAY_COUNT),
});
