import { eq } from 'drizzle-orm';
import { enqueueJob, type Job } from '../../jobs/job.js';
import type { FamilyWrite } from '../../sync/familyWrite.js';
import { findOtherParent } from '../parents/service.js';
import { parents, type NotificationTopic } from '../parents/tables.js';

/** A child may be holding the phone: `title` and `body` carry no message text, amount or note. */
export interface Notification {
  topic: NotificationTopic;
  title: string;
  body: string;
}

export const sendPushJob: Job<Notification & { parentId: string }> = {
  name: 'send_push',
  async run({ db, pushSender }, { parentId, topic, title, body }) {
    const [parent] = await db.select().from(parents).where(eq(parents.id, parentId));
    if (parent?.status === 'active' && parent.pushEnabled && !parent.mutedTopics.includes(topic)) {
      await pushSender?.send(parentId, title, body);
    }
  },
};

export async function notifyOtherParent(write: FamilyWrite, notification: Notification): Promise<void> {
  const otherParent = findOtherParent(write);
  if (otherParent && write.pushSender)
    await enqueueJob(write, sendPushJob, { ...notification, parentId: otherParent.id });
}
