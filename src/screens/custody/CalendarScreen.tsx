import { useState, type ReactElement } from 'react';
import { CalendarCard } from '../../components/calendar/CalendarCard';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import {
  addDays,
  addMonths,
  createRange,
  getMonthRange,
  getWeekStart,
  isInRange,
} from '../../domain/calendarDate';
import { usePeople } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { CalendarHeader, type CalendarView } from './calendar/CalendarHeader';
import { ComingUp } from './calendar/ComingUp';
import { MonthView } from './calendar/MonthView';
import { PlanLinks } from './calendar/PlanLinks';
import { ScheduleActions } from './calendar/ScheduleActions';
import { TodayButton } from './calendar/TodayButton';
import { WeekView } from './calendar/WeekView';

export function CalendarScreen(): ReactElement {
  const people = usePeople();
  const formatter = useFormatter();
  const [view, setView] = useState<CalendarView>('month');
  // Null follows today, also past midnight.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [chosenChildId, setChosenChildId] = useState<string | null>(null);

  const date = chosenDate ?? formatter.today;
  const childId = people.childIds.find((id) => id === chosenChildId) ?? null;
  const range =
    view === 'month'
      ? getMonthRange(date)
      : createRange(getWeekStart(date, formatter.locale.firstWeekday), 7);
  const step = (direction: number): void =>
    setChosenDate(view === 'month' ? addMonths(date, direction) : addDays(date, 7 * direction));

  return (
    <Column gap="none" isFlexible>
      <Screen
        isHeaderScrolling
        header={
          <CalendarHeader
            view={view}
            range={range}
            childId={childId}
            onChangeView={setView}
            onChangeChild={setChosenChildId}
            onStep={step}
          />
        }
      >
        <CalendarCard onStep={step}>
          {view === 'month' ? (
            <MonthView range={range} childId={childId} />
          ) : (
            <WeekView range={range} childId={childId} />
          )}
        </CalendarCard>
        <ScheduleActions />
        <ComingUp childId={childId} />
        <PlanLinks />
      </Screen>
      {!isInRange(formatter.today, range) && <TodayButton onPress={() => setChosenDate(null)} />}
    </Column>
  );
}
