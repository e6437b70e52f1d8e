import type { Schemas } from '../../api/types';
import { sortBy } from '../collections';
import { MINUTE_MS } from '../durations';

export type Message = Schemas['Message'];
export type Attachment = NonNullable<Message['attachment']>;

/** The server's snapshot and the cache both hold this many of the latest messages, with no gaps. */
export const RECENT_MESSAGE_COUNT = 100;
const EDIT_WINDOW_MS = 5 * MINUTE_MS;

/** Orders messages as a string, and is the list route's cursor for the messages before this one. */
export const getMessageCursor = ({ sentAt, id }: Message): string => `${sentAt}_${id}`;

export function sortLatestFirst(messages: Message[]): Message[] {
  return sortBy(messages, getMessageCursor, 'desc');
}

export function listRecentMessages(messages: Message[]): Message[] {
  return sortLatestFirst(messages).slice(0, RECENT_MESSAGE_COUNT);
}

export function isUnreadBy({ authorId, readBy }: Message, parentId: string): boolean {
  return authorId !== parentId && !readBy.includes(parentId);
}

/** The server decides. This only spares the user an edit that is sure to be refused. */
export function isInEditWindow({ sentAt }: Message, nowMs: number): boolean {
  return nowMs - Date.parse(sentAt) <= EDIT_WINDOW_MS;
}
