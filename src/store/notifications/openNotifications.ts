import type { FamilyScope } from '../FamilySession';
import { PhoneNotifications } from './PhoneNotifications';

export async function openNotifications(scope: FamilyScope): Promise<PhoneNotifications> {
  const notifications = new PhoneNotifications(scope);
  // A child's device gets no notifications, and keeps none from a parent whose session expired on it.
  if (scope.identity.childId) await notifications.wipe();
  else await notifications.start();
  return notifications;
}
