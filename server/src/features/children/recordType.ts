import { z } from 'zod';
import { ALL_PARENTS } from '../../sync/audience.js';
import { defineRecordType, recordFields } from '../../sync/recordType.js';
import { children } from './tables.js';

export const RESTORE_PERIOD_DAYS = 30;

const ownProfileSchema = z.object({
  ...recordFields,
  name: z.string(),
  birthYear: z.int(),
  avatar: z.string(),
  archivedAt: z.string().nullable(),
});

const childSchema = ownProfileSchema
  .extend({ pinHash: z.string().optional(), archivedBy: z.string().nullable().optional() })
  .meta({ id: 'Child', 'x-periods': { restoreDays: RESTORE_PERIOD_DAYS } });

export const childType = defineRecordType({
  name: 'children',
  table: children,
  schema: childSchema,
  getReaderSchema: (_child, reader) => (reader.role === 'parent' ? childSchema : ownProfileSchema),
  getAudience: (child) => [ALL_PARENTS, child.id],
  isActivity: (action) => action !== 'purged',
});
