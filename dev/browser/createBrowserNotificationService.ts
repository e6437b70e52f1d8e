import type { LocalNotification, NotificationTarget } from '../../src/domain/notifications/types';
import type {
  NotificationPermission,
  NotificationService,
  ScheduledNotification,
} from '../../src/services/notifications/NotificationService';

function readItem<TValue>(name: string, defaultValue: TValue): TValue {
  return JSON.parse(localStorage.getItem(`notifications.${name}`) ?? 'null') ?? defaultValue;
}

function writeItem(name: string, value: unknown): void {
  localStorage.setItem(`notifications.${name}`, JSON.stringify(value));
}

const listScheduled = (): ScheduledNotification[] => readItem('scheduled', []);
const listScheduledExcept = (id: string): ScheduledNotification[] =>
  listScheduled().filter((notification) => notification.id !== id);

/**
 * Shows nothing. It keeps `notifications.permission`, `.scheduled` and `.presented` in localStorage,
 * and treats a `notificationtap` event on the window, with the target as its detail, as a tap.
 */
export function createBrowserNotificationService(): NotificationService {
  return {
    getPermission: async () => readItem<NotificationPermission>('permission', 'granted'),
    async requestPermission() {
      const permission = window.confirm('Allow Twinporch to send you notifications?') ? 'granted' : 'denied';
      writeItem('permission', permission);
      return permission;
    },
    getDeviceToken: async () => null,
    listScheduled: async () => listScheduled(),
    schedule: async (notification) =>
      writeItem('scheduled', [...listScheduledExcept(notification.id), notification]),
    cancel: async (id) => writeItem('scheduled', listScheduledExcept(id)),
    async presentInBackground(notification) {
      if (document.hidden)
        writeItem('presented', [...readItem<LocalNotification[]>('presented', []), notification]);
    },
    async clear() {
      for (const name of ['scheduled', 'presented']) localStorage.removeItem(`notifications.${name}`);
    },
    subscribeToTaps(listener) {
      const handleTap = (event: Event): void => listener((event as CustomEvent<NotificationTarget>).detail);
      window.addEventListener('notificationtap', handleTap);
      return () => window.removeEventListener('notificationtap', handleTap);
    },
    registerBackgroundTask: (task) => void setInterval(() => document.hidden && task(), 60_000),
  };
}
