import { toInstant, type Zone } from '../familyTime';

/**
 * Returns noon of the EXIF date in family time, or undefined for a missing or impossible date.
 * The time of day is dropped: beside the upload time it would reveal the uploader's time zone.
 */
export function getTakenAt(exifDate: string | null, zone: Zone): string | undefined {
  const date = /^(19[7-9]\d|20\d\d):\d\d:\d\d/.exec(exifDate ?? '')?.[0].replaceAll(':', '-');
  return date && !Number.isNaN(Date.parse(date)) ? toInstant({ date, time: '12:00' }, zone) : undefined;
}
