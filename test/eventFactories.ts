import { buildRecord, NOW } from './factories';

export function buildEvent(fields = {}) {
  return buildRecord({
    title: 'Dentist',
    start: '2027-01-09T15:00:00.000Z',
    end: null,
    allDay: false,
    location: '',
    childIds: [],
    reminderOffsets: [],
    seriesId: null,
    createdBy: 'B',
    updatedBy: 'B',
    ...fields,
  });
}

export function buildReminder(fields = {}) {
  return buildRecord({
    text: 'Sign the form',
    dueAt: '2027-01-09T17:00:00.000Z',
    ownerId: 'A',
    shared: false,
    done: false,
    ...fields,
  });
}

/** From Sam, and unread. */
export function buildMessage(fields = {}) {
  return buildRecord({
    threadId: 'family',
    authorId: 'B',
    body: 'See you at 6',
    attachment: null,
    sentAt: NOW,
    editedAt: null,
    readBy: [],
    ...fields,
  });
}

export const acknowledgeWrite = () => ({ data: { revision: 2, serverTime: NOW } });
