import { fieldLimits } from '../../api/generated/fieldLimits';
import { addDays, addMonths, createRange, getLaterDate, listDates, type CalendarDate } from '../calendarDate';
import { groupBy, sortBy } from '../collections';
import { getCustodyOwner } from './getCustodyOwner';
import { isDecidedBy, previewSchedule, type PreviewContext } from './previewProposal';
import { getFirstProposedDate, getProposalChildIds, type ProposalContent } from './proposals';
import { resolveNight } from './resolveNight';
import type { Night, Pattern, Schedule } from './types';

// Holidays alternate, so two years show a whole cycle.
const RULE_PREVIEW_MONTH_COUNT = 24;
const MAX_HOLIDAY_NIGHT_COUNT = fieldLimits.proposeHolidayRules.rules.nightCount.maximum;

export interface NightChange {
  childIds: string[];
  /** Nights gained (positive) or lost (negative). */
  deltasByParentId: Record<string, number>;
}

export interface ProposalEffect {
  /** One entry for each group of children who are affected alike. */
  nightChanges: NightChange[];
  /** The nights that would pass from one parent to the other for any child, in order. */
  movedDates: CalendarDate[];
  /** Agreed overrides, holidays and future patterns that would lose nights to the proposal. */
  replacedNights: Night[];
  /** Agreed overrides and holidays that would keep nights which the proposal also covers. */
  prevailingNights: Night[];
}

function listAffectedDates(context: PreviewContext, proposal: ProposalContent): CalendarDate[] {
  if (proposal.kind === 'overrides') return proposal.records.flatMap(listDates);
  const from = getLaterDate(getFirstProposedDate(proposal), context.today);
  return listDates({ from, to: addDays(addMonths(from, RULE_PREVIEW_MONTH_COUNT), -1) });
}

function compareNights(
  before: Schedule,
  after: Schedule,
  childId: string,
  dates: CalendarDate[],
): { deltasByParentId: Record<string, number>; movedDates: CalendarDate[] } {
  const deltas = new Map<string, number>();
  const movedDates: CalendarDate[] = [];
  for (const date of dates) {
    const oldOwner = getCustodyOwner(before, childId, date);
    const newOwner = getCustodyOwner(after, childId, date);
    if (oldOwner === newOwner) continue;
    if (oldOwner) deltas.set(oldOwner, (deltas.get(oldOwner) ?? 0) - 1);
    if (newOwner) deltas.set(newOwner, (deltas.get(newOwner) ?? 0) + 1);
    if (oldOwner && newOwner) movedDates.push(date);
  }
  // Sorted and without zeros, so equal results serialize alike.
  const entries = sortBy([...deltas], ([parentId]) => parentId).filter(([, delta]) => delta !== 0);
  return { deltasByParentId: Object.fromEntries(entries), movedDates };
}

/** One night of each special agreement that covers a night which the proposal covers too, split by which of them wins. */
function findOverlaps(
  context: PreviewContext,
  preview: Schedule,
  proposal: ProposalContent,
  dates: CalendarDate[],
): Pick<ProposalEffect, 'replacedNights' | 'prevailingNights'> {
  const { schedule, today } = context;
  const isFuturePattern = ({ status, effectiveFrom }: Pattern): boolean =>
    status === 'accepted' && (effectiveFrom as CalendarDate) > today;
  const isSpecial = (night: Night): boolean =>
    night.kind !== 'patterns' || (proposal.kind === 'patterns' && isFuturePattern(night.record));
  // A pattern agreed for years ahead starts beyond `dates`.
  const futureStartDates = schedule.patterns
    .filter(isFuturePattern)
    .flatMap(({ effectiveFrom }) =>
      listDates(createRange(effectiveFrom as CalendarDate, MAX_HOLIDAY_NIGHT_COUNT)),
    );
  const proposalAlone = previewSchedule(
    { ...context, schedule: { patterns: [], overrides: [], holidayRules: [] } },
    proposal,
  );

  const replaced = new Map<string, Night>();
  const prevailing = new Map<string, Night>();
  for (const childId of getProposalChildIds(proposal)) {
    for (const date of [...dates, ...futureStartDates]) {
      const night = resolveNight(schedule, childId, date);
      if (!night || !isSpecial(night)) continue;
      const isReplaced = isDecidedBy(resolveNight(preview, childId, date), proposal);
      const isPrevailing =
        proposal.kind === 'holidayRules' && resolveNight(proposalAlone, childId, date) !== null;
      const nightsByRecordId = isReplaced ? replaced : prevailing;
      if ((isReplaced || isPrevailing) && !nightsByRecordId.has(night.record.id))
        nightsByRecordId.set(night.record.id, night);
    }
  }
  return { replacedNights: [...replaced.values()], prevailingNights: [...prevailing.values()] };
}

/** Overrides are measured over their own nights; patterns and holidays over the two years from their start. */
export function getProposalEffect(context: PreviewContext, proposal: ProposalContent): ProposalEffect {
  const { schedule } = context;
  const preview = previewSchedule(context, proposal);
  const dates = listAffectedDates(context, proposal);
  const childIds = getProposalChildIds(proposal);

  const changes = childIds.map((childId) => ({
    childId,
    ...compareNights(schedule, preview, childId, dates),
  }));
  const groups = groupBy(changes, ({ deltasByParentId }) => JSON.stringify(deltasByParentId));
  return {
    nightChanges: [...groups.values()].map((group) => ({
      childIds: group.map(({ childId }) => childId),
      deltasByParentId: group[0].deltasByParentId,
    })),
    movedDates: [...new Set(changes.flatMap(({ movedDates }) => movedDates))].sort(),
    ...findOverlaps(context, preview, proposal, dates),
  };
}
