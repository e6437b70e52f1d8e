import type { Schemas } from '../../api/types';
import { getDayOfMonth, getMonthStart, type CalendarDate } from '../calendarDate';
import { groupBy, sortBy } from '../collections';
import { toWallTime, type Zone } from '../familyTime';
import { memoizeByReference } from '../memoize';

export type Photo = Schemas['Photo'];

export type AlbumRow = { key: string } & ({ month: CalendarDate } | { photos: Photo[] });

/** Latest first, and without receipts. */
export const listAlbumPhotos = memoizeByReference((photos: Photo[]): Photo[] =>
  sortBy(
    photos.filter(({ kind }) => kind === 'album'),
    ({ uploadedAt, id }) => uploadedAt + id,
    'desc',
  ),
);

/** Converting an instant is slow, and only on a month's first and last days can a time zone change the month. */
function getUploadMonth({ uploadedAt }: Photo, zone: Zone): CalendarDate {
  const utcDay = getDayOfMonth(uploadedAt);
  return getMonthStart(utcDay > 1 && utcDay < 28 ? uploadedAt : toWallTime(uploadedAt, zone).date);
}

/** A heading for each month of upload, followed by that month's photos in rows of `columnCount`. */
export function listAlbumRows(photos: Photo[], zone: Zone, columnCount: number): AlbumRow[] {
  return [...groupBy(photos, (photo) => getUploadMonth(photo, zone))].flatMap(([month, monthPhotos]) => [
    { key: month, month },
    ...Array.from({ length: Math.ceil(monthPhotos.length / columnCount) }, (_, rowIndex) => ({
      key: `${month}:${rowIndex}`,
      photos: monthPhotos.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    })),
  ]);
}
