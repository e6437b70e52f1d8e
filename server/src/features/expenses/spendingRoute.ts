import { and, between, inArray, sum } from 'drizzle-orm';
import { z } from 'zod';
import { createFieldError } from '../../http/errors.js';
import { dateSchema } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { isReadableBy } from '../../sync/recordType.js';
import { categorySchema } from './recordTypes.js';
import { expenses } from './tables.js';

const spendingTotalSchema = z
  .object({
    currency: z.string(),
    category: categorySchema,
    childId: z.string().nullable(),
    amountMinor: z.int(),
  })
  .meta({ id: 'SpendingTotal' });

export const spendingRoute = defineRoute({
  operationId: 'getSpending',
  summary: 'Total the accepted and settled expenses dated from `from` to `to` inclusive',
  method: 'get',
  path: '/spending',
  access: 'parent',
  query: z.object({ from: dateSchema, to: dateSchema }),
  response: z.object({ totals: z.array(spendingTotalSchema) }),
  async handle({ context, session, query: { from, to } }) {
    if (to < from) throw createFieldError('to', 'end_before_start', 'must not be before from');
    const { currency, category, childId, amountMinor, date, status } = expenses;
    const totals = await context.db
      .select({ currency, category, childId, amountMinor: sum(amountMinor).mapWith(Number) })
      .from(expenses)
      .where(
        and(
          isReadableBy(expenses, session.reader),
          between(date, from, to),
          inArray(status, ['accepted', 'settled']),
        ),
      )
      .groupBy(currency, category, childId);
    return { totals };
  },
});
