import { openDeviceCalendar } from './deviceCalendar/openDeviceCalendar';
import type { FamilyScope } from './FamilySession';
import { openMessageOutbox } from './messages/openMessageOutbox';
import { openNotifications } from './notifications/openNotifications';
import { openPhotoUploads } from './photos/openPhotoUploads';
import { openChildMode } from './childMode/openChildMode';

/** The features that keep state or run work outside React for as long as the family is open. */
const moduleOpeners = {
  messageOutbox: openMessageOutbox,
  notifications: openNotifications,
  photoUploads: openPhotoUploads,
  childMode: openChildMode,
  deviceCalendar: openDeviceCalendar,
};

export type FamilyModules = {
  [TName in keyof typeof moduleOpeners]: Awaited<ReturnType<(typeof moduleOpeners)[TName]>>;
};

export async function createFamilyModules(scope: FamilyScope): Promise<FamilyModules> {
  const entries = Object.entries(moduleOpeners).map(async ([name, openModule]) => [
    name,
    await openModule(scope),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
