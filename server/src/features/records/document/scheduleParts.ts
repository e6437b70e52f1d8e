import { and, eq, exists } from 'drizzle-orm';
import { html, type Html } from '../../../http/html.js';
import { isReadableBy, type RecordType, type Row } from '../../../sync/recordType.js';
import { activity } from '../../../sync/tables.js';
import { holidayRuleType, overrideType, patternType, type ProposalTable } from '../../custody/recordTypes.js';
import type { ExportScope } from '../exportScope.js';
import { capitalize, formatDate } from '../formats.js';
import type { Step } from '../readBatches.js';
import {
  definePart,
  isInstantInRange,
  renderFacts,
  renderName,
  renderStep,
  renderText,
  type Part,
} from './part.js';
import { describeHolidayRule, describeOverride, describePattern, type Terms } from './scheduleTerms.js';

const stepVerbs: Record<string, string> = {
  created: 'Proposed',
  voided: 'Decision cancelled',
  ended: 'Ended early, on a change of co-parent,',
};

function renderProposal(
  scope: ExportScope,
  row: Row<ProposalTable>,
  { title, facts }: Terms,
  steps: Step[],
): Html {
  const isSoleDecision = ({ action, actorId }: Step): boolean =>
    action === 'accepted' && actorId === row.proposedBy;
  const getVerb = (step: Step): string =>
    isSoleDecision(step)
      ? 'Applied, with no other parent in the family,'
      : (stepVerbs[step.action] ?? capitalize(step.action));
  return html`<h3>
      <bdi>${title}</bdi>
      <small>${row.status === 'proposed' ? 'Not answered' : capitalize(row.status)}</small>
    </h3>
    ${renderFacts({
      ...facts,
      Children: html`${row.childIds.map((id, index) => html`${index > 0 ? ', ' : ''}${renderName(scope, id)}`)}`,
      'Handover place': row.handoverLocation && renderText(row.handoverLocation),
      'Reply by': row.replyBy && formatDate(row.replyBy),
      Note: row.note && renderText(row.note),
      'Proposal reference': row.groupId.slice(0, 8),
    })}
    ${steps.map((step) => renderStep(scope, step, getVerb(step)))}`;
}

/** Selects by the reader's activity, because the records themselves are also readable by a parent who joined later. */
function defineSchedulePart<TTable extends ProposalTable>(
  title: string,
  type: RecordType<TTable>,
  describe: (scope: ExportScope, row: Row<TTable>) => Terms,
): Part {
  return definePart({
    title,
    explanation:
      'Proposed or decided in the period, each with its outcome. Items with the same reference were proposed and decided together.',
    type,
    sortField: 'createdAt',
    getCondition: (scope, range) =>
      exists(
        scope.db
          .select()
          .from(activity)
          .where(
            and(
              isReadableBy(activity, scope.reader),
              eq(activity.recordId, type.table.id),
              isInstantInRange(activity.createdAt, scope, range),
            ),
          ),
      ),
    renderItem: (scope, row, steps) =>
      renderProposal(scope, row as Row<ProposalTable>, describe(scope, row), steps),
  });
}

export const scheduleParts = [
  defineSchedulePart('Pattern proposals', patternType, describePattern),
  defineSchedulePart('Override proposals', overrideType, describeOverride),
  defineSchedulePart('Holiday proposals', holidayRuleType, describeHolidayRule),
];
