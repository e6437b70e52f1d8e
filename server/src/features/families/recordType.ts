import { z } from 'zod';
import { ALL_CHILDREN, ALL_PARENTS } from '../../sync/audience.js';
import { defineRecordType, recordFields } from '../../sync/recordType.js';
import { families } from './tables.js';

export const FAMILY_AUDIENCE = [ALL_PARENTS, ALL_CHILDREN];

export const familyType = defineRecordType({
  name: 'families',
  table: families,
  schema: z
    .object({
      ...recordFields,
      name: z.string(),
      currency: z.string(),
      timezone: z.string(),
      parentIds: z.array(z.string()),
      hasSecondParentJoined: z.boolean(),
    })
    .meta({ id: 'Family' }),
  getAudience: () => FAMILY_AUDIENCE,
});
