import { tzOffset } from '@date-fns/tz';
import { z } from 'zod';
import { idSchema } from '../http/fields.js';
import { defineRoute, type Route } from '../http/route.js';
import { pullPage } from './pull.js';
import type { RecordType } from './recordType.js';

export function defineSyncRoute(recordTypes: RecordType[]): Route {
  return defineRoute({
    operationId: 'pullChanges',
    summary: 'Get the changes after a cursor, or a snapshot',
    method: 'get',
    path: '/sync',
    access: 'member',
    query: z.object({
      since: z.coerce.number().int().min(0).optional().describe('revision of the previous page.'),
      epoch: idSchema.optional().describe('syncEpoch of the previous page.'),
    }),
    response: z
      .object({
        revision: z.int(),
        syncEpoch: z.string(),
        isSnapshot: z.boolean().describe('When true, records replaces everything that the client holds.'),
        hasMore: z.boolean(),
        serverTime: z.string(),
        utcOffsetMinutes: z.number().describe("The family time zone's offset at serverTime."),
        records: z.object(
          Object.fromEntries(recordTypes.map((type) => [type.name, z.array(type.schema).optional()])),
        ),
        tombstones: z.array(z.object({ type: z.string(), id: z.string() })),
      })
      .meta({ id: 'SyncPage' }),
    async handle({ context, session, query }) {
      const page = await pullPage(context, session, recordTypes, query);
      const now = context.clock.now();
      return {
        ...page,
        serverTime: now.toISOString(),
        utcOffsetMinutes: tzOffset(session.family.timezone, now),
      };
    },
  });
}
