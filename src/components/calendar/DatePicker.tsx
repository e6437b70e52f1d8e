import { useState, type ReactElement } from 'react';
import {
  addMonths,
  getMonthGridRange,
  getMonthStart,
  type CalendarDate,
  type DateRange,
} from '../../domain/calendarDate';
import { useCalendarDays } from '../../hooks/useCustody';
import { usePeople } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { CalendarCard } from './CalendarCard';
import { MonthGrid } from './MonthGrid';

export function MonthStepper({
  month,
  onStep,
}: {
  month: CalendarDate;
  onStep(monthCount: number): void;
}): ReactElement {
  const formatter = useFormatter();
  return (
    <Row gap="none">
      <IconButton
        variant="plain"
        icon="play-back-outline"
        label="Previous year"
        onPress={() => onStep(-12)}
      />
      <IconButton variant="plain" icon="chevron-back" label="Previous month" onPress={() => onStep(-1)} />
      <Column isFlexible>
        <AppText aria-live="polite" variant="rowTitle" isCentered maxFontSizeMultiplier={1.3}>
          {formatter.formatDate(month, 'monthYear')}
        </AppText>
      </Column>
      <IconButton variant="plain" icon="chevron-forward" label="Next month" onPress={() => onStep(1)} />
      <IconButton variant="plain" icon="play-forward-outline" label="Next year" onPress={() => onStep(12)} />
    </Row>
  );
}

interface DatePickerProps {
  selection: DateRange | null;
  minimumDate?: CalendarDate;
  /** Whose nights are shown; all children's by default. */
  childIds?: string[];
  onPressDate(date: CalendarDate): void;
}

/** The custody grid as a picker, so a parent sees whose night it is while choosing. */
export function DatePicker({ childIds, ...gridProps }: DatePickerProps): ReactElement {
  const people = usePeople();
  const { today, locale } = useFormatter();
  const [month, setMonth] = useState(getMonthStart(gridProps.selection?.from ?? today));
  const days = useCalendarDays(getMonthGridRange(month, locale.firstWeekday), childIds ?? people.childIds);
  const stepMonth = (monthCount: number): void => setMonth(addMonths(month, monthCount));
  return (
    <CalendarCard onStep={stepMonth}>
      <MonthStepper month={month} onStep={stepMonth} />
      <MonthGrid month={month} days={days} {...gridProps} />
    </CalendarCard>
  );
}

interface RangePickerProps extends Pick<DatePickerProps, 'minimumDate' | 'childIds'> {
  value: DateRange | null;
  onChange(range: DateRange): void;
  /** Whether the first tap extends `value` and does not replace it. */
  isInitiallyExtending?: boolean;
}

/** The first tap selects one date, and a second tap on a later date extends the range to it. */
export function RangePicker({
  value,
  onChange,
  isInitiallyExtending = false,
  ...pickerProps
}: RangePickerProps): ReactElement {
  const [isExtending, setIsExtending] = useState(isInitiallyExtending);

  function selectDate(date: CalendarDate): void {
    const isLastDate = isExtending && value !== null && date > value.from;
    onChange({ from: isLastDate ? value.from : date, to: date });
    setIsExtending(!isLastDate);
  }

  return <DatePicker {...pickerProps} selection={value} onPressDate={selectDate} />;
}
