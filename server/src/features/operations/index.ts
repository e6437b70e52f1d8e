import { z } from 'zod';
import { ApiError } from '../../http/errors.js';
import { defineRoute } from '../../http/route.js';
import type { Feature } from '../feature.js';
import { removeExpiredRowsJob } from './removeExpiredRows.js';

const probe = { method: 'get', access: 'public', response: z.object({ status: z.literal('ok') }) } as const;

export const operationsFeature: Feature = {
  jobs: [removeExpiredRowsJob],
  routes: [
    defineRoute({
      ...probe,
      operationId: 'checkHealth',
      summary: 'Whether the process is running',
      path: '/health',
      handle: async () => ({ status: 'ok' as const }),
    }),
    defineRoute({
      ...probe,
      operationId: 'checkReadiness',
      summary: 'Whether the process can reach its database',
      path: '/ready',
      async handle({ context }) {
        await context.pool
          .query('select 1')
          .catch(() => Promise.reject(new ApiError(503, 'not_ready', 'DATABASE_URL is unreachable')));
        return { status: 'ok' as const };
      },
    }),
  ],
};
