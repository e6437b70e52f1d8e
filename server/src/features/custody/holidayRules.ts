import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../http/errors.js';
import { findRecords, getRecord } from '../../sync/records.js';
import type { MemberWrite } from '../../sync/writeRoute.js';
import { assertParentIds } from '../parents/service.js';
import type { HolidayRuleInput, Terms } from './inputSchemas.js';
import { createProposal, getEffectiveFrom, type ProposalKind } from './proposals.js';
import { holidayRuleType } from './recordTypes.js';
import { holidayRules } from './tables.js';

export const holidayRuleKind: ProposalKind<typeof holidayRules> = {
  type: holidayRuleType,
  prepareAcceptance: async (write, { startDate }) => ({ effectiveFrom: getEffectiveFrom(write, startDate) }),
};

export async function proposeHolidayRules(
  write: MemberWrite,
  rules: HolidayRuleInput[],
  terms: Terms,
): Promise<void> {
  for (const rule of rules) {
    assertParentIds(write, 'evenYearParentId', [rule.evenYearParentId]);
    assertParentIds(write, 'oddYearParentId', [rule.oddYearParentId]);
  }
  await createProposal(write, holidayRuleKind, rules, terms);
}

/** Records are immutable, so the end of a rule is a copy of it with `endsRuleId` set. */
export async function proposeHolidayRuleEnd(
  write: MemberWrite,
  ruleId: string,
  input: Terms & { id: string; startDate: string },
): Promise<void> {
  const rule = await getRecord(write, holidayRuleType, ruleId);
  const acceptedEnds = await findRecords(
    write,
    holidayRuleType,
    and(eq(holidayRules.endsRuleId, ruleId), eq(holidayRules.status, 'accepted')),
  );
  if (rule.status !== 'accepted' || rule.endsRuleId || acceptedEnds.length > 0) {
    throw new ApiError(
      409,
      'rule_not_active',
      `id ${ruleId} is not an accepted holiday rule that is still in force`,
    );
  }
  const end = {
    ...rule,
    id: input.id,
    startDate: input.startDate,
    endsRuleId: ruleId,
    effectiveFrom: null,
    decidedBy: null,
    decidedAt: null,
  };
  await createProposal(write, holidayRuleKind, [end], input);
}
