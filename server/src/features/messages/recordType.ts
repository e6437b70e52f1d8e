import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineRecordType, isReadableBy, recordFields } from '../../sync/recordType.js';
import { ATTACHMENT_TYPES, messages } from './tables.js';

const SNAPSHOT_MESSAGE_COUNT = 100;
const socketEventsByAction: Record<string, string> = { created: 'message.new', edited: 'message.edited' };

export const messageType = defineRecordType({
  name: 'messages',
  table: messages,
  schema: z
    .object({
      ...recordFields,
      threadId: z.string(),
      authorId: z.string(),
      body: z.string(),
      attachment: z
        .object({ type: z.enum(ATTACHMENT_TYPES), refId: z.string(), title: z.string() })
        .nullable(),
      sentAt: z.string(),
      editedAt: z.string().nullable(),
      readBy: z.array(z.string()).describe('The recipient, once they have read it.'),
    })
    .meta({ id: 'Message' }),
  getSnapshotFilter: (_now, reader) => sql`${messages.id} in (
    select ${messages.id} from ${messages} where ${isReadableBy(messages, reader)}
    order by ${messages.sentAt} desc, ${messages.id} desc limit ${SNAPSHOT_MESSAGE_COUNT})`,
  getSocketEvent: (action) => socketEventsByAction[action] ?? 'sync.changed',
  isActivity: (action) => action === 'edited',
});
