import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import type { LocalNotification } from '../../domain/notifications/types';
import type {
  NotificationPermission,
  NotificationService,
  ScheduledNotification,
} from './NotificationService';

const CHANNEL_ID = 'default';
const BACKGROUND_TASK_NAME = 'background-sync';
const BACKGROUND_INTERVAL_MINUTES = 15;

/** Android 13 shows no permission prompt until a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders and updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** `status` is not used: Android 13 reports `denied` before it has ever asked. */
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** The notification travels as JSON text, which both platforms return unchanged. */
async function submit(
  notification: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const { id, title, body } = notification;
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { json: JSON.stringify(notification) } },
    trigger,
  });
}

function parseRequest<TNotification extends LocalNotification>({
  content,
}: Notifications.NotificationRequest): TNotification | undefined {
  return typeof content.data?.json === 'string' ? JSON.parse(content.data.json) : undefined;
}

export function createExpoNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    async getDeviceToken() {
      // It rejects without an APNs entitlement or a Firebase configuration.
      const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
      return token?.type === 'ios' || token?.type === 'android'
        ? { platform: token.type, value: token.data }
        : null;
    },
    listScheduled: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).flatMap(
        (request) => parseRequest<ScheduledNotification>(request) ?? [],
      ),
    schedule: (notification) =>
      submit(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: notification.deviceTimeMs,
        channelId: CHANNEL_ID,
      }),
    cancel: Notifications.cancelScheduledNotificationAsync,
    async presentInBackground(notification) {
      if (AppState.currentState !== 'active') await submit(notification, { channelId: CHANNEL_ID });
    },
    async clear() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    },
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const notification = response && parseRequest(response.notification.request);
        if (!notification) return;
        Notifications.clearLastNotificationResponse();
        listener(notification.target);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
    registerBackgroundTask(task) {
      defineTask(BACKGROUND_TASK_NAME, () =>
        task().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed,
        ),
      );
      void registerTaskAsync(BACKGROUND_TASK_NAME, { minimumInterval: BACKGROUND_INTERVAL_MINUTES });
    },
  };
}
