import {
  addDays,
  countDays,
  createDate,
  createRange,
  getLaterDate,
  getYear,
  type CalendarDate,
  type DateRange,
} from '../calendarDate';
import type { Formatter } from '../formatter';
import type { People } from '../people';
import { formatNightCount, joinNames } from '../text';
import { getHandoverDetails } from './handovers';
import { getAnchorDate, getHolidayOccurrence, LAST_OCCURRENCE, LEAP_YEAR } from './holidayDates';
import type { HolidayTemplate } from './holidayTemplates';
import { patternNames } from './patternPresets';
import {
  previewPattern,
  previewSchedule,
  predictEffectiveFrom,
  type PreviewContext,
} from './previewProposal';
import type { NightChange } from './proposalEffect';
import type { ProposalContent } from './proposals';
import type { HolidayAnchor, HolidayRule, Night, Override, Pattern, Schedule } from './types';

export const ordinalNames: Record<number, string> = {
  1: '1st',
  2: '2nd',
  3: '3rd',
  4: '4th',
  5: '5th',
  [LAST_OCCURRENCE]: 'Last',
};

const PREVIEW_YEAR_COUNT = 3;

type Stay = DateRange & Pick<Override, 'childIds' | 'startTime' | 'endTime'>;

/** The terms of one record. `heading` tells it from the proposal's other records. */
export interface Terms {
  heading?: string;
  lines: string[];
}

/** Words the schedule's records for one reader. */
export class ProposalText {
  constructor(
    private readonly context: PreviewContext,
    private readonly people: People,
    private readonly formatter: Formatter,
  ) {}

  getTitle(proposal: ProposalContent): string {
    const { status, proposedBy = '' } = proposal.records[0];
    if (status !== 'proposed') return this.getName(proposal);

    const proposer = this.people.getParent(proposedBy);
    const withVerb = (verb: string): string => `${proposer.label} ${verb}${proposer.isMe ? '' : 's'}`;
    if (proposal.kind === 'patterns') return `${withVerb('propose')} a new pattern`;
    if (proposal.kind === 'holidayRules') {
      const [{ name, endsRuleId }] = proposal.records;
      return `${withVerb('propose')} ${endsRuleId ? `ending ${name}` : proposal.records.length > 1 ? `${proposal.records.length} holidays` : name}`;
    }
    if (proposal.records.length > 1) return `${withVerb('propose')} an exchange`;
    const [override] = proposal.records;
    const dates = this.formatter.formatDateRange(override);
    return override.parentId === proposedBy
      ? `${withVerb('ask')} for ${dates}`
      : `${withVerb('offer')} ${this.getParentName(override.parentId)} ${dates}`;
  }

  /** A title that names no proposer. */
  getName(proposal: ProposalContent): string {
    if (proposal.kind === 'patterns') return `${patternNames[proposal.records[0].type]} pattern`;
    if (proposal.kind === 'holidayRules')
      return `${proposal.records[0].endsRuleId ? 'End of ' : ''}${joinNames(proposal.records.map(({ name }) => name))}`;
    return proposal.records.length > 1 ? 'Exchange' : this.describeOverrideDates(proposal.records[0]);
  }

  /** Every term that accepting would agree to. */
  listTerms(proposal: ProposalContent): Terms[] {
    if (proposal.kind === 'patterns') return [{ lines: this.listPatternTerms(proposal.records[0]) }];
    if (proposal.kind === 'holidayRules') return proposal.records.map((rule) => this.getHolidayTerms(rule));

    const isOpen = proposal.records[0].status === 'proposed';
    const schedule = isOpen ? previewSchedule(this.context, proposal) : this.context.schedule;
    return proposal.records.map((override) => ({
      heading:
        proposal.records.length > 1 || (isOpen && override.name)
          ? this.describeOverrideDates(override)
          : undefined,
      lines: [this.describeStay(override, schedule), ...this.listScopeTerms(override)],
    }));
  }

  /** "Friday 6:00 pm to Sunday 6:00 pm, 2 nights". A stay of a week or more names its dates. */
  describeStay(
    { from, to, childIds, startTime, endTime }: Stay,
    schedule: Schedule = this.context.schedule,
  ): string {
    const nightCount = countDays(from, to) + 1;
    const formatBoundary = (date: CalendarDate, time: string | null): string => {
      const wallTime = { date, time: time ?? getHandoverDetails(schedule, childIds[0] ?? '', date).time };
      return `${this.formatter.formatDate(date, nightCount < 7 ? 'weekday' : 'short')} ${this.formatter.formatFamilyTime(wallTime)}`;
    };
    return `${formatBoundary(from, startTime)} to ${formatBoundary(addDays(to, 1), endTime)}, ${formatNightCount(nightCount)}`;
  }

  /** "4th Thursday of November", "25 December", "Easter Sunday". */
  describeAnchor(anchor: HolidayAnchor): string {
    if (anchor.type === 'easter') return 'Easter Sunday';
    const month = this.formatter.formatDate(createDate(LEAP_YEAR, anchor.month, 1), 'month');
    if (anchor.type === 'fixed_date') return `${anchor.day} ${month}`;
    return `${ordinalNames[anchor.occurrence]} ${this.formatter.formatWeekday(anchor.weekday)} of ${month}`;
  }

  /** "Next: 24–25 Dec". */
  describeTemplate({ anchor, offsetDays, nightCount }: HolidayTemplate): string {
    const { today } = this.context;
    const getRange = (year: number): DateRange =>
      createRange(addDays(getAnchorDate(anchor, year), offsetDays), nightCount);
    const thisYear = getRange(getYear(today));
    return `Next: ${this.formatter.formatDateRange(thisYear.to < today ? getRange(getYear(today) + 1) : thisYear)}`;
  }

  /** "Even years with you, odd years with Sam". */
  describeAlternation({ evenYearParentId, oddYearParentId }: HolidayRule): string {
    const [even, odd] = [this.getParentName(evenYearParentId), this.getParentName(oddYearParentId)];
    return evenYearParentId === oddYearParentId
      ? `Every year with ${even}`
      : `Even years with ${even}, odd years with ${odd}`;
  }

  /** The rule's next three occurrences, without the nights before it takes effect. */
  listOccurrences(rule: HolidayRule): (DateRange & { parentId: string; stayText: string })[] {
    const { today } = this.context;
    const effectiveFrom = this.getEffectiveFrom(rule);
    return Array.from({ length: PREVIEW_YEAR_COUNT + 2 }, (_, index) =>
      getHolidayOccurrence(rule, getYear(today) - 1 + index),
    )
      .filter(({ to }) => to >= getLaterDate(today, effectiveFrom))
      .slice(0, PREVIEW_YEAR_COUNT)
      .map(({ from, to, parentId }) => {
        const range = { from: getLaterDate(from, effectiveFrom), to };
        const startTime = range.from === from ? rule.startTime : null;
        return { ...range, parentId, stayText: this.describeStay({ ...rule, ...range, startTime }) };
      });
  }

  /** "You −2 nights · Sam +2 nights". */
  describeNightChange({ deltasByParentId }: NightChange): string {
    const changedParents = this.people.parents.filter(({ id }) => deltasByParentId[id]);
    const parts = changedParents.map(({ id, label }) => {
      const delta = deltasByParentId[id] ?? 0;
      return `${label} ${delta > 0 ? '+' : '−'}${formatNightCount(Math.abs(delta))}`;
    });
    return parts.join(' · ') || 'No change to anyone’s number of nights';
  }

  /** "364 nights change home, from Mon 11 Jan". */
  describeMovedNights(movedDates: CalendarDate[]): string {
    const [firstDate] = movedDates;
    if (!firstDate) return '';
    const dateText = this.formatter.formatDate(firstDate, 'short');
    return movedDates.length === 1
      ? `1 night changes home, on ${dateText}`
      : `${formatNightCount(movedDates.length)} change home, from ${dateText}`;
  }

  /** Names the record that decides a night: "the Christmas holiday (24–25 Dec)". */
  describeSource(night: Night): string {
    if (night.kind === 'patterns') {
      return `the ${patternNames[night.record.type].toLowerCase()} pattern from ${this.formatter.formatDate(night.record.effectiveFrom ?? night.record.startDate, 'dayMonth')}`;
    }
    const dates = this.formatter.formatDateRange(night.range);
    if (night.kind === 'holidayRules') return `the holiday “${night.record.name}” (${dates})`;
    return night.record.name ? `the override “${night.record.name}” (${dates})` : `the override for ${dates}`;
  }

  private getParentName(parentId: string): string {
    return this.people.getParent(parentId).objectLabel;
  }

  private describeOverrideDates(override: Override): string {
    return `${override.name ? `${override.name}: ` : ''}${this.formatter.formatDateRange(override)} with ${this.getParentName(override.parentId)}`;
  }

  private listScopeTerms({ childIds, handoverLocation }: Pattern | Override | HolidayRule): string[] {
    const namedCount = this.people.getChildren(childIds).length;
    const isForSomeChildren = namedCount > 0 && namedCount < this.people.children.length;
    return [
      isForSomeChildren ? `${this.people.formatChildNames(childIds)} only` : '',
      handoverLocation && `Handover at ${handoverLocation}`,
    ].filter(Boolean);
  }

  private listPatternTerms(pattern: Pattern): string[] {
    const { formatter } = this;
    const { startDate, monthlyWeekends, handoverTime, weekdayHandoverTimes, status } = pattern;
    const effectiveFrom =
      (status === 'proposed' ? previewPattern(this.context, pattern) : pattern).effectiveFrom ?? startDate;
    const weekends =
      monthlyWeekends &&
      `${joinNames(monthlyWeekends.ordinals.map((ordinal) => ordinalNames[ordinal] ?? ''))} weekends with ${this.getParentName(monthlyWeekends.parentId)}, ${monthlyWeekends.nightCount} nights from Friday`;
    const weekdayTimes = weekdayHandoverTimes.map(
      ({ weekday, time }) => `${formatter.formatWeekday(weekday)} ${formatter.formatTime(time)}`,
    );
    return [
      `${status === 'proposed' ? `${patternNames[pattern.type]}, from` : 'From'} ${formatter.formatDate(effectiveFrom, 'short')}`,
      effectiveFrom === startDate
        ? ''
        : `Counted from ${formatter.formatDate(startDate, 'short')}; earlier nights don’t change`,
      weekends ?? '',
      [`Handover ${formatter.formatTime(handoverTime)}`, ...weekdayTimes].join(', '),
      ...this.listScopeTerms(pattern),
    ].filter(Boolean);
  }

  private getEffectiveFrom({ effectiveFrom, startDate }: HolidayRule): CalendarDate {
    return effectiveFrom ?? predictEffectiveFrom(this.context, startDate);
  }

  private getHolidayTerms(rule: HolidayRule): Terms {
    if (rule.endsRuleId) {
      const endDate = this.formatter.formatDate(this.getEffectiveFrom(rule), 'short');
      return { lines: [`${rule.name} no longer applies from ${endDate}`] };
    }
    const anchorText = this.describeAnchor(rule.anchor);
    return {
      heading: anchorText.startsWith(rule.name) ? rule.name : `${rule.name} (${anchorText})`,
      lines: [
        this.listOccurrences(rule)[0]?.stayText ?? '',
        this.describeAlternation(rule),
        ...this.listScopeTerms(rule),
      ],
    };
  }
}
