import { eq } from 'drizzle-orm';
import { createFieldError } from '../../http/errors.js';
import { findRecords } from '../../sync/records.js';
import type { MemberWrite } from '../../sync/writeRoute.js';
import { assertParentIds } from '../parents/service.js';
import type { PatternInput } from './inputSchemas.js';
import { createProposal, getEffectiveFrom, type ProposalKind } from './proposals.js';
import { patternType } from './recordTypes.js';
import { patterns } from './tables.js';

export const patternKind: ProposalKind<typeof patterns> = {
  type: patternType,
  async prepareAcceptance(write, { childIds, startDate }) {
    const acceptedPatterns = await findRecords(write, patternType, eq(patterns.status, 'accepted'));
    const firstPatternChildIds = childIds.filter(
      (id) => !acceptedPatterns.some((pattern) => pattern.childIds.includes(id)),
    );
    const isFirstForAll = firstPatternChildIds.length === childIds.length;
    return {
      firstPatternChildIds,
      effectiveFrom: isFirstForAll ? startDate : getEffectiveFrom(write, startDate),
    };
  },
};

export async function proposePattern(write: MemberWrite, input: PatternInput): Promise<void> {
  assertParentIds(write, 'sequence', input.sequence);
  if (input.monthlyWeekends)
    assertParentIds(write, 'monthlyWeekends.parentId', [input.monthlyWeekends.parentId]);
  if ((input.type === 'monthly_weekends') !== (input.monthlyWeekends !== null)) {
    throw createFieldError(
      'monthlyWeekends',
      'invalid_value',
      'must be set exactly when type is monthly_weekends',
    );
  }
  await createProposal(write, patternKind, [input], input);
}
