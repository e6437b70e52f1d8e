import { HOUR_MS } from '../../domain/durations';
import type { TimedNotification } from '../../domain/notifications/types';
import type { NotificationService } from '../../services/notifications/NotificationService';

/** iOS keeps 64 pending notifications. */
const MAX_SCHEDULED_COUNT = 60;

/** Android may deliver an alarm late. For this long after its time, a notification is left to arrive. */
export const DELIVERY_GRACE_MS = HOUR_MS;

/** Makes the device's scheduled notifications match `plan`, which is soonest first, and touches only what differs. */
export async function reconcileScheduled(
  service: NotificationService,
  plan: TimedNotification[],
  nowMs: number,
  clockOffsetMs: number,
): Promise<void> {
  const now = new Date(nowMs).toISOString();
  const upcoming = plan.filter(({ dueAt }) => dueAt > now).slice(0, MAX_SCHEDULED_COUNT);
  const upcomingIds = new Set(upcoming.map(({ id }) => id));
  const scheduledById = new Map(
    (await service.listScheduled()).map((notification) => [notification.id, notification]),
  );

  for (const { id, dueAt } of scheduledById.values()) {
    const isAwaitingDelivery =
      dueAt <= now && plan.some((planned) => planned.id === id && planned.dueAt === dueAt);
    if (!upcomingIds.has(id) && !isAwaitingDelivery) await service.cancel(id);
  }
  for (const planned of upcoming) {
    const notification = { ...planned, deviceTimeMs: Date.parse(planned.dueAt) - clockOffsetMs };
    if (JSON.stringify(scheduledById.get(planned.id)) !== JSON.stringify(notification))
      await service.schedule(notification);
  }
}
