import type { NotificationService } from '../../src/services/notifications/NotificationService';

/** Keeps notifications in memory. The app counts as closed, and the user allows the prompt. */
export function createTestNotificationService(permission = 'granted') {
  const scheduled = new Map();
  const presented = [];
  const tapListeners = new Set<(target) => void>();
  // As on a phone, a tap without a listener is delivered to the next one.
  let pendingTarget;
  const service: NotificationService = {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = 'granted')),
    getDeviceToken: async () => null,
    listScheduled: async () => [...scheduled.values()],
    schedule: jest.fn(async (notification) => void scheduled.set(notification.id, notification)),
    cancel: async (id) => void scheduled.delete(id),
    presentInBackground: async (notification) => void presented.push(notification),
    clear: async () => scheduled.clear(),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (pendingTarget) listener(pendingTarget);
      pendingTarget = undefined;
      return () => tapListeners.delete(listener);
    },
    registerBackgroundTask: jest.fn(),
  };
  return {
    ...service,
    scheduled,
    presented,
    tap(target) {
      if (tapListeners.size === 0) pendingTarget = target;
      tapListeners.forEach((listener) => listener(target));
    },
  };
}
