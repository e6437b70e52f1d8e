import { eq, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { instantSchema } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import type { Feature } from '../feature.js';
import { sendPushJob } from './notifyParent.js';
import { DEVICE_PLATFORMS, deviceTokens, notificationStates } from './tables.js';
import { sendUnseenEmailJob } from './unseenEmail.js';

const registerDeviceTokenRoute = defineRoute({
  operationId: 'registerDeviceToken',
  summary: "Register this session's native push token",
  method: 'put',
  path: '/notifications/device-token',
  access: 'parent',
  body: z.object({
    platform: z.enum(DEVICE_PLATFORMS),
    value: z.string().regex(/^[!-~]{1,2048}$/, 'must be 1 to 2048 printable ASCII characters'),
  }),
  async handle({ context, session, body }) {
    const token = { ...body, parentId: session.reader.id };
    await context.db.transaction(async (db) => {
      // A phone keeps its token when another account signs in on it.
      await db
        .delete(deviceTokens)
        .where(or(eq(deviceTokens.sessionId, session.id), eq(deviceTokens.value, body.value)));
      await db
        .insert(deviceTokens)
        .values({ ...token, sessionId: session.id })
        .onConflictDoNothing();
    });
    await context.pushSender?.register(token);
  },
});

const markProposalsSeenRoute = defineRoute({
  operationId: 'markProposalsSeen',
  summary: 'Stop the follow-up e-mail for proposals that have been on screen',
  method: 'put',
  path: '/notifications/proposals-seen',
  access: 'parent',
  body: z.object({ until: instantSchema.describe('createdAt of the latest proposal shown.') }),
  async handle({ context, session, body }) {
    const now = context.clock.now().toISOString();
    const until = body.until < now ? body.until : now;
    await context.db
      .insert(notificationStates)
      .values({ parentId: session.reader.id, proposalsSeenUntil: until })
      .onConflictDoUpdate({
        target: notificationStates.parentId,
        set: { proposalsSeenUntil: sql`greatest(${notificationStates.proposalsSeenUntil}, ${until})` },
      });
  },
});

export const notificationsFeature: Feature = {
  routes: [registerDeviceTokenRoute, markProposalsSeenRoute],
  jobs: [sendPushJob, sendUnseenEmailJob],
  async purgeParent({ db }, parentId) {
    await db.delete(deviceTokens).where(eq(deviceTokens.parentId, parentId));
    await db.delete(notificationStates).where(eq(notificationStates.parentId, parentId));
  },
};
