import type { RequestBody } from '../../api/types';
import type { Message } from '../../domain/messages/thread';
import type { SyncEngine } from '../../sync/SyncEngine';
import type { FamilyScope } from '../FamilySession';

const socketCommandTypes = { sendMessage: 'message.send', markMessagesRead: 'message.read' } as const;

/** Uses the socket when it is open, and otherwise the same command's REST route. */
export async function sendMessageCommand<TId extends keyof typeof socketCommandTypes>(
  { socket, api, engine }: FamilyScope,
  operationId: TId,
  body: RequestBody<TId>,
  idempotencyKey: string,
): Promise<void> {
  if (socket.isOpen) await socket.sendCommand(socketCommandTypes[operationId], body, idempotencyKey);
  else await api.call(operationId, { body, idempotencyKey });
  void engine.pull();
}

export function markMessagesRead(scope: FamilyScope, lastMessageId: string): Promise<void> {
  return sendMessageCommand(scope, 'markMessagesRead', { lastMessageId }, scope.services.createId());
}

/** The new text shows only once the server has accepted it, since both parents must see the same record. */
export function editMessage(engine: SyncEngine, { id }: Message, body: string): Promise<void> {
  return engine.enqueue({
    operationId: 'editMessage',
    params: { id },
    body: { body },
    effects: [{ action: 'update', type: 'messages', id }],
    description: 'Your edit',
    typedText: body,
  });
}
