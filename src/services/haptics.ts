import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const effects = {
  tap: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Does nothing on a device without haptics. */
export function playHaptic(effect: keyof typeof effects): void {
  effects[effect]().catch(() => undefined);
}
