import { addHours } from 'date-fns';
import { and, eq, gt, lte, ne, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../../db/client.js';
import { enqueueJob, type Job } from '../../jobs/job.js';
import type { Reader } from '../../sync/audience.js';
import type { FamilyWrite } from '../../sync/familyWrite.js';
import { isReadableBy, type RecordTable } from '../../sync/recordType.js';
import { accounts } from '../accounts/tables.js';
import { holidayRules, overrides, patterns } from '../custody/tables.js';
import { isUnreadBy, messages } from '../messages/tables.js';
import { parents, type NotificationTopic } from '../parents/tables.js';
import { notificationStates } from './tables.js';

type State = typeof notificationStates.$inferSelect;

interface Payload {
  parentId: string;
  topic: 'messages' | 'schedule';
  createdAt: string;
}

async function hasUnseenRecord(
  db: Database,
  reader: Reader,
  state: State,
  { topic, createdAt }: Payload,
): Promise<boolean> {
  const isCreatedAfter = (table: RecordTable, instant: string | null): SQL | undefined =>
    instant ? gt(table.createdAt, instant) : undefined;
  const candidates: [RecordTable, SQL | undefined][] =
    topic === 'messages'
      ? [[messages, isUnreadBy(reader.id)]]
      : [patterns, overrides, holidayRules].map((table) => [
          table,
          and(
            eq(table.status, 'proposed'),
            ne(table.proposedBy, reader.id),
            isCreatedAfter(table, state.proposalsSeenUntil),
          ),
        ]);

  for (const [table, isUnseen] of candidates) {
    const count = await db.$count(
      table,
      and(
        isReadableBy(table, reader),
        isUnseen,
        lte(table.createdAt, createdAt),
        isCreatedAfter(table, state.emailedAt),
      ),
    );
    if (count > 0) return true;
  }
  return false;
}

export const sendUnseenEmailJob: Job<Payload> = {
  name: 'send_unseen_email',
  async run({ db, clock, mailer }, payload) {
    const { parentId, topic } = payload;
    const [row] = await db
      .select({ parent: parents, account: accounts })
      .from(parents)
      .innerJoin(accounts, eq(accounts.id, parents.accountId))
      .where(eq(parents.id, parentId));
    if (!row?.account.emailConfirmedAt) return;
    const { status, emailEnabled, mutedTopics, familyId } = row.parent;
    if (status !== 'active' || !emailEnabled || mutedTopics.includes(topic)) return;

    // The upsert locks the parent's state, so jobs that are due together send one e-mail.
    await db.transaction(async (transaction) => {
      const state = getOnlyRow(
        await transaction
          .insert(notificationStates)
          .values({ parentId })
          .onConflictDoUpdate({ target: notificationStates.parentId, set: { parentId } })
          .returning(),
      );
      if (!(await hasUnseenRecord(transaction, { role: 'parent', id: parentId, familyId }, state, payload)))
        return;
      await transaction
        .update(notificationStates)
        .set({ emailedAt: clock.now().toISOString() })
        .where(eq(notificationStates.parentId, parentId));
      await mailer.send({
        to: row.account.email,
        subject: 'Something is waiting for you in Twinporch',
        text: 'Open Twinporch to see what is new.\n\nYou can turn these e-mails off in Settings.\n',
      });
    });
  },
};

/** Only messages and proposals are followed up by e-mail. */
export async function scheduleUnseenEmail(
  write: FamilyWrite,
  parentId: string,
  topic: NotificationTopic,
): Promise<void> {
  if (topic !== 'messages' && topic !== 'schedule') return;
  await enqueueJob(
    write,
    sendUnseenEmailJob,
    { parentId, topic, createdAt: write.now },
    { runAt: addHours(write.now, 1) },
  );
}
