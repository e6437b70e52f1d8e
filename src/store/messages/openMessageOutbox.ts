import type { FamilyScope } from '../FamilySession';
import { MessageOutbox } from './MessageOutbox';

export async function openMessageOutbox(scope: FamilyScope): Promise<MessageOutbox> {
  const outbox = new MessageOutbox(scope);
  await outbox.start();
  return outbox;
}
