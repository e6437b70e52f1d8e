import { addMinutes } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { Job } from '../../jobs/job.js';
import { accounts, emailTokens } from './tables.js';
import { createToken, hashToken } from './tokens.js';

type Purpose = typeof emailTokens.$inferSelect.purpose;

const links = {
  sign_in: {
    path: '/auth/link',
    lifetimeMinutes: 15,
    subject: 'Your Twinporch sign-in link',
    introduction: 'Open this link on your phone to sign in. It works once, for 15 minutes.',
  },
  confirm: {
    path: '/auth/confirm',
    lifetimeMinutes: 7 * 24 * 60,
    subject: 'Confirm your e-mail address for Twinporch',
    introduction: 'Welcome to Twinporch. Open this link within 7 days to confirm your e-mail address.',
  },
};

/** The job creates the token, so the queue never stores one and its lifetime starts when the mail is sent. */
export const sendEmailLinkJob: Job<{ accountId: string; purpose: Purpose }> = {
  name: 'send_email_link',
  async run({ db, clock, config, mailer }, { accountId, purpose }) {
    const [account] = await db.select().from(accounts).where(eq(accounts.id, accountId));
    // A closed account keeps its row until the purge, without an address.
    if (!account?.email.includes('@')) return;

    const { path, lifetimeMinutes, subject, introduction } = links[purpose];
    const token = createToken();
    const expiresAt = addMinutes(clock.now(), lifetimeMinutes).toISOString();
    await db.insert(emailTokens).values({ tokenHash: hashToken(token), accountId, purpose, expiresAt });
    const url = new URL(`${path}?token=${token}`, config.PUBLIC_URL);
    await mailer.send({
      to: account.email,
      subject,
      text: `${introduction}\n\n${url}\n\nIf this wasn’t you, ignore this e-mail and don’t open the link.\n`,
    });
  },
};

/** Consumes the token and returns its account id, or undefined if it is unknown, used or expired. */
export async function consumeEmailToken(
  { db, clock }: AppContext,
  token: string,
  purpose: Purpose,
): Promise<string | undefined> {
  const [row] = await db
    .delete(emailTokens)
    .where(
      and(
        eq(emailTokens.tokenHash, hashToken(token)),
        eq(emailTokens.purpose, purpose),
        gt(emailTokens.expiresAt, clock.now().toISOString()),
      ),
    )
    .returning();
  return row?.accountId;
}
