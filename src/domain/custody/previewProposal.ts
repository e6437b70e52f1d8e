import { addDays, getLaterDate, type CalendarDate } from '../calendarDate';
import type { ProposalContent } from './proposals';
import type { Night, Pattern, Schedule } from './types';

// Later than any real decision, so the previewed records take precedence.
const accepted = { status: 'accepted', decidedAt: '9999-12-31T00:00:00.000Z' } as const;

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
        previewedOverrides: proposal.records.map((override) => ({ ...override, ...accepted })),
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
