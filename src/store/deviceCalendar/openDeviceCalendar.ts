import type { FamilyScope } from '../FamilySession';
import { DeviceCalendar } from './DeviceCalendar';

/** A child has no way to turn the calendar on. For them, as for any account that has it off, this removes one left by an expired session. */
export async function openDeviceCalendar(scope: FamilyScope): Promise<DeviceCalendar> {
  const calendar = new DeviceCalendar(scope);
  await calendar.start();
  return calendar;
}
