import type { Child, Family, Schemas } from '../../api/types';
import { patternNames } from '../custody/patternPresets';
import type { ProposalText } from '../custody/proposalText';
import type { HolidayRule, Override, Pattern } from '../custody/types';
import { formatEventTime, reminderOffsetOptions } from '../events/eventText';
import { getEventRange, type FamilyEvent } from '../events/eventTimes';
import { describeTerms } from '../expenses/expenseText';
import type { Expense } from '../expenses/types';
import type { Formatter } from '../formatter';
import { formatMoney } from '../money/currency';
import type { People } from '../people';
import { formatCount, joinNames } from '../text';

export interface ActivityContext {
  people: People;
  formatter: Formatter;
  proposalText: ProposalText;
}

/** A record as it was at one moment. */
export interface Subject {
  /** The object of a sentence: "the event “Dentist”". */
  name: string;
  /** Keyed by label. An empty value is not shown. */
  values: Record<string, string>;
}

function formatChildren(childIds: string[], { allChildren }: People): string {
  return joinNames(allChildren.filter(({ id }) => childIds.includes(id)).map(({ name }) => name));
}

function describeScope(record: Pattern | Override | HolidayRule, people: People): Subject['values'] {
  return {
    Children: formatChildren(record.childIds, people),
    'Handover at': record.handoverLocation,
    Note: record.note ?? '',
  };
}

function describePattern(pattern: Pattern, { people, formatter }: ActivityContext): Subject {
  return {
    name: 'a pattern',
    values: {
      Pattern: patternNames[pattern.type],
      From: formatter.formatDate(pattern.effectiveFrom ?? pattern.startDate, 'short'),
      Nights: pattern.sequence.map((id) => people.getParent(id).initial).join(' '),
      Handover: formatter.formatTime(pattern.handoverTime),
      ...describeScope(pattern, people),
    },
  };
}

function describeOverride(override: Override, { people, formatter }: ActivityContext): Subject {
  return {
    name: override.name ? `the override “${override.name}”` : 'an override',
    values: {
      Nights: formatter.formatDateRange(override),
      With: people.getParent(override.parentId).label,
      Starts: override.startTime ? formatter.formatTime(override.startTime) : '',
      Ends: override.endTime ? formatter.formatTime(override.endTime) : '',
      ...describeScope(override, people),
    },
  };
}

function describeHolidayRule(rule: HolidayRule, { people, proposalText }: ActivityContext): Subject {
  if (rule.endsRuleId)
    return { name: `ending the holiday “${rule.name}”`, values: describeScope(rule, people) };
  return {
    name: `the holiday “${rule.name}”`,
    values: {
      When: `${proposalText.describeAnchor(rule.anchor)}, ${formatCount(rule.nightCount, 'night')}`,
      With: proposalText.describeAlternation(rule),
      ...describeScope(rule, people),
    },
  };
}

function describeEvent(event: FamilyEvent, { people, formatter }: ActivityContext): Subject {
  const reminders = reminderOffsetOptions.filter(({ value }) => event.reminderOffsets.includes(value));
  return {
    name: `the event “${event.title}”`,
    values: {
      Title: event.title,
      Date: formatter.formatDate(getEventRange(event, formatter.zone).from, 'short'),
      Time: formatEventTime(event, formatter),
      Place: event.location,
      For: event.childIds.length > 0 ? formatChildren(event.childIds, people) : 'Whole family',
      Reminders: joinNames(reminders.map(({ label }) => label)),
    },
  };
}

function describeChild({ name, birthYear, avatar }: Child): Subject {
  return { name: `${name}’s profile`, values: { Name: name, Born: String(birthYear), Picture: avatar } };
}

function describeExpense(expense: Expense, { people, formatter }: ActivityContext): Subject {
  return {
    name: `the expense “${expense.description}”`,
    values: { ...describeTerms(expense, people, formatter), Dispute: expense.disputeNote ?? '' },
  };
}

function describeSettlement(
  settlement: Schemas['Settlement'],
  { people, formatter }: ActivityContext,
): Subject {
  return {
    name: 'a payment',
    values: {
      Amount: formatMoney(settlement.amountMinor, settlement.currency, formatter.locale.languageTag),
      From: people.getParent(settlement.debtorId).label,
      To: people.getParent(settlement.creditorId).label,
      Covers: formatCount(settlement.expenseCount, 'expense'),
    },
  };
}

function describeFamily({ timezone, proposedTimezone }: Family): Subject {
  return { name: 'a time zone change', values: { 'Time zone': timezone, Proposed: proposedTimezone ?? '' } };
}

const describers: Record<string, (record: never, context: ActivityContext) => Subject> = {
  patterns: describePattern,
  overrides: describeOverride,
  holidayRules: describeHolidayRule,
  events: describeEvent,
  children: describeChild,
  expenses: describeExpense,
  settlements: describeSettlement,
  families: describeFamily,
};

/** `record` has the API's shape for `recordType`. */
export function describeSubject(recordType: string, record: object, context: ActivityContext): Subject {
  return describers[recordType]?.(record as never, context) ?? { name: 'a record', values: {} };
}
