import { fieldLimits } from '../../api/generated/fieldLimits';
import { addDays, addMonths, createRange, getLaterDate, listDates, type CalendarDate } from '../calendarDate';
import { groupBy } from '../collections';
import { countNights } from './countNights';
import { getFirstProposedDate, getProposalChildIds, type ProposalContent } from './proposals';
import { resolveNight } from './resolveNight';
import type { Night, Pattern, Schedule } from './types';

// Later than any real decision, so the previewed records take precedence.
const accepted = { status: 'accepted', decidedAt: '9999-12-31T00:00:00.000Z' } as const;
// Holidays alternate, so two years show a whole cycle.
const RULE_PREVIEW_MONTH_COUNT = 24;
const MAX_HOLIDAY_NIGHT_COUNT = fieldLimits.proposeHolidayRules.rules.nightCount.maximum;

export interface PreviewContext {
  schedule: Schedule;
  today: CalendarDate;
  hasSecondParentJoined: boolean;
}

/** The date that the server would set as `effectiveFrom` if the record were accepted today. */
export function predictEffectiveFrom(
  { today, hasSecondParentJoined }: PreviewContext,
  startDate: CalendarDate,
): CalendarDate {
  return hasSecondParentJoined ? getLaterDate(startDate, addDays(today, 1)) : startDate;
}

export function previewPattern(context: PreviewContext, pattern: Pattern): Pattern {
  const hasPattern = (childId: string): boolean =>
    context.schedule.patterns.some(
      ({ status, childIds }) => status === 'accepted' && childIds.includes(childId),
    );
  const firstPatternChildIds = pattern.childIds.filter((childId) => !hasPattern(childId));
  const isFirstForAll = firstPatternChildIds.length === pattern.childIds.length;
  const effectiveFrom = isFirstForAll ? pattern.startDate : predictEffectiveFrom(context, pattern.startDate);
  return { ...pattern, ...accepted, firstPatternChildIds, effectiveFrom };
}

/** The schedule as it would be if `proposal` were accepted today. */
export function previewSchedule(context: PreviewContext, proposal: ProposalContent): Schedule {
  const { schedule } = context;
  switch (proposal.kind) {
    case 'patterns':
      return { ...schedule, patterns: [...schedule.patterns, previewPattern(context, proposal.records[0])] };
    case 'overrides':
      return {
        ...schedule,
        overrides: [
          ...schedule.overrides,
          ...proposal.records.map((override) => ({ ...override, ...accepted })),
        ],
      };
    case 'holidayRules': {
      const rules = proposal.records.map((rule) => ({
        ...rule,
        ...accepted,
        effectiveFrom: predictEffectiveFrom(context, rule.startDate),
      }));
      return { ...schedule, holidayRules: [...schedule.holidayRules, ...rules] };
    }
  }
}

export function isDecidedBy(night: Night | null, { records }: ProposalContent): night is Night {
  return records.some((record) => record.id === night?.record.id);
}

export interface NightChange {
  childIds: string[];
  /** Nights gained (positive) or lost (negative). */
  deltasByParentId: Record<string, number>;
}

export interface ProposalEffect {
  /** One entry for each group of children who are affected alike. */
  nightChanges: NightChange[];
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

function getNightDeltas(
  before: Schedule,
  after: Schedule,
  childId: string,
  dates: CalendarDate[],
): Record<string, number> {
  const [countsBefore, countsAfter] = [
    countNights(before, childId, dates).byParentId,
    countNights(after, childId, dates).byParentId,
  ];
  const parentIds = Object.keys({ ...countsBefore, ...countsAfter }).sort();
  return Object.fromEntries(parentIds.map((id) => [id, (countsAfter[id] ?? 0) - (countsBefore[id] ?? 0)]));
}

/** One night of each special agreement that covers a night which the proposal covers too, split by which of them wins. */
function findOverlaps(
  context: PreviewContext,
  preview: Schedule,
  proposal: ProposalContent,
  dates: CalendarDate[],
): Omit<ProposalEffect, 'nightChanges'> {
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
    deltasByParentId: getNightDeltas(schedule, preview, childId, dates),
  }));
  const groups = groupBy(changes, ({ deltasByParentId }) => JSON.stringify(deltasByParentId));
  return {
    nightChanges: [...groups.values()].map((group) => ({
      childIds: group.map(({ childId }) => childId),
      deltasByParentId: group[0].deltasByParentId,
    })),
    ...findOverlaps(context, preview, proposal, dates),
  };
}
