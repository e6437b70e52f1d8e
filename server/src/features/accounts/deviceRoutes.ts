import { and, desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import { idParamsSchema } from '../../http/fields.js';
import { limitAttempts } from '../../http/limitAttempts.js';
import { defineRoute } from '../../http/route.js';
import { enqueueJob } from '../../jobs/job.js';
import { sendEmailLinkJob } from './emailLinks.js';
import { endSessions } from './sessions.js';
import { sessions } from './tables.js';

const deviceSchema = z
  .object({
    id: z.string(),
    deviceName: z.string(),
    createdAt: z.string(),
    lastSeenAt: z.string(),
    isCurrent: z.boolean(),
  })
  .meta({ id: 'SignedInDevice' });

export const deviceRoutes = [
  defineRoute({
    operationId: 'listSessions',
    summary: "List the account's signed-in devices",
    method: 'get',
    path: '/auth/sessions',
    access: 'account',
    response: z.object({ records: z.array(deviceSchema) }),
    async handle({ context, session }) {
      const rows = await context.db
        .select()
        .from(sessions)
        .where(eq(sessions.accountId, session.accountId))
        .orderBy(desc(sessions.lastSeenAt));
      return { records: rows.map((row) => ({ ...row, isCurrent: row.id === session.id })) };
    },
  }),
  defineRoute({
    operationId: 'endSession',
    summary: "Sign one of the account's devices out",
    method: 'delete',
    path: '/auth/sessions/:id',
    access: 'account',
    params: idParamsSchema,
    handle: ({ context, session, params }) =>
      endSessions(context, and(eq(sessions.accountId, session.accountId), eq(sessions.id, params.id))),
  }),
  defineRoute({
    operationId: 'endAllSessions',
    summary: 'Sign the account out everywhere',
    method: 'delete',
    path: '/auth/sessions',
    access: 'account',
    handle: ({ context, session }) => endSessions(context, eq(sessions.accountId, session.accountId)),
  }),
  defineRoute({
    operationId: 'resendConfirmation',
    summary: 'Mail a new confirmation link',
    method: 'post',
    path: '/auth/confirmation-mail',
    access: 'account',
    async handle({ context, request, session: { accountId } }) {
      await limitAttempts(context, request, 'request_link', accountId);
      await enqueueJob(context, sendEmailLinkJob, { accountId, purpose: 'confirm' });
    },
  }),
];
