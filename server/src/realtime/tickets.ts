import { addSeconds } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../context.js';
import { findSessionsByIds } from '../features/accounts/sessions.js';
import { sessions } from '../features/accounts/tables.js';
import { createToken, hashToken } from '../features/accounts/tokens.js';
import type { Session } from '../http/access.js';
import { defineRoute } from '../http/route.js';
import { socketTickets } from './tables.js';

const TICKET_LIFETIME_SECONDS = 30;

export const createSocketTicketRoute = defineRoute({
  operationId: 'createSocketTicket',
  summary: 'Get a single-use, 30-second token for /ws?token=',
  method: 'post',
  path: '/socket-tickets',
  access: 'member',
  response: z.object({ token: z.string() }),
  async handle({ context: { db, clock }, session }) {
    const token = createToken();
    const now = clock.now();
    const ticket = {
      tokenHash: hashToken(token),
      expiresAt: addSeconds(now, TICKET_LIFETIME_SECONDS).toISOString(),
    };
    await db
      .insert(socketTickets)
      .values({ sessionId: session.id, ...ticket })
      .onConflictDoUpdate({ target: socketTickets.sessionId, set: ticket });
    await db.update(sessions).set({ lastSeenAt: now.toISOString() }).where(eq(sessions.id, session.id));
    return { token };
  },
});

export async function redeemSocketTicket(
  { db, clock }: AppContext,
  token: string,
): Promise<Session | undefined> {
  const [ticket] = await db
    .delete(socketTickets)
    .where(
      and(
        eq(socketTickets.tokenHash, hashToken(token)),
        gt(socketTickets.expiresAt, clock.now().toISOString()),
      ),
    )
    .returning();
  return ticket && (await findSessionsByIds(db, [ticket.sessionId]))[0];
}
