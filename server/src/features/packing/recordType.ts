import { z } from 'zod';
import { defineRecordType, recordFields } from '../../sync/recordType.js';
import { createRecentDateFilter, getChildRecordAudience } from '../children/childRecords.js';
import { packingItems } from './tables.js';

// Longer than the longest holiday (90 nights), whose return list needs the outward items.
const SNAPSHOT_DAY_COUNT = 100;

export const packingItemType = defineRecordType({
  name: 'packingItems',
  table: packingItems,
  schema: z
    .object({
      ...recordFields,
      childId: z.string(),
      transitionDate: z.string(),
      toParentId: z.string(),
      position: z.int(),
      text: z.string(),
      mustComeBack: z.boolean().describe("The item also shows on the child's next transition."),
      packed: z.boolean(),
      packedForReturn: z.boolean(),
    })
    .meta({ id: 'PackingItem' }),
  getAudience: getChildRecordAudience,
  getSnapshotFilter: createRecentDateFilter(packingItems.transitionDate, SNAPSHOT_DAY_COUNT),
});
