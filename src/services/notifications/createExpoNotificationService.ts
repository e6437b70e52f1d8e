import type { NotificationService } from './NotificationService';

export function createExpoNotificationService(): NotificationService {
  return {};
}
