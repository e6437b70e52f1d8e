import { addHours } from 'date-fns';
import { and, arrayContains, eq, inArray } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/errors.js';
import { publishNotice } from '../../realtime/notices.js';
import type { Reader } from '../../sync/audience.js';
import { runFamilyWrite, type FamilyWrite } from '../../sync/familyWrite.js';
import { deleteRecords, findFamilyRecords, updateRecord, updateRecords } from '../../sync/records.js';
import { activity } from '../../sync/tables.js';
import { deleteActivity } from '../activity/deleteActivity.js';
import { voidProposalsAndDecisions } from '../custody/membership.js';
import { eventType } from '../events/recordTypes.js';
import { events } from '../events/tables.js';
import { expenseType, settlementType } from '../expenses/recordTypes.js';
import { expenses, settlements } from '../expenses/tables.js';
import { familyType } from '../families/recordType.js';
import type { Feature } from '../feature.js';
import { messageType } from '../messages/recordType.js';
import { messages } from '../messages/tables.js';
import { UNDO_JOIN_HOURS } from '../parents/schemas.js';
import { findOtherParent, PLACEHOLDER_NAME } from '../parents/service.js';
import { reminderType } from '../reminders/recordType.js';
import { reminders } from '../reminders/tables.js';
import { endAccess } from './leaveFamily.js';
import { anonymizeParent } from './purge.js';

/** The real co-parent will take over this parent id, so nothing that the wrong account did may stay under it. */
async function voidActions(write: FamilyWrite, parentId: string): Promise<void> {
  await voidProposalsAndDecisions(write, parentId);
  await deleteRecords(write, eventType, eq(events.createdBy, parentId), 'voided');
  await deleteRecords(write, reminderType, eq(reminders.ownerId, parentId), 'voided');
  await deleteRecords(write, settlementType, arrayContains(settlements.audience, [parentId]), 'voided');
  await deleteRecords(write, expenseType, eq(expenses.payerId, parentId), 'voided');

  const isAnswered = and(
    eq(expenses.debtorId, parentId),
    inArray(expenses.status, ['accepted', 'disputed', 'settled']),
  );
  await updateRecords(
    write,
    expenseType,
    isAnswered,
    { status: 'pending', disputeNote: null, settlementId: null },
    'voided',
  );
  for (const message of await findFamilyRecords(
    write,
    messageType,
    arrayContains(messages.readBy, [parentId]),
  )) {
    await updateRecord(write, messageType, message, { readBy: [] }, 'voided');
  }
  await deleteActivity(write, eq(activity.actorId, parentId));
}

export async function undoJoin(
  context: AppContext,
  features: Feature[],
  { familyId, id: inviterId }: Reader,
): Promise<void> {
  await runFamilyWrite(context, { familyId, actorId: inviterId }, async (write) => {
    const joiner = findOtherParent(write);
    if (
      joiner?.invitedBy !== inviterId ||
      addHours(joiner.joinedAt as string, UNDO_JOIN_HOURS).toISOString() <= write.now
    ) {
      throw new ApiError(
        409,
        'undo_not_available',
        `Only the inviter can undo a first join, within ${UNDO_JOIN_HOURS} hours`,
      );
    }
    await endAccess(write, joiner.id);
    await voidActions(write, joiner.id);
    await anonymizeParent(write, features, joiner, {
      status: 'placeholder',
      displayName: PLACEHOLDER_NAME,
      joinedAt: null,
      invitedBy: null,
    });
    await updateRecord(write, familyType, write.family, {
      hasSecondParentJoined: write.parents.some(({ status }) => status === 'left'),
    });
  });
  await publishNotice(context, { kind: 'access_changed', familyId });
}
