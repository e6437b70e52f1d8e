import { z } from 'zod';
import { ALL_PARENTS } from '../../sync/audience.js';
import { recordFields, type RecordType } from '../../sync/recordType.js';
import { holidayRules, overrides, patterns } from './tables.js';
import {
  anchorSchema,
  monthlyWeekendsSchema,
  PATTERN_TYPES,
  PROPOSAL_STATUSES,
  weekdayHandoverTimesSchema,
} from './valueSchemas.js';

export type ProposalTable = typeof patterns | typeof overrides | typeof holidayRules;

const scheduleFields = {
  ...recordFields,
  childIds: z.array(z.string()),
  handoverLocation: z.string(),
  status: z.enum(PROPOSAL_STATUSES),
  decidedAt: z.string().nullable(),
};

const parentOnlyFields = {
  groupId: z.string().optional(),
  note: z.string().optional(),
  replyBy: z.string().nullable().optional(),
  proposedBy: z.string().optional(),
  decidedBy: z.string().nullable().optional(),
};

const effectiveFromSchema = z
  .string()
  .nullable()
  .describe('The first night that the record decides. Null until it is accepted.');

/** Children read their own accepted schedule, without the negotiation behind it. */
function defineProposalType<TTable extends ProposalTable>(
  name: string,
  table: TTable,
  schemaId: string,
  fields: z.ZodRawShape,
): RecordType<TTable> {
  const childSchema = z.object({ ...scheduleFields, ...fields });
  const schema = childSchema.extend(parentOnlyFields).meta({ id: schemaId });
  return {
    name,
    table,
    schema,
    getReaderSchema: (_row, reader) => (reader.role === 'parent' ? schema : childSchema),
    getAudience: ({ status, childIds }) =>
      status === 'accepted' ? [ALL_PARENTS, ...childIds] : [ALL_PARENTS],
    isActivity: (action) => action !== 'purged',
  };
}

export const patternType = defineProposalType('patterns', patterns, 'Pattern', {
  type: z.enum(PATTERN_TYPES),
  startDate: z.string(),
  sequence: z.array(z.string()),
  monthlyWeekends: monthlyWeekendsSchema.nullable().describe('Weekends that replace nights of sequence.'),
  handoverTime: z.string(),
  weekdayHandoverTimes: weekdayHandoverTimesSchema,
  effectiveFrom: effectiveFromSchema,
  firstPatternChildIds: z
    .array(z.string())
    .describe('Children with no earlier pattern, for whom it applies from startDate.'),
});

export const overrideType: RecordType<typeof overrides> = {
  ...defineProposalType('overrides', overrides, 'Override', {
    name: z.string(),
    from: z.string(),
    to: z.string(),
    parentId: z.string(),
    startTime: z.string().nullable(),
    endTime: z.string().nullable().describe('The handover time on the day after the last night.'),
  }),
  getSocketEvent: () => 'override.changed',
};

export const holidayRuleType = defineProposalType('holidayRules', holidayRules, 'HolidayRule', {
  name: z.string(),
  anchor: anchorSchema,
  offsetDays: z.int(),
  nightCount: z.int(),
  evenYearParentId: z.string(),
  oddYearParentId: z.string(),
  startTime: z.string().nullable(),
  endTime: z.string().nullable(),
  startDate: z.string(),
  effectiveFrom: effectiveFromSchema,
  endsRuleId: z
    .string()
    .nullable()
    .describe('When set, this record assigns no nights and ends that rule from effectiveFrom.'),
});
