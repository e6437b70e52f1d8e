import type { ReactElement } from 'react';
import { RowGroup } from '../../../components/Card';
import { ChoiceRow } from '../../../components/form/ChoiceRow';
import { Notice } from '../../../components/Notice';
import { createDate, getDayOfMonth, getMonthEnd } from '../../../domain/calendarDate';
import { LAST_OCCURRENCE, LEAP_YEAR } from '../../../domain/custody/holidayDates';
import { ordinalNames } from '../../../domain/custody/proposalText';
import type { HolidayAnchor } from '../../../domain/custody/types';
import { useFormatter } from '../../../hooks/useFamilyTime';

const typeChoices = [
  { value: 'fixed_date', label: 'A date', detail: 'Like 25 December' },
  { value: 'nth_weekday', label: 'A day of the week', detail: 'Like the last Monday of May' },
  { value: 'easter', label: 'Easter Sunday' },
] as const;

const occurrenceChoices = [1, 2, 3, 4, LAST_OCCURRENCE].map((value) => ({
  value,
  label: ordinalNames[value] as string,
}));
const listNumbers = (count: number): number[] => Array.from({ length: count }, (_, index) => index + 1);
const getLastDay = (month: number): number => getDayOfMonth(getMonthEnd(createDate(LEAP_YEAR, month, 1)));

function convertAnchor(anchor: HolidayAnchor, type: HolidayAnchor['type']): HolidayAnchor {
  if (type === anchor.type) return anchor;
  if (type === 'easter') return { type };
  const month = anchor.type === 'easter' ? 4 : anchor.month;
  return type === 'fixed_date' ? { type, month, day: 1 } : { type, month, weekday: 1, occurrence: 1 };
}

/** The day of the year that a holiday is counted from. */
export function AnchorRows({
  value: anchor,
  onChange,
}: {
  value: HolidayAnchor;
  onChange(anchor: HolidayAnchor): void;
}): ReactElement {
  const formatter = useFormatter();
  const monthChoices = listNumbers(12).map((value) => ({
    value,
    label: formatter.formatDate(createDate(LEAP_YEAR, value, 1), 'month'),
  }));
  const weekdayChoices = formatter
    .listWeekdays()
    .map((value) => ({ value, label: formatter.formatWeekday(value) }));
  const isLeapDay = anchor.type === 'fixed_date' && anchor.month === 2 && anchor.day === 29;

  return (
    <>
      <RowGroup>
        <ChoiceRow
          icon="calendar-outline"
          label="Falls on"
          choices={typeChoices}
          value={anchor.type}
          onChange={(type) => onChange(convertAnchor(anchor, type))}
        />
        {anchor.type === 'nth_weekday' && (
          <ChoiceRow
            icon="list-outline"
            label="Which"
            choices={occurrenceChoices}
            value={anchor.occurrence}
            onChange={(occurrence) => onChange({ ...anchor, occurrence })}
          />
        )}
        {anchor.type === 'nth_weekday' && (
          <ChoiceRow
            icon="today-outline"
            label="Weekday"
            choices={weekdayChoices}
            value={anchor.weekday}
            onChange={(weekday) => onChange({ ...anchor, weekday })}
          />
        )}
        {anchor.type !== 'easter' && (
          <ChoiceRow
            icon="calendar-clear-outline"
            label="Month"
            choices={monthChoices}
            value={anchor.month}
            onChange={(month) =>
              onChange(
                anchor.type === 'fixed_date'
                  ? { ...anchor, month, day: Math.min(anchor.day, getLastDay(month)) }
                  : { ...anchor, month },
              )
            }
          />
        )}
        {anchor.type === 'fixed_date' && (
          <ChoiceRow
            icon="today-outline"
            label="Day"
            choices={listNumbers(getLastDay(anchor.month)).map((value) => ({ value, label: String(value) }))}
            value={anchor.day}
            onChange={(day) => onChange({ ...anchor, day })}
          />
        )}
      </RowGroup>
      {isLeapDay && <Notice tone="info" text="In years without 29 February, this falls on 28 February." />}
    </>
  );
}
