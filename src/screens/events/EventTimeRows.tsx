import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { RowGroup } from '../../components/Card';
import { DateRow } from '../../components/form/DateRow';
import { SwitchRow } from '../../components/form/SwitchRow';
import { TimeRow } from '../../components/form/TimeRow';
import {
  getDefaultEnd,
  setAllDay,
  setStart,
  validateTimes,
  type EventDraft,
} from '../../domain/events/eventDraft';

export function EventTimeRows({ control }: { control: Control<EventDraft> }): ReactElement {
  const {
    field: { value: times, onChange },
  } = useController({ control, name: 'times', rules: { validate: validateTimes } });
  const { start, end, allDay } = times;
  const errorText = validateTimes(times);

  return (
    <RowGroup>
      <SwitchRow
        icon="sunny-outline"
        label="All day"
        value={allDay}
        onChange={(value) => onChange(setAllDay(times, value))}
      />
      <DateRow
        label="Starts"
        value={start.date}
        onChange={(date) => onChange(setStart(times, { ...start, date }))}
      />
      {!allDay && (
        <TimeRow
          label="Start time"
          value={start.time}
          onChange={(time) => onChange(setStart(times, { ...start, time }))}
        />
      )}
      <DateRow
        label="Ends"
        value={end?.date ?? null}
        errorText={allDay ? errorText : undefined}
        clearing={{
          emptyText: allDay ? 'Same day' : 'No end time',
          onClear: () => onChange({ ...times, end: null }),
        }}
        onChange={(date) =>
          onChange({ ...times, end: { time: (end ?? (allDay ? start : getDefaultEnd(start))).time, date } })
        }
      />
      {!allDay && end && (
        <TimeRow
          label="End time"
          value={end.time}
          errorText={errorText}
          onChange={(time) => onChange({ ...times, end: { ...end, time } })}
        />
      )}
    </RowGroup>
  );
}
