import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { ALL_CHILDREN, ALL_PARENTS } from '../../sync/audience.js';
import { defineRecordType, recordFields } from '../../sync/recordType.js';
import { PHOTO_KINDS, photos } from './tables.js';

const SNAPSHOT_PHOTO_COUNT = 300;

export const kindSchema = z.enum(PHOTO_KINDS).meta({ id: 'PhotoKind' });

export const photoSchema = z
  .object({
    ...recordFields,
    kind: kindSchema,
    uploaderId: z.string(),
    storageKey: z.string(),
    caption: z.string(),
    takenAt: z.string().nullable(),
    uploadedAt: z.string(),
    width: z.int(),
    height: z.int(),
  })
  .meta({ id: 'Photo' });

export const photoType = defineRecordType({
  name: 'photos',
  table: photos,
  schema: photoSchema,
  getAudience: ({ receiptParentIds }) => receiptParentIds ?? [ALL_PARENTS, ALL_CHILDREN],
  getSnapshotFilter: (_now, { familyId }) => sql`${photos.id} in (
    select id from photos where family_id = ${familyId} and kind = 'album'
    order by uploaded_at desc, id desc limit ${SNAPSHOT_PHOTO_COUNT})`,
  getSocketEvent: (action) => (action === 'created' ? 'photo.added' : 'sync.changed'),
});
