import { useState, type ReactElement } from 'react';
import type { CalendarDate, DateRange } from '../../domain/calendarDate';
import { useFormatter } from '../../hooks/useFamilyTime';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { DatePicker, RangePicker } from '../calendar/DatePicker';
import { FieldRow } from './FieldRow';

interface DateRowProps {
  label: string;
  value: CalendarDate | null;
  onChange(date: CalendarDate): void;
  minimumDate?: CalendarDate;
  /** Makes the date optional. */
  clearing?: { emptyText: string; onClear(): void };
  errorText?: string;
}

export function DateRow({
  label,
  value,
  onChange,
  minimumDate,
  clearing,
  errorText,
}: DateRowProps): ReactElement {
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function closeAfter(change: () => void): void {
    setIsOpen(false);
    change();
  }

  return (
    <>
      <FieldRow
        icon="calendar-outline"
        label={label}
        errorText={errorText}
        valueText={value ? formatter.formatDate(value, 'short') : clearing?.emptyText}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <DatePicker
          selection={value ? { from: value, to: value } : null}
          minimumDate={minimumDate}
          onPressDate={(date) => closeAfter(() => onChange(date))}
        />
        {clearing && value ? (
          <Button
            title={clearing.emptyText}
            variant="secondary"
            onPress={() => closeAfter(clearing.onClear)}
          />
        ) : null}
      </BottomSheet>
    </>
  );
}

interface DateRangeRowProps {
  label: string;
  value: DateRange;
  onChange(range: DateRange): void;
  errorText?: string;
}

export function DateRangeRow({ label, value, onChange, errorText }: DateRangeRowProps): ReactElement {
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldRow
        icon="calendar-outline"
        label={label}
        errorText={errorText}
        valueText={formatter.formatDateRange(value)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={label}
        subtitle="Tap the first day, then the last."
        onClose={() => setIsOpen(false)}
      >
        <RangePicker value={value} onChange={onChange} />
        <Button title={`Use ${formatter.formatDateRange(value)}`} onPress={() => setIsOpen(false)} />
      </BottomSheet>
    </>
  );
}
