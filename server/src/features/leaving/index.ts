import { z } from 'zod';
import { limitAttempts } from '../../http/limitAttempts.js';
import { defineRoute } from '../../http/route.js';
import { identitySchema, passwordAttemptSchema } from '../accounts/schemas.js';
import { assertPassword } from '../accounts/service.js';
import { getIdentity } from '../accounts/sessions.js';
import type { Feature } from '../feature.js';
import { UNDO_JOIN_HOURS } from '../parents/schemas.js';
import { defineDeletionPages } from './deletionPages.js';
import { leaveFamily } from './leaveFamily.js';
import { definePurgeJob } from './purge.js';
import { PURGE_DELAY_DAYS, requestDeletion, sendPurgeNoticeJob } from './requestDeletion.js';
import { undoJoin } from './undoJoin.js';

const deletionRequestSchema = z
  .object({
    id: z.string(),
    parentId: z.string().nullable(),
    status: z.enum(['received', 'done']),
    requestedAt: z.string(),
    purgeAt: z.string(),
    updatedAt: z.string(),
  })
  .meta({ id: 'DeletionRequest', 'x-periods': { purgeDelayDays: PURGE_DELAY_DAYS } });

/** `features` are asked to purge their data about a parent or a child. */
export function createLeavingFeature(features: Feature[]): Feature {
  const purgeJob = definePurgeJob(features);
  return {
    jobs: [purgeJob, sendPurgeNoticeJob],
    routes: [
      ...defineDeletionPages(purgeJob),
      defineRoute({
        operationId: 'leaveFamily',
        summary: 'Leave the family; the last parent to leave erases it',
        method: 'post',
        path: '/family/leave',
        access: 'parent',
        response: identitySchema,
        async handle({ context, session }) {
          await leaveFamily(context, session.reader);
          return getIdentity(context, session.id);
        },
      }),
      defineRoute({
        operationId: 'undoJoin',
        summary: `Remove an account within ${UNDO_JOIN_HOURS} hours of its first join`,
        method: 'post',
        path: '/family/undo-join',
        access: 'parent',
        handle: ({ context, session }) => undoJoin(context, features, session.reader),
      }),
      defineRoute({
        operationId: 'requestDeletion',
        summary: `Close the account now, and purge its data in ${PURGE_DELAY_DAYS} days`,
        method: 'post',
        path: '/deletion-requests',
        access: 'account',
        body: z.object({ password: passwordAttemptSchema }),
        response: deletionRequestSchema,
        async handle({ context, request, session: { accountId }, body }) {
          await limitAttempts(context, request, 'check_password', accountId);
          await assertPassword(context, accountId, body.password, 'password');
          return requestDeletion(context, purgeJob, accountId);
        },
      }),
    ],
  };
}
