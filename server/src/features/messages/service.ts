import { addMinutes } from 'date-fns';
import { and, eq, lte } from 'drizzle-orm';
import { ApiError, createFieldError } from '../../http/errors.js';
import type { FamilyWrite } from '../../sync/familyWrite.js';
import {
  deleteRecords,
  findRecords,
  getRecord,
  insertRecord,
  updateRecord,
  updateRecords,
} from '../../sync/records.js';
import { isReadableBy } from '../../sync/recordType.js';
import { activity } from '../../sync/tables.js';
import type { MemberWrite } from '../../sync/writeRoute.js';
import { deleteActivity } from '../activity/deleteActivity.js';
import { eventType } from '../events/recordTypes.js';
import { expenseType } from '../expenses/recordTypes.js';
import { notifyOtherParent } from '../notifications/notifyParent.js';
import { findOtherParent } from '../parents/service.js';
import { messageType } from './recordType.js';
import { isUnreadBy, messages, type Attachment } from './tables.js';

const EDIT_WINDOW_MINUTES = 5;

type AttachmentInput = Omit<Attachment, 'title'>;

function notifyRecipient(write: MemberWrite, title: string): Promise<void> {
  return notifyOtherParent(write, { topic: 'messages', title, body: 'Open Twinporch to read it.' });
}

async function resolveAttachment(write: MemberWrite, { type, refId }: AttachmentInput): Promise<Attachment> {
  const title =
    type === 'event'
      ? (await findRecords(write, eventType, eq(eventType.table.id, refId)))[0]?.title
      : (await findRecords(write, expenseType, eq(expenseType.table.id, refId)))[0]?.description;
  if (title === undefined)
    throw createFieldError('attachment', 'attachment_not_found', `refId ${refId} matches no ${type}`);
  return { type, refId, title };
}

export async function sendMessage(
  write: MemberWrite,
  { id, body, attachment }: { id: string; body: string; attachment: AttachmentInput | null },
): Promise<void> {
  // A retry can come after its idempotency key has expired.
  const [stored] = await findRecords(write, messageType, eq(messages.id, id));
  if (stored?.authorId === write.reader.id) return;
  if (!findOtherParent(write))
    throw new ApiError(409, 'no_recipient', 'The family has no other active parent');

  await insertRecord({ ...write, editedAt: write.now }, messageType, {
    id,
    threadId: write.family.id,
    authorId: write.reader.id,
    body,
    attachment: attachment && (await resolveAttachment(write, attachment)),
    sentAt: write.now,
    readBy: [],
  });
  await notifyRecipient(write, 'New message');
}

/** The window runs on `write.now`, never on the client's `updatedAt`. */
export async function editMessage(write: MemberWrite, id: string, body: string): Promise<void> {
  const message = await getRecord(write, messageType, id);
  if (message.authorId !== write.reader.id)
    throw new ApiError(403, 'not_author', `id ${id} can be edited only by its author`);
  if (write.now > addMinutes(message.sentAt, EDIT_WINDOW_MINUTES).toISOString())
    throw new ApiError(
      409,
      'edit_window_closed',
      `id ${id} was sent more than ${EDIT_WINDOW_MINUTES} minutes ago`,
    );
  if (body === message.body) return;

  // A recipient who read "at 6" must not miss its correction to "at 5".
  await updateRecord(write, messageType, message, { body, editedAt: write.now, readBy: [] }, 'edited');
  if (message.readBy.length > 0) await notifyRecipient(write, 'A message was edited');
}

export async function markMessagesRead(write: MemberWrite, lastMessageId: string): Promise<void> {
  const { sentAt } = await getRecord(write, messageType, lastMessageId);
  // An editedAt in the past keeps each updatedAt, so the author learns that a message was read but not when.
  await updateRecords(
    { ...write, editedAt: new Date(0).toISOString() },
    messageType,
    and(isReadableBy(messages, write.reader), isUnreadBy(write.reader.id), lte(messages.sentAt, sentAt)),
    { readBy: [write.reader.id] },
    'read',
  );
}

/** Only the author edits a message, so the parent's activity rows are exactly its earlier versions. */
export async function purgeMessages(write: FamilyWrite, parentId: string): Promise<void> {
  await deleteRecords(write, messageType, eq(messages.authorId, parentId));
  await deleteActivity(write, eq(activity.recordType, messageType.name), eq(activity.actorId, parentId));
}
