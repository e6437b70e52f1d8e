import { z } from 'zod';
import { defineRecordType, recordFields } from '../../sync/recordType.js';
import { createRecentDateFilter, getChildRecordAudience } from '../children/childRecords.js';
import { moods } from './tables.js';

// The 30 days of the history screen, with a margin for time zones.
const SNAPSHOT_DAY_COUNT = 32;

/** A mood is never activity: it must stay out of court records. */
export const moodType = defineRecordType({
  name: 'moods',
  table: moods,
  schema: z
    .object({ ...recordFields, childId: z.string(), date: z.string(), mood: z.int(), note: z.string() })
    .meta({ id: 'MoodCheckin' }),
  getAudience: getChildRecordAudience,
  getSnapshotFilter: createRecentDateFilter(moods.date, SNAPSHOT_DAY_COUNT),
});
