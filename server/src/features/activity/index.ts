import { and, desc, eq, inArray, lt, ne, notInArray, or } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { isReadableBy } from '../../sync/recordType.js';
import { activity } from '../../sync/tables.js';
import type { Feature } from '../feature.js';

const valuesSchema = z.record(z.string(), z.unknown()).nullable();

const activityEntrySchema = z
  .object({
    id: z.int(),
    actorId: z.string().nullable(),
    recordType: z.string(),
    recordId: z.string(),
    action: z.string(),
    previous: valuesSchema.describe('The record before the change.'),
    current: valuesSchema.describe('The record after the change.'),
    createdAt: z.string(),
  })
  .meta({ id: 'ActivityEntry' });

const isNotSettlementDetail = or(
  ne(activity.recordType, 'expenses'),
  notInArray(activity.action, ['settled', 'reopened']),
);

const listActivityRoute = defineRoute({
  operationId: 'listActivity',
  summary: 'List who changed what, latest first',
  method: 'get',
  path: '/activity',
  access: 'parent',
  query: z.object({
    recordId: idSchema.optional(),
    recordTypes: z
      .string()
      .regex(/^[A-Za-z,]{1,200}$/)
      .optional()
      .describe('Comma-separated record type names.'),
    detail: z
      .enum(['full', 'summary'])
      .default('full')
      .describe("A summary has a settlement's own entry, without the entry of each expense that it covers."),
    cursor: z.coerce.number().int().min(0).optional(),
    limit: z.coerce.number().int().min(1).max(200).default(50),
  }),
  response: z.object({ records: z.array(activityEntrySchema), nextCursor: z.int().nullable() }),
  async handle({ context, session, query: { recordId, recordTypes, detail, cursor, limit } }) {
    const rows = await context.db
      .select()
      .from(activity)
      .where(
        and(
          isReadableBy(activity, session.reader),
          recordId ? eq(activity.recordId, recordId) : undefined,
          recordTypes ? inArray(activity.recordType, recordTypes.split(',')) : undefined,
          detail === 'summary' ? isNotSettlementDetail : undefined,
          cursor ? lt(activity.id, cursor) : undefined,
        ),
      )
      .orderBy(desc(activity.id))
      .limit(limit + 1);
    const records = rows.slice(0, limit);
    return { records, nextCursor: rows.length > limit ? (records.at(-1)?.id ?? null) : null };
  },
});

export const activityFeature: Feature = { routes: [listActivityRoute] };
