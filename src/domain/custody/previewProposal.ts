import { addDays, addMonths, getLaterDate, listDates, type CalendarDate } from '../calendarDate';
import { groupBy } from '../collections';
import { countNights } from './countNights';
import { getFirstProposedDate, getProposalChildIds, type ProposalContent } from './proposals';
import { resolveNight } from './resolveNight';
import type { HolidayRule, Night, Override, Pattern, Schedule } from './types';

// Later than any real decision, so the previewed records take precedence.
const accepted = { status: 'accepted', decidedAt: '9999-12-31T00:00:00.000Z' } as const;
// Holidays alternate, so two years show a whole cycle.
const RULE_PREVIEW_MONTH_COUNT = 24;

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

/** Overrides are measured over their own nights; patterns and holidays over the two years from their start. */
export function getProposalEffect(context: PreviewContext, proposal: ProposalContent): ProposalEffect {
  const { schedule, today } = context;
  const preview = previewSchedule(context, proposal);
  const proposalAlone = previewSchedule(
    { ...context, schedule: { patterns: [], overrides: [], holidayRules: [] } },
    proposal,
  );
  const dates = listAffectedDates(context, proposal);
  const childIds = getProposalChildIds(proposal);

  const replacedNights = new Map<string, Night>();
  const prevailingNights = new Map<string, Night>();
  const isRoutine = (record: Pattern | Override | HolidayRule): boolean =>
    'sequence' in record && (proposal.kind !== 'patterns' || (record.effectiveFrom as CalendarDate) <= today);
  for (const childId of childIds) {
    for (const date of dates) {
      const night = resolveNight(schedule, childId, date);
      if (!night || isRoutine(night.record)) continue;
      if (isDecidedBy(resolveNight(preview, childId, date), proposal))
        replacedNights.set(night.record.id, replacedNights.get(night.record.id) ?? night);
      else if (proposal.kind === 'holidayRules' && resolveNight(proposalAlone, childId, date))
        prevailingNights.set(night.record.id, prevailingNights.get(night.record.id) ?? night);
    }
  }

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
    replacedNights: [...replacedNights.values()],
    prevailingNights: [...prevailingNights.values()],
  };
}
