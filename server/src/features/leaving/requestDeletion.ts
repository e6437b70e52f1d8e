import { addDays, format, parseISO } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { getOnlyRow } from '../../db/client.js';
import { enqueueJob, type Job } from '../../jobs/job.js';
import { runFamilyWrite } from '../../sync/familyWrite.js';
import { updateRecord } from '../../sync/records.js';
import { getFamilyDate } from '../../time/familyTime.js';
import { accounts, emailTokens, sessions } from '../accounts/tables.js';
import { parentType } from '../parents/recordType.js';
import { findActiveParent, findOtherParent } from '../parents/service.js';
import { parents } from '../parents/tables.js';
import { leaveFamily } from './leaveFamily.js';
import { deletionRequests, type DeletionRequestRow } from './tables.js';

export const PURGE_DELAY_DAYS = 14;

/** The app may stay closed for the whole 14 days, so the other parent is also told by e-mail. */
export const sendPurgeNoticeJob: Job<{ parentId: string; purgeDate: string }> = {
  name: 'send_purge_notice',
  async run({ db, mailer }, { parentId, purgeDate }) {
    const [row] = await db
      .select()
      .from(accounts)
      .innerJoin(parents, eq(parents.accountId, accounts.id))
      .where(and(eq(parents.id, parentId), eq(parents.status, 'active')));
    if (!row?.accounts.emailConfirmedAt) return;
    await mailer.send({
      to: row.accounts.email,
      subject: 'Some of your Twinporch records will be removed',
      text: `A co-parent has asked for their data to be deleted. Their messages and photos will be removed on ${format(parseISO(purgeDate), 'd MMMM yyyy')}.\n\nIf you need a copy, open Twinporch and export your records before then.\n`,
    });
  },
};

async function announcePurge(context: AppContext, accountId: string, purgeAt: string): Promise<void> {
  for (const parent of await context.db.select().from(parents).where(eq(parents.accountId, accountId))) {
    await runFamilyWrite(context, { familyId: parent.familyId, actorId: parent.id }, async (write) => {
      await updateRecord(write, parentType, parent, { purgeAt });
      const otherParent = findOtherParent(write);
      if (otherParent)
        await enqueueJob(write, sendPurgeNoticeJob, {
          parentId: otherParent.id,
          purgeDate: getFamilyDate(purgeAt, write.family.timezone),
        });
    });
  }
}

/** Ends the account's access now and schedules its purge. The account closes last, so a failed request can be repeated. */
export async function requestDeletion(
  context: AppContext,
  purgeJob: Job<unknown>,
  accountId: string,
): Promise<DeletionRequestRow> {
  const now = context.clock.now().toISOString();
  const purgeAt = addDays(now, PURGE_DELAY_DAYS);
  const parent = await findActiveParent(context.db, accountId);
  if (parent) await leaveFamily(context, parent);
  await announcePurge(context, accountId, purgeAt.toISOString());

  return context.db.transaction(async (db) => {
    // The placeholder is not a valid address, so no sign-in can match it, and the real one is free again.
    await db
      .update(accounts)
      .set({ email: `deleted:${accountId}`, passwordHash: null, emailConfirmedAt: null })
      .where(eq(accounts.id, accountId));
    await db.delete(emailTokens).where(eq(emailTokens.accountId, accountId));
    await db
      .update(sessions)
      .set({ revokedAt: now, deviceName: '' })
      .where(eq(sessions.accountId, accountId));
    await enqueueJob({ ...context, db }, purgeJob, {}, { runAt: purgeAt });
    const request = {
      accountId,
      parentId: parent?.id,
      status: 'received' as const,
      requestedAt: now,
      purgeAt: purgeAt.toISOString(),
      updatedAt: now,
    };
    return getOnlyRow(await db.insert(deletionRequests).values(request).returning());
  });
}
