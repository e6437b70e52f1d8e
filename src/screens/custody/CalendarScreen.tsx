import { useState, type ReactElement } from 'react';
import { CalendarCard } from '../../components/calendar/CalendarCard';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { CalendarHeader } from './calendar/CalendarHeader';
import { CalendarPages } from './calendar/CalendarPages';
import { createCalendarStore, useChildFilter, useStep } from './calendar/calendarStore';
import { ComingUp } from './calendar/ComingUp';
import { PlanLinks } from './calendar/PlanLinks';
import { ScheduleActions } from './calendar/ScheduleActions';
import { TodayButton } from './calendar/TodayButton';

export function CalendarScreen(): ReactElement {
  const [store] = useState(createCalendarStore);
  return (
    <Column gap="none" isFlexible>
      <Screen isHeaderScrolling header={<CalendarHeader store={store} />}>
        <CalendarCard onStep={useStep(store)}>
          <CalendarPages store={store} />
        </CalendarCard>
        <ScheduleActions />
        <ComingUp childId={useChildFilter(store)} />
        <PlanLinks />
      </Screen>
      <TodayButton store={store} />
    </Column>
  );
}
