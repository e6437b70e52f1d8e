import type { NotificationService } from '../../src/services/notifications/NotificationService';

export function createTestNotificationService(): NotificationService {
  return {};
}
