import { ChildMode } from './childMode/ChildMode';
import { DeviceCalendar } from './deviceCalendar/DeviceCalendar';
import type { FamilyScope } from './FamilySession';
import { MessageOutbox } from './messages/MessageOutbox';
import { PhoneNotifications } from './notifications/PhoneNotifications';
import { PhotoUploads } from './photos/PhotoUploads';

/** The features that keep state or run work outside React for as long as the family is open. */
export interface FamilyModules {
  childMode: ChildMode;
  deviceCalendar: DeviceCalendar;
  messageOutbox: MessageOutbox;
  notifications: PhoneNotifications;
  photoUploads: PhotoUploads;
}

export async function createFamilyModules(scope: FamilyScope): Promise<FamilyModules> {
  // It starts first, because it decides what a notification may show.
  const childMode = new ChildMode(scope);
  await childMode.start();
  const modules = {
    deviceCalendar: new DeviceCalendar(scope),
    messageOutbox: new MessageOutbox(scope),
    notifications: new PhoneNotifications(scope, childMode),
    photoUploads: new PhotoUploads(scope),
  };
  await Promise.all(Object.values(modules).map((module) => module.start()));
  return { ...modules, childMode };
}
