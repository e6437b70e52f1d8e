import { useMemo, useState, type ReactElement } from 'react';
import { CalendarCard } from '../../../components/calendar/CalendarCard';
import { MonthStepper } from '../../../components/calendar/DatePicker';
import { MonthGrid } from '../../../components/calendar/MonthGrid';
import {
  addMonths,
  getLaterDate,
  getMonthGridRange,
  getMonthRange,
  getMonthStart,
  isInRange,
} from '../../../domain/calendarDate';
import { listCalendarDays } from '../../../domain/custody/calendarDays';
import { previewSchedule } from '../../../domain/custody/previewProposal';
import {
  getFirstProposedDate,
  getProposalChildIds,
  type ProposalContent,
} from '../../../domain/custody/proposals';
import { usePreviewContext } from '../../../hooks/useCustody';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { Legend } from '../calendar/Legend';

/** The calendar as it would be with the proposal accepted. */
export function ProposalCalendar({ proposal }: { proposal: ProposalContent }): ReactElement {
  const people = usePeople();
  const context = usePreviewContext();
  const { locale } = useFormatter();
  const [month, setMonth] = useState(
    getMonthStart(getLaterDate(getFirstProposedDate(proposal), context.today)),
  );
  const schedule = useMemo(() => previewSchedule(context, proposal), [context, proposal]);
  const childIds = people.getChildren(getProposalChildIds(proposal)).map(({ id }) => id);
  // As its own preview, the proposal outlines the nights that it covers.
  const previews = [{ proposal: { ...proposal, id: proposal.records[0].id }, schedule }];
  const days = listCalendarDays(schedule, previews, childIds, getMonthGridRange(month, locale.firstWeekday));
  const stepMonth = (monthCount: number): void => setMonth(addMonths(month, monthCount));
  return (
    <CalendarCard onStep={stepMonth}>
      <MonthStepper month={month} onStep={stepMonth} />
      <MonthGrid month={month} days={days} />
      <Legend days={days.filter(({ date }) => isInRange(date, getMonthRange(month)))} />
    </CalendarCard>
  );
}
