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

/** An edit makes a message unread again, and so counts as new. */
function hasNewMessage(before: Message[], after: Message[], parentId: string): boolean {
  if (before === after) return false;
  const isUnread = (message: Message): boolean => isUnreadBy(message, parentId);
  const knownIds = new Set(before.filter(isUnread).map(({ id }) => id));
  return after.some((message) => isUnread(message) && !knownIds.has(message.id));
}

function listChangedProposals(before: Schedule, after: Schedule, parentId: string): Proposal[] {
  if (before === after) return [];
  const knownStatuses = new Map(listProposals(before).map(({ id, records }) => [id, records[0].status]));
  return listProposals(after).filter(
    ({ id, records: [{ status, proposedBy, decidedBy }] }) =>
      knownStatuses.get(id) !== status && (decidedBy ?? proposedBy) !== parentId,
  );
}

/** What the other parent sent or decided between two states. Any number of messages gives one notification. */
export function listArrivals(
  before: Correspondence,
  after: Correspondence,
  parentId: string,
): LocalNotification[] {
  return [
    ...(hasNewMessage(before.messages, after.messages, parentId) ? [NEW_MESSAGE] : []),
    ...listChangedProposals(before.schedule, after.schedule, parentId).map(toProposalNotification),
  ];
}
