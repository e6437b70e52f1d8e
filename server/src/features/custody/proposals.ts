import { eq } from 'drizzle-orm';
import { ApiError, createFieldError } from '../../http/errors.js';
import { findRecords, getRecord, insertRecords, updateRecord } from '../../sync/records.js';
import type { BaseRow, RecordType, Row } from '../../sync/recordType.js';
import type { MemberWrite } from '../../sync/writeRoute.js';
import { addCalendarDays, getFamilyDate } from '../../time/familyTime.js';
import { assertChildIds } from '../children/service.js';
import { notifyOtherParent } from '../notifications/notifyParent.js';
import { findOtherParent } from '../parents/service.js';
import type { Terms } from './inputSchemas.js';
import type { ProposalTable } from './recordTypes.js';

export type Decision = 'accepted' | 'declined' | 'withdrawn';

/** What differs between patterns, overrides and holiday rules in the proposal flow. */
export interface ProposalKind<TTable extends ProposalTable = ProposalTable> {
  type: RecordType<TTable>;
  /** Throws if the record can no longer be accepted, and otherwise returns the fields that acceptance sets. */
  prepareAcceptance(write: MemberWrite, row: Row<TTable>): Promise<Partial<Row<TTable>>>;
}

type ProposalFields<TTable extends ProposalTable> = Omit<
  TTable['$inferInsert'],
  keyof BaseRow | keyof Terms | 'groupId' | 'status' | 'proposedBy'
> & {
  id: string;
  childIds: string[];
};

export function createExpiredError(id: string): ApiError {
  return new ApiError(409, 'proposal_expired', `id ${id} is past its last night or its replyBy date`);
}

/** Once two parents have shared the calendar, a rule never reaches back before the day after its acceptance. */
export function getEffectiveFrom({ family, now }: MemberWrite, startDate: string): string {
  const tomorrow = addCalendarDays(getFamilyDate(now, family.timezone), 1);
  return family.hasSecondParentJoined && startDate < tomorrow ? tomorrow : startDate;
}

function isPastDate({ family, now }: MemberWrite, date: string | null): boolean {
  return date !== null && date < getFamilyDate(now, family.timezone);
}

async function applyDecision(
  write: MemberWrite,
  kind: ProposalKind,
  rows: Row<ProposalTable>[],
  status: Decision,
): Promise<void> {
  for (const row of rows) {
    const acceptanceFields = status === 'accepted' ? await kind.prepareAcceptance(write, row) : {};
    await updateRecord(
      write,
      kind.type,
      row,
      { ...acceptanceFields, status, decidedBy: write.reader.id, decidedAt: write.now },
      status,
    );
  }
}

/** Stores `records` as one proposal. With one parent in the family, it applies at once. */
export async function createProposal<TTable extends ProposalTable>(
  write: MemberWrite,
  kind: ProposalKind<TTable>,
  records: ProposalFields<TTable>[],
  { note, replyBy }: Terms,
): Promise<void> {
  if (isPastDate(write, replyBy))
    throw createFieldError('replyBy', 'date_in_past', 'must not be before today');
  await assertChildIds(
    write,
    'childIds',
    records.flatMap((record) => record.childIds),
  );

  const anyKind = kind as ProposalKind;
  const proposalFields = {
    note,
    replyBy,
    groupId: records[0]?.id,
    status: 'proposed',
    proposedBy: write.reader.id,
  };
  const fieldsList = records.map((record) => ({
    ...record,
    ...proposalFields,
    childIds: [...new Set(record.childIds)],
  }));
  const rows = await insertRecords(write, anyKind.type, fieldsList as Row<ProposalTable>[]);

  if (!findOtherParent(write)) return applyDecision(write, anyKind, rows, 'accepted');
  await notifyOtherParent(write, {
    topic: 'schedule',
    title: 'Schedule change proposed',
    body: 'Open Twinporch to accept or decline it.',
  });
}

/** Decides the whole proposal that the record `id` belongs to. */
export async function decideProposal(
  write: MemberWrite,
  kind: ProposalKind,
  id: string,
  decision: Decision,
): Promise<void> {
  const { status, proposedBy, groupId, replyBy } = await getRecord(write, kind.type, id);
  const isProposer = proposedBy === write.reader.id;
  if (decision === 'withdrawn' && !isProposer)
    throw new ApiError(403, 'not_proposer', `id ${id} can be withdrawn only by its proposer`);
  if (decision !== 'withdrawn' && isProposer)
    throw new ApiError(403, 'own_proposal', `id ${id} can be decided only by the other parent`);
  if (status === decision) return;
  if (status !== 'proposed') throw new ApiError(409, 'already_decided', `id ${id} has status ${status}`);
  if (decision === 'accepted' && isPastDate(write, replyBy)) throw createExpiredError(id);

  await applyDecision(
    write,
    kind,
    await findRecords(write, kind.type, eq(kind.type.table.groupId, groupId)),
    decision,
  );
  await notifyOtherParent(write, {
    topic: 'schedule',
    title: `Schedule change ${decision}`,
    body: 'Open Twinporch to see the calendar.',
  });
}
