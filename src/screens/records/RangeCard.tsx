import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { DateRangeRow } from '../../components/form/DateRow';
import { PillGroup } from '../../components/Pills';
import type { DateRange } from '../../domain/calendarDate';

interface RangeCardProps {
  /** Keyed by label. */
  presets: Record<string, DateRange>;
  value: DateRange;
  onChange(range: DateRange): void;
}

/** A date range, chosen from presets or on the calendar. */
export function RangeCard({ presets, value, onChange }: RangeCardProps): ReactElement {
  const labels = Object.keys(presets);
  return (
    <>
      <PillGroup
        label="Period"
        options={labels.map((label) => ({ value: label, label }))}
        value={
          labels.find((label) => presets[label]?.from === value.from && presets[label].to === value.to) ?? ''
        }
        onChange={(label) => onChange(presets[label] ?? value)}
      />
      <RowGroup>
        <DateRangeRow label="Dates" value={value} onChange={onChange} />
      </RowGroup>
    </>
  );
}
