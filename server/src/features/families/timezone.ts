import { subDays } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import { ApiError } from '../../http/errors.js';
import { findRecords, updateRecord } from '../../sync/records.js';
import type { MemberWrite } from '../../sync/writeRoute.js';
import { eventType } from '../events/recordTypes.js';
import { scheduleEventReminders } from '../events/reminderJob.js';
import { events } from '../events/tables.js';
import { notifyOtherParent } from '../notifications/notifyParent.js';
import { findOtherParent } from '../parents/service.js';
import { familyType } from './recordType.js';

export const NO_TIMEZONE_PROPOSAL = { proposedTimezone: null, timezoneProposedBy: null };

async function applyTimezone(write: MemberWrite, timezone: string): Promise<void> {
  const family = await updateRecord(
    write,
    familyType,
    write.family,
    { timezone, ...NO_TIMEZONE_PROPOSAL },
    'timezone_accepted',
  );
  // An all-day event's reminders count back from 09:00 family time, which has just moved.
  const isUpcoming = and(eq(events.allDay, true), gt(events.start, subDays(write.now, 2).toISOString()));
  for (const event of await findRecords(write, eventType, isUpcoming))
    await scheduleEventReminders({ ...write, family }, event);
}

/** The time zone moves every handover, so with two parents it needs the other's acceptance. */
export async function proposeTimezone(write: MemberWrite, timezone: string): Promise<void> {
  if (!findOtherParent(write)) return applyTimezone(write, timezone);
  await updateRecord(
    write,
    familyType,
    write.family,
    { proposedTimezone: timezone, timezoneProposedBy: write.reader.id },
    'timezone_proposed',
  );
  await notifyOtherParent(write, {
    topic: 'schedule',
    title: 'Time zone change proposed',
    body: 'Open Twinporch to accept or decline it.',
  });
}

/** `timezone` is the one that the parent saw. The proposer's refusal withdraws it. */
export async function decideTimezone(
  write: MemberWrite,
  timezone: string,
  isAccepted: boolean,
): Promise<void> {
  const { proposedTimezone, timezoneProposedBy } = write.family;
  const isProposer = timezoneProposedBy === write.reader.id;
  if (proposedTimezone !== timezone)
    throw new ApiError(409, 'already_decided', `timezone ${timezone} is not the open proposal`);
  if (isAccepted && isProposer)
    throw new ApiError(403, 'own_proposal', 'timezone can be accepted only by the other parent');

  const refusal = isProposer ? 'withdrawn' : 'declined';
  if (isAccepted) await applyTimezone(write, timezone);
  else await updateRecord(write, familyType, write.family, NO_TIMEZONE_PROPOSAL, `timezone_${refusal}`);
  await notifyOtherParent(write, {
    topic: 'schedule',
    title: `Time zone change ${isAccepted ? 'accepted' : refusal}`,
    body: 'Open Twinporch to see the calendar.',
  });
}
