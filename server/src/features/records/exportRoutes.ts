import { z } from 'zod';
import { createFieldError } from '../../http/errors.js';
import { dateSchema } from '../../http/fields.js';
import { limitAttempts } from '../../http/limitAttempts.js';
import { defineRoute } from '../../http/route.js';
import { createExport } from './createExport.js';
import type { DateRange } from './document/part.js';
import { countSectionItems, SECTIONS } from './document/renderDocument.js';
import { DECIMAL_SEPARATORS, renderExpenseCsv } from './expenseCsv.js';
import { readSnapshot } from './exportScope.js';

const rangeSchema = z.object({ from: dateSchema, to: dateSchema });

function assertOrdered({ from, to }: DateRange): void {
  if (to < from) throw createFieldError('to', 'end_before_start', 'must not be before from');
}

export const exportRoutes = [
  defineRoute({
    operationId: 'countExportItems',
    summary: 'Count the items that an export of a date range would hold',
    method: 'get',
    path: '/exports/counts',
    access: 'parent',
    query: rangeSchema,
    response: z.object({ messages: z.int(), schedule: z.int(), expenses: z.int() }),
    handle({ context, session, query }) {
      assertOrdered(query);
      return readSnapshot(context, session.reader, async (scope) => ({
        messages: await countSectionItems(scope, 'messages', query),
        schedule: await countSectionItems(scope, 'schedule', query),
        expenses: await countSectionItems(scope, 'expenses', query),
      }));
    },
  }),
  defineRoute({
    operationId: 'createExport',
    summary: 'Render the records of a date range as one HTML file, and keep its digest',
    method: 'post',
    path: '/exports',
    access: 'parent',
    body: rangeSchema.extend({ sections: z.array(z.enum(SECTIONS)).min(1).max(SECTIONS.length) }),
    produces: 'text/html',
    async handle({ context, request, response, session: { reader }, body: { sections, ...range } }) {
      assertOrdered(range);
      await limitAttempts(context, request, 'create_export', reader.id);
      const file = await createExport(context, reader, range, sections);
      response.attachment('twinporch-record.html').type('text/html; charset=utf-8').send(file);
    },
  }),
  defineRoute({
    operationId: 'downloadExpenseCsv',
    summary: 'Download every readable expense, and the balances, as CSV',
    method: 'get',
    path: '/exports/expenses.csv',
    access: 'parent',
    query: z.object({
      decimalSeparator: z
        .enum(DECIMAL_SEPARATORS)
        .default('.')
        .describe('With a comma, semicolons separate the cells.'),
    }),
    produces: 'text/csv',
    async handle({ context, request, response, session: { reader }, query }) {
      await limitAttempts(context, request, 'download_expense_csv', reader.id);
      const csv = await readSnapshot(context, reader, (scope) => renderExpenseCsv({ ...scope, ...query }));
      response.attachment('twinporch-expenses.csv').send(csv);
    },
  }),
];
