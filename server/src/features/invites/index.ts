import { z } from 'zod';
import { createTextSchema, timezoneSchema } from '../../http/fields.js';
import { limitAttempts } from '../../http/limitAttempts.js';
import { defineRoute } from '../../http/route.js';
import { identitySchema } from '../accounts/schemas.js';
import { getIdentity } from '../accounts/sessions.js';
import { normalizeTypedCode } from '../accounts/tokens.js';
import type { Feature } from '../feature.js';
import { profileFields } from '../parents/schemas.js';
import { redeemInvite } from './redeemInvite.js';
import { createInvite, listOpenInvites } from './service.js';

const inviteSchema = z
  .object({
    code: z.string(),
    familyId: z.string(),
    createdBy: z.string(),
    expiresAt: z.string(),
    usedBy: z.string().nullable(),
    updatedAt: z.string(),
  })
  .meta({ id: 'Invite' });

export const invitesFeature: Feature = {
  routes: [
    defineRoute({
      operationId: 'listInvites',
      summary: "List the family's unused, unexpired invite (at most one)",
      method: 'get',
      path: '/invites',
      access: 'parent',
      response: z.object({ records: z.array(inviteSchema) }),
      handle: async ({ context, session }) => ({
        records: await listOpenInvites(context, session.reader.familyId),
      }),
    }),
    defineRoute({
      operationId: 'createInvite',
      summary: 'Create an invite code and revoke the previous one',
      method: 'post',
      path: '/invites',
      access: 'parent',
      response: inviteSchema,
      handle: ({ context, session }) => createInvite(context, session.reader),
    }),
    defineRoute({
      operationId: 'redeemInvite',
      summary: 'Join a family with an invite code',
      method: 'post',
      path: '/invites/redeem',
      access: 'account',
      body: z.object({
        code: createTextSchema(1, 20),
        ...profileFields,
        timezone: timezoneSchema.optional(),
        discardCurrentFamily: z
          .boolean()
          .optional()
          .describe('Deletes the family in which the account is the only parent.'),
      }),
      response: identitySchema,
      async handle({ context, request, session, body }) {
        await limitAttempts(context, request, 'redeem_invite', session.accountId);
        await redeemInvite(context, session.accountId, { ...body, code: normalizeTypedCode(body.code) });
        return getIdentity(context, session.id);
      },
    }),
  ],
};
