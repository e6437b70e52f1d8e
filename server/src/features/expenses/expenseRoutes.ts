import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { idParamsSchema } from '../../http/fields.js';
import { defineReadRoutes } from '../../sync/readRoutes.js';
import { defineWriteRoute } from '../../sync/writeRoute.js';
import { acceptanceSchema, disputeSchema, newExpenseSchema, revisionSchema } from './inputSchemas.js';
import { expenseType, statusSchema } from './recordTypes.js';
import { acceptExpense, createExpense, disputeExpense, reviseExpense, withdrawExpense } from './service.js';
import { expenses } from './tables.js';

export const expenseRoutes = [
  ...defineReadRoutes(expenseType, {
    path: '/expenses',
    singularName: 'Expense',
    access: 'parent',
    sortField: 'date',
    filter: {
      query: z.object({ status: statusSchema.optional() }),
      getCondition: ({ status }) => status && eq(expenses.status, status),
    },
  }),
  defineWriteRoute({
    operationId: 'createExpense',
    summary: 'Log an expense that the caller paid',
    method: 'post',
    path: '/expenses',
    access: 'parent',
    body: newExpenseSchema,
    apply: (write, { body }) => createExpense(write, body),
  }),
  defineWriteRoute({
    operationId: 'reviseExpense',
    summary: 'Change a pending or disputed expense, which returns it to pending',
    method: 'patch',
    path: '/expenses/:id',
    access: 'parent',
    params: idParamsSchema,
    body: revisionSchema,
    apply: (write, { params, body }) => reviseExpense(write, params.id, body),
  }),
  defineWriteRoute({
    operationId: 'withdrawExpense',
    summary: 'Withdraw a pending or disputed expense',
    method: 'post',
    path: '/expenses/:id/withdraw',
    access: 'parent',
    params: idParamsSchema,
    apply: (write, { params }) => withdrawExpense(write, params.id),
  }),
  defineWriteRoute({
    operationId: 'acceptExpense',
    summary: "Accept a version of the other parent's expense",
    method: 'post',
    path: '/expenses/:id/accept',
    access: 'parent',
    params: idParamsSchema,
    body: acceptanceSchema,
    apply: (write, { params, body }) => acceptExpense(write, params.id, body.version),
  }),
  defineWriteRoute({
    operationId: 'disputeExpense',
    summary: "Dispute a version of the other parent's expense",
    method: 'post',
    path: '/expenses/:id/dispute',
    access: 'parent',
    params: idParamsSchema,
    body: disputeSchema,
    apply: (write, { params, body }) => disputeExpense(write, params.id, body.version, body.note),
  }),
];
