import type {
  LocalNotification,
  NotificationTarget,
  TimedNotification,
} from '../../domain/notifications/types';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification extends TimedNotification {
  /** `dueAt` on the device's clock, in epoch milliseconds. */
  deviceTimeMs: number;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt. */
  requestPermission(): Promise<NotificationPermission>;
  /** The native APNs or FCM token, or null in a build without remote push. */
  getDeviceToken(): Promise<{ platform: 'ios' | 'android'; value: string } | null>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Replaces a scheduled notification with the same id. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Shows it at once, unless the app is on screen. */
  presentInBackground(notification: LocalNotification): Promise<void>;
  /** Removes every scheduled and delivered notification. */
  clear(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
  /** Asks the system to run `task` now and then while the app is closed. Call it once, at start-up, outside React. */
  registerBackgroundTask(task: () => Promise<void>): void;
}
