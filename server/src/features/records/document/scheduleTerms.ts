import { format, setDay } from 'date-fns';
import { html, type Html } from '../../../http/html.js';
import type { HolidayRuleRow, OverrideRow, PatternRow } from '../../custody/tables.js';
import type { Anchor } from '../../custody/valueSchemas.js';
import type { ExportScope } from '../exportScope.js';
import { formatDate, formatDateRange } from '../formats.js';
import { renderName } from './part.js';

export interface Terms {
  title: string;
  facts: Record<string, Html | string | null>;
}

const ordinalNames: Record<number, string> = {
  1: '1st',
  2: '2nd',
  3: '3rd',
  4: '4th',
  5: '5th',
  [-1]: 'Last',
};

const formatWeekday = (weekday: number): string => format(setDay(new Date(0), weekday), 'EEEE');
const formatMonth = (month: number): string => format(new Date(2000, month - 1), 'MMMM');
const formatCount = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

function describeAnchor(anchor: Anchor): string {
  if (anchor.type === 'easter') return 'Easter Sunday';
  if (anchor.type === 'fixed_date') return `${anchor.day} ${formatMonth(anchor.month)}`;
  return `${ordinalNames[anchor.occurrence]} ${formatWeekday(anchor.weekday)} of ${formatMonth(anchor.month)}`;
}

/** "2 nights with Alex, then 2 nights with Sam" */
function renderSequence(scope: ExportScope, sequence: string[]): Html {
  const runStarts = [...sequence.keys()].filter((index) => sequence[index] !== sequence[index - 1]);
  const runs = runStarts.map((start, index) => {
    const nightCount = (runStarts[index + 1] ?? sequence.length) - start;
    return html`${index > 0 ? ', then ' : ''}${formatCount(nightCount, 'night')} with
    ${renderName(scope, sequence[start] ?? null)}`;
  });
  return html`${runs}`;
}

export function describePattern(scope: ExportScope, pattern: PatternRow): Terms {
  const { sequence, monthlyWeekends: weekends } = pattern;
  const weekdayTimes = pattern.weekdayHandoverTimes.map(
    ({ weekday, time }) => `${formatWeekday(weekday)} ${time}`,
  );
  return {
    title: `Pattern repeating every ${sequence.length} nights`,
    facts: {
      'Counted from': formatDate(pattern.startDate),
      'In effect from': pattern.effectiveFrom && formatDate(pattern.effectiveFrom),
      Nights: renderSequence(scope, sequence),
      Weekends:
        weekends &&
        html`${weekends.ordinals.map((ordinal) => ordinalNames[ordinal]).join(', ')} of each month with
        ${renderName(scope, weekends.parentId)}, ${weekends.nightCount} nights from Friday`,
      'Handover time': [pattern.handoverTime, ...weekdayTimes].join(', '),
    },
  };
}

export function describeOverride(scope: ExportScope, override: OverrideRow): Terms {
  return {
    title: override.name || 'Override',
    facts: {
      Nights: formatDateRange(override),
      With: renderName(scope, override.parentId),
      'Starts at': override.startTime,
      'Ends at': override.endTime && `${override.endTime} on the day after the last night`,
    },
  };
}

export function describeHolidayRule(scope: ExportScope, rule: HolidayRuleRow): Terms {
  const effectiveFrom = rule.effectiveFrom && formatDate(rule.effectiveFrom);
  if (rule.endsRuleId)
    return { title: `End of ${rule.name}`, facts: { 'No longer applies from': effectiveFrom } };
  const offsetText = `${formatCount(Math.abs(rule.offsetDays), 'day')} ${rule.offsetDays < 0 ? 'before' : 'after'}`;
  return {
    title: rule.name,
    facts: {
      Date: describeAnchor(rule.anchor),
      Nights: `${formatCount(rule.nightCount, 'night')}, starting ${rule.offsetDays === 0 ? 'on' : offsetText} that date`,
      'Even years': renderName(scope, rule.evenYearParentId),
      'Odd years': renderName(scope, rule.oddYearParentId),
      'Starts at': rule.startTime,
      'Ends at': rule.endTime,
      'In effect from': effectiveFrom,
    },
  };
}
