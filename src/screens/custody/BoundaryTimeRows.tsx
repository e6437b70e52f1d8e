import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { RowGroup } from '../../components/Card';
import { TimeRow } from '../../components/form/TimeRow';
import { addDays, type DateRange } from '../../domain/calendarDate';
import { getHandoverDetails } from '../../domain/custody/handovers';
import { useSchedule } from '../../hooks/useFamily';

interface BoundaryTimeRowsProps {
  /** The path of the object that holds `startTime` and `endTime` in the provided form, with its trailing dot. */
  namePrefix?: string;
  range: DateRange;
  childId: string;
}

/** The optional start and end time of a stay. While unset, each shows the usual handover time. */
export function BoundaryTimeRows({ namePrefix = '', range, childId }: BoundaryTimeRowsProps): ReactElement {
  const { control } = useFormContext<Record<string, string | null>>();
  const schedule = useSchedule();
  const boundaries = [
    { name: 'startTime', label: 'Start time', date: range.from },
    { name: 'endTime', label: 'End time', date: addDays(range.to, 1) },
  ];
  return (
    <RowGroup>
      {boundaries.map(({ name, label, date }) => (
        <Controller
          key={name}
          control={control}
          name={namePrefix + name}
          render={({ field: { value, onChange } }) => (
            <TimeRow
              label={label}
              value={value ?? getHandoverDetails(schedule, childId, date).time}
              onChange={onChange}
              onReset={value ? () => onChange(null) : undefined}
            />
          )}
        />
      ))}
    </RowGroup>
  );
}
