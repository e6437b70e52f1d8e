import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { enqueueJob, type Job } from '../../jobs/job.js';
import type { FamilyWrite } from '../../sync/familyWrite.js';
import { findOtherParent } from '../parents/service.js';
import { parents, type NotificationTopic, type ParentRow } from '../parents/tables.js';
import { scheduleUnseenEmail } from './unseenEmail.js';

/** A child may be holding the phone: `title` and `body` carry no message text, amount or note. */
export interface Notification {
  topic: NotificationTopic;
  title: string;
  body: string;
}

export async function sendPush(
  { pushSender }: AppContext,
  parent: ParentRow | undefined,
  { topic, title, body }: Notification,
): Promise<void> {
  if (parent?.status === 'active' && parent.pushEnabled && !parent.mutedTopics.includes(topic)) {
    await pushSender?.send(parent.id, title, body);
  }
}

export const sendPushJob: Job<Notification & { parentId: string }> = {
  name: 'send_push',
  async run(context, { parentId, ...notification }) {
    const [parent] = await context.db.select().from(parents).where(eq(parents.id, parentId));
    await sendPush(context, parent, notification);
  },
};

/** `notification` is stored in the job queue, so it must be fixed wording with no name or typed text. */
export async function notifyOtherParent(write: FamilyWrite, notification: Notification): Promise<void> {
  const otherParent = findOtherParent(write);
  if (!otherParent) return;
  if (write.pushSender) await enqueueJob(write, sendPushJob, { ...notification, parentId: otherParent.id });
  await scheduleUnseenEmail(write, otherParent.id, notification.topic);
}
