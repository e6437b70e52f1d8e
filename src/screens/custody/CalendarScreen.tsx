import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CalendarCard } from '../../components/calendar/CalendarCard';
import { Row } from '../../components/Layout';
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
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { CalendarHeader, type CalendarView } from './calendar/CalendarHeader';
import { ComingUp } from './calendar/ComingUp';
import { MonthView } from './calendar/MonthView';
import { PlanLinks } from './calendar/PlanLinks';
import { WeekView } from './calendar/WeekView';
import { NoScheduleCard } from './NoScheduleCard';

export function CalendarScreen(): ReactElement {
  const navigation = useParentNavigation();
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
      <Row isWrapping>
        {people.children.length > 0 && (
          <Button
            title="Set pattern"
            variant="card"
            icon="repeat"
            isCompact
            isFlexible
            onPress={() => navigation.navigate('SetPattern')}
          />
        )}
        {people.children.length > 0 && (
          <Button
            title="Override"
            variant="card"
            icon="swap-horizontal"
            isCompact
            isFlexible
            onPress={() => navigation.navigate('Override')}
          />
        )}
        {!isInRange(formatter.today, range) && (
          <Button
            title="Back to today"
            variant="secondary"
            icon="today-outline"
            isCompact
            isFlexible
            onPress={() => setChosenDate(null)}
          />
        )}
      </Row>
      <NoScheduleCard />
      <ComingUp childId={childId} />
      <PlanLinks />
    </Screen>
  );
}
