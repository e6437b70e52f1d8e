import { z } from 'zod';
import { ALL_CHILDREN, ALL_PARENTS } from '../../sync/audience.js';
import { defineRecordType, recordFields } from '../../sync/recordType.js';
import { families } from './tables.js';

export const FAMILY_AUDIENCE = [ALL_PARENTS, ALL_CHILDREN];

const sharedSchema = z.object({
  ...recordFields,
  name: z.string(),
  currency: z.string(),
  timezone: z.string(),
  parentIds: z.array(z.string()),
  hasSecondParentJoined: z.boolean(),
});

const familySchema = sharedSchema
  .extend({
    proposedTimezone: z.string().nullable().optional(),
    timezoneProposedBy: z.string().nullable().optional(),
  })
  .meta({ id: 'Family' });

export const familyType = defineRecordType({
  name: 'families',
  table: families,
  schema: familySchema,
  getReaderSchema: (_family, reader) => (reader.role === 'parent' ? familySchema : sharedSchema),
  getAudience: () => FAMILY_AUDIENCE,
  isActivity: (action) => action.startsWith('timezone_'),
});
