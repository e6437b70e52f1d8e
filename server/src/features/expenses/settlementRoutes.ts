import express from 'express';
import { z } from 'zod';
import { idParamsSchema, idSchema } from '../../http/fields.js';
import { parseInput } from '../../http/parseInput.js';
import { defineRoute } from '../../http/route.js';
import { defineReadRoutes } from '../../sync/readRoutes.js';
import {
  defineWriteRoute,
  runMemberWrite,
  writeHeadersSchema,
  writeResponseSchema,
} from '../../sync/writeRoute.js';
import { settlementType } from './recordTypes.js';
import { markNotReceived, settleExpenses } from './settlements.js';

export const settlementRoutes = [
  ...defineReadRoutes(settlementType, { path: '/settlements', singularName: 'Settlement', access: 'parent' }),
  defineRoute({
    operationId: 'settleExpenses',
    summary: 'Settle every accepted expense, provided that expenseIds lists exactly those',
    method: 'post',
    path: '/settlements',
    access: 'parent',
    headers: writeHeadersSchema,
    // The default body limit holds only about 2,600 ids.
    consumes: { mediaType: 'application/json', parser: express.json({ limit: '2mb' }) },
    body: z.object({ expenseIds: z.array(idSchema).min(1) }),
    response: writeResponseSchema,
    handle({ context, session: { reader }, body, request }) {
      const idempotencyKey = parseInput(writeHeadersSchema, request.headers, 'headers')['idempotency-key'];
      return runMemberWrite(context, { reader, idempotencyKey }, (write) =>
        settleExpenses(write, body.expenseIds),
      );
    },
  }),
  defineWriteRoute({
    operationId: 'markSettlementNotReceived',
    summary: "Report a settlement's payment as missing, which reopens its expenses",
    method: 'post',
    path: '/settlements/:id/not-received',
    access: 'parent',
    params: idParamsSchema,
    apply: (write, { params }) => markNotReceived(write, params.id),
  }),
];
