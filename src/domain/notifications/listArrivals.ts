import { listProposals, type Proposal } from '../custody/proposals';
import type { Schedule } from '../custody/types';
import { isUnreadBy, type Message } from '../messages/thread';
import type { LocalNotification } from './types';

export interface Correspondence {
  messages: Message[];
  schedule: Schedule;
}

const NEW_MESSAGE: LocalNotification = {
  id: 'messages',
  topic: 'messages',
  title: 'New message',
  body: 'Open Twinporch to read it.',
  target: { screen: 'Messages' },
};

function toProposalNotification({ id, records: [{ status }] }: Proposal): LocalNotification {
  return {
    id: `proposal:${id}`,
    topic: 'schedule',
    title: `Schedule change ${status}`,
    body:
      status === 'proposed'
        ? 'Open Twinporch to accept or decline it.'
        : 'Open Twinporch to see the calendar.',
    target: { screen: 'Proposal', proposalId: id },
  };
}

/** What the other parent sent or decided between two states. Any number of messages gives one notification. */
export function listArrivals(
  before: Correspondence,
  after: Correspondence,
  parentId: string,
): LocalNotification[] {
  const knownMessageIds = new Set(before.messages.map(({ id }) => id));
  const hasNewMessage = after.messages.some(
    (message) => !knownMessageIds.has(message.id) && isUnreadBy(message, parentId),
  );
  const knownStatuses = new Map(
    listProposals(before.schedule).map(({ id, records }) => [id, records[0].status]),
  );
  const changedProposals = listProposals(after.schedule).filter(
    ({ id, records: [{ status, proposedBy, decidedBy }] }) =>
      knownStatuses.get(id) !== status && (decidedBy ?? proposedBy) !== parentId,
  );
  return [...(hasNewMessage ? [NEW_MESSAGE] : []), ...changedProposals.map(toProposalNotification)];
}
