import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { enqueueJob, type Job } from '../../jobs/job.js';
import { isInAudience } from '../../sync/audience.js';
import type { FamilyWrite } from '../../sync/familyWrite.js';
import type { BaseRow } from '../../sync/recordType.js';
import { parents } from '../parents/tables.js';
import { sendPush, type Notification } from './notifyParent.js';

type TimedJob = Job<{ recordId: string; dueAt: string; parentId?: string }>;

/** Returns undefined when the record is gone, or no longer has a notification at `dueAt`. */
type FindNotification = (
  db: Database,
  recordId: string,
  dueAt: string,
) => Promise<{ record: BaseRow; notification: Notification } | undefined>;

/**
 * The job reads its record when it is due, so it follows edits and deletions and the queue holds no text.
 * It then splits into one job per parent, so a failed send is retried for that parent alone.
 */
export function defineTimedNotificationJob(name: string, findNotification: FindNotification): TimedJob {
  const job: TimedJob = {
    name,
    async run(context, { recordId, dueAt, parentId }) {
      const found = context.pushSender && (await findNotification(context.db, recordId, dueAt));
      if (!found) return;
      const { familyId, audience } = found.record;
      const familyParents = await context.db.select().from(parents).where(eq(parents.familyId, familyId));
      const recipients = familyParents.filter(({ id }) =>
        isInAudience({ role: 'parent', id, familyId }, audience),
      );

      if (parentId)
        return sendPush(
          context,
          recipients.find(({ id }) => id === parentId),
          found.notification,
        );
      await context.db.transaction(async (db) => {
        for (const { id } of recipients)
          await enqueueJob({ ...context, db }, job, { recordId, dueAt, parentId: id });
      });
    },
  };
  return job;
}

/** A time that has passed is not scheduled, so an edit never repeats a notification that was sent. */
export async function scheduleNotification(
  write: FamilyWrite,
  job: TimedJob,
  recordId: string,
  dueAt: string,
): Promise<void> {
  if (dueAt <= write.now) return;
  await enqueueJob(
    write,
    job,
    { recordId, dueAt },
    { runAt: new Date(dueAt), jobKey: `${job.name}:${recordId}:${dueAt}` },
  );
}
