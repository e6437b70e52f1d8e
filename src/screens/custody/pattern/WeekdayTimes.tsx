import type { ReactElement } from 'react';
import { RowGroup } from '../../../components/Card';
import { TimeRow } from '../../../components/form/TimeRow';
import type { Pattern } from '../../../domain/custody/types';
import { useFormatter } from '../../../hooks/useFamilyTime';

type Times = Pattern['weekdayHandoverTimes'];

/** A handover time for each weekday. Only those that differ from `defaultTime` are stored. */
export function WeekdayTimes({
  defaultTime,
  value,
  onChange,
}: {
  defaultTime: string;
  value: Times;
  onChange(times: Times): void;
}): ReactElement {
  const formatter = useFormatter();

  function setTime(weekday: number, time: string): void {
    const otherTimes = value.filter((entry) => entry.weekday !== weekday);
    onChange(time === defaultTime ? otherTimes : [...otherTimes, { weekday, time }]);
  }

  return (
    <RowGroup>
      {formatter.listWeekdays().map((weekday) => {
        const ownTime = value.find((entry) => entry.weekday === weekday)?.time;
        return (
          <TimeRow
            key={weekday}
            label={formatter.formatWeekday(weekday)}
            value={ownTime ?? defaultTime}
            onChange={(time) => setTime(weekday, time)}
            onReset={ownTime ? () => setTime(weekday, defaultTime) : undefined}
          />
        );
      })}
    </RowGroup>
  );
}
