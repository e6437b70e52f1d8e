import { defineRecordType } from '../../sync/recordType.js';
import { FAMILY_AUDIENCE } from '../families/recordType.js';
import { parentSchema, sharedParentSchema } from './schemas.js';
import { parents } from './tables.js';

export const parentType = defineRecordType({
  name: 'parents',
  table: parents,
  schema: parentSchema,
  getReaderSchema: (parent, reader) => (parent.id === reader.id ? parentSchema : sharedParentSchema),
  getAudience: () => FAMILY_AUDIENCE,
});
