import type { NotificationService } from '../../src/services/notifications/NotificationService';

export function createBrowserNotificationService(): NotificationService {
  return {};
}
