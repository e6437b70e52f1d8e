import { randomUUID } from 'node:crypto';
import { and, arrayContains, eq, gt, or } from 'drizzle-orm';
import type { FamilyWrite } from '../../sync/familyWrite.js';
import { deleteRecords, findFamilyRecords, insertRecord, updateRecord } from '../../sync/records.js';
import type { RecordType } from '../../sync/recordType.js';
import { addCalendarDays, getFamilyDate } from '../../time/familyTime.js';
import { holidayRuleType, overrideType, patternType, type ProposalTable } from './recordTypes.js';
import { holidayRules, overrides } from './tables.js';

// What happens to the schedule when the family's members change.

const proposalTypes = [patternType, overrideType, holidayRuleType] as RecordType<ProposalTable>[];

const getWithdrawal = (write: FamilyWrite, decidedBy: string) => ({
  status: 'withdrawn' as const,
  decidedBy,
  decidedAt: write.now,
});

/** Once a parent has left, nobody can answer either parent's open proposals. */
export async function withdrawOpenProposals(write: FamilyWrite, leaverId: string): Promise<void> {
  for (const type of proposalTypes) {
    for (const row of await findFamilyRecords(write, type, eq(type.table.status, 'proposed'))) {
      await updateRecord(write, type, row, getWithdrawal(write, leaverId), 'withdrawn');
    }
  }
}

/** Deletes the parent's proposals, and reopens the ones that they decided. */
export async function voidProposalsAndDecisions(write: FamilyWrite, parentId: string): Promise<void> {
  for (const type of proposalTypes) {
    await deleteRecords(write, type, eq(type.table.proposedBy, parentId), 'voided');
    for (const row of await findFamilyRecords(write, type, eq(type.table.decidedBy, parentId))) {
      const effect = 'effectiveFrom' in row ? { effectiveFrom: null } : {};
      await updateRecord(
        write,
        type,
        row,
        { ...effect, status: 'proposed', decidedBy: null, decidedAt: null },
        'voided',
      );
    }
  }
}

/** Ends a former parent's overrides and holidays from tomorrow. Earlier nights stay as they were. */
export async function endFutureNights(
  write: FamilyWrite,
  formerParentId: string,
  remainingParentId: string,
): Promise<void> {
  const today = getFamilyDate(write.now, write.family.timezone);
  const tomorrow = addCalendarDays(today, 1);

  const isFutureOverride = and(
    eq(overrides.status, 'accepted'),
    eq(overrides.parentId, formerParentId),
    gt(overrides.to, today),
  );
  for (const override of await findFamilyRecords(write, overrideType, isFutureOverride)) {
    const fields =
      override.from > today ? getWithdrawal(write, formerParentId) : { to: today, endTime: null };
    await updateRecord(write, overrideType, override, fields, 'ended');
  }

  const namesFormerParent = or(
    eq(holidayRules.evenYearParentId, formerParentId),
    eq(holidayRules.oddYearParentId, formerParentId),
  );
  const isAccepted = and(eq(holidayRules.status, 'accepted'), namesFormerParent);
  const acceptedRules = await findFamilyRecords(write, holidayRuleType, isAccepted);
  const endedIds = acceptedRules
    .filter(({ effectiveFrom }) => (effectiveFrom as string) <= tomorrow)
    .map(({ endsRuleId }) => endsRuleId);
  for (const rule of acceptedRules) {
    if (rule.endsRuleId || endedIds.includes(rule.id)) continue;
    const id = randomUUID();
    const decision = { proposedBy: remainingParentId, decidedBy: remainingParentId, decidedAt: write.now };
    await insertRecord(write, holidayRuleType, {
      ...rule,
      ...decision,
      id,
      groupId: id,
      note: '',
      endsRuleId: rule.id,
      startDate: tomorrow,
      effectiveFrom: tomorrow,
    });
  }
}

export async function removeChildFromSchedule(write: FamilyWrite, childId: string): Promise<void> {
  const omitChild = (ids: string[]): string[] => ids.filter((id) => id !== childId);
  for (const type of proposalTypes) {
    for (const row of await findFamilyRecords(write, type, arrayContains(type.table.childIds, [childId]))) {
      const childIds = omitChild(row.childIds);
      const patternFields = 'firstPatternChildIds' in row && {
        firstPatternChildIds: omitChild(row.firstPatternChildIds),
      };
      if (childIds.length > 0) await updateRecord(write, type, row, { childIds, ...patternFields }, 'purged');
      else await deleteRecords(write, type, eq(type.table.id, row.id), 'purged');
    }
  }
}
