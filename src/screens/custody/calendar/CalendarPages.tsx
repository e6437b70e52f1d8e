import { Activity, memo, useDeferredValue, type ReactElement } from 'react';
import { addMonths, getMonthRange, getMonthStart, type CalendarDate } from '../../../domain/calendarDate';
import { useChildFilter, useShownRange, type CalendarStore } from './calendarStore';
import { MonthView } from './MonthView';
import { WeekView } from './WeekView';

const MonthPage = memo(function MonthPage({
  monthStart,
  childId,
}: {
  monthStart: CalendarDate;
  childId: string | null;
}): ReactElement {
  return <MonthView range={getMonthRange(monthStart)} childId={childId} />;
});

/** React renders the neighbouring months while it is idle, so a step only has to reveal one. */
export function CalendarPages({ store }: { store: CalendarStore }): ReactElement {
  const range = useShownRange(store);
  const childId = useChildFilter(store);
  // It trails a step, so pages are added and removed after the new month is on screen.
  const centerDate = useDeferredValue(getMonthStart(range.from));
  if (range.view === 'week') return <WeekView range={range} childId={childId} />;

  const monthStarts = new Set([...[-1, 0, 1].map((offset) => addMonths(centerDate, offset)), range.from]);
  return (
    <>
      {[...monthStarts].map((monthStart) => (
        <Activity key={monthStart} mode={monthStart === range.from ? 'visible' : 'hidden'}>
          <MonthPage monthStart={monthStart} childId={childId} />
        </Activity>
      ))}
    </>
  );
}
