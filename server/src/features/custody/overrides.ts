import { createFieldError } from '../../http/errors.js';
import type { MemberWrite } from '../../sync/writeRoute.js';
import { addCalendarDays, getNightDate } from '../../time/familyTime.js';
import { assertParentIds, findOtherParent } from '../parents/service.js';
import { MAX_OVERRIDE_NIGHT_COUNT, type OverrideInput, type Terms } from './inputSchemas.js';
import { createExpiredError, createProposal, type ProposalKind } from './proposals.js';
import { overrideType } from './recordTypes.js';
import type { overrides } from './tables.js';

/** A parent who is alone may record past nights; between two parents they can no longer be agreed. */
function isExpired(write: MemberWrite, lastNight: string): boolean {
  return findOtherParent(write) !== undefined && lastNight < getNightDate(write.now, write.family.timezone);
}

export const overrideKind: ProposalKind<typeof overrides> = {
  type: overrideType,
  async prepareAcceptance(write, { id, to }) {
    if (isExpired(write, to)) throw createExpiredError(id);
    return {};
  },
};

/** One override, or the two halves of an exchange. */
export async function proposeOverrides(
  write: MemberWrite,
  inputs: OverrideInput[],
  terms: Terms,
): Promise<void> {
  for (const { from, to, parentId } of inputs) {
    assertParentIds(write, 'parentId', [parentId]);
    if (to < from) throw createFieldError('to', 'end_before_start', `must not be before from (${from})`);
    if (to >= addCalendarDays(from, MAX_OVERRIDE_NIGHT_COUNT))
      throw createFieldError(
        'to',
        'range_too_long',
        `must be within ${MAX_OVERRIDE_NIGHT_COUNT} nights of from`,
      );
    if (isExpired(write, to)) throw createFieldError('to', 'date_in_past', 'must not be before tonight');
  }
  const [first, second] = inputs;
  if (first && second && first.from <= second.to && second.from <= first.to) {
    throw createFieldError('overrides', 'ranges_overlap', 'must not share a night');
  }
  await createProposal(write, overrideKind, inputs, terms);
}
